import { sortByName } from "../names/fold";
import type { TieBreak } from "../records/league";
import type { Match } from "../records/match";
import type { TeamRef } from "../records/team";
import { groupBy } from "./collections";
import { matchesByTeam } from "./pairing";
import { hasResult, type Result } from "./result";

export type SeasonMatch = Pick<
  Match,
  "stage" | "matchday" | "date" | "status" | keyof Result
>;

export interface TableRules {
  pointsForWin: number;
  tieBreak: TieBreak;
}

export interface PointsAdjustment {
  teamId: string;
  points: number;
}

export interface SeasonPlay {
  rules: TableRules;
  teams: readonly TeamRef[];
  /** In order of play. */
  matches: readonly SeasonMatch[];
  adjustments: readonly (PointsAdjustment & { date: string | null })[];
}

/** The part of a season that makes its table. */
export interface RegularPhase {
  rules: TableRules;
  /** In order of name, which is the last tie-break. */
  teams: TeamRef[];
  /** In order of play. */
  results: (Result & { matchday: number })[];
  adjustments: (PointsAdjustment & { fromMatchday: number })[];
  /** The highest with a result, or 0. */
  lastMatchday: number;
}

export function isRegular({ stage }: Pick<Match, "stage">): boolean {
  return stage === null;
}

// The middle date, because one match brought forward or caught up must not move a matchday.
function middleDate(matches: readonly SeasonMatch[]): string | undefined {
  const dates = matches.flatMap(({ date }) => date ?? []).sort();
  return dates[Math.floor((dates.length - 1) / 2)];
}

function matchdaysFrom(day: string, matches: readonly SeasonMatch[]): number[] {
  return [...groupBy(matches, (match) => match.matchday)]
    .filter(([, round]) => (middleDate(round) ?? "") >= day)
    .map(([matchday]) => matchday);
}

export function regularPhaseOf(season: SeasonPlay): RegularPhase {
  const matches = season.matches.filter(isRegular);
  const entrants = matchesByTeam(matches);
  const results = matches.filter(hasResult).map((match) => ({
    matchday: match.matchday,
    homeTeamId: match.homeTeamId,
    awayTeamId: match.awayTeamId,
    homeScore: match.homeScore,
    awayScore: match.awayScore,
  }));
  const lastMatchday = results.reduce(
    (last, { matchday }) => Math.max(last, matchday),
    0,
  );
  return {
    rules: season.rules,
    teams: sortByName(
      season.teams.filter(({ id }) => entrants.has(id)),
      ({ name }) => name,
    ),
    results,
    adjustments: season.adjustments.map(({ teamId, points, date }) => ({
      teamId,
      points,
      fromMatchday:
        date === null
          ? 0
          : Math.min(lastMatchday, ...matchdaysFrom(date, matches)),
    })),
    lastMatchday,
  };
}

/** The phase without later matchdays. A catch-up match counts in its own. */
export function afterMatchday(
  phase: RegularPhase,
  matchday: number,
): RegularPhase {
  return {
    ...phase,
    results: phase.results.filter((result) => result.matchday <= matchday),
    adjustments: phase.adjustments.filter(
      ({ fromMatchday }) => fromMatchday <= matchday,
    ),
    lastMatchday: Math.min(matchday, phase.lastMatchday),
  };
}
