import { groupBy } from "@centrespot/core/rules/collections";
import { isKept, type Row, type Sheet } from "../../check/sheet";
import type { Match } from "../../compare/drafts";
import { memoize } from "../../memoize";
import { describeCompetition, type Competition } from "../competitions/seasons";
import type { Context } from "../context";
import type { Directories } from "../directories";
import { groupByColumns } from "../groupByColumns";

export type DetailRow = Row<"events" | "lineups">;

export interface Located<R extends DetailRow> {
  row: R;
  match: Match;
  teamId: string;
}

/** One file's events or lineups rows for each match. */
export type ByMatch<R extends DetailRow> = Map<
  Match,
  [Located<R>, ...Located<R>[]]
>;

const MATCH_COLUMNS = ["home", "away", "stage", "matchday"] as const;

function findMatch(
  row: DetailRow,
  competition: Competition,
  { problems }: Context,
  { meetings }: Directories,
): Match | undefined {
  const found = meetings.referredToBy(row, competition);
  if (found.length === 1) return found[0];
  if (found.length > 1) {
    meetings.reportUnclear(row);
  } else if (isKept(row)) {
    const when =
      row.matchday === undefined ? "" : ` on matchday ${row.matchday}`;
    problems.error(
      row,
      `${describeCompetition(competition)} has no match ${row.home} v ${row.away}${when}. Correct the row, or add the match to a matches sheet.`,
      "home",
    );
  }
  return undefined;
}

function locateRows<R extends DetailRow>(
  rows: [R, ...R[]],
  competition: Competition,
  context: Context,
  directories: Directories,
) {
  const match = findMatch(
    rows.find(isKept) ?? rows[0],
    competition,
    context,
    directories,
  );
  if (!match) return [];
  const sideNamed = memoize((team: string) =>
    directories.clubs
      .find(team, competition.league)
      .filter(({ id }) => id === match.homeTeamId || id === match.awayTeamId),
  );
  return rows.flatMap((row) => {
    const [side, bothSides] = sideNamed(row.team);
    if (side && !bothSides) return { row, match, teamId: side.id };
    context.problems.error(
      row,
      `"${row.team}" is not one of the teams in ${row.home} v ${row.away}. Give the player's own team.`,
      "team",
    );
    return [];
  });
}

/** Rows by their match. Where several files speak of a match, the last one's rows count. */
export function groupByMatch<R extends DetailRow>(
  sheets: (Pick<Sheet, "kind"> & { rows: R[] })[],
  context: Context,
  directories: Directories,
): ByMatch<R> {
  const groups: ByMatch<R> = new Map();
  for (const sheet of sheets) {
    const located = directories.seasons
      .group(sheet.rows)
      .flatMap(({ rows, ...competition }) =>
        groupByColumns(rows, MATCH_COLUMNS).flatMap((alike) =>
          locateRows(alike, competition, context, directories),
        ),
      );
    for (const [match, own] of groupBy(located, ({ match }) => match)) {
      const replaced = groups.get(match)?.[0].row;
      if (replaced) {
        context.problems.warn(
          replaced,
          `The match's ${sheet.kind} are also in ${own[0].row.file}, which replaces these.`,
        );
      }
      groups.set(match, own);
    }
  }
  return groups;
}
