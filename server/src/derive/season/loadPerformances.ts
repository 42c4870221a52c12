import { groupBy } from "@centrespot/core/rules/collections";
import { withGivenFigures } from "@centrespot/core/rules/givenFigures";
import type { Performance } from "@centrespot/core/rules/performance";
import { seasonPerformances } from "@centrespot/core/rules/playerFigures";
import { hasResult } from "@centrespot/core/rules/result";
import { isAnyOf } from "../../db/bulk";
import type { Transaction } from "../../db/connection";
import { lineupEntries, matchEvents } from "../../db/schema/matches";
import { givenPlayerStats } from "../../db/schema/players";
import type { LoadedSeason } from "./loadSeasons";

export type SeasonWithPlayers = LoadedSeason & { performances: Performance[] };

async function loadLineups(tx: Transaction, matchIds: readonly string[]) {
  const { matchId, teamId, playerId, starter } = lineupEntries;
  const entries = await tx
    .select({ matchId, teamId, playerId, starter })
    .from(lineupEntries)
    .where(isAnyOf(matchId, matchIds))
    .orderBy(matchId, lineupEntries.ordinal);
  return groupBy(entries, (entry) => entry.matchId);
}

async function loadEvents(tx: Transaction, matchIds: readonly string[]) {
  const { matchId, minute, extra, type, teamId, playerId, relatedPlayerId } =
    matchEvents;
  const events = await tx
    .select({ matchId, minute, extra, type, teamId, playerId, relatedPlayerId })
    .from(matchEvents)
    .where(isAnyOf(matchId, matchIds))
    .orderBy(matchId, matchEvents.ordinal);
  return groupBy(events, (event) => event.matchId);
}

async function loadGivenFigures(tx: Transaction, seasonIds: readonly string[]) {
  const rows = await tx
    .select()
    .from(givenPlayerStats)
    .where(isAnyOf(givenPlayerStats.seasonId, seasonIds))
    .orderBy(givenPlayerStats.id);
  return groupBy(rows, (row) => row.seasonId);
}

/** Adds each season's player figures, from its finished matches and what editors gave. */
export async function loadPerformances(
  tx: Transaction,
  seasons: readonly LoadedSeason[],
): Promise<SeasonWithPlayers[]> {
  const matchIds = seasons.flatMap(({ matches }) =>
    matches.filter(hasResult).map(({ id }) => id),
  );
  const lineupsOf = await loadLineups(tx, matchIds);
  const eventsOf = await loadEvents(tx, matchIds);
  const givenFor = await loadGivenFigures(
    tx,
    seasons.map(({ id }) => id),
  );

  return seasons.map((season) => {
    const reports = season.matches.filter(hasResult).map(({ id, stage }) => ({
      stage,
      lineups: lineupsOf.get(id) ?? [],
      events: eventsOf.get(id) ?? [],
    }));
    return {
      ...season,
      performances: withGivenFigures(
        seasonPerformances(reports),
        givenFor.get(season.id) ?? [],
      ),
    };
  });
}
