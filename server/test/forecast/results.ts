import type { Database } from "@centrespot/server/db/connection";
import { teams } from "@centrespot/server/db/schema/teams";
import { eq } from "drizzle-orm";
import Papa from "papaparse";
import { importSheets } from "../support/sheets";

export const TREES = ["Alder", "Birch", "Cedar", "Damson"];
export const BIRDS = ["Eagle", "Finch", "Grouse", "Heron"];

const COLUMNS = [
  "league",
  "season",
  "matchday",
  "date",
  "home",
  "away",
  "home_score",
  "away_score",
  "status",
  "remove",
];
const FIRST_HALF = [
  [0, 1],
  [2, 3],
  [0, 2],
  [1, 3],
  [0, 3],
  [1, 2],
];
const PAIRINGS = [...FIRST_HALF, ...FIRST_HALF.map(([a, b]) => [b, a])];

/** Six matchdays for four clubs, from 1 to 6 September. Each beats those after it 2-0. */
export function seasonRows(league: string, year: number, clubs: string[]) {
  return PAIRINGS.map(([home, away], index) => {
    const matchday = 1 + Math.floor(index / 2);
    return {
      league,
      season: year,
      matchday,
      date: `${year}-09-0${matchday}`,
      home: clubs[home],
      away: clubs[away],
      home_score: home < away ? 2 : 0,
      away_score: home < away ? 0 : 2,
    };
  });
}

export function importMatches(
  db: Database,
  rows: object[],
  country = "England",
) {
  const sheet = Papa.unparse(rows, { columns: COLUMNS, newline: "\n" });
  return importSheets(db, { "matches.csv": sheet }, { country });
}

export async function idOf(db: Database, name: string) {
  const [team] = await db.select().from(teams).where(eq(teams.name, name));
  return team.id;
}

/** Much quicker than a new database for each test. */
export async function emptyTables(db: Database) {
  const { rows } = await db.execute(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  await db.execute(`truncate ${rows.map((row) => row.tablename).join()}`);
}
