import { sumBy } from "@centrespot/core/rules/collections";
import { SHEET_KINDS, type SheetKind } from "./check/columns";
import type { Differences } from "./compare/differences";
import type { Difference } from "./compare/draft";
import type { Problem } from "./problems";
import type { Successors } from "./resolve/clubs/teamRows";
import type { Context } from "./resolve/context";

export type Counts = Record<keyof Difference<unknown>, number>;

/** The same for a dry run as for the import itself. */
export interface ImportSummary {
  hasChanges: boolean;
  counts: Record<SheetKind, Counts>;
  newLeagues: string[];
  newSeasons: string[];
  newTeams: string[];
  mergedTeams: string[];
  ignoredColumns: { file: string; columns: string[] }[];
  warnings: Problem[];
}

function countRows(
  difference: Difference<{ id: string; rows?: unknown[] }>,
): Counts {
  const count = (outcome: keyof Counts) =>
    sumBy(difference[outcome], ({ rows }) => rows?.length ?? 1);
  return {
    added: count("added"),
    changed: count("changed"),
    unchanged: count("unchanged"),
    removed: count("removed"),
  };
}

const withCountry = ({ name, country }: { name: string; country: string }) =>
  `${name} (${country})`;

export function summarize(
  { drafts, sheets, problems }: Context,
  differences: Differences,
  successors: Successors,
): ImportSummary {
  const { leagues, seasons, teams } = differences;
  const counts = Object.fromEntries(
    SHEET_KINDS.map((kind) => [kind, countRows(differences[kind])]),
  ) as ImportSummary["counts"];
  return {
    hasChanges: Object.values(counts).some(
      ({ added, changed, removed }) => added + changed + removed > 0,
    ),
    counts,
    newLeagues: leagues.added.map(withCountry).sort(),
    newSeasons: seasons.added
      .map(
        ({ leagueId, label }) =>
          `${drafts.leagues.get(leagueId).name} ${label}`,
      )
      .sort(),
    newTeams: teams.added.map(withCountry).sort(),
    mergedTeams: teams.removed.flatMap(({ id, name }) => {
      const successor = drafts.teams.find(successors.get(id) ?? id);
      return successor ? `${name} into ${successor.name}` : [];
    }),
    ignoredColumns: sheets
      .map(({ file, ignoredColumns }) => ({ file, columns: ignoredColumns }))
      .filter(({ columns }) => columns.length > 0),
    warnings: problems.warnings,
  };
}
