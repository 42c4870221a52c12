import {
  correct,
  drifted,
  estimate,
  faded,
} from "@centrespot/core/forecast/estimate";
import { expect, test } from "vitest";

const near = (mean: number, variance: number) => ({
  mean: expect.closeTo(mean, 12),
  variance: expect.closeTo(variance, 12),
});

test("a lasting quality keeps its mean and grows less sure", () => {
  const later = drifted(estimate(0.3, 0.1), 730, { yearlyDrift: 0.2 });
  expect(later).toEqual(near(0.3, 0.01 + 2 * 0.04));
});

test("a passing quality halves in its half-life, and is forgotten in the end", () => {
  const form = { spread: 0.2, halfLifeDays: 60 };
  expect(faded(estimate(0.3, 0), 60, form)).toEqual(near(0.15, 0.03));
  expect(faded(estimate(0.3, 0), 6000, form)).toEqual(near(0, 0.04));
});

test("a surprise is shared out by how unsure each part is", () => {
  const unsure = { mean: 0, variance: 0.3 };
  const sure = { mean: 1, variance: 0.1 };
  correct({ plus: [unsure], minus: [sure] }, 2, 2.5);
  expect(unsure).toEqual(near(0.3, 0.1875));
  expect(sure).toEqual(near(0.9, 0.0875));
});
