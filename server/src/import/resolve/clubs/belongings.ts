import { or } from "drizzle-orm";
import { isAnyOf } from "../../../db/bulk";
import { adjustments } from "../../../db/schema/competitions";
import { matches } from "../../../db/schema/matches";
import { givenPlayerStats, players } from "../../../db/schema/players";
import type { Drafts } from "../../compare/drafts";

/** Loads the records that refer to any of these clubs. */
export async function belongingsOf(drafts: Drafts, teamIds: string[]) {
  await drafts.matches.load(
    or(
      isAnyOf(matches.homeTeamId, teamIds),
      isAnyOf(matches.awayTeamId, teamIds),
    ),
  );
  await drafts.players.load(isAnyOf(players.teamId, teamIds));
  await drafts.adjustments.load(isAnyOf(adjustments.teamId, teamIds));
  await drafts.player_stats.load(isAnyOf(givenPlayerStats.teamId, teamIds));

  const ids = new Set<string | null>(teamIds);
  const isTheirs = ({ teamId }: { teamId: string | null }) => ids.has(teamId);
  return {
    matches: drafts.matches
      .all()
      .filter(
        (match) => ids.has(match.homeTeamId) || ids.has(match.awayTeamId),
      ),
    players: drafts.players.all().filter(isTheirs),
    adjustments: drafts.adjustments.all().filter(isTheirs),
    player_stats: drafts.player_stats.all().filter(isTheirs),
  };
}
