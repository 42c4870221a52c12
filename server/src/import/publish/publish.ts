import { foldName } from "@centrespot/core/names/fold";
import { eq, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { insertRows, isAnyOf, upsertRows } from "../../db/bulk";
import type { Transaction } from "../../db/connection";
import { adjustments, leagues, seasons } from "../../db/schema/competitions";
import { highlights } from "../../db/schema/highlights";
import { lineupEntries, matches, matchEvents } from "../../db/schema/matches";
import {
  givenPlayerStats,
  playerNames,
  players,
} from "../../db/schema/players";
import { publications } from "../../db/schema/publications";
import { mergedTeams, teams } from "../../db/schema/teams";
import { refreshDerived, type Changes } from "../../derive/refreshDerived";
import type { Differences } from "../compare/differences";
import { idsOf, written, type Difference } from "../compare/draft";
import type { DetailSet, MatchDetail, Player, Team } from "../compare/drafts";
import type { Successors } from "../resolve/clubs/teamRows";

export interface Publication {
  differences: Differences;
  successors: Successors;
  changes: Changes;
}

async function deleteBy(
  tx: Transaction,
  column: PgColumn,
  items: readonly { id: string }[],
) {
  if (items.length === 0) return;
  await tx.delete(column.table).where(isAnyOf(column, idsOf(items)));
}

async function writePlayers(tx: Transaction, rows: Player[]) {
  await upsertRows(tx, players, rows);
  const names = rows.flatMap(({ id, name, aliases }) =>
    [name, ...aliases].map((each) => ({ name: foldName(each), playerId: id })),
  );
  await insertRows(tx, playerNames, names, sql`on conflict do nothing`);
}

async function replaceSets(
  tx: Transaction,
  table: typeof matchEvents | typeof lineupEntries,
  sets: Difference<DetailSet<MatchDetail>>,
) {
  await deleteBy(tx, table.matchId, [...sets.changed, ...sets.removed]);
  await insertRows(
    tx,
    table,
    written(sets).flatMap(({ rows }) => rows),
  );
}

async function redirectMergedTeams(
  tx: Transaction,
  { added, removed }: Difference<Team>,
  successors: Successors,
) {
  // A club that is split off again takes its id back.
  await deleteBy(tx, mergedTeams.formerId, added);
  for (const formerId of idsOf(removed)) {
    const teamId = successors.get(formerId);
    if (teamId === undefined) continue;
    await tx
      .update(mergedTeams)
      .set({ teamId })
      .where(eq(mergedTeams.teamId, formerId));
    await tx.insert(mergedTeams).values({ formerId, teamId });
  }
}

/** Writes parents before their children and deletes them after, as the foreign keys ask. */
export async function publish(
  tx: Transaction,
  { differences, successors, changes }: Publication,
): Promise<void> {
  await upsertRows(tx, leagues, written(differences.leagues));
  await upsertRows(tx, seasons, written(differences.seasons));
  await upsertRows(tx, teams, written(differences.teams));
  await writePlayers(tx, written(differences.players));
  await upsertRows(tx, matches, written(differences.matches));
  await replaceSets(tx, matchEvents, differences.events);
  await replaceSets(tx, lineupEntries, differences.lineups);
  await upsertRows(tx, givenPlayerStats, written(differences.player_stats));
  await upsertRows(tx, adjustments, written(differences.adjustments));
  await upsertRows(tx, highlights, written(differences.highlights));
  await redirectMergedTeams(tx, differences.teams, successors);

  await deleteBy(tx, highlights.id, differences.highlights.removed);
  await deleteBy(tx, adjustments.id, differences.adjustments.removed);
  await deleteBy(tx, givenPlayerStats.id, differences.player_stats.removed);
  await deleteBy(tx, matches.id, differences.matches.removed);
  await deleteBy(tx, players.id, differences.players.removed);
  await deleteBy(tx, teams.id, differences.teams.removed);
  await deleteBy(tx, seasons.id, differences.seasons.removed);
  await deleteBy(tx, leagues.id, differences.leagues.removed);

  await refreshDerived(tx, changes);
  await tx.insert(publications).values({});
}
