import type { DatedResult } from "@centrespot/core/forecast/model";
import { replay } from "@centrespot/core/forecast/replay";
import fc from "fast-check";
import { expect, test } from "vitest";
import { clubsNamed, season } from "./seasons";

const SEEDED = { seed: 1, numRuns: 50 };
const anyDay = fc.nat(50).map((fortnight) => fortnight * 14);
const anyClub = fc.constantFrom(...clubsNamed("a", 8));
const anyResults = fc.array(
  fc
    .record({
      leagueId: fc.constantFrom("league", "cup"),
      day: anyDay,
      homeTeamId: anyClub,
      awayTeamId: anyClub,
      homeScore: fc.nat(6),
      awayScore: fc.nat(6),
    })
    .filter((result) => result.homeTeamId !== result.awayTeamId),
  { minLength: 100, maxLength: 200 },
);

function forecastsUpTo(day: number, results: DatedResult[]) {
  return replay(results)
    .forecasts.filter(({ result }) => result.day <= day)
    .map(({ chances, given }) => ({ chances, given }));
}

function rescoredFrom(day: number, results: DatedResult[]) {
  return results.map((result) =>
    result.day < day ? result : { ...result, homeScore: 0, awayScore: 7 },
  );
}

test("changing a later or same-day result changes no earlier forecast", () => {
  fc.assert(
    fc.property(anyResults, anyDay, (results, day) => {
      const original = forecastsUpTo(day, results);
      const withoutLater = results.filter((result) => result.day <= day);
      expect(forecastsUpTo(day, rescoredFrom(day, results))).toEqual(original);
      expect(forecastsUpTo(day, withoutLater)).toEqual(original);
    }),
    SEEDED,
  );
});

test("changing a result does change the next round's forecasts", () => {
  const results = season("league", 0, clubsNamed("a"));
  expect(forecastsUpTo(14, rescoredFrom(7, results))).not.toEqual(
    forecastsUpTo(14, results),
  );
});

test("the order in which results come changes nothing", () => {
  fc.assert(
    fc.property(anyResults, (results) => {
      expect(replay([...results].reverse())).toEqual(replay(results));
    }),
    SEEDED,
  );
});

test("every match is forecast, and given once both clubs have five results", () => {
  const { forecasts } = replay(season("league", 0, clubsNamed("a")));
  const withheld = forecasts.filter(({ given }) => !given);
  expect(forecasts).toHaveLength(240);
  expect(withheld).toEqual(forecasts.slice(0, 5 * 8));
});

test("the match that first connects two groups is not given, and its replay is", () => {
  const final = {
    leagueId: "league",
    homeTeamId: "a1",
    awayTeamId: "b1",
    homeScore: 1,
    awayScore: 1,
  };
  const { forecasts, groups } = replay([
    ...season("league", 0, clubsNamed("a")),
    ...season("league", 0, clubsNamed("b")),
    { ...final, day: 210 },
    { ...final, day: 214 },
  ]);
  expect(forecasts.slice(-2).map(({ given }) => given)).toEqual([false, true]);
  expect(groups.groupOf("b9")).toBe("a1");
});
