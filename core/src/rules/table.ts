import type { StandingRow, TableView } from "../records/standing";
import { sumBy } from "./collections";
import { figuresOf } from "./figures";
import { formOf, formResults } from "./form";
import { awayMatches, homeMatches, matchesByTeam } from "./pairing";
import type { PointsAdjustment, RegularPhase } from "./regularPhase";
import type { Result } from "./result";
import { orderByGoalDifference, orderByHeadToHead } from "./tableOrder";

export type TableRow = Omit<StandingRow, "seasonId">;

const RESULTS_IN_VIEW: Record<
  TableView,
  (teamId: string, results: Result[]) => Result[]
> = {
  all: (_, results) => results,
  home: homeMatches,
  away: awayMatches,
  form: (_, results) => formResults(results),
};

/** A team's figures with the points that were added or deducted off the pitch. */
export function adjustedFigures(
  teamId: string,
  results: readonly Result[],
  pointsForWin: number,
  adjustments: readonly PointsAdjustment[],
) {
  const earned = figuresOf(teamId, results, pointsForWin);
  const adjustment = sumBy(adjustments, (entry) =>
    entry.teamId === teamId ? entry.points : 0,
  );
  return { ...earned, points: earned.points + adjustment, adjustment };
}

/** Deductions and the head-to-head rule belong to the real table, and to no other view. */
export function buildTable(
  phase: RegularPhase,
  view: TableView = "all",
): TableRow[] {
  const { pointsForWin, tieBreak } = phase.rules;
  const adjustments = view === "all" ? phase.adjustments : [];
  const resultsOf = matchesByTeam(phase.results);
  const rows = phase.teams.map((team) => {
    const counted = RESULTS_IN_VIEW[view](
      team.id,
      resultsOf.get(team.id) ?? [],
    );
    return {
      teamId: team.id,
      ...adjustedFigures(team.id, counted, pointsForWin, adjustments),
      form: formOf(team.id, counted),
      team,
    };
  });
  const ordered =
    view === "all" && tieBreak === "head_to_head"
      ? orderByHeadToHead(rows, phase)
      : orderByGoalDifference(rows);
  return ordered.map((row, index) => ({ position: index + 1, ...row }));
}
