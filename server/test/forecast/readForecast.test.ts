import { wholePercentages } from "@centrespot/core/forecast/percentages";
import { readForecast } from "@centrespot/server/content/forecast";
import { runBacktest } from "@centrespot/server/forecast/backtest";
import { beforeAll, beforeEach, expect, test } from "vitest";
import { createTestDatabase, type TestDatabase } from "../support/database";
import { importSheets } from "../support/sheets";
import {
  BIRDS,
  emptyTables,
  idOf,
  importMatches,
  seasonRows,
  TREES,
} from "./results";

const NOW = new Date("2024-09-01T09:00Z");
const forest = seasonRows("Forest League", 2023, TREES);
const sky = seasonRows("Sky League", 2023, BIRDS);
const cup = seasonRows("Open Cup", 2022, ["Alder", "Birch", "Eagle", "Finch"]);

let db: TestDatabase["db"];
beforeAll(async () => {
  const database = await createTestDatabase();
  db = database.db;
  return database.drop;
});
beforeEach(() => emptyTables(db));

async function forecast(home: string, away: string) {
  return readForecast(db, await idOf(db, home), await idOf(db, away), NOW);
}

test("it gives chances, the likeliest scores and the league's record", async () => {
  await importMatches(db, forest);
  expect(await forecast("Alder", "Damson")).toEqual({
    available: true,
    chances: { home: 76, draw: 17, away: 7 },
    scores: [
      { home: 2, away: 0, chance: 14 },
      { home: 1, away: 0, chance: 12 },
      { home: 3, away: 0, chance: 11 },
    ],
    // Only on the sixth matchday did each club have five results behind it.
    record: { leagueName: "Forest League", matches: 2, favouriteWon: 1 },
  });
  expect(await forecast("Damson", "Alder")).toMatchObject({
    chances: { home: 15, draw: 25, away: 60 },
  });
});

test("what fans saw on the day is what the backtest later scores", async () => {
  await importMatches(db, [...cup, ...forest, ...sky]);
  const seen = await forecast("Alder", "Eagle");

  const [opener] = seasonRows("Open Cup", 2024, ["Alder", "Eagle"]);
  await importMatches(db, [opener]);
  const range = { league: "Open Cup", from: "2024", to: "2024" };
  const [scored] = (await runBacktest(db, range)).forecasts;
  expect(seen).toMatchObject({ chances: wholePercentages(scored.chances) });
});

test("four results each are too few, and five give numbers with no record yet", async () => {
  await importMatches(db, forest.slice(0, 8));
  expect(await forecast("Alder", "Birch")).toEqual({
    available: false,
    reason: "too_few_results",
  });
  await importMatches(db, forest.slice(8, 10));
  expect(await forecast("Alder", "Birch")).toMatchObject({
    available: true,
    record: null,
  });
});

test("a team that has never played has too few results", async () => {
  await importMatches(db, forest);
  await importSheets(db, { "teams.csv": "team,country\nSapling,England" });
  const tooFew = { available: false, reason: "too_few_results" };
  expect(await forecast("Alder", "Sapling")).toEqual(tooFew);
  expect(await forecast("Sapling", "Alder")).toEqual(tooFew);
});

test("teams that no results connect get no numbers", async () => {
  await importMatches(db, [...forest, ...sky]);
  expect(await forecast("Alder", "Eagle")).toEqual({
    available: false,
    reason: "unconnected",
  });
});

test("the record is of the league that they share, or else the home side's main one", async () => {
  await importMatches(db, [...cup, ...forest, ...sky]);
  const recordOf = (leagueName: string) => ({ record: { leagueName } });
  expect(await forecast("Alder", "Birch")).toMatchObject(
    recordOf("Forest League"),
  );
  expect(await forecast("Alder", "Eagle")).toMatchObject(recordOf("Open Cup"));
  expect(await forecast("Alder", "Heron")).toMatchObject(
    recordOf("Forest League"),
  );
  expect(await forecast("Heron", "Alder")).toMatchObject(
    recordOf("Sky League"),
  );
});

test("an unknown id on either side finds nothing", async () => {
  await importMatches(db, forest);
  const alder = await idOf(db, "Alder");
  expect(await readForecast(db, alder, "t_unknown", NOW)).toBeNull();
  expect(await readForecast(db, "t_unknown", alder, NOW)).toBeNull();
});

test("the id of a club that was merged away keeps answering", async () => {
  await importMatches(db, [
    ...forest,
    ...seasonRows("Open Cup", 2022, TREES.with(0, "Alnus")),
  ]);
  const formerId = await idOf(db, "Alnus");
  await importSheets(db, {
    "teams.csv": "team,country,aliases\nAlder,England,Alnus",
  });
  const byFormerId = await readForecast(
    db,
    formerId,
    await idOf(db, "Birch"),
    NOW,
  );
  expect(byFormerId).toMatchObject({ available: true });
  expect(byFormerId).toEqual(await forecast("Alder", "Birch"));
});
