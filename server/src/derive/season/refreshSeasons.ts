import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Transaction } from "../../db/connection";
import {
  playerSeasons,
  regularPhases,
  seasonLeaders,
  seasonSummaries,
  seasonTables,
  teamAgenda,
  teamSeasons,
} from "../../db/schema/derived";
import { replaceRows } from "../replaceRows";
import { agendaRows } from "./agendaRows";
import { loadPerformances } from "./loadPerformances";
import { loadSeasons } from "./loadSeasons";
import { affectedMembers, loadMembers } from "./members";
import { leaderRows, playerSeasonRows } from "./playerRows";
import { rankSeasons } from "./rankSeasons";
import { summaryRow } from "./summaryRow";
import { regularPhaseRow, tableRows } from "./tableRows";
import { teamSeasonRows } from "./teamSeasonRows";

/** Recomputes the derived rows of these seasons. Returns the ids whose cards are now stale. */
export async function refreshSeasons(
  tx: Transaction,
  ids: readonly string[],
): Promise<{ leagueIds: string[]; teamIds: string[]; playerIds: string[] }> {
  const replace = <Table extends PgTable & { seasonId: PgColumn }>(
    table: Table,
    rows: Table["$inferSelect"][],
  ) => replaceRows(tx, table, { column: table.seasonId, ids }, rows);

  const before = await loadMembers(tx, ids);
  const seasons = await loadPerformances(tx, await loadSeasons(tx, ids));
  await replace(seasonSummaries, seasons.map(summaryRow));
  await replace(regularPhases, seasons.map(regularPhaseRow));
  await replace(seasonTables, seasons.flatMap(tableRows));
  await replace(teamSeasons, seasons.flatMap(teamSeasonRows));
  await replace(teamAgenda, seasons.flatMap(agendaRows));
  await replace(playerSeasons, seasons.flatMap(playerSeasonRows));
  await replace(seasonLeaders, seasons.flatMap(leaderRows));

  const affected = affectedMembers(before, await loadMembers(tx, ids));
  await rankSeasons(tx, affected.leagueIds);
  return affected;
}
