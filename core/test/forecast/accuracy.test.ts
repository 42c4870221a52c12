import {
  meanScore,
  rankedProbabilityScore,
  recordOf,
} from "@centrespot/core/forecast/accuracy";
import { expect, test } from "vitest";

const chances = { home: 0.5, draw: 0.3, away: 0.2 };

test.each([
  ["home", 0.145],
  ["draw", 0.145],
  ["away", 0.445],
] as const)("50/30/20 and a verdict of %s score %f", (verdict, score) => {
  expect(rankedProbabilityScore({ chances, verdict })).toBeCloseTo(score, 12);
});

test("certainty scores 0 when right, a half for a draw and 1 when wrong", () => {
  const sure = { home: 1, draw: 0, away: 0 };
  const forecasts = (["home", "draw", "away"] as const).map((verdict) => ({
    chances: sure,
    verdict,
  }));
  expect(forecasts.map(rankedProbabilityScore)).toEqual([0, 0.5, 1]);
  expect(meanScore(forecasts)).toBe(0.5);
});

test("a draw counts against the favourite, even when it was likeliest", () => {
  const tight = { home: 0.28, draw: 0.4, away: 0.32 };
  const record = recordOf([
    { chances: tight, verdict: "away", given: true },
    { chances: tight, verdict: "draw", given: true },
    { chances: tight, verdict: "home", given: true },
  ]);
  expect(record).toEqual({ matches: 3, favouriteWon: 1 });
});

test("a forecast that was withheld is no part of the record", () => {
  const record = recordOf([{ chances, verdict: "home", given: false }]);
  expect(record).toEqual({ matches: 0, favouriteWon: 0 });
});
