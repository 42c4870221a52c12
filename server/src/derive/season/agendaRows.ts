import { formResults } from "@centrespot/core/rules/form";
import { matchesByTeam } from "@centrespot/core/rules/pairing";
import { hasResult } from "@centrespot/core/rules/result";
import { AGENDA_PART, type teamAgenda } from "../../db/schema/derived";
import { endOfDay } from "./endOfDay";
import type { LoadedSeason, StoredMatch } from "./loadSeasons";

type AgendaRow = typeof teamAgenda.$inferSelect;

const HOUR_MS = 3_600_000;
// Long enough for the match to end and its result to be imported.
const GRACE_AFTER_KICKOFF_MS = 4 * HOUR_MS;
// A match still without a date after half a year will not be played.
const WAIT_FOR_DATE_MS = 183 * 24 * HOUR_MS;

const later = (instant: Date, ms: number) => new Date(instant.getTime() + ms);

function listingOf(
  { status, kickoff, date, sortAt }: StoredMatch,
  timeZone: string | null,
): Pick<AgendaRow, "part" | "lapsesAt"> {
  const { played, dated, undated, postponed } = AGENDA_PART;
  if (status === "finished") return { part: played, lapsesAt: null };
  if (status === "live") return { part: dated, lapsesAt: null };
  if (status === "postponed") {
    return { part: postponed, lapsesAt: later(sortAt, WAIT_FOR_DATE_MS) };
  }
  if (kickoff)
    return { part: dated, lapsesAt: later(kickoff, GRACE_AFTER_KICKOFF_MS) };
  if (date) return { part: dated, lapsesAt: endOfDay(date, timeZone) };
  return { part: undated, lapsesAt: later(sortAt, WAIT_FOR_DATE_MS) };
}

export function agendaRows(season: LoadedSeason): AgendaRow[] {
  return [...matchesByTeam(season.matches)].flatMap(([teamId, matches]) => {
    const listed = [
      ...formResults(matches.filter(hasResult)),
      ...matches.filter(({ status }) => status !== "finished"),
    ];
    return listed.map((match) => ({
      teamId,
      seasonId: season.id,
      matchId: match.id,
      sortAt: match.sortAt,
      ...listingOf(match, season.league.timeZone),
    }));
  });
}
