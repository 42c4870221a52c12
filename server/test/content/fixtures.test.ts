import { describe, expect, test } from "vitest";
import { idsOf, useCatalogue } from "./catalogue";
import { match, season, team } from "./rows";

const { content, store, setClock } = useCatalogue();
const nextOf = async (...teamIds) => idsOf(await content.nextMatches(teamIds));
const UNDATED = { date: null, kickoff: null };

describe("the next match", () => {
  test("is never a postponed one, or one whose result never came", async () => {
    await store({
      matches: [
        match("Alder v Damson", "2026-03-28"),
        match("Alder v Birch", "2026-04-07", { status: "postponed" }),
        match("Alder v Cedar", "2026-04-11"),
      ],
    });
    expect(await nextOf("Alder")).toEqual(["Alder v Cedar"]);
    expect(await nextOf("Birch", "Damson")).toEqual([]);
  });

  test("is a live one, however long ago it began", async () => {
    await store({
      matches: [
        match("Alder 1-0 Birch", "2026-04-05", { status: "live" }),
        match("Alder v Cedar", "2026-04-11"),
      ],
    });
    expect(await nextOf("Alder")).toEqual(["Alder 1-0 Birch"]);
  });

  test.each([
    ["four hours after kickoff", {}, "2026-04-06T19:00Z", "2026-04-06T19:01Z"],
    [
      "its whole day if it has no time",
      { kickoff: null },
      "2026-04-06T22:59Z",
      "2026-04-06T23:00Z",
    ],
  ])("stays so for %s", async (_, details, during, after) => {
    await store({ matches: [match("Alder v Birch", "2026-04-06", details)] });
    setClock(during);
    expect(await nextOf("Alder")).toEqual(["Alder v Birch"]);
    setClock(after);
    expect(await nextOf("Alder")).toEqual([]);
  });

  test("of several teams is listed once, soonest first, and unknown ids are ignored", async () => {
    await store({
      matches: [
        match("Alder v Birch", "2026-04-12"),
        match("Cedar v Damson", "2026-04-11"),
      ],
    });
    expect(await nextOf("Alder", "Nobody", "Birch", "Damson")).toEqual([
      "Cedar v Damson",
      "Alder v Birch",
    ]);
    expect(await nextOf()).toEqual([]);
  });
});

describe("a team's matches", () => {
  test("are its last five results and next five fixtures, across seasons", async () => {
    const on = (line, details?) => (date) =>
      match(line, date, { id: date, ...details });
    const lastSeason = ["2025-05-01", "2025-05-02", "2025-05-03"];
    const played = ["2026-03-01", "2026-03-02", "2026-03-03"];
    const toCome = [1, 2, 3, 4, 5, 6].map((day) => `2026-05-0${day}`);
    await store({
      seasons: [season("League 2024/25")],
      matches: [
        ...lastSeason.map(
          on("Alder 1-0 Birch", { seasonId: "League 2024/25" }),
        ),
        ...played.map(on("Birch 1-0 Alder")),
        ...toCome.map(on("Alder v Cedar")),
      ],
    });
    expect(idsOf(await content.teamMatches("Alder"))).toEqual(
      [...lastSeason, ...played, ...toCome].slice(1, -1),
    );
    expect(await content.teamMatches("Damson")).toEqual([]);
  });

  test("end with undated and postponed ones, until half a year has passed", async () => {
    await store({
      matches: [
        match("Alder v Birch", "2026-03-01", { status: "postponed" }),
        match("Alder v Cedar", "2026-03-08", UNDATED),
        match("Alder v Damson", "2026-04-11"),
      ],
    });
    expect(idsOf(await content.teamMatches("Alder"))).toEqual([
      "Alder v Damson",
      "Alder v Cedar",
      "Alder v Birch",
    ]);
    setClock("2026-10-01T12:00Z");
    expect(await content.teamMatches("Alder")).toEqual([]);
  });
});

describe("featured matches", () => {
  const featured = async () => idsOf(await content.featuredMatches());

  test("are the five most prominent pairings to come, in order of play", async () => {
    const pairs = [1, 2, 3, 4, 5, 6];
    const known = pairs.filter((pair) => pair !== 2);
    const fixtureOf = (pair) => `Home${pair} v Away${pair}`;
    await store({
      teams: pairs.flatMap((pair) => [
        team(`Home${pair}`),
        team(`Away${pair}`),
      ]),
      matches: [
        ...known.map((pair) =>
          match(`Away${pair} 1-0 Home${pair}`, "2026-03-01"),
        ),
        ...pairs.map((pair) => match(fixtureOf(pair), `2026-04-1${pair}`)),
      ],
    });
    expect(await featured()).toEqual(known.map(fixtureOf));
  });

  test("lie within a week of the first to come", async () => {
    await store({
      matches: [
        match("Alder v Birch", "2026-05-01"),
        match("Cedar v Damson", "2026-05-20"),
      ],
    });
    expect(await featured()).toEqual(["Alder v Birch"]);
  });

  test("are the latest played when nothing is to come", async () => {
    expect(await featured()).toEqual([]);
    await store({
      matches: [
        match("Cedar 1-0 Damson", "2026-01-01"),
        match("Alder 1-0 Birch", "2026-03-01"),
        match("Birch v Alder", "2026-04-10", { status: "postponed" }),
      ],
    });
    expect(await featured()).toEqual(["Alder 1-0 Birch"]);
  });
});
