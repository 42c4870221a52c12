import { or } from "drizzle-orm";
import { isAnyOf } from "../../../db/bulk";
import {
  lineupEntries,
  matches,
  matchEvents,
} from "../../../db/schema/matches";
import { givenPlayerStats } from "../../../db/schema/players";
import { idsOf } from "../../compare/draft";
import type { Context } from "../context";
import { loadDetails } from "../loading";

/** Their names stay in lineups and timelines, as plain text. */
export async function removePlayers(
  { tx, drafts }: Context,
  ids: ReadonlySet<string>,
): Promise<void> {
  if (ids.size === 0) return;
  const inLineups = tx
    .select({ id: lineupEntries.matchId })
    .from(lineupEntries)
    .where(isAnyOf(lineupEntries.playerId, ids));
  const inEvents = tx
    .select({ id: matchEvents.matchId })
    .from(matchEvents)
    .where(
      or(
        isAnyOf(matchEvents.playerId, ids),
        isAnyOf(matchEvents.relatedPlayerId, ids),
      ),
    );
  const matchIds = idsOf(await inLineups.union(inEvents));
  await drafts.matches.load(isAnyOf(matches.id, matchIds));
  await loadDetails(drafts, matchIds);
  await drafts.player_stats.load(isAnyOf(givenPlayerStats.playerId, ids));

  const unlessGone = (id: string | null) => (id && ids.has(id) ? null : id);
  for (const { id, rows } of drafts.lineups.all()) {
    drafts.lineups.revise(id, {
      rows: rows.map((row) => ({ ...row, playerId: unlessGone(row.playerId) })),
    });
  }
  for (const { id, rows } of drafts.events.all()) {
    drafts.events.revise(id, {
      rows: rows.map((row) => ({
        ...row,
        playerId: unlessGone(row.playerId),
        relatedPlayerId: unlessGone(row.relatedPlayerId),
      })),
    });
  }
  drafts.player_stats.removeWhere(({ playerId }) => ids.has(playerId));
  drafts.players.removeWhere(({ id }) => ids.has(id));
}
