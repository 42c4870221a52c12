import { misdatedMatches } from "@centrespot/core/rules/misdated";
import { expect, it } from "vitest";

function misdatedMatchdays(datesByMatchday: Record<number, string | string[]>) {
  const stage = Object.entries(datesByMatchday).flatMap(([matchday, dates]) =>
    [dates].flat().map((date) => ({ matchday: Number(matchday), date })),
  );
  return misdatedMatches(stage).map(({ matchday }) => matchday);
}

it("finds a run of dates that are a year early, to its end", () => {
  expect(
    misdatedMatchdays({
      1: "2019-07-26",
      15: "2019-11-09",
      25: "2020-06-26",
      26: "2019-07-03",
      30: "2019-07-31",
    }),
  ).toEqual([26, 30]);
});

it("finds a wrong year on an early matchday", () => {
  expect(
    misdatedMatchdays({ 1: "2025-08-16", 2: "2024-08-23", 3: "2025-08-30" }),
  ).toEqual([2]);
});

it("accepts an opening matchday that was put off", () => {
  expect(
    misdatedMatchdays({ 1: "2012-01-21", 2: "2011-08-27", 10: "2011-10-26" }),
  ).toEqual([]);
});

it("accepts sheets that begin in mid-season and hold one catch-up of matchday 1", () => {
  expect(
    misdatedMatchdays({ 1: "2025-12-03", 12: Array(10).fill("2025-11-22") }),
  ).toEqual([]);
});
