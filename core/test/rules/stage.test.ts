import { parseRound } from "@centrespot/core/rules/stage";
import { expect, it } from "vitest";

it.each([
  ["Matchday 3", null, 3],
  ["Round 3", null, 3],
  ["3. Round", null, 3],
  ["League, Matchday 8", null, 8],
  ["Regular Season, Matchday 2", null, 2],
  ["Championship, Matchday 1", "Championship", 1],
  ["Regular Season - 12", null, 12],
  ["Championship Round - 3", "Championship", 3],
  ["Play-offs - 1st Round", "Play-offs - 1st Round", null],
  ["Round of 16", "Round of 16", null],
  ["Apertura Playoffs, Final", "Apertura Playoffs, Final", null],
  ["", null, null],
])('reads the round "%s"', (round, stage, matchday) => {
  expect(parseRound(round)).toEqual({ stage, matchday });
});
