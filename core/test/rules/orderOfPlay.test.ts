import { placeInOrderOfPlay } from "@centrespot/core/rules/orderOfPlay";
import { expect, it } from "vitest";

const on = (matchday: number, date = null, more = {}) => ({
  stage: null,
  matchday,
  date,
  kickoff: null,
  ...more,
});

function placeOf(match, others = [], label = "2025/26") {
  const placed = placeInOrderOfPlay(
    [{ ...match, wanted: true }, ...others],
    label,
  );
  return placed
    .find(({ wanted }) => wanted)
    .sortAt.toISOString()
    .slice(0, 16);
}

it("takes the kickoff, or else the end of the day", () => {
  expect(
    placeOf(on(1, "2025-08-16", { kickoff: new Date("2025-08-16T14:00Z") })),
  ).toBe("2025-08-16T14:00");
  expect(placeOf(on(1, "2025-08-16"))).toBe("2025-08-16T23:59");
});

it("puts an undated match amid its matchday, whatever was caught up later", () => {
  expect(
    placeOf(on(1), [
      on(1, "2025-08-16"),
      on(1, "2025-08-17"),
      on(1, "2026-02-01"),
    ]),
  ).toBe("2025-08-17T23:59");
});

it("puts an undated matchday between its neighbours, or a week from the nearest", () => {
  const dated = [on(2, "2025-08-10"), on(4, "2025-08-20")];
  expect([1, 3, 5].map((matchday) => placeOf(on(matchday), dated))).toEqual([
    "2025-08-03T23:59",
    "2025-08-15T23:59",
    "2025-08-27T23:59",
  ]);
});

it("puts an undated final after the semi-finals, and those after the regular phase", () => {
  const semiFinal = on(1, null, { stage: "Semi-finals" });
  expect(
    placeOf(on(1, null, { stage: "Final" }), [
      semiFinal,
      semiFinal,
      on(38, "2026-05-01"),
    ]),
  ).toBe("2026-05-15T23:59");
});

it("goes by the label when nothing is dated", () => {
  expect(placeOf(on(1), [], "2019/20")).toBe("2019-08-08T00:00");
  expect(placeOf(on(1), [], "2019")).toBe("2019-01-08T00:00");
});
