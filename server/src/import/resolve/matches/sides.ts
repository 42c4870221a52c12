import { StatKey } from "@centrespot/core/records/matchDetail";
import type { StoredStats } from "../../../db/schema/matches";
import type { Problems } from "../../problems";
import type { MatchRow } from "./identity";

type SideColumn =
  `${"home" | "away"}_${StatKey | "score"}` | "ht_home" | "ht_away";

/** Two columns that make sense only together. */
export function readSides(
  row: MatchRow,
  homeColumn: SideColumn,
  awayColumn: SideColumn,
  problems: Problems,
) {
  const [home, away] = [row[homeColumn], row[awayColumn]];
  if (typeof home !== typeof away && !row.flawed) {
    const [given, lacking] =
      typeof home === "number" || away === undefined
        ? [homeColumn, awayColumn]
        : [awayColumn, homeColumn];
    problems.error(
      row,
      `There is no value to go with ${given}. Fill in both, or neither.`,
      lacking,
    );
  }
  return { home, away };
}

// A spreadsheet keeps a cell that shows 55% as 0.55.
function asPercentages(home: number, away: number) {
  const scale = (share: number) => Math.round(share * 10_000) / 100;
  return Math.abs(home + away - 1) < 0.02
    ? { home: scale(home), away: scale(away) }
    : { home, away };
}

export function statsAfter(
  row: MatchRow,
  stored: StoredStats | null,
  problems: Problems,
): StoredStats | null {
  const stats: StoredStats = {};
  for (const key of StatKey.options) {
    const { home, away } = readSides(
      row,
      `home_${key}`,
      `away_${key}`,
      problems,
    );
    if (typeof home === "number" && typeof away === "number") {
      stats[key] =
        key === "possession" ? asPercentages(home, away) : { home, away };
    } else if (home !== null && stored?.[key]) {
      stats[key] = stored[key];
    }
  }
  return Object.keys(stats).length > 0 ? stats : null;
}
