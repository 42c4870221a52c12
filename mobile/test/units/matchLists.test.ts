import {
  fixtureSections,
  nextMeeting,
  resultSections,
} from "utils/matchSections";
import { describeMatch } from "utils/matchWords";
import { inTimeZone } from "../support/clock";

const TODAY = "2026-04-06";

const match = (id: string, fields = {}) => ({
  id,
  matchday: 1,
  stage: null,
  kickoff: null,
  date: null,
  status: "scheduled",
  homeTeam: { name: "Alder" },
  awayTeam: { name: "Birch" },
  homeScore: null,
  awayScore: null,
  note: null,
  ...fields,
});

const outline = (sections) =>
  sections
    .filter(({ items }) => items.length > 0)
    .map(({ title, items }) => [title, ...items.map(({ id }) => id)]);

describe("results", () => {
  test("a catch-up match is listed under matchday 3, though it was played last", () => {
    const sections = resultSections([
      match("on time", { matchday: 3 }),
      match("latest round", { matchday: 8 }),
      match("catch-up", { matchday: 3 }),
    ]);
    expect(outline(sections)).toEqual([
      ["Matchday 8", "latest round"],
      ["Matchday 3", "on time", "catch-up"],
    ]);
  });

  test("later stages come first under their names, numbered only if they have several rounds", () => {
    const sections = resultSections([
      match("regular", { matchday: 38 }),
      match("first leg", { stage: "Semi-finals", matchday: 1 }),
      match("second leg", { stage: "Semi-finals", matchday: 2 }),
      match("final", { stage: "Final" }),
    ]);
    expect(outline(sections)).toEqual([
      ["Final", "final"],
      ["Semi-finals · Matchday 2", "second leg"],
      ["Semi-finals · Matchday 1", "first leg"],
      ["Matchday 38", "regular"],
    ]);
  });
});

describe("fixtures, on a phone in Berlin", () => {
  inTimeZone("Europe/Berlin");

  test("live matches lead, and postponed and undated ones come last", () => {
    const fixtures = [
      match("undated"),
      match("postponed", { status: "postponed", date: "2026-04-04" }),
      match("on Saturday", { date: "2026-04-11" }),
      match("tonight", { date: TODAY }),
      match("live", { status: "live", date: TODAY }),
    ];
    expect(outline(fixtureSections(fixtures, TODAY))).toEqual([
      ["Live now", "live"],
      ["Today", "tonight"],
      ["Sat 11 Apr", "on Saturday"],
      ["To be arranged", "postponed", "undated"],
    ]);
  });

  test("a kickoff is filed under the phone's day, not the ground's", () => {
    const abroad = match("abroad", {
      date: TODAY,
      kickoff: "2026-04-06T23:30:00Z",
    });
    expect(outline(fixtureSections([abroad], TODAY))).toEqual([
      ["Tomorrow", "abroad"],
    ]);
  });

  test("a match whose kickoff has passed is not live until the service says so", () => {
    const overdue = match("overdue", { kickoff: "2026-04-05T13:00:00Z" });
    expect(describeMatch(overdue)).toBe("Alder, Birch, Sun 5 Apr · 15:00");
  });
});

describe("the next meeting, on 6 April", () => {
  const onThe11th = match("on the 11th", { date: "2026-04-11" });

  test.each([
    ["one postponed on the 4th", { status: "postponed", date: "2026-04-04" }],
    ["one postponed on the 8th", { status: "postponed", date: "2026-04-08" }],
    ["one whose day passed with no result", { date: "2026-04-04" }],
  ])("is on the 11th, and not %s", (_, earlier) => {
    const newestFirst = [
      match("in May", { date: "2026-05-02" }),
      onThe11th,
      match("earlier", earlier),
    ];
    expect(nextMeeting(newestFirst, TODAY)).toBe(onThe11th);
  });

  test("is the one being played, if it began last night too", () => {
    const live = match("live", { status: "live", date: "2026-04-05" });
    expect(nextMeeting([onThe11th, live], TODAY)).toBe(live);
  });
});

describe("a match in words", () => {
  const oneNil = { homeScore: 1, awayScore: 0, date: "2026-04-04" };

  test("an abandoned one has its note, and no score", () => {
    const abandoned = match("abandoned", {
      ...oneNil,
      status: "postponed",
      note: "Abandoned in minute 22",
    });
    expect(describeMatch(abandoned)).toBe(
      "Alder, Birch, Postponed, Abandoned in minute 22",
    );
  });

  test("a finished one with no known time has none to confirm", () => {
    const finished = match("finished", { ...oneNil, status: "finished" });
    expect(describeMatch(finished)).toBe(
      "Alder 1, Birch 0, Sat 4 Apr, Full time",
    );
  });
});
