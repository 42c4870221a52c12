import { spawnSync } from "node:child_process";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { runBacktest } from "@centrespot/server/forecast/backtest";
import Papa from "papaparse";
import { beforeAll, expect, test } from "vitest";
import { createTestDatabase, type TestDatabase } from "../support/database";
import { importSheets, withFolder } from "../support/sheets";
import { importMatches, seasonRows, TREES } from "./results";

const RANGE = { league: "Forest League", from: "2023", to: "2024" };
const FLAGS = ["--league", "Forest League", "--from", "2023", "--to", "2024"];

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
  await importSheets(database.db, {
    "leagues.csv": `
      league,country,aliases
      Forest League,England,The Woods
      Bundesliga,Germany,
      Bundesliga,Austria,`,
  });
  await importMatches(database.db, [
    ...seasonRows("Forest League", 2023, TREES),
    ...seasonRows("Forest League", 2024, TREES.with(3, "=Yew, Upper")),
    ...seasonRows("Forest League", 2025, TREES),
    ...seasonRows("Open Cup", 2024, TREES),
  ]);
  return database.drop;
});

function backtestCommand(...flags: string[]) {
  return spawnSync("npm", ["run", "--silent", "backtest", "--", ...flags], {
    env: { ...process.env, DATABASE_URL: database.url },
    encoding: "utf8",
  });
}

test("the command prints the score of the forecasts in its file", async () => {
  const { stdout, csv } = await withFolder({}, async (folder) => {
    const file = join(folder, "forecasts.csv");
    const { stdout } = backtestCommand(...FLAGS, "--csv", file);
    return { stdout, csv: await readFile(file, "utf8") };
  });
  const { data: rows } = Papa.parse(csv.trim(), {
    header: true,
    dynamicTyping: true,
  });

  expect(csv).toMatch(/^date,home,away,p_home,p_draw,p_away,result\n/);
  expect(rows).toHaveLength(24);
  expect(rows).toContainEqual({
    date: "2023-09-01",
    home: "Alder",
    away: "Birch",
    p_home: expect.closeTo(0.443433616606, 11),
    p_draw: expect.closeTo(0.281402054292, 11),
    p_away: expect.closeTo(0.275164329102, 11),
    result: "H",
  });
  // A promoted club's first match, under a name that a spreadsheet must not run.
  expect(csv).toContain(`2024-09-01,Cedar,"'=Yew, Upper",0.`);

  const squaredMisses = rows.reduce(
    (sum, { p_home, p_away, result }) =>
      sum +
      (p_home - Number(result === "H")) ** 2 +
      (p_away - Number(result === "A")) ** 2,
    0,
  );
  const score = (squaredMisses / 2 / rows.length).toFixed(5);
  expect(stdout).toContain(`Matches: 24\nRanked probability score: ${score}`);
});

test("a league and its seasons may be written as in a sheet", async () => {
  const range = { league: " the WOODS", from: "2022-23", to: "2023/2024 " };
  expect(await runBacktest(database.db, range)).toEqual(
    await runBacktest(database.db, RANGE),
  );
});

test("the country tells apart two leagues of one name", async () => {
  const range = { ...RANGE, league: "Bundesliga", country: "austria" };
  expect(await runBacktest(database.db, range)).toMatchObject({
    leagueName: "Bundesliga",
    forecasts: [],
  });
});

test.each([
  [{ league: "Desert League" }, 'No league is called "Desert League".'],
  [{ country: "Spain" }, 'No league in Spain is called "Forest League".'],
  [{ league: "Bundesliga" }, "Add --country with Austria or Germany."],
  [{ to: "soon" }, '--to "soon" is not a season.'],
  [{ from: "2025" }, "--from is later than --to."],
])("%o is refused with its cause", async (mistake, message) => {
  const backtest = runBacktest(database.db, { ...RANGE, ...mistake });
  await expect(backtest).rejects.toThrow(message);
});

test("seasons with no results fail the command", () => {
  expect(
    backtestCommand(...FLAGS, "--from", "1990", "--to", "1991"),
  ).toMatchObject({
    status: 1,
    stdout: "",
    stderr: "Forest League has no results from 1990 to 1991.\n",
  });
});

test("a file that cannot be written fails the command in one line", () => {
  expect(
    backtestCommand(...FLAGS, "--csv", "no/such/folder.csv"),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^The CSV file was not written\. .*\n$/),
  });
});
