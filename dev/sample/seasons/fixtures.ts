import type { MatchStatus } from "@centrespot/core/records/match";
import type { DateTime } from "luxon";
import type { Random } from "../random";
import type { Team } from "../world/squads";
import type { Calendar } from "./calendar";
import { roundRobin, type Pairing } from "./roundRobin";

export type Section = "timeline" | "lineups" | "stats";

export interface Fixture extends Pairing<Team> {
  matchday: number;
  slot: number;
  kickoff: DateTime;
  timeConfirmed: boolean;
  /** Why it is postponed. */
  note?: string;
  /** What its report leaves out. */
  missing: Section[];
}

export const MATCH_LENGTH = { minutes: 112 };

const HALF = 45;
const INTERVAL = 17;
const CONFIRMED_MATCHDAYS = 4;
const LEADING_STRENGTH = 80;

/** Lineups are most of the import's rows, so past seasons keep only the big matches'. */
function lacksLineups({ home, away }: Pairing<Team>, calendar: Calendar) {
  const isBig = Math.min(home.strength, away.strength) >= LEADING_STRENGTH;
  return calendar.currentMatchday === null && !isBig;
}

/** The first two teams are the great rivals. In a current season they meet tomorrow. */
export function drawFixtures(
  teams: Team[],
  calendar: Calendar,
  random: Random,
): Fixture[] {
  const { currentMatchday } = calendar;
  const rivals = teams.slice(0, 2);
  const isDerby = ({ home, away }: Pairing<Team>) =>
    rivals.includes(home) && rivals.includes(away);
  const entrants = [...rivals, ...random.shuffle(teams.slice(2))];
  const rivalsMatchday = currentMatchday ?? random.integer(7, 13);
  const lastConfirmed = (currentMatchday ?? Infinity) + CONFIRMED_MATCHDAYS;

  return roundRobin(entrants, rivalsMatchday).flatMap((pairings, index) => {
    const matchday = index + 1;
    const derbyLast = random
      .shuffle(pairings)
      .sort((a, b) => Number(isDerby(a)) - Number(isDerby(b)));
    return derbyLast.map((pairing, slot) => ({
      ...pairing,
      matchday,
      slot,
      kickoff: calendar.kickoff(matchday, slot),
      timeConfirmed: matchday <= lastConfirmed,
      missing: lacksLineups(pairing, calendar) ? ["lineups"] : [],
    }));
  });
}

export function progressOf(
  { kickoff, note }: Fixture,
  now: DateTime,
): { status: MatchStatus; minute: number } {
  if (note) return { status: "postponed", minute: 0 };
  const elapsed = Math.floor((now.toMillis() - kickoff.toMillis()) / 60_000);
  if (elapsed <= 0) return { status: "scheduled", minute: 0 };
  const secondHalf = Math.max(elapsed - HALF - INTERVAL, 0);
  return {
    status: elapsed < MATCH_LENGTH.minutes ? "live" : "finished",
    minute: Math.min(elapsed, HALF) + Math.min(secondHalf, HALF),
  };
}
