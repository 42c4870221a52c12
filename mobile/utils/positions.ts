import type { TeamStats } from "@centrespot/core/records/teamStats";
import { ordinal } from "./words";

const MOST_TICKS = 6;

export function placesOf({ positions }: Pick<TeamStats, "positions">) {
  return positions.flatMap((position, index) =>
    position === null ? [] : [{ matchday: index + 1, position }],
  );
}

/** Whole numbers for an axis that runs from 1: both ends, and round ones between. */
export function axisTicks(last: number): number[] {
  const step = [1, 5].find((candidate) => last / candidate <= MOST_TICKS) ?? 10;
  return Array.from({ length: last }, (_, index) => index + 1).filter(
    (tick) =>
      tick === 1 ||
      tick === last ||
      (tick % step === 0 && Math.min(tick - 1, last - tick) > step / 4),
  );
}

/** A team's line on the position chart, in words. */
export function describeCourse(stats: TeamStats): string {
  const places = placesOf(stats);
  const latest = places.at(-1);
  if (!latest) return `${stats.team.name} has no league position.`;
  const positions = places.map(({ position }) => position);
  const [best, worst] = [Math.min(...positions), Math.max(...positions)].map(
    ordinal,
  );
  return `${stats.team.name}: ${ordinal(latest.position)} after matchday ${latest.matchday}, highest ${best}, lowest ${worst}.`;
}
