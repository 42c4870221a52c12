import { inferMatchdays } from "@centrespot/core/rules/matchdays";
import { expect, it } from "vitest";

/** "AB 03" is A at home to B on the 3rd, and "AB 03 7" is also given matchday 7. */
function matchdaysOf(...matches: string[]) {
  const numbered = inferMatchdays(
    matches.map((text) => {
      const [[homeTeamId, awayTeamId], day, given] = text.split(" ");
      return {
        text,
        homeTeamId,
        awayTeamId,
        date: day ? `2025-08-${day}` : null,
        matchday: Number(given),
        matchdayInferred: !given,
      };
    }),
  );
  return matches.map(
    (text) => numbered.find((match) => match.text === text).matchday,
  );
}

it("counts rounds that are spread over several days", () => {
  expect(matchdaysOf("BD 10", "AB 01", "CD 03", "AC 08")).toEqual([2, 1, 1, 2]);
});

it("puts a catch-up match in the matchday that both teams missed", () => {
  const matchdays = matchdaysOf(
    "CD 01",
    "EF 01",
    "AC 08",
    "BE 08",
    "DF 08",
    "AB 12",
    "AD 15",
  );
  expect(matchdays).toEqual([1, 1, 2, 2, 2, 1, 3]);
});

it("goes on from matchdays that were given", () => {
  expect(matchdaysOf("AB 01 20", "BA 08")).toEqual([20, 21]);
});

it("gives an undated match the first matchday on which both teams are free", () => {
  expect(matchdaysOf("AB 01", "CD", "AC")).toEqual([1, 1, 2]);
});
