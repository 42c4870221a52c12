import type { StandingRow } from "../records/standing";
import { groupBy } from "./collections";
import { figuresOf, goalDifference } from "./figures";
import { matchesByTeam } from "./pairing";
import type { RegularPhase } from "./regularPhase";
import type { Result } from "./result";

export type UnplacedRow = Omit<StandingRow, "seasonId" | "position">;

/** Rows that are level on everything keep the order given, which is by name. */
export function orderByGoalDifference(
  rows: readonly UnplacedRow[],
): UnplacedRow[] {
  return [...rows].sort(
    (a, b) =>
      b.points - a.points ||
      goalDifference(b) - goalDifference(a) ||
      b.goalsFor - a.goalsFor,
  );
}

function allMetHomeAndAway(
  clubCount: number,
  meetings: readonly Result[],
): boolean {
  const pairings = new Set(
    meetings.map(({ homeTeamId, awayTeamId }) => `${homeTeamId} ${awayTeamId}`),
  );
  return pairings.size === clubCount * (clubCount - 1);
}

function separateByMeetings(
  level: UnplacedRow[],
  { results, rules }: RegularPhase,
): UnplacedRow[] {
  if (level.length === 1) return level;
  const ids = new Set(level.map((row) => row.teamId));
  const meetings = results.filter(
    ({ homeTeamId, awayTeamId }) => ids.has(homeTeamId) && ids.has(awayTeamId),
  );
  if (!allMetHomeAndAway(level.length, meetings)) return level;

  const meetingsOf = matchesByTeam(meetings);
  const among = ({ teamId }: UnplacedRow) =>
    figuresOf(teamId, meetingsOf.get(teamId) ?? [], rules.pointsForWin);
  return level
    .map((row) => ({ row, ...among(row) }))
    .sort(
      (a, b) => b.points - a.points || goalDifference(b) - goalDifference(a),
    )
    .map(({ row }) => row);
}

/**
 * Clubs level on points are separated by points, then goal difference, in
 * their own meetings, once all of those are played. What that leaves level
 * keeps the usual order.
 */
export function orderByHeadToHead(
  rows: readonly UnplacedRow[],
  phase: RegularPhase,
): UnplacedRow[] {
  const byPoints = groupBy(orderByGoalDifference(rows), (row) => row.points);
  return [...byPoints.values()].flatMap((level) =>
    separateByMeetings(level, phase),
  );
}
