import { expect } from "@playwright/test";
import { SCREENS } from "../support/screens";
import { expectPlaying } from "./support/expectations";
import { test } from "./support/fixtures";

test("consent is asked once, before the first ad, and a refusal gets general ads", async ({
  phone,
}) => {
  await phone.start();
  await expect(phone.consentForm).toBeHidden();

  await phone.tab("Leagues").click();
  await expect(phone.consentForm).toBeVisible();
  await expect(phone.banner).toBeHidden();

  await phone.declineTracking();
  await expect(phone.banner).toContainText("Sample ad, non-personalised");

  await phone.relaunch();
  await expect(phone.banner).toContainText("Sample ad, non-personalised");
  await expect(phone.consentForm).toBeHidden();
});

test("Ad privacy choices asks again, and the banner follows the new answer", async ({
  phone,
  cast,
}) => {
  await phone.open(SCREENS.Players, cast);

  await phone.chooseSetting("Ad privacy choices");
  await phone.button("Allow", phone.consentForm).click();

  await expect(phone.banner).toContainText("Sample ad, personalised");
});

test("a banner sits under the three lists, and not on VS or a video", async ({
  page,
  phone,
  cast,
}) => {
  await phone.start();
  await phone.chooseSetting("Ad privacy choices");
  await phone.declineTracking();

  for (const list of ["Players", "Leagues", "Highlights"]) {
    await phone.tab("VS").click();
    await expect(phone.banner).toBeHidden();
    await phone.tab(list).click();
    await expect(phone.banner).toBeInViewport({ ratio: 1 });
  }

  await phone.highlightCard(cast.highlight).click();
  await expectPlaying(page, cast.highlight.videoUrl);
  await expect(phone.banner).toBeHidden();
});

test("leaving a chart shows an interstitial once in five minutes, across a relaunch", async ({
  page,
  phone,
}) => {
  const start = Date.now();
  async function leaveChartAt(minutes) {
    await page.clock.setFixedTime(start + minutes * 60_000);
    await phone.section("Coming up").getByRole("button").first().click();
    await expect(phone.pairedBars).toHaveCount(8);
    await expect(phone.interstitial).toBeHidden();
    await phone.back();
  }
  await page.clock.setFixedTime(start);
  await phone.start();

  await leaveChartAt(0);
  await phone.button("Allow", phone.consentForm).click();
  await expect(phone.interstitial).toContainText("Sample ad, personalised");
  await phone.button("Close ad").click();

  await phone.relaunch();
  // An ad here would stay up, and block the next visit to the chart.
  await leaveChartAt(4.9);

  await leaveChartAt(5);
  await expect(phone.interstitial).toBeVisible();
});
