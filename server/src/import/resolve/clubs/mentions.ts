import { groupBy } from "@centrespot/core/rules/collections";
import type { RowPlace } from "../../check/sheet";
import type { Team } from "../../compare/drafts";
import { sortedBy } from "../choose";

const CLUB_COLUMNS = ["home", "away", "team"] as const;
type ClubColumn = (typeof CLUB_COLUMNS)[number];
export type ClubRow = RowPlace &
  Partial<Record<ClubColumn | "stage", string | null>>;

export interface Mention {
  row: RowPlace;
  column: ClubColumn;
  text: string;
}

export interface Newcomer extends Mention {
  club: Team;
}

/** The first use of each spelling. The commonest comes first, so that it names a new club. */
export function mentionsIn(rows: readonly ClubRow[]): Mention[] {
  const all = rows.flatMap((row) =>
    CLUB_COLUMNS.flatMap((column) => {
      const text = row[column];
      return text ? { row, column, text } : [];
    }),
  );
  return sortedBy(
    groupBy(all, ({ text }) => text).values(),
    ([{ text }]) => text,
  )
    .sort((a, b) => b.length - a.length)
    .map(([first]) => first);
}
