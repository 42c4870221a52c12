import { describe, expect, test } from "vitest";
import { idsOf, useCatalogue } from "./catalogue";
import { entriesOf, match, player, season } from "./rows";

const { content, store } = useCatalogue();

describe("a match", () => {
  const id = "Alder 1-1 Birch";

  test("has its timeline, lineups and statistics in order", async () => {
    const stats = {
      fouls: { home: 9, away: 0 },
      possession: { home: 55.5, away: 44.5 },
    };
    await store({
      players: ["Ash", "Beech", "Cole"].map((name) => player(name)),
      matches: [match(id, "2026-03-01", { stats })],
      matchEvents: entriesOf(id, [
        ["Ash", "Alder", { type: "goal", minute: 47 }],
        ["Beech", "Alder", { type: "own_goal", minute: 45, extra: 3 }],
      ]),
      lineupEntries: entriesOf(id, [
        ["Cole", "Birch", { starter: true }],
        ["Ash", "Alder", { starter: false }],
        ["Beech", "Alder", { starter: true }],
      ]),
    });
    expect(await content.match(id)).toMatchObject({
      events: [
        { playerId: "Beech", scoreAfter: "0-1" },
        { playerId: "Ash", scoreAfter: "1-1" },
      ],
      lineups: [
        { playerId: "Beech" },
        { playerId: "Ash" },
        { playerId: "Cole" },
      ],
      stats: [
        { key: "possession", ...stats.possession },
        { key: "fouls", ...stats.fouls },
      ],
    });
  });

  test("is null until it is stored, and then has empty sections where nothing is known", async () => {
    expect(await content.match(id)).toBeNull();
    await store({ matches: [match(id, "2026-03-01")] });
    expect(await content.match(id)).toMatchObject({
      htHome: null,
      events: [],
      lineups: [],
      stats: [],
      highlightId: null,
    });
  });
});

test("meetings cover both grounds and every season and stage, newest first", async () => {
  await store({
    seasons: [season("League 2024/25")],
    matches: [
      match("Birch 2-0 Alder", "2025-03-01", {
        seasonId: "League 2024/25",
        stage: "Final",
      }),
      match("Alder 1-0 Birch", "2026-03-01"),
      match("Alder 1-0 Cedar", "2026-03-08"),
      match("Birch v Alder", "2026-05-01"),
    ],
  });
  expect(idsOf(await content.meetings("Alder", "Birch", ["finished"]))).toEqual(
    ["Alder 1-0 Birch", "Birch 2-0 Alder"],
  );
  expect(
    idsOf(await content.meetings("Alder", "Birch", ["live", "scheduled"])),
  ).toEqual(["Birch v Alder"]);
  expect(await content.meetings("Birch", "Cedar", ["finished"])).toEqual([]);
});
