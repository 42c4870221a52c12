import { describe, expect, test } from "vitest";
import { withGivenFigures } from "../../src/rules/givenFigures";
import { performanceOf } from "./performanceOf";

const ash = (teamId, figures) => performanceOf("Ash", teamId, figures);
const atAlder = ash("Alder", { goals: 5, minutes: 900 });
const atBirch = ash("Birch", { goals: 2, minutes: 100 });

test("a given figure, zero included, replaces that figure at that club alone", () => {
  expect(
    withGivenFigures([atBirch, atAlder], [ash("Alder", { goals: 0 })]),
  ).toEqual([atBirch, { ...atAlder, goals: 0 }]);
});

test("a given row for another club is added", () => {
  expect(withGivenFigures([atAlder], [atBirch])).toEqual([atAlder, atBirch]);
});

describe("a given row with no club", () => {
  const nineGoals = ash(null, { goals: 9 });

  test("stands alone when nothing else is known", () => {
    expect(withGivenFigures([], [nineGoals])).toEqual([nineGoals]);
  });

  test("belongs to the player's only club", () => {
    expect(withGivenFigures([atAlder], [nineGoals])).toEqual([
      { ...atAlder, goals: 9 },
    ]);
    expect(withGivenFigures([], [nineGoals, atAlder])).toEqual([
      { ...atAlder, goals: 9 },
    ]);
  });

  test("keeps two clubs' rows that add up to it", () => {
    expect(
      withGivenFigures([atBirch, atAlder], [ash(null, { goals: 7 })]),
    ).toEqual([atBirch, atAlder]);
  });

  test("replaces two clubs' rows that do not", () => {
    expect(withGivenFigures([atBirch, atAlder], [nineGoals])).toEqual([
      { ...nineGoals, minutes: 1000 },
    ]);
  });
});
