import { beforeEach, describe, expect, test } from "vitest";
import { useCatalogue } from "./catalogue";
import { match, SEASON, season } from "./rows";

const { content, store, setClock } = useCatalogue();

beforeEach(() =>
  store({
    matches: [
      match("Alder 1-0 Birch", "2026-03-01", { matchday: 1 }),
      match("Alder 0-3 Birch", "2026-03-08", { matchday: 2 }),
      match("Cedar v Alder", "2026-05-10", { matchday: 3, kickoff: null }),
    ],
  }),
);

describe("a season", () => {
  test("takes its dates from its matches, unless they are given", async () => {
    expect(await content.season(SEASON)).toMatchObject({
      startDate: "2026-03-01",
      endDate: "2026-05-10",
      lastMatchday: 2,
      hasLaterStages: false,
    });
    await store({ seasons: [season(SEASON, { startDate: "2025-08-01" })] });
    expect(await content.season(SEASON)).toMatchObject({
      startDate: "2025-08-01",
      endDate: "2026-05-10",
    });
  });

  test("says what its table needs as footnotes", async () => {
    const zones = [{ from: 1, to: 1, name: "Promotion" }];
    const deduction = { points: -2, date: "2026-03-05", reason: "Late wages" };
    await store({
      seasons: [season(SEASON, { zones })],
      matches: [
        match("Birch 2-2 Cedar", "2026-04-01", {
          stage: "Play-off",
          matchday: 9,
        }),
      ],
      adjustments: [
        { id: "fine", seasonId: SEASON, teamId: "Birch", ...deduction },
      ],
    });
    expect(await content.season(SEASON)).toMatchObject({
      zones,
      hasLaterStages: true,
      lastMatchday: 2,
      adjustments: [{ team: { name: "Birch" }, ...deduction }],
    });
  });

  test("lists its matches of the statuses asked for, in order of play", async () => {
    expect(
      await content.seasonMatches(SEASON, ["scheduled", "finished"]),
    ).toMatchObject([
      { id: "Alder 1-0 Birch", kickoff: "2026-03-01T15:00:00.000Z" },
      { id: "Alder 0-3 Birch", awayTeam: { name: "Birch" } },
      { id: "Cedar v Alder", kickoff: null, date: "2026-05-10" },
    ]);
    expect(await content.seasonMatches(SEASON, ["live"])).toEqual([]);
  });

  test("that is unknown is null to every question", async () => {
    expect(await content.season("None")).toBeNull();
    expect(await content.seasonMatches("None", ["finished"])).toBeNull();
    expect(await content.standings("None", { view: "all" })).toBeNull();
    expect(
      await content.standings("None", { view: "all", matchday: 1 }),
    ).toBeNull();
    expect(await content.leaders("None")).toBeNull();
  });
});

describe("being current", () => {
  const isCurrent = async () => (await content.season(SEASON)).isCurrent;

  test("ends with the last day, in the league's time zone", async () => {
    setClock("2026-05-10T22:59Z");
    expect(await isCurrent()).toBe(true);
    setClock("2026-05-10T23:00Z");
    expect(await isCurrent()).toBe(false);
  });

  test("ends with the last result", async () => {
    await store({
      matches: [
        match("Cedar 0-0 Alder", "2026-05-10", { id: "Cedar v Alder" }),
      ],
    });
    expect(await isCurrent()).toBe(false);
  });

  test("ends when the league gets a later season", async () => {
    await store({ seasons: [season("League 2026/27")] });
    expect(await isCurrent()).toBe(false);
  });

  test("is the editor's to decide", async () => {
    await store({ seasons: [season(SEASON, { current: false })] });
    expect(await isCurrent()).toBe(false);
    await store({ seasons: [season(SEASON, { current: true })] });
    setClock("2030-01-01T00:00Z");
    expect(await isCurrent()).toBe(true);
  });
});

describe("standings", () => {
  test.each([
    [{ view: "all" }, "Birch 3, Alder 3, Cedar 0"],
    [{ view: "home" }, "Alder 3, Birch 0, Cedar 0"],
    [{ view: "all", matchday: 1 }, "Alder 3, Cedar 0, Birch 0"],
    [{ view: "away", matchday: 1 }, "Alder 0, Cedar 0, Birch 0"],
  ])("for %j are %s", async (choice, expected) => {
    const rows = await content.standings(SEASON, choice);
    expect(
      rows.map(({ team, points }) => `${team.name} ${points}`).join(", "),
    ).toBe(expected);
  });

  test("after the last matchday are the standings", async () => {
    expect(
      await content.standings(SEASON, { view: "all", matchday: 2 }),
    ).toEqual(await content.standings(SEASON, { view: "all" }));
  });
});
