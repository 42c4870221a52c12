import type { Database } from "@centrespot/server/db/connection";
import {
  clubRatings,
  leagueRatings,
  ratingPools,
} from "@centrespot/server/db/schema/forecast";
import { beforeAll, expect, test } from "vitest";
import { createTestDatabase } from "../support/database";
import { importSheets } from "../support/sheets";
import {
  BIRDS,
  emptyTables,
  importMatches,
  seasonRows,
  TREES,
} from "./results";

const forest = seasonRows("Forest League", 2023, TREES);
const sky = seasonRows("Sky League", 2023, BIRDS);
const cup = seasonRows("Open Cup", 2024, ["Alder", "Eagle", "Birch", "Finch"]);

let db: Database;
beforeAll(async () => {
  const database = await createTestDatabase();
  db = database.db;
  return database.drop;
});

async function startFrom(...imports: object[][]) {
  await emptyTables(db);
  for (const rows of imports) await importMatches(db, rows);
}

async function stored() {
  return {
    pools: await db.select().from(ratingPools).orderBy(ratingPools.id),
    leagues: await db
      .select()
      .from(leagueRatings)
      .orderBy(leagueRatings.leagueId),
    clubs: await db.select().from(clubRatings).orderBy(clubRatings.teamId),
  };
}

async function storedAfter(...imports: object[][]) {
  await startFrom(...imports);
  return stored();
}

test("the order of rows and of imports leaves no trace", async () => {
  const older = seasonRows("Forest League", 2022, [
    "Oak",
    "Pine",
    "Rowan",
    "Yew",
  ]);
  const atOnce = await storedAfter([...older, ...forest, ...sky, ...cup]);
  expect(atOnce.pools).toHaveLength(1);
  expect(atOnce.clubs).toHaveLength(12);
  expect(await storedAfter(sky, forest.toReversed(), cup, older)).toEqual(
    atOnce,
  );
});

test("a corrected score replaces the wrong one", async () => {
  const mistyped = forest.with(0, { ...forest[0], home_score: 7 });
  const right = await storedAfter(forest);
  expect(await storedAfter(mistyped)).not.toEqual(right);
  await importMatches(db, [forest[0]]);
  expect(await stored()).toEqual(right);
});

test("awarded, abandoned and live matches are ignored", async () => {
  const unsettled = ["awarded", "abandoned", "live"].map((status, index) => ({
    ...forest[index],
    status,
  }));
  const settled = forest.slice(unsettled.length);
  expect(await storedAfter([...unsettled, ...settled])).toEqual(
    await storedAfter(settled),
  );
});

test("a result with no date counts", async () => {
  const { clubs } = await storedAfter(
    forest.with(4, { ...forest[4], date: "" }),
  );
  expect(clubs.map(({ rating }) => rating.career.results)).toEqual([
    6, 6, 6, 6,
  ]);
});

test("an import rewrites nothing of a league that it does not touch", async () => {
  await startFrom([...forest.slice(0, 10), ...sky]);
  await importMatches(db, forest.slice(10));
  const { rows } = await db.execute(`
    select name from club_ratings join teams on id = team_id
    where club_ratings.xmin = teams.xmin order by name`);
  expect(rows.map(({ name }) => name)).toEqual(BIRDS);
});

test("removing the season that joined two leagues parts them again", async () => {
  await startFrom([...forest, ...sky, ...cup]);
  await importSheets(db, {
    "seasons.csv": "league,season,remove\nOpen Cup,2024,yes",
  });
  const parted = await stored();
  expect(parted.pools).toHaveLength(2);
  expect(parted).toEqual(await storedAfter([...forest, ...sky]));
});

test("removing a league takes its ratings with it", async () => {
  await startFrom(forest);
  await importSheets(db, {
    "leagues.csv": "league,country,remove\nForest League,England,yes",
  });
  expect(await stored()).toEqual({ pools: [], leagues: [], clubs: [] });
});

test("two clubs that are merged are rated as one", async () => {
  const respelled = seasonRows("Open Cup", 2024, TREES.with(0, "Alnus"));
  await startFrom(forest, respelled);
  await importSheets(db, {
    "teams.csv": "team,country,aliases\nAlder,England,Alnus",
  });
  expect(await stored()).toEqual(
    await storedAfter(forest, seasonRows("Open Cup", 2024, TREES)),
  );
});
