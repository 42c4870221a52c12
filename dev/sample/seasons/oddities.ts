// What real seasons throw up and the app must handle, staged in one current season.
import type { DateTime } from "luxon";
import { FIRST_SLOT_TODAY } from "./calendar";
import type { Fixture } from "./fixtures";

export const ODD_LEAGUE = "Premier League";

export const DEDUCTION = {
  team: "Everton",
  points: -3,
  reason: "Fielded an ineligible player",
  daysAgo: 20,
};

/** A match is in its second half at any hour, so only its kickoff can be an unlikely one. */
function liveKickoff(now: DateTime): DateTime {
  return now.startOf("minute").minus({ minutes: 75 + (now.minute % 15) });
}

export function withOddities(
  fixtures: Fixture[],
  currentMatchday: number,
  now: DateTime,
): Fixture[] {
  const oddities: [matchdaysAgo: number, slot: number, Partial<Fixture>][] = [
    [0, FIRST_SLOT_TODAY, { kickoff: liveKickoff(now) }],
    [1, 3, { note: "Waterlogged pitch" }],
    [3, 1, { missing: ["stats"] }],
    [3, 2, { missing: ["lineups"] }],
    [3, 3, { missing: ["timeline", "lineups", "stats"] }],
  ];
  return fixtures.map((fixture) => {
    const oddity = oddities.find(
      ([ago, slot]) =>
        fixture.matchday === currentMatchday - ago && fixture.slot === slot,
    );
    return { ...fixture, ...oddity?.[2] };
  });
}
