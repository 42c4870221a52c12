import { expect, it } from "vitest";
import { placesOf, useDesk } from "./useDesk";

const desk = useDesk({});

const OPENER = {
  round: "Matchday 1",
  date: "2024-08-23",
  time: "20:30",
  team1: "Alder",
  team2: "Birch",
  score: { ht: [1, 0], ft: [2, 1] },
};
const season = (name: string, ...matches: object[]) =>
  JSON.stringify({
    name,
    matches: matches.map((match) => ({ ...OPENER, ...match })),
  });

it("takes the league and season from the name, and the country and zone from the file's", async () => {
  await desk.publish({
    "de.1.json": season(
      "Waldliga 2024/25",
      {},
      { round: "2. Round", date: "2024-08-30", time: null, score: {} },
    ),
  });
  expect(await desk.get("/leagues")).toMatchObject([
    {
      name: "Waldliga",
      country: "Germany",
      credit: "openfootball",
      seasons: [{ label: "2024/25" }],
    },
  ]);
  expect(await desk.matches()).toMatchObject([
    {
      matchday: 1,
      kickoff: "2024-08-23T18:30:00.000Z",
      homeScore: 2,
      htHome: 1,
    },
    { matchday: 2, kickoff: null, date: "2024-08-30", status: "scheduled" },
  ]);
});

it("keeps later stages out of the table, and ends a match after extra time", async () => {
  await desk.publish({
    "be.1.json": season(
      "Bosliga 2024/25",
      { stage: "Regular" },
      { round: "Championship, Matchday 1", date: "2025-04-01" },
      {
        round: "Final",
        date: "2025-05-01",
        score: { ft: [1, 1], et: [2, 2], p: [4, 5] },
      },
    ),
  });
  expect(await desk.points()).toEqual(["Alder 3", "Birch 0"]);
  expect(await desk.matches()).toMatchObject([
    { stage: null },
    { stage: "Championship" },
    { stage: "Final", matchday: 1, homeScore: 2, awayScore: 2 },
  ]);
});

it("makes no table of a cup's numbered rounds", async () => {
  await desk.publish({
    "de.cup.json": season("Waldpokal 2024/25", { round: "Round 1" }),
  });
  expect(await desk.matches()).toMatchObject([{ stage: "Round 1" }]);
});

it("finds a club by its country suffix", async () => {
  const { newTeams } = await desk.publish({
    "de.1.json": season("Waldliga 2024/25", {}),
    "uefa.cl.json": season("Euro Cup 2024/25", {
      team1: "Alder (GER)",
      team2: "Alder (SUI)",
    }),
  });
  expect(newTeams).toEqual([
    "Alder (Germany)",
    "Alder (Switzerland)",
    "Birch (Germany)",
  ]);
});

it("keeps a renamed league as one", async () => {
  await desk.publish({ "es.1.json": season("Liga del Bosque 2023/24", {}) });
  await desk.publish({ "es.1.json": season("Primera del Bosque 2024/25", {}) });
  expect(await desk.get("/leagues")).toMatchObject([
    { name: "Liga del Bosque", seasons: [{}, {}] },
  ]);
});

it("needs a zone where the country has no single one", async () => {
  const files = { "mls.json": season("Timber League 2024", {}) };
  expect((await desk.refuse(files)).message).toContain(
    "mls.json, match 1, column time",
  );
  await desk.publish(files, { timeZone: "America/New_York" });
  expect(await desk.matches()).toMatchObject([
    { kickoff: "2024-08-24T00:30:00.000Z" },
  ]);
});

it("leaves out a match whose teams are not decided", async () => {
  const { warnings, newTeams } = await desk.publish({
    "de.1.json": season(
      "Waldliga 2024/25",
      {},
      { round: "Final", team1: "N.N.", team2: "Winner SF 2" },
    ),
  });
  expect(placesOf(warnings)).toEqual(["de.1.json 2"]);
  expect(newTeams).toHaveLength(2);
});

it("names the match and the field that it cannot read", async () => {
  const { problems } = await desk.refuse({
    "de.1.json": season("Waldliga 2024/25", {}, { team2: 7 }),
  });
  expect(placesOf(problems)).toEqual(["de.1.json 2 team2"]);
});

it.each([
  ["19:00 UTC+0", "19:00"],
  ["20:30 UTC+2", "18:30"],
  ["12:00 UTC-5", "17:00"],
  ["20:00 GMT+5:30", "14:30"],
])("reads the time %s", async (time, utc) => {
  await desk.publish({ "de.1.json": season("Waldliga 2024/25", { time }) });
  const [{ kickoff }] = await desk.matches();
  expect(kickoff).toBe(`2024-08-23T${utc}:00.000Z`);
});

it("adds a full file's goals, cards, substitutions and lineups to the same match", async () => {
  const named = (...names) => names.map((name) => ({ name }));
  await desk.publish({ "de.1.json": season("Waldliga 2024/25", {}) });
  await desk.publish({
    "de.1-full.json": season("Germany | Waldliga 2024/25", {
      round: "Regular Season - 1",
      goals1: [
        { name: "Jan VAN ESCH", minute: "45+2", penalty: true },
        { name: "CJ Reed", minute: "80", owngoal: true },
      ],
      goals2: [{ name: "CJ Reed", minute: 90, offset: 1 }],
      lineup: [
        {
          starter: named("Jan VAN ESCH"),
          bench: named("IVO"),
          subs: [{ on: "IVO", off: "Jan VAN ESCH", minute: "60" }],
        },
        { starter: named("CJ Reed") },
      ],
      bookings: [[{ type: "R", name: "IVO", minute: "70" }], []],
    }),
  });

  const [{ id }, another] = await desk.matches();
  expect(another).toBeUndefined();
  const { events, lineups } = await desk.get(`/matches/${id}`);
  expect(
    events.map((one) => [one.type, one.playerName, one.extra, one.scoreAfter]),
  ).toEqual([
    ["penalty", "Jan van Esch", 2, "1-0"],
    ["sub", "Ivo", null, null],
    ["red", "Ivo", null, null],
    ["own_goal", "CJ Reed", null, "2-0"],
    ["goal", "CJ Reed", 1, "2-1"],
  ]);
  expect(
    lineups.map(({ playerName, starter }) => [playerName, starter]),
  ).toEqual([
    ["Jan van Esch", true],
    ["Ivo", false],
    ["CJ Reed", true],
  ]);
});
