import { expect, test } from "vitest";
import { sortedBy } from "../../src/rules/collections";
import { inLineupOrder, squadKey } from "../../src/rules/squadOrder";

const inSquadOrder = (squad) =>
  sortedBy(squad, (player) => squadKey(player, player.name));

test.each([
  ["Goalkeeper", "Defender", "Midfielder", "Forward", null],
  ["GK", "cb", "CDM", "ST", "Coach"],
  ["Keeper", "Wing-back", "Defensive midfielder", "Left winger", null],
  ["G", "Defence", "Attacking midfield", "Attacker", null],
])("a squad runs %s, %s, %s, %s, %s", (...positions) => {
  const squad = positions
    .toReversed()
    .map((position) => ({ name: "Ash", shirt: null, position }));
  expect(inSquadOrder(squad).map(({ position }) => position)).toEqual(
    positions,
  );
});

test("one line goes by shirt, then by name", () => {
  const squad = [
    ["Zorn", null],
    ["Özil", null],
    ["Ash", 10],
    ["Beech", 9],
  ].map(([name, shirt]) => ({ name, shirt, position: "Forward" }));
  expect(inSquadOrder(squad).map(({ name }) => name)).toEqual([
    "Beech",
    "Ash",
    "Özil",
    "Zorn",
  ]);
});

test("lineups give the home side first, and starters before the bench", () => {
  const entries = [
    { teamId: "Birch", starter: true, position: "Defender" },
    { teamId: "Birch", starter: true, position: "Forward" },
    { teamId: "Birch", starter: false, position: "Goalkeeper" },
    { teamId: "Alder", starter: true, position: "Goalkeeper" },
  ].map((entry) => ({ ...entry, playerName: "Ash", shirt: null }));
  expect(inLineupOrder(entries.toReversed(), "Birch")).toEqual(entries);
});
