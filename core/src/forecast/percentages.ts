import type { GivenForecast } from "../records/forecast";
import {
  chancesOf,
  likeliestScores,
  type Chances,
  type ScoreGrid,
  type Verdict,
} from "./scoreGrid";

const SCORES_SHOWN = 3;

/** Rounds down, then gives the points left over to the largest remainders. */
export function wholePercentages(chances: Chances): Chances {
  const whole = {
    home: Math.floor(chances.home * 100),
    draw: Math.floor(chances.draw * 100),
    away: Math.floor(chances.away * 100),
  };
  const leftOver = 100 - whole.home - whole.draw - whole.away;
  const remainder = (verdict: Verdict) =>
    chances[verdict] * 100 - whole[verdict];
  const verdicts: Verdict[] = ["home", "draw", "away"];
  verdicts.sort((a, b) => remainder(b) - remainder(a));
  for (const verdict of verdicts.slice(0, leftOver)) whole[verdict]++;
  return whole;
}

/** A grid as fans see it. */
export function inPercentages(
  grid: ScoreGrid,
): Pick<GivenForecast, "chances" | "scores"> {
  return {
    chances: wholePercentages(chancesOf(grid)),
    scores: likeliestScores(grid, SCORES_SHOWN).map(
      ({ home, away, chance }) => ({
        home,
        away,
        chance: Math.round(chance * 100),
      }),
    ),
  };
}
