import { describe, expect, test } from "vitest";
import { buildTable } from "../../src/rules/table";
import { phaseOf } from "./seasonOf";

const orderOf = (results, rules?) =>
  buildTable(phaseOf(results, rules))
    .map((row) => row.teamId)
    .join(" ");

describe("clubs level on points", () => {
  test("go by goal difference, then goals scored", () => {
    expect(orderOf(["Alder 1-0 Yew", "Birch 3-2 Yew", "Cedar 2-0 Yew"])).toBe(
      "Cedar Birch Alder Yew",
    );
  });

  test("go last by name, without case or accents", () => {
    expect(orderOf(["Zwolle 1-1 Évian", "Fulham 1-1 ajax"])).toBe(
      "ajax Évian Fulham Zwolle",
    );
  });
});

describe("in a head-to-head league, level clubs", () => {
  const rules = { tieBreak: "head_to_head" };

  test("go by points in their meetings", () => {
    const results = ["Birch 1-0 Alder", "Alder 0-0 Birch", "Alder 9-0 Yew"];
    expect(orderOf(results)).toBe("Alder Birch Yew");
    expect(orderOf(results, rules)).toBe("Birch Alder Yew");
  });

  test("go next by goal difference in their meetings", () => {
    const results = [
      "Birch 3-0 Alder",
      "Alder 1-0 Birch",
      "Alder 9-0 Yew",
      "Birch 1-0 Yew",
    ];
    expect(orderOf(results, rules)).toBe("Birch Alder Yew");
  });

  test("keep the usual order when their meetings are level, away goals or not", () => {
    const results = [
      "Birch 2-1 Alder",
      "Alder 1-0 Birch",
      "Alder 1-0 Yew",
      "Birch 9-0 Yew",
    ];
    expect(orderOf(results, rules)).toBe("Birch Alder Yew");
  });

  test("keep the usual order until they have met home and away", () => {
    expect(
      orderOf(["Birch 1-0 Alder", "Alder v Birch", "Alder 9-0 Yew"], rules),
    ).toBe("Alder Birch Yew");
  });

  test("make one small league when there are three", () => {
    const meetings = [
      "Cedar 1-0 Alder",
      "Alder 0-0 Cedar",
      "Cedar 0-0 Birch",
      "Birch 0-1 Cedar",
      "Birch 1-0 Alder",
      "Alder 0-0 Birch",
    ];
    const others = ["Alder 9-0 Yew", "Yew 0-9 Alder", "Birch 5-0 Yew"];
    expect(orderOf([...meetings, ...others])).toBe("Alder Birch Cedar Yew");
    expect(orderOf([...meetings, ...others], rules)).toBe(
      "Cedar Birch Alder Yew",
    );
  });
});
