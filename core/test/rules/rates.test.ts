import { expect, test } from "vitest";
import { percentage, perNinety, pointsPerGame } from "../../src/rules/rates";

test("halves round up exactly", () => {
  expect(pointsPerGame({ points: 61, played: 40 })).toBe(1.53);
  expect(percentage(23, 40)).toBe(58);
  expect(perNinety(1, 720)).toBe(0.13);
});

test("a rate of nothing played is zero", () => {
  expect(pointsPerGame({ points: -4, played: 0 })).toBe(0);
  expect(percentage(0, 0)).toBe(0);
  expect(perNinety(1, 0)).toBe(0);
});
