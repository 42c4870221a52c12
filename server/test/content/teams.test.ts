import { beforeEach, describe, expect, test } from "vitest";
import { idsOf, useCatalogue } from "./catalogue";
import { league, match, player, SEASON, season } from "./rows";

const { content, store, setClock } = useCatalogue();

describe("a team's figures", () => {
  beforeEach(() =>
    store({
      matches: [
        match("Alder 2-0 Birch", "2026-03-08", { matchday: 2 }),
        match("Birch 1-1 Alder", "2026-03-20", { matchday: 1 }),
        match("Cedar 3-0 Alder", "2026-04-01", { stage: "Final" }),
      ],
      adjustments: [
        { id: "fine", seasonId: SEASON, teamId: "Alder", points: -4 },
      ],
    }),
  );

  test("are its table row, deductions included", async () => {
    expect(await content.teamStats("Alder")).toMatchObject({
      played: 2,
      goalsFor: 3,
      points: 0,
      adjustment: -4,
      position: 2,
      tableSize: 2,
      positions: [2, 2],
      home: { played: 1, points: 3 },
      away: { played: 1, points: 1 },
    });
  });

  test("have a form of every stage, by kickoff and not by matchday", async () => {
    const { form, formMatches } = await content.teamStats("Alder");
    expect(form).toEqual(["W", "D", "L"]);
    expect(formMatches.at(-1)).toEqual({
      matchId: "Cedar 3-0 Alder",
      opponent: "Cedar",
      atHome: false,
      goalsFor: 0,
      goalsAgainst: 3,
    });
  });

  test("count all its matches when it is outside the table", async () => {
    expect(await content.teamStats("Cedar")).toMatchObject({
      played: 1,
      points: 3,
      position: null,
      positions: [],
    });
  });

  test("are zeros when it has no season", async () => {
    expect(await content.teamStats("Damson")).toMatchObject({
      played: 0,
      season: null,
      seasons: [],
      team: { leagueName: null },
    });
  });

  test("are not found for a season that it is not in", async () => {
    expect(await content.teamStats("Damson", SEASON)).toBeNull();
    expect(await content.teamStats("Alder", "League 1900")).toBeNull();
  });
});

describe("the default season", () => {
  const defaultSeason = async () => (await content.teamStats("Alder")).seasonId;
  const inCup = { seasonId: "Cup 2026" };
  const lastYear = { seasonId: "League 2024/25" };

  beforeEach(() =>
    store({
      leagues: [league("Cup")],
      seasons: [season("Cup 2026"), season("League 2024/25")],
      matches: [
        ...["Birch", "Cedar", "Damson"].map((away) =>
          match(`Alder 0-0 ${away}`, "2025-03-01", lastYear),
        ),
        match("Alder 1-0 Birch", "2026-03-01"),
        match("Alder 1-0 Cedar", "2026-03-08"),
        match("Alder 5-0 Damson", "2026-04-01", inCup),
      ],
    }),
  );

  test("is the latest year's most played when none is current", async () => {
    const { seasonId, seasons, team } = await content.teamStats("Alder");
    expect(seasonId).toBe(SEASON);
    expect(idsOf(seasons)).toEqual([SEASON, "Cup 2026", "League 2024/25"]);
    expect(team).toMatchObject({
      leagueIds: ["League", "Cup"],
      leagueName: "League",
    });
  });

  test("is a current one for as long as that is current", async () => {
    await store({ matches: [match("Birch v Alder", "2026-05-01", inCup)] });
    expect(await defaultSeason()).toBe("Cup 2026");
    setClock("2026-05-02T12:00Z");
    expect(await defaultSeason()).toBe(SEASON);
  });

  test("is the most played of several current ones", async () => {
    await store({
      seasons: [season("League 2024/25", { current: true })],
      matches: [match("Birch v Alder", "2026-05-01", inCup)],
    });
    expect(await defaultSeason()).toBe("League 2024/25");
  });

  test("gives way to the one asked for", async () => {
    expect(await content.teamStats("Alder", "Cup 2026")).toMatchObject({
      goalsFor: 5,
      season: { leagueName: "Cup" },
    });
  });
});

describe("every question about a team", () => {
  const answersFor = (id) =>
    Promise.all([
      content.team(id),
      content.teamStats(id),
      content.teamMatches(id),
      content.squad(id),
      content.meetings(id, "Birch", ["finished"]),
      content.meetings("Birch", id, ["finished"]),
      content.forecast(id, "Birch"),
    ]);

  test("takes the id of a club that was merged into it", async () => {
    await store({
      mergedTeams: [{ formerId: "Alder FC", teamId: "Alder" }],
      players: [player("Ash", { teamId: "Alder" })],
      matches: [
        match("Alder 1-0 Birch", "2026-03-01"),
        match("Birch v Alder", "2026-05-01"),
      ],
    });
    expect(await answersFor("Alder")).not.toContain(null);
    expect(await answersFor("Alder FC")).toEqual(await answersFor("Alder"));
    expect(idsOf(await content.nextMatches(["Alder FC"]))).toEqual([
      "Birch v Alder",
    ]);
  });

  test("is null for an unknown id", async () => {
    expect(new Set(await answersFor("Nobody"))).toEqual(new Set([null]));
  });
});
