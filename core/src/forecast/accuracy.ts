import { sumBy } from "../rules/collections";
import { verdictOf, type Chances, type Verdict } from "./scoreGrid";

/** What was forecast for a match, and how it ended. */
export interface Settled {
  chances: Chances;
  verdict: Verdict;
}

/**
 * From 0, sure and right, to 1, sure of the wrong winner. A draw counts as
 * nearer to a win than a defeat does.
 */
export function rankedProbabilityScore({ chances, verdict }: Settled): number {
  const miss = (side: Verdict) => chances[side] - Number(verdict === side);
  return (miss("home") ** 2 + miss("away") ** 2) / 2;
}

export function meanScore(forecasts: readonly Settled[]): number {
  return sumBy(forecasts, rankedProbabilityScore) / forecasts.length;
}

/** The favourite is the side more likely to win, so a draw counts against it. */
export function favouriteWon({ chances, verdict }: Settled): boolean {
  return verdict !== "draw" && verdict === verdictOf(chances);
}

/** Counts only the forecasts that fans would have been given. */
export function recordOf(forecasts: readonly (Settled & { given: boolean })[]) {
  const given = forecasts.filter((forecast) => forecast.given);
  return {
    matches: given.length,
    favouriteWon: given.filter(favouriteWon).length,
  };
}
