import { Duration, type DateTime } from "luxon";
import type { League } from "../world/leagues";

export interface Calendar {
  label: string;
  /** The matchday being played now. Null in a past season. */
  currentMatchday: number | null;
  /** A slot is a match's place within its matchday, from 0. */
  kickoff(matchday: number, slot: number): DateTime;
}

const AUGUST = 8;
const SATURDAY = 6;
const FEWEST_PLAYED = 8;
const FEWEST_TO_PLAY = 6;
const FEWEST_DAYS_APART = 5;

// Each slot's distance in days from the middle of its matchday.
const AROUND_SATURDAY = [-1, 0, 0, 0, 0, 0, 0, 1, 1, 1];
const AROUND_TODAY = [-1, -1, -1, -1, 0, 0, 0, 1, 1, 1];

export const FIRST_SLOT_TODAY = AROUND_TODAY.indexOf(0);

function openingYear(now: DateTime): number {
  return now.month >= AUGUST ? now.year : now.year - 1;
}

function saturdayFrom(day: DateTime): DateTime {
  return day.plus({ days: (SATURDAY - day.weekday + 7) % 7 });
}

function openingDay(now: DateTime, seasonsAgo: number): DateTime {
  const year = openingYear(now) - seasonsAgo;
  return saturdayFrom(now.set({ year, month: AUGUST, day: 18 }));
}

function labelOf(opening: DateTime): string {
  return `${opening.year}/${String(opening.year + 1).slice(2)}`;
}

function kickoffOn(day: DateTime, league: League, slot: number): DateTime {
  const { weekday, weekend } = league.kickoffs;
  const times = (day.weekday < SATURDAY ? weekday : weekend).split(" ");
  const time = Duration.fromISOTime(times[slot % times.length] ?? "");
  return day.set({
    hour: time.hours,
    minute: time.minutes,
    second: 0,
    millisecond: 0,
  });
}

/** A matchday every weekend, from August to May. */
export function pastCalendar(
  league: League,
  now: DateTime,
  seasonsAgo: number,
): Calendar {
  const opening = openingDay(now, seasonsAgo);
  return {
    label: labelOf(opening),
    currentMatchday: null,
    kickoff(matchday, slot) {
      const offset = { weeks: matchday - 1, days: AROUND_SATURDAY[slot] };
      return kickoffOn(opening.plus(offset), league, slot);
    },
  };
}

/**
 * One matchday runs from yesterday to tomorrow, and the others take the
 * weekends on either side. In summer the season slides, to stay part-played.
 */
export function currentCalendar(league: League, now: DateTime): Calendar {
  const opening = openingDay(now, 0);
  const currentMatchday = Math.min(
    Math.max(Math.ceil(now.diff(opening, "weeks").weeks), FEWEST_PLAYED),
    2 * (league.size - 1) - FEWEST_TO_PLAY,
  );
  const lastSaturday = saturdayFrom(now.minus({ days: FEWEST_DAYS_APART + 6 }));
  const nextSaturday = saturdayFrom(now.plus({ days: FEWEST_DAYS_APART }));

  function dayOf(matchday: number, slot: number): DateTime {
    const ahead = matchday - currentMatchday;
    if (ahead === 0) return now.plus({ days: AROUND_TODAY[slot] });
    const days = AROUND_SATURDAY[slot];
    return ahead < 0
      ? lastSaturday.plus({ weeks: ahead + 1, days })
      : nextSaturday.plus({ weeks: ahead - 1, days });
  }

  return {
    label: labelOf(opening),
    currentMatchday,
    kickoff: (matchday, slot) => kickoffOn(dayOf(matchday, slot), league, slot),
  };
}
