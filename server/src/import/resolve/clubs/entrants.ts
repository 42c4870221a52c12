import { isAnyOf } from "../../../db/bulk";
import { matches } from "../../../db/schema/matches";
import { idsOf } from "../../compare/draft";
import { UNKNOWN_COUNTRY } from "../../countries";
import { memoize } from "../../memoize";
import type { Context } from "../context";
import type { Clubs } from "./clubs";
import type { Successors } from "./teamRows";

/** The ids of the clubs with stored matches in a season, by its id. */
export type Entrants = (seasonId: string) => ReadonlySet<string>;

export interface Entry {
  seasonId: string;
  teamId: string;
}

/** Who has played in each season of the leagues that the import names. */
export function loadEntries({ tx, drafts }: Context): Promise<Entry[]> {
  const side = (
    teamId: typeof matches.homeTeamId | typeof matches.awayTeamId,
  ) =>
    tx
      .select({ seasonId: matches.seasonId, teamId })
      .from(matches)
      .where(isAnyOf(matches.seasonId, idsOf(drafts.seasons.all())));
  return side(matches.homeTeamId).union(side(matches.awayTeamId));
}

/** Makes each club a member of its leagues. One whose country was unknown takes its league's. */
export function enrol(
  { drafts }: Context,
  clubs: Clubs,
  entries: Entry[],
  successors: Successors,
): Entrants {
  const entrants = memoize<string, Set<string>>(() => new Set());
  for (const { seasonId, teamId } of entries) {
    const club = drafts.teams.get(successors.get(teamId) ?? teamId);
    const league = drafts.leagues.get(drafts.seasons.get(seasonId).leagueId);
    entrants(seasonId).add(club.id);
    clubs.membersOf(league.id).add(club.id);
    if (club.country === UNKNOWN_COUNTRY) {
      drafts.teams.revise(club.id, { country: league.country });
    }
  }
  return entrants;
}
