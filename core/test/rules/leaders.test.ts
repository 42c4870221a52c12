import { expect, test } from "vitest";
import { leadersBy } from "../../src/rules/leaders";
import { performanceOf } from "./performanceOf";

test("a player's clubs add up, and level players share a rank", () => {
  const leaders = leadersBy("goals", [
    performanceOf("Ash", "Birch", { goals: 2, minutes: 300 }),
    performanceOf("Ash", "Alder", { goals: 5, minutes: 700 }),
    performanceOf("Beech", "Alder", { goals: 7, minutes: 900 }),
    performanceOf("Cole", "Alder", { goals: 1 }),
    performanceOf("Dell", "Alder", { goals: 0 }),
    performanceOf("Elm", "Alder", { assists: 9 }),
  ]);
  expect(leaders).toEqual([
    { rank: 1, total: 7, playerId: "Beech", teamId: "Alder" },
    { rank: 1, total: 7, playerId: "Ash", teamId: "Birch" },
    { rank: 3, total: 1, playerId: "Cole", teamId: "Alder" },
  ]);
});

test("only the best ten are listed", () => {
  const rows = Array.from({ length: 13 }, (_, assists) =>
    performanceOf(`Player ${assists}`, null, { assists }),
  );
  expect(leadersBy("assists", rows).map(({ total }) => total)).toEqual([
    12, 11, 10, 9, 8, 7, 6, 5, 4, 3,
  ]);
});
