import {
  inPercentages,
  wholePercentages,
} from "@centrespot/core/forecast/percentages";
import { chancesOf, scoreGrid } from "@centrespot/core/forecast/scoreGrid";
import fc from "fast-check";
import { expect, test } from "vitest";

// The figures are those of the Dixon-Coles formula with rho = -0.09.
const grid = scoreGrid({ home: 1.6, away: 1.1 });

test.each([
  [0, 0, 0.077851],
  [1, 0, 0.096884],
  [0, 1, 0.063281],
  [1, 1, 0.128927],
  [2, 1, 0.094625],
])("%i-%i has a chance of %f", (home, away, chance) => {
  expect(grid(home, away)).toBeCloseTo(chance, 6);
});

test("the chances of a win, a draw and a loss are sums over the grid", () => {
  expect(chancesOf(grid)).toEqual({
    home: expect.closeTo(0.478928, 6),
    draw: expect.closeTo(0.270202, 6),
    away: expect.closeTo(0.25087, 6),
  });
});

test("fans see whole percentages and the three likeliest scores", () => {
  expect(inPercentages(grid)).toEqual({
    chances: { home: 48, draw: 27, away: 25 },
    scores: [
      { home: 1, away: 1, chance: 13 },
      { home: 1, away: 0, chance: 10 },
      { home: 2, away: 1, chance: 9 },
    ],
  });
});

test("chances that would round to 99 or 101 add to 100", () => {
  expect(wholePercentages({ home: 0.333, draw: 0.334, away: 0.333 })).toEqual({
    home: 33,
    draw: 34,
    away: 33,
  });
  expect(wholePercentages({ home: 0.457, draw: 0.266, away: 0.277 })).toEqual({
    home: 46,
    draw: 26,
    away: 28,
  });
});

test("however one-sided the match, chances add up and none is negative", () => {
  const goals = fc.double({ min: 0.001, max: 100, noNaN: true });
  fc.assert(
    fc.property(goals, goals, (home, away) => {
      const anyGrid = scoreGrid({ home, away });
      const exact = chancesOf(anyGrid);
      const whole = wholePercentages(exact);
      expect(exact.home + exact.draw + exact.away).toBeCloseTo(1, 12);
      expect(whole.home + whole.draw + whole.away).toBe(100);
      expect(Math.abs(whole.home - exact.home * 100)).toBeLessThan(1);
      expect(Math.min(anyGrid(1, 0), anyGrid(0, 1))).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});
