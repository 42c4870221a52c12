import type { Leader, Leaders } from "../records/leaders";
import { compareText, groupBy } from "./collections";
import type { Performance } from "./performance";
import { totalFigures } from "./playerFigures";

const LEADERS_LISTED = 10;

export type LeadingPlayer = Pick<Leader, "rank" | "total"> &
  Pick<Performance, "playerId" | "teamId">;

/**
 * A season's top ten over all their clubs, each with the club of his first
 * row. Level players share a rank, and whoever needed fewer minutes is first.
 */
export function leadersBy(
  figure: keyof Leaders,
  performances: readonly Performance[],
): LeadingPlayer[] {
  const best = [...groupBy(performances, (row) => row.playerId)]
    .map(([playerId, spells]) => {
      const figures = totalFigures(spells);
      return {
        playerId,
        teamId: spells[0].teamId,
        total: figures[figure] ?? 0,
        minutes: figures.minutes ?? Number.MAX_SAFE_INTEGER,
      };
    })
    .filter(({ total }) => total > 0)
    .sort(
      (a, b) =>
        b.total - a.total ||
        a.minutes - b.minutes ||
        compareText(a.playerId, b.playerId),
    )
    .slice(0, LEADERS_LISTED);
  return best.map(({ playerId, teamId, total }) => ({
    rank: best.findIndex((leader) => leader.total === total) + 1,
    total,
    playerId,
    teamId,
  }));
}
