import { expect } from "@playwright/test";
import { expectLines, expectList } from "./support/expectations";
import { test } from "./support/ownContent";

const MINUTE = 60_000;

// Heron and Otter end level. Otter has the better goal difference, and Heron won their meetings.
const RESULTS = `
  matchday,stage,date,home,away,home_score,away_score,status,note
  1,,2021-08-07,Heron,Otter,1,0,,
  2,,2021-08-14,Otter,Heron,0,0,,
  3,,2021-08-21,Otter,Pike,5,0,,
  4,,2021-08-28,Pike,Heron,3,0,awarded,Heron fielded a suspended player
  1,Final,2021-09-04,Otter,Heron,2,1,,After extra time`;

test("a deduction counts in the table, with a footnote", async ({
  phone,
  openSeason,
}) => {
  await openSeason({
    "matches.csv": RESULTS,
    "adjustments.csv": `
      team,points,reason
      Otter,-2,Unpaid wages`,
  });

  await expectLines(phone.tableRows, [
    "1 Heron 3 1 1 1 -2 4",
    "2 Pike 2 1 0 1 -2 3",
    "3 Otter * 3 1 1 1 +4 2",
  ]);
  await expect(
    phone.text("* Otter: 2 points deducted (Unpaid wages)"),
  ).toBeVisible();
});

test("level teams part on goal difference, or head-to-head where the league says so", async ({
  phone,
  openSeason,
}) => {
  const rule = phone.text(/^Teams level on points are ranked head-to-head/);
  await openSeason({ "matches.csv": RESULTS });
  await expect(phone.tableRows).toHaveText([/Otter/, /Heron/, /Pike/]);
  await expect(rule).toBeHidden();

  await phone.page.clock.setFixedTime(Date.now() + MINUTE);
  await openSeason({
    "leagues.csv": `
      league,country,tie_break
      River League,England,head_to_head`,
  });
  await expect(phone.tableRows).toHaveText([/Heron/, /Otter/, /Pike/]);
  await expect(rule).toBeVisible();
});

test("a later stage stays out of the table, and Results lists it by name, with notes", async ({
  phone,
  openSeason,
}) => {
  await openSeason({ "matches.csv": RESULTS });
  await expect(phone.heading("Regular season")).toBeVisible();
  await expectLines(phone.tableRows.first(), ["1 Otter 3 1 1 1 +4 4"]);

  await phone.tab("Results").click();
  await expectList(
    phone.heading(/^(Final|Matchday)/).or(phone.button(/^\w+ \d, /)),
    [
      "Final",
      "Otter 2 Heron 1 Sat 4 Sep 2021 Full time After extra time",
      "Matchday 4",
      "Pike 3 Heron 0 Sat 28 Aug 2021 Awarded Heron fielded a suspended player",
      "Matchday 3",
      "Otter 5 Pike 0 Sat 21 Aug 2021 Full time",
      "Matchday 2",
      "Otter 0 Heron 0 Sat 14 Aug 2021 Full time",
      "Matchday 1",
      "Heron 1 Otter 0 Sat 7 Aug 2021 Full time",
    ],
  );
});

test("a match with only a score shows its note, and each section as not available", async ({
  phone,
  openSeason,
}) => {
  await openSeason({ "matches.csv": RESULTS });
  await phone.tab("Results").click();
  await phone.button(/^Otter 2, Heron 1/).click();

  await expect(phone.button("River League 2021/22 · Final")).toBeVisible();
  await expect(phone.text("After extra time")).toBeVisible();
  for (const title of ["Timeline", "Lineups", "Statistics"]) {
    await expectLines(phone.section(title), [
      `${title} Not available for this match`,
    ]);
  }
});

test("Fixtures shows times in the device's zone, plain days as given, and postponements last", async ({
  phone,
  openSeason,
}) => {
  await openSeason({
    "matches.csv": `
      matchday,date,time,home,away,status,note
      1,2021-08-07,15:00,Heron,Otter,postponed,Flooded pitch
      2,2021-08-14,15:00,Otter,Pike,,
      3,2021-08-21,,Pike,Heron,,`,
  });
  await phone.tab("Fixtures").click();

  await expectList(
    phone.heading(/ Aug |^To be/).or(phone.button(/, Matchday \d/)),
    [
      "Sun 15 Aug 2021",
      "Otter Pike Sun 15 Aug 2021 · 02:00 Matchday 2",
      "Sat 21 Aug 2021",
      "Pike Heron Sat 21 Aug 2021 · Time TBC Matchday 3",
      "To be arranged",
      "Heron Otter Postponed Matchday 1 Flooded pitch",
    ],
  );
});

test("a live score follows the imports while it is on screen", async ({
  page,
  phone,
  openSeason,
  publish,
}) => {
  const report = (status, home, away) => ({
    "matches.csv": `
      matchday,home,away,status,home_score,away_score
      1,Heron,Otter,${status},${home},${away}`,
  });
  const card = phone.button(/^Heron \d, Otter/);
  await page.clock.install();
  await openSeason(report("live", 0, 0));
  await phone.tab("Fixtures").click();
  await expectLines(card, ["Heron 0 Otter 0 Live Matchday 1"]);

  await publish(report("live", 1, 0));
  await page.clock.fastForward(MINUTE);
  await expectLines(card, ["Heron 1 Otter 0 Live Matchday 1"]);

  await card.click();
  await expect(phone.text("1 – 0")).toBeVisible();
  await publish(report("finished", 1, 2));
  await page.clock.fastForward(MINUTE);
  await expect(phone.text("1 – 2")).toBeVisible();
  await expect(phone.text("Full time")).toBeVisible();
  await expect(phone.text("Live")).toBeHidden();
});
