import { replay } from "@centrespot/core/forecast/replay";
import { describe, expect, test } from "vitest";
import { clubsNamed, outlookAfter, season, YEAR } from "./seasons";

const top = clubsNamed("a");
const second = clubsNamed("b");
const firstYear = season("top", 0, top);
const homeWin = {
  leagueId: "top",
  day: 0,
  homeTeamId: "a1",
  awayTeamId: "a2",
  homeScore: 3,
  awayScore: 0,
};

describe("in one league", () => {
  test("two unknown clubs are parted by home advantage alone", () => {
    expect(outlookAfter([], ["top", "a1", "a2"])).toEqual({
      home: expect.closeTo(0.443434, 6),
      draw: expect.closeTo(0.281402, 6),
      away: expect.closeTo(0.275164, 6),
      hasEnoughResults: false,
    });
  });

  test("a 3-0 parts two strengths evenly, and raises the tempo", () => {
    const { clubs } = replay([homeWin]).ratings;
    expect(clubs.get("a1")?.strength.mean).toBeCloseTo(0.09273, 6);
    expect(clubs.get("a2")?.strength.mean).toBeCloseTo(-0.09273, 6);
    expect(clubs.get("a2")?.tempo.mean).toBeCloseTo(0.004521, 6);
  });

  test("a 31-0 says no more than a 9-0", () => {
    const after = (homeScore: number) => replay([{ ...homeWin, homeScore }]);
    expect(after(31).ratings).toEqual(after(9).ratings);
  });

  test("the champion is favourite over the bottom club at either ground", () => {
    expect(outlookAfter(firstYear, ["top", "a1", "a16"]).home).toBeCloseTo(
      0.964,
      3,
    );
    expect(outlookAfter(firstYear, ["top", "a16", "a1"]).away).toBeCloseTo(
      0.9085,
      3,
    );
  });

  test("home advantage wears away where the ground makes no difference", () => {
    const years = [0, 1, 2, 3].flatMap((year) => season("top", year, top));
    const league = replay(years).ratings.leagues.get("top");
    expect(league?.homeAdvantage.mean).toBeCloseTo(0.055, 3);
  });
});

describe("a club that arrives", () => {
  const homeChance = (results: typeof firstYear, club: string) =>
    outlookAfter(results, ["top", club, "a8"]).home;
  const stayers = top.slice(1, -1);

  test("is rated below the middle of the table", () => {
    expect(homeChance(firstYear, "new")).toBeCloseTo(0.339, 3);
    expect(homeChance(firstYear, "a9")).toBeCloseTo(0.386, 3);
  });

  test("is rated by how earlier newcomers did", () => {
    const thrived = season("top", 1, ["b1", "b2", ...stayers]);
    const struggled = season("top", 1, [...stayers, "b1", "b2"]);
    expect(homeChance([...firstYear, ...thrived], "new")).toBeCloseTo(0.418, 3);
    expect(homeChance([...firstYear, ...struggled], "new")).toBeCloseTo(
      0.2513,
      3,
    );
  });

  test("after a season away keeps a little of its old strength", () => {
    const results = [
      ...firstYear,
      ...season("top", 1, [...stayers, "b1", "b2"]),
    ];
    expect(homeChance(results, "a1")).toBeCloseTo(0.374, 3);
    expect(homeChance(results, "a16")).toBeCloseTo(0.203, 3);
  });

  test("after years that were never imported is no newcomer", () => {
    const resumed = season("top", 5, top).filter(({ day }) => day === 5 * YEAR);
    const others = resumed.filter(({ homeTeamId }) => homeTeamId !== "a1");
    expect(homeChance([...firstYear, ...others], "a1")).toBeCloseTo(0.741, 3);
  });
});

describe("across divisions", () => {
  const bothDivisions = [...firstYear, ...season("second", 0, second)];
  const cupTies = (count: number) =>
    top.slice(0, count).map((homeTeamId, index) => ({
      ...homeWin,
      leagueId: "cup",
      day: 210,
      homeTeamId,
      awayTeamId: second[index],
    }));

  test("promotion shows which is stronger, even for clubs that never moved", () => {
    const results = [
      ...bothDivisions,
      ...season("top", 1, [...top.slice(0, -2), "b1", "b2"]),
      ...season("second", 1, ["a15", "a16", ...second.slice(2)]),
    ];
    const { clubs } = replay(results).ratings;
    expect(clubs.get("b1")?.career.divisionId).toBe("top");
    expect(clubs.get("a16")?.career.divisionId).toBe("second");
    expect(outlookAfter(results, ["second", "b8", "a8"]).away).toBeCloseTo(
      0.905,
      3,
    );
  });

  test("a cup shows it too, and moves no club out of its division", () => {
    const results = [...bothDivisions, ...cupTies(5)];
    const { clubs } = replay(results).ratings;
    expect(clubs.get("a1")?.career.divisionId).toBe("top");
    expect(outlookAfter(results, ["second", "b8", "a8"]).away).toBeCloseTo(
      0.685,
      3,
    );
  });

  test.each([
    [4, false],
    [5, true],
  ])("%i results between them are enough: %s", (count, enough) => {
    const results = [...bothDivisions, ...cupTies(count)];
    const outlook = outlookAfter(results, ["top", "a8", "b8"]);
    expect(outlook.hasEnoughResults).toBe(enough);
  });
});
