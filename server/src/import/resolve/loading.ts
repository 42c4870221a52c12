import { isAnyOf } from "../../db/bulk";
import { seasons } from "../../db/schema/competitions";
import { lineupEntries, matches, matchEvents } from "../../db/schema/matches";
import type { Drafts } from "../compare/drafts";

/** A match's matchday and place depend on the rest of its season, so seasons load whole. */
export async function loadSeasons(
  drafts: Drafts,
  seasonIds: string[],
): Promise<void> {
  const ids = new Set(seasonIds);
  await drafts.seasons.load(isAnyOf(seasons.id, ids));
  await drafts.matches.load(isAnyOf(matches.seasonId, ids));
}

export async function loadDetails(
  drafts: Drafts,
  matchIds: string[],
): Promise<void> {
  const stored = new Set(matchIds.filter((id) => drafts.matches.stored(id)));
  await drafts.events.load(isAnyOf(matchEvents.matchId, stored));
  await drafts.lineups.load(isAnyOf(lineupEntries.matchId, stored));
}
