import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { after, before } from "node:test";
import { clubKey } from "@centrespot/core/names/club";
import { groupBy } from "@centrespot/core/rules/collections";
import { importPaths } from "@centrespot/server/import/importPaths";
import { Desk } from "@centrespot/server/test/import/desk";
import Papa from "papaparse";

export const LEAGUE_OF_FILE = {
  "en.1.json": "Premier League",
  "de.1.json": "Bundesliga",
  "es.1.json": "La Liga",
};

/** A service for the suite, on a database that holds these paths and nothing else. */
export function deskWith(...paths: string[]) {
  const desk = new Desk();
  before(async () => {
    await desk.open();
    if (paths.length > 0) await importPaths(desk.db, paths);
  });
  after(() => desk.close());
  return desk;
}

/** Such as "2024-25/en.1.json". */
export function openfootballFiles(folder: string) {
  return readdirSync(join(folder, "openfootball"), {
    recursive: true,
    encoding: "utf8",
  })
    .filter((file) => file.endsWith(".json"))
    .sort();
}

export function publishedTables(folder: string) {
  const text = readFileSync(join(folder, "published-tables.csv"), "utf8");
  const { data } = Papa.parse(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  return [...groupBy(data, ({ file }) => file)].map(([file, rows]) => {
    const [years, name] = file.split("/");
    return {
      league: LEAGUE_OF_FILE[name],
      label: years.replace("-", "/"),
      rows,
    };
  });
}

export async function assertTable(desk: Desk, { league, label, rows }) {
  const standings = await desk.standings({ league, label });
  assert.deepEqual(
    standings.map((row) => [
      row.position,
      row.played,
      row.won,
      row.drawn,
      row.lost,
      row.goalsFor,
      row.goalsAgainst,
      row.points,
    ]),
    rows.map((row) => [
      row.position,
      row.played,
      row.won,
      row.drawn,
      row.lost,
      row.goals_for,
      row.goals_against,
      row.points,
    ]),
  );
  // The published tables spell clubs their own way, so search vouches for each name.
  for (const [index, { team }] of rows.entries()) {
    const found = await desk.teams(clubKey(team));
    assert.ok(
      found.some(({ id }) => id === standings[index].teamId),
      `${standings[index].team.name} stands where ${team} should`,
    );
  }
}

export function playedMatchesIn(file: string) {
  const { matches } = JSON.parse(readFileSync(file, "utf8"));
  return matches.filter(({ score }) => score?.ft).length;
}
