import { TableView } from "@centrespot/core/records/standing";
import { buildTable } from "@centrespot/core/rules/table";
import type { regularPhases, seasonTables } from "../../db/schema/derived";
import type { LoadedSeason } from "./loadSeasons";

export function regularPhaseRow(
  season: LoadedSeason,
): typeof regularPhases.$inferSelect {
  return { seasonId: season.id, phase: season.regularPhase };
}

export function tableRows({
  id: seasonId,
  regularPhase,
}: LoadedSeason): (typeof seasonTables.$inferSelect)[] {
  return TableView.options.map((view) => ({
    seasonId,
    view,
    standings: buildTable(regularPhase, view).map((row) => ({
      seasonId,
      ...row,
    })),
  }));
}
