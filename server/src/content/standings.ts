import type { StandingRow, TableView } from "@centrespot/core/records/standing";
import {
  afterMatchday,
  type RegularPhase,
} from "@centrespot/core/rules/regularPhase";
import { buildTable } from "@centrespot/core/rules/table";
import { sql } from "drizzle-orm";
import type { Database } from "../db/connection";
import { regularPhases, seasonTables } from "../db/schema/derived";
import type { TableChoice } from "./content";
import type { Sendable } from "./JsonText";
import { prepareStatement } from "./sql/prepare";

const selectTable = prepareStatement<
  { seasonId: string; view: TableView },
  StandingRow[]
>(
  "season_table",
  (param) => sql`
    select ${seasonTables.standings}
    from ${seasonTables}
    where ${seasonTables.seasonId} = ${param("seasonId")}
      and ${seasonTables.view} = ${param("view")}`,
);

const selectRegularPhase = prepareStatement<{ seasonId: string }, RegularPhase>(
  "regular_phase",
  (param) => sql`
    select ${regularPhases.phase}
    from ${regularPhases}
    where ${regularPhases.seasonId} = ${param("seasonId")}`,
);

/** Today's tables are stored. Past ones are too many, and are worked out when asked for. */
export async function readStandings(
  db: Database,
  seasonId: string,
  { view, matchday }: TableChoice,
): Promise<Sendable<StandingRow[]> | null> {
  if (matchday === undefined) return selectTable(db, { seasonId, view });
  const phase = (await selectRegularPhase(db, { seasonId }))?.parse();
  if (!phase) return null;
  const table = buildTable(afterMatchday(phase, matchday), view);
  return table.map((row) => ({ seasonId, ...row }));
}
