import { describe, expect, test } from "vitest";
import { positionsByMatchday } from "../../src/rules/positions";
import { afterMatchday } from "../../src/rules/regularPhase";
import { buildTable } from "../../src/rules/table";
import { match, phaseOf } from "./seasonOf";

test("a team has no position before its first match, and none after the last result", () => {
  const phase = phaseOf([
    match("Alder 1-0 Birch", { matchday: 1 }),
    match("Cedar 4-0 Alder", { matchday: 2 }),
    match("Birch v Cedar", { matchday: 3 }),
  ]);
  expect(Object.fromEntries(positionsByMatchday(phase))).toEqual({
    Alder: [1, 2],
    Birch: [3, 3],
    Cedar: [null, 1],
  });
});

describe("a deduction", () => {
  const matches = [
    match("Alder 1-0 Birch", { matchday: 1, date: "2026-03-01" }),
    match("Alder 1-0 Birch", { matchday: 2, date: "2026-03-08" }),
    match("Alder 1-0 Birch", { matchday: 3, date: "2026-03-15" }),
    match("Birch 0-1 Alder", { matchday: 1, date: "2026-03-18" }),
    match("Birch v Alder", { matchday: 4, date: "2026-03-22" }),
  ];

  test.each([
    ["with no date counts always", null, [2, 2, 2]],
    ["on a matchday counts from it", "2026-03-08", [1, 2, 2]],
    ["is not pulled forward by a catch-up match", "2026-03-09", [1, 1, 2]],
    ["since the last result counts in the last table", "2026-03-20", [1, 1, 2]],
    ["after the season counts in the last table", "2026-08-01", [1, 1, 2]],
  ])("%s", (_, date, positions) => {
    const phase = phaseOf(matches, {
      adjustments: [{ teamId: "Alder", points: -20, date }],
    });
    expect(positionsByMatchday(phase).get("Alder")).toEqual(positions);
    expect(buildTable(afterMatchday(phase, 3))).toEqual(buildTable(phase));
  });
});
