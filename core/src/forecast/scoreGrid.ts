import type { Score } from "../rules/timeline";
import { GOALS } from "./parameters";

/** The chance of each score. Every probability in a forecast is read from it. */
export type ScoreGrid = (home: number, away: number) => number;
export type LikelyScore = Score & { chance: number };
export type Verdict = "home" | "draw" | "away";
export type Chances = Record<Verdict, number>;

const MOST_GOALS = 10;
const GOAL_COUNTS = Array.from({ length: MOST_GOALS + 1 }, (_, goals) => goals);
const SCORES = GOAL_COUNTS.flatMap((home) =>
  GOAL_COUNTS.map((away): Score => ({ home, away })),
);

/** Poisson chances of each goal count, scaled so that they add to 1. */
function goalChances(expected: number): number[] {
  let weight = 1;
  const weights = GOAL_COUNTS.map((goals) => {
    if (goals > 0) weight *= expected / goals;
    return weight;
  });
  const total = weights.reduce((sum, each) => sum + each);
  return weights.map((each) => each / total);
}

/**
 * Independent Poisson goals with the Dixon-Coles correction: 0-0 and 1-1 are
 * more common than independence says, at the cost of 1-0 and 0-1.
 */
export function scoreGrid(expected: Score): ScoreGrid {
  const homeChances = goalChances(expected.home);
  const awayChances = goalChances(expected.away);
  const independent = (home: number, away: number) =>
    (homeChances[home] ?? 0) * (awayChances[away] ?? 0);
  const shift = Math.min(
    GOALS.lowScoreShift * independent(1, 1),
    independent(1, 0),
    independent(0, 1),
  );
  return (home, away) => {
    const chance = independent(home, away);
    if (home > 1 || away > 1) return chance;
    return home === away ? chance + shift : chance - shift;
  };
}

export function verdictOf({ home, away }: Score): Verdict {
  if (home === away) return "draw";
  return home > away ? "home" : "away";
}

export function chancesOf(grid: ScoreGrid): Chances {
  const chances = { home: 0, draw: 0, away: 0 };
  for (let more = 0; more <= MOST_GOALS; more++) {
    chances.draw += grid(more, more);
    for (let fewer = 0; fewer < more; fewer++) {
      chances.home += grid(more, fewer);
      chances.away += grid(fewer, more);
    }
  }
  return chances;
}

/** Likeliest first. Picking a few is much quicker than sorting the grid. */
export function likeliestScores(grid: ScoreGrid, count: number): LikelyScore[] {
  let rest = SCORES.map(({ home, away }) => ({
    home,
    away,
    chance: grid(home, away),
  }));
  return Array.from({ length: count }, () => {
    const likeliest = rest.reduce((a, b) => (b.chance > a.chance ? b : a));
    rest = rest.filter((score) => score !== likeliest);
    return likeliest;
  });
}
