import { beforeEach, expect, test } from "vitest";
import { idsOf, useCatalogue } from "./catalogue";
import { entriesOf, figures, match, player, SEASON, season } from "./rows";

const { content, store } = useCatalogue();
const goalFor = (teamId) => [
  "Ash",
  teamId,
  { type: "goal", minute: 10, relatedPlayerId: "Beech" },
];

beforeEach(() =>
  store({
    players: [
      player("Ash", {
        teamId: "Birch",
        position: "Forward",
        birthDate: "1990-02-03",
      }),
      player("Beech", { teamId: "Birch", position: "Goalkeeper" }),
      player("Cole"),
    ],
    matches: [
      match("Alder 2-0 Cedar", "2026-01-10"),
      match("Birch 1-0 Cedar", "2026-03-01"),
      match("Birch 1-0 Alder", "2026-03-08", { status: "postponed" }),
      match("Birch 1-0 Damson", "2026-04-06", { status: "live" }),
    ],
    matchEvents: [
      ...entriesOf("Alder 2-0 Cedar", [goalFor("Alder"), goalFor("Alder")]),
      ...["Cedar", "Alder", "Damson"].flatMap((away) =>
        entriesOf(`Birch 1-0 ${away}`, [goalFor("Birch")]),
      ),
    ],
  }),
);

test("a player has a row per club, from finished matches only", async () => {
  expect(await content.player("Ash")).toMatchObject({
    birthDate: "1990-02-03",
    team: { name: "Birch" },
    seasonStats: [
      { team: { name: "Birch" }, goals: 1, minutes: null },
      { team: { name: "Alder" }, goals: 2, minutes: null },
    ],
  });
});

test("his current season comes first, and then the newest", async () => {
  await store({
    seasons: [
      season("League 2023/24", { current: true }),
      season("League 2024/25"),
      season(SEASON, { current: false }),
    ],
    givenPlayerStats: ["League 2024/25", "League 2023/24", SEASON].map(
      (seasonId) => figures("Cole", null, { seasonId, goals: 1 }),
    ),
  });
  const { seasonStats } = await content.player("Cole");
  expect(seasonStats.map((row) => row.season.label)).toEqual([
    "2023/24",
    "2025/26",
    "2024/25",
  ]);
});

test("a player may have no club and no figures, and an unknown one is null", async () => {
  expect(await content.player("Cole")).toMatchObject({
    team: null,
    seasonStats: [],
  });
  expect(await content.player("Nobody")).toBeNull();
});

test("leaders add up a player's clubs, with the figures that editors gave", async () => {
  await store({ givenPlayerStats: [figures("Ash", "Alder", { goals: 5 })] });
  expect(await content.leaders(SEASON)).toMatchObject({
    goals: [
      { rank: 1, total: 6, player: { name: "Ash" }, team: { name: "Birch" } },
    ],
    assists: [{ rank: 1, total: 3, player: { name: "Beech" } }],
  });
});

test("a squad runs from its goalkeepers to its forwards", async () => {
  expect(idsOf(await content.squad("Birch"))).toEqual(["Beech", "Ash"]);
  expect(await content.squad("Alder")).toEqual([]);
});
