import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { sumBy } from "../../src/rules/collections";
import { buildTable } from "../../src/rules/table";
import { match, phaseOf } from "./seasonOf";

const pointsIn = (table) => table.map((row) => `${row.teamId} ${row.points}`);

describe("the table", () => {
  test("counts each result for both teams", () => {
    const table = buildTable(
      phaseOf(["Alder 2-1 Birch", "Cedar 1-1 Alder", "Birch 3-0 Alder"]),
    );
    expect(table[0]).toMatchObject({
      position: 1,
      teamId: "Alder",
      played: 3,
      won: 1,
      drawn: 1,
      lost: 1,
      goalsFor: 3,
      goalsAgainst: 5,
      points: 4,
      form: ["W", "D", "L"],
    });
    expect(pointsIn(table)).toEqual(["Alder 4", "Birch 3", "Cedar 1"]);
  });

  test("gives a win the season's number of points", () => {
    const phase = phaseOf(["Alder 1-0 Birch"], { pointsForWin: 2 });
    expect(pointsIn(buildTable(phase))).toEqual(["Alder 2", "Birch 0"]);
  });

  test("lists clubs on zeros when their matches are to come, live or abandoned", () => {
    const table = buildTable(
      phaseOf([
        "Cedar v Alder",
        match("Birch 1-0 Alder", { status: "live" }),
        match("Cedar 1-0 Birch", { status: "postponed" }),
      ]),
    );
    expect(pointsIn(table)).toEqual(["Alder 0", "Birch 0", "Cedar 0"]);
    expect(sumBy(table, (row) => row.played + row.goalsFor)).toBe(0);
  });

  test("leaves out later stages, and clubs that play only in them", () => {
    const phase = phaseOf([
      "Alder 1-0 Birch",
      match("Birch 5-0 Cedar", { stage: "Play-off" }),
    ]);
    expect(pointsIn(buildTable(phase))).toEqual(["Alder 3", "Birch 0"]);
  });

  test("has the same figures in any order of results, and they balance", () => {
    const result = fc
      .tuple(
        fc.shuffledSubarray([..."ABCDE"], { minLength: 2, maxLength: 2 }),
        fc.nat(3),
        fc.nat(3),
      )
      .map(
        ([[home, away], scored, conceded]) =>
          `${home} ${scored}-${conceded} ${away}`,
      );
    const tieBreaks = fc.constantFrom("goal_difference", "head_to_head");
    const withoutForm = (table) => table.map((row) => ({ ...row, form: [] }));

    fc.assert(
      fc.property(
        fc.array(result, { size: "medium" }),
        tieBreaks,
        (results, tieBreak) => {
          const table = buildTable(phaseOf(results, { tieBreak }));
          const reversed = buildTable(
            phaseOf(results.toReversed(), { tieBreak }),
          );
          const total = (figure) => sumBy(table, (row) => row[figure]);
          expect(withoutForm(reversed)).toEqual(withoutForm(table));
          expect(total("won")).toBe(total("lost"));
          expect(total("goalsFor")).toBe(total("goalsAgainst"));
        },
      ),
      { seed: 1 },
    );
  });
});

describe("views", () => {
  const phase = phaseOf(
    [
      "Alder 1-0 Birch",
      "Alder 1-0 Birch",
      "Birch 1-0 Alder",
      "Alder 0-0 Birch",
      "Birch 0-2 Alder",
      "Birch 1-0 Alder",
    ],
    { adjustments: [{ teamId: "Alder", points: -4, date: null }] },
  );

  test.each([
    ["all", ["Birch 7", "Alder 6"], "WLDWL", -4],
    ["home", ["Alder 7", "Birch 6"], "WWD", 0],
    ["away", ["Alder 3", "Birch 1"], "LWL", 0],
    ["form", ["Alder 7", "Birch 7"], "WLDWL", 0],
  ])(
    "%s counts its own matches and deductions",
    (view, points, form, adjustment) => {
      const table = buildTable(phase, view);
      expect(pointsIn(table)).toEqual(points);
      expect(table.find((row) => row.teamId === "Alder")).toMatchObject({
        form: [...form],
        adjustment,
      });
    },
  );
});
