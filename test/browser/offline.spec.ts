import { expect } from "@playwright/test";
import { SCREENS } from "../support/screens";
import { expectLines } from "./support/expectations";
import { test } from "./support/fixtures";
import { chartLines, tableLine } from "./support/wording";

const HOUR = 3_600_000;

test.use({ expectsFailedLoads: true });

async function relaunchOffline(phone, { hoursLater }) {
  await phone.goOffline();
  await phone.page.clock.setFixedTime(Date.now() + hoursLater * HOUR);
  await phone.relaunch();
  await expect(phone.offlineBanner).toBeVisible();
}

test("lists seen before are readable after a relaunch offline", async ({
  phone,
  api,
  cast,
}) => {
  const rows = await api(`/seasons/${cast.season.id}/standings`);
  async function readTable() {
    await phone.tab("Leagues").click();
    await phone.button(`La Liga, Spain, ${cast.season.label}`).click();
    await expectLines(phone.tableRows, rows.map(tableLine));
    await phone.back();
  }
  await phone.open(SCREENS.Highlights, cast);
  await readTable();
  await expect(phone.page).toHaveURL("/leagues");

  await relaunchOffline(phone, { hoursLater: 23 });

  await readTable();
  await phone.tab("Highlights").click();
  const card = phone.highlightCard(cast.highlight);
  await expect(card).toContainText("Connect to play");
  await expect(card).toBeDisabled();
});

test("a list over a day old is withheld, and returns with the connection", async ({
  phone,
  cast,
}) => {
  await phone.open(SCREENS.Standings, cast);

  await relaunchOffline(phone, { hoursLater: 25 });
  await expect(phone.text("You're offline")).toBeVisible();
  await expect(phone.tableRows).toHaveCount(0);

  await phone.goOnline();
  await expect(phone.tableRows).toHaveCount(20);
  await expect(phone.offlineBanner).toBeHidden();
});

test("a saved comparison opens offline a month later, with its figures dated", async ({
  phone,
  cast,
}) => {
  await phone.saveDerby();

  await relaunchOffline(phone, { hoursLater: 30 * 24 });
  await phone.button(/^Derby,/).click();

  await expectLines(phone.pairedBars, chartLines(cast.madrid, cast.barcelona));
  await expect(phone.text(/^Figures from \w{3} \d/)).toBeVisible();
  await expect(phone.figure(/^Real Madrid wins: \d/)).toBeVisible();
});

test("a search that cannot reach the service says so, and Retry recovers", async ({
  page,
  phone,
  system,
}) => {
  await phone.start();
  await page.route(`${system.apiUrl}/teams?*`, (route) => route.abort(), {
    times: 1,
  });

  await phone.search("Left team", "spurs");
  await expect(phone.text("Can't reach server")).toBeVisible();
  await expect(phone.text("No Data")).toBeHidden();

  await phone.button("Retry").click();
  await expect(phone.button(/^Tottenham.*, England/)).toBeVisible();
});
