import { idsOf } from "../../compare/draft";
import type { Drafts, League, Match } from "../../compare/drafts";
import { atLocalTime, clockAt } from "../../localTime";
import type { Problems } from "../../problems";
import { loadSeasons } from "../loading";
import type { MatchRow } from "./identity";

type Timing = Pick<Match, "date" | "kickoff">;

/** A match's day and kickoff after a row. One that moves to another day does not take its time along. */
export function timingAfter(
  row: MatchRow,
  match: Timing,
  league: League,
  problems: Problems,
): Timing {
  const date = row.date === undefined ? match.date : (row.date?.day ?? null);
  const clock = row.time === undefined ? row.date?.clock : row.time;
  if (!clock) {
    const keepsTime = clock === undefined && date === match.date;
    return { date, kickoff: keepsTime ? match.kickoff : null };
  }
  if (date && league.timeZone) {
    const { day, instant } = atLocalTime(date, clock, league.timeZone);
    return { date: day, kickoff: instant };
  }
  if (date) {
    problems.error(
      row,
      `The time zone of "${league.name}" is not known. Pass --time-zone, such as --time-zone America/New_York, or give it as time_zone in a leagues sheet.`,
      "time",
    );
  } else if (!row.flawed) {
    problems.error(
      row,
      "There is a time but no date. Give the date, or empty the time.",
      "date",
    );
  }
  return { date, kickoff: null };
}

/** Kickoffs were typed as local times, so they follow when a league's zone is corrected. */
export async function followZoneChanges(drafts: Drafts): Promise<void> {
  for (const { id, timeZone } of drafts.leagues.all()) {
    const formerZone = drafts.leagues.stored(id)?.timeZone;
    if (!timeZone || !formerZone || timeZone === formerZone) continue;
    const seasonIds = idsOf(
      drafts.seasons.all().filter(({ leagueId }) => leagueId === id),
    );
    await loadSeasons(drafts, seasonIds);
    for (const { id, seasonId, date, kickoff } of drafts.matches.all()) {
      if (!date || !kickoff || !seasonIds.includes(seasonId)) continue;
      const { day, instant } = atLocalTime(
        date,
        clockAt(kickoff, formerZone),
        timeZone,
      );
      drafts.matches.revise(id, { date: day, kickoff: instant });
    }
  }
}
