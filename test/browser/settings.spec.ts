import { expect } from "@playwright/test";
import { SCREENS } from "../support/screens";
import { test } from "./support/fixtures";

const INK = { light: "rgb(29, 29, 29)", dark: "rgb(255, 255, 255)" };

test("appearance follows the system until one is chosen, and the choice is kept", async ({
  page,
  phone,
}) => {
  const title = phone.heading("Centrespot");
  await phone.start();
  await expect(title).toHaveCSS("color", INK.light);
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(title).toHaveCSS("color", INK.dark);

  await phone.button("Settings").click();
  await phone.option("Light").click();
  await expect(title).toHaveCSS("color", INK.light);

  await phone.relaunch();
  await expect(title).toHaveCSS("color", INK.light);
});

test("Hide scores is off at first, then covers cards and titles, and is kept", async ({
  phone,
  api,
  cast,
}) => {
  const highlights = await api("/highlights?pageSize=100");
  const spoiler = highlights.find(({ title, score }) => title.includes(score));
  const { homeTeam, score, awayTeam } = cast.highlight;
  const hideScores = phone.page.getByRole("switch", { name: "Hide scores" });

  await phone.open(SCREENS.Highlights, cast);
  await expect(phone.text(`${homeTeam} ${score} ${awayTeam}`)).toBeVisible();

  await phone.button("Settings").click();
  await expect(hideScores).not.toBeChecked();
  await hideScores.click();
  await phone.button("Close").click();
  await expect(phone.text(`${homeTeam} vs ${awayTeam}`)).toBeVisible();
  await expect(phone.text(/\d-\d/)).toHaveCount(0);
  await expect(phone.button(/\d-\d/)).toHaveCount(0);

  await phone.relaunch(`/highlight/${spoiler.id}`);
  await expect(
    phone.heading(spoiler.title.replace(spoiler.score, "?–?")),
  ).toBeVisible();
});

test("Clear history asks first, then removes saved comparisons and recent searches", async ({
  phone,
}) => {
  const history = phone.button(/^(Derby,|Search again for)/);
  await phone.saveDerby();
  await expect(history).toHaveCount(3);

  await phone.chooseSetting("Clear history");
  await phone.button("Cancel").click();
  await phone.relaunch();
  await expect(history).toHaveCount(3);

  await phone.chooseSetting("Clear history");
  await phone.button("Clear").click();
  await expect(history).toHaveCount(0);

  await phone.relaunch();
  await expect(phone.field("Left team")).toBeVisible();
  await expect(history).toHaveCount(0);
});
