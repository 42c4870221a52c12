import { describe, expect, test } from "vitest";
import { seasonPerformances } from "../../src/rules/playerFigures";

const event = (minute, type, playerId, relatedPlayerId = null) => ({
  minute,
  extra: null,
  type,
  teamId: "Alder",
  playerId,
  relatedPlayerId,
});

/** Ash and Beech start for Alder, and Cole is on the bench. */
const matchWith = (events, details = {}) => ({
  stage: null,
  lineups: ["Ash", "Beech", "Cole"].map((playerId) => ({
    teamId: "Alder",
    playerId,
    starter: playerId !== "Cole",
  })),
  events,
  ...details,
});

const figuresIn = (...matches) =>
  Object.fromEntries(
    seasonPerformances(matches).map((row) => [row.playerId, row]),
  );

describe("goals", () => {
  test("include penalties, and credit the assist", () => {
    const match = matchWith([
      event(10, "goal", "Ash", "Beech"),
      event(20, "penalty", "Ash"),
    ]);
    expect(figuresIn(match, match)).toMatchObject({
      Ash: { appearances: 2, minutes: 180, goals: 4, assists: 0 },
      Beech: { goals: 0, assists: 2 },
    });
  });

  test("do not include own goals", () => {
    expect(figuresIn(matchWith([event(10, "own_goal", "Ash")])).Ash.goals).toBe(
      0,
    );
  });

  test("for two clubs make two rows, the latest first", () => {
    const goal = event(10, "goal", "Ash");
    const rows = seasonPerformances([
      matchWith([goal, goal], { lineups: [] }),
      matchWith([{ ...goal, teamId: "Birch" }], { lineups: [] }),
    ]);
    expect(rows).toMatchObject([
      { teamId: "Birch", goals: 1 },
      { teamId: "Alder", goals: 2 },
    ]);
  });
});

describe("time on the pitch", () => {
  test("is shared by a substitute and the player whom he replaces", () => {
    expect(
      figuresIn(matchWith([event(60, "sub", "Cole", "Ash")])),
    ).toMatchObject({
      Ash: { appearances: 1, minutes: 60 },
      Cole: { appearances: 1, minutes: 30 },
    });
  });

  test.each([
    { minute: 90, extra: 3 },
    { minute: 93, extra: null },
  ])("is a minute for a substitute in added time: %o", (time) => {
    const sub = { ...event(90, "sub", "Cole", "Ash"), ...time };
    expect(figuresIn(matchWith([sub]))).toMatchObject({
      Ash: { minutes: 90 },
      Cole: { appearances: 1, minutes: 1 },
    });
  });

  test("runs to 120 in a knock-out with extra time", () => {
    const final = matchWith([event(100, "sub", "Cole", "Ash")], {
      stage: "Final",
    });
    expect(figuresIn(final)).toMatchObject({
      Ash: { minutes: 100 },
      Beech: { minutes: 120 },
      Cole: { minutes: 20 },
    });
  });

  test("is none for an unused substitute, even a booked one", () => {
    expect(
      figuresIn(matchWith([event(30, "yellow", "Cole")])).Cole,
    ).toMatchObject({ appearances: 0, minutes: 0, yellow: 1 });
  });
});

describe("a dismissal", () => {
  const bookings = [event(75, "yellow", "Ash"), event(20, "yellow", "Ash")];
  const red = event(75, "red", "Ash");

  test.each([
    ["a red card", [red], 0],
    ["two yellows", bookings, 2],
    ["two yellows and their red", [...bookings, red], 2],
  ])("by %s counts once and ends his match", (_, events, yellow) => {
    expect(figuresIn(matchWith(events)).Ash).toMatchObject({
      minutes: 75,
      yellow,
      red: 1,
    });
  });

  test("on the bench leaves his minutes alone", () => {
    const match = matchWith([...bookings, event(60, "sub", "Cole", "Ash")]);
    expect(figuresIn(match).Ash).toMatchObject({ minutes: 60, red: 1 });
  });
});

describe("what is unknown is null:", () => {
  const goal = event(80, "goal", "Cole");

  test("appearances and minutes without lineups", () => {
    expect(figuresIn(matchWith([goal], { lineups: [] })).Cole).toMatchObject({
      appearances: null,
      minutes: null,
      goals: 1,
    });
  });

  test("goals without events", () => {
    expect(figuresIn(matchWith([])).Ash).toMatchObject({
      appearances: 1,
      goals: null,
    });
  });

  test("assists and cards in a season that lists only scorers", () => {
    expect(figuresIn(matchWith([goal])).Ash).toMatchObject({
      goals: 0,
      assists: null,
      yellow: null,
      red: null,
    });
  });

  test("the minutes of a scorer whose coming on is missing", () => {
    expect(figuresIn(matchWith([goal])).Cole).toMatchObject({
      appearances: 1,
      minutes: null,
    });
  });
});
