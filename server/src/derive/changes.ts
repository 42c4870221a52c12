import { eq } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import { isAnyOf } from "../db/bulk";
import type { Transaction } from "../db/connection";
import { seasons } from "../db/schema/competitions";
import {
  playerCards,
  playerSeasons,
  seasonSummaries,
  teamSeasons,
} from "../db/schema/derived";
import { highlights } from "../db/schema/highlights";
import { matches } from "../db/schema/matches";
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
  highlightIds: ReadonlySet<string>;
}

async function findRemovedPlayerIds(
  tx: Transaction,
  playerIds: ReadonlySet<string>,
) {
  const remaining = await tx
    .select({ id: players.id })
    .from(players)
    .where(isAnyOf(players.id, playerIds));
  const removed = new Set(playerIds);
  for (const { id } of remaining) removed.delete(id);
  return removed;
}

/** The changed seasons, and those that name a changed league or club, or a removed player. */
export async function findStaleSeasonIds(
  tx: Transaction,
  changes: Changes,
): Promise<Set<string>> {
  const removedPlayerIds = await findRemovedPlayerIds(tx, changes.playerIds);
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
      .where(isAnyOf(playerSeasons.playerId, removedPlayerIds)),
  );
  return new Set([...changes.seasonIds, ...affected.map(({ id }) => id)]);
}

/** The changed players, and those whose card names a changed club. */
export async function findStalePlayerIds(
  tx: Transaction,
  changes: Changes,
): Promise<Set<string>> {
  const affected = await tx
    .select({ id: playerCards.id })
    .from(playerCards)
    .where(isAnyOf(playerCards.teamId, changes.teamIds));
  return new Set([...changes.playerIds, ...affected.map(({ id }) => id)]);
}

/** The changed highlights, and those of a changed league, whose credit is on their card. */
export async function findStaleHighlightIds(
  tx: Transaction,
  changes: Changes,
): Promise<Set<string>> {
  const affected = await tx
    .select({ id: highlights.id })
    .from(highlights)
    .innerJoin(matches, eq(matches.id, highlights.matchId))
    .innerJoin(seasons, eq(seasons.id, matches.seasonId))
    .where(isAnyOf(seasons.leagueId, changes.leagueIds));
  return new Set([...changes.highlightIds, ...affected.map(({ id }) => id)]);
}
