import { and, eq, isNull } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import { isAnyOf } from "../db/bulk";
import type { Transaction } from "../db/connection";
import {
  playerCards,
  playerSeasons,
  seasonSummaries,
  teamSeasons,
} from "../db/schema/derived";
import { players } from "../db/schema/players";

/**
 * The records that an import added, changed, merged away or removed. A season
 * counts when anything in it changed, down to one event.
 */
export interface Changes {
  leagueIds: ReadonlySet<string>;
  seasonIds: ReadonlySet<string>;
  teamIds: ReadonlySet<string>;
  playerIds: ReadonlySet<string>;
}

/** The changed seasons, and those that name a changed league or club, or a removed player. */
export async function staleSeasonIds(
  tx: Transaction,
  changes: Changes,
): Promise<Set<string>> {
  const affected = await union(
    tx
      .select({ id: seasonSummaries.seasonId })
      .from(seasonSummaries)
      .where(isAnyOf(seasonSummaries.leagueId, changes.leagueIds)),
    tx
      .select({ id: teamSeasons.seasonId })
      .from(teamSeasons)
      .where(isAnyOf(teamSeasons.teamId, changes.teamIds)),
    tx
      .select({ id: playerSeasons.seasonId })
      .from(playerSeasons)
      .leftJoin(players, eq(players.id, playerSeasons.playerId))
      .where(
        and(
          isAnyOf(playerSeasons.playerId, changes.playerIds),
          isNull(players.id),
        ),
      ),
  );
  return new Set([...changes.seasonIds, ...affected.map(({ id }) => id)]);
}

/** The changed players, and those whose card names a changed club. */
export async function stalePlayerIds(
  tx: Transaction,
  changes: Changes,
): Promise<Set<string>> {
  const affected = await tx
    .select({ id: playerCards.id })
    .from(playerCards)
    .where(isAnyOf(playerCards.teamId, changes.teamIds));
  return new Set([...changes.playerIds, ...affected.map(({ id }) => id)]);
}
