import { afterAll, beforeAll, beforeEach } from "vitest";
import type { Problem } from "@centrespot/server/import/problems";
import { Desk } from "./desk";

export const FOREST_LEAGUE = {
  league: "Forest League",
  season: "2025/26",
  country: "England",
  timeZone: "Europe/London",
};

/** A desk for the file's tests, emptied before each. */
export function useDesk(flags = FOREST_LEAGUE) {
  const desk = new Desk(flags);
  beforeAll(() => desk.open());
  beforeEach(() => desk.clear());
  afterAll(() => desk.close());
  return desk;
}

/** A matches sheet of rows such as "Alder,Birch,2,1". */
export function results(...rows: string[]) {
  return {
    "matches.csv": ["home,away,home_score,away_score", ...rows].join("\n"),
  };
}

/** Such as "matches.csv 3 home_score". */
export function placesOf(problems: readonly Problem[]) {
  return problems
    .map(({ file, row, column }) =>
      [file.replace(/^.*[\\/]/, ""), row, column].filter(Boolean).join(" "),
    )
    .sort();
}
