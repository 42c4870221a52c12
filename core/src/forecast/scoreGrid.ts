import type { Score } from "../rules/timeline";
import { GOALS } from "./parameters";

/** The chance of each score. Every probability in a forecast is read from it. */
export type ScoreGrid = (score: Score) => number;
export type Verdict = "home" | "draw" | "away";
export type Chances = Record<Verdict, number>;

const MOST_GOALS = 12;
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
  return ({ home, away }) => {
    const chance = independent(home, away);
    if (home > 1 || away > 1) return chance;
    return home === away ? chance + shift : chance - shift;
  };
}

export function verdictOf({ home, away }: Score): Verdict {
  if (home === away) return "draw";
  return home > away ? "home" : "away";
}

const scoresOf = (verdict: Verdict) =>
  SCORES.filter((score) => verdictOf(score) === verdict);
const HOME_WINS = scoresOf("home");
const DRAWS = scoresOf("draw");
const AWAY_WINS = scoresOf("away");

export function chancesOf(grid: ScoreGrid): Chances {
  const chanceOfAny = (scores: Score[]) =>
    scores.reduce((sum, score) => sum + grid(score), 0);
  return {
    home: chanceOfAny(HOME_WINS),
    draw: chanceOfAny(DRAWS),
    away: chanceOfAny(AWAY_WINS),
  };
}

/** Likeliest first. Picking a few is much quicker than sorting the grid. */
export function likeliestScores(grid: ScoreGrid, count: number): Score[] {
  const likeliest: Score[] = [];
  while (likeliest.length < count) {
    const rest = SCORES.filter((score) => !likeliest.includes(score));
    likeliest.push(rest.reduce((a, b) => (grid(b) > grid(a) ? b : a)));
  }
  return likeliest;
}
