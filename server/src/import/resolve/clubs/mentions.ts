import { groupBy, sortedBy } from "@centrespot/core/rules/collections";
import { isKept, rowsOf, type RowPlace } from "../../check/sheet";
import type { Team } from "../../compare/drafts";
import type { Competition, Seasons } from "../competitions/seasons";
import type { Context } from "../context";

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

export interface SeasonMentions extends Competition {
  rows: ClubRow[];
  mentions: Mention[];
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

/** From the sheets that may bring new clubs, oldest season first. */
export function mentionsBySeason(
  { sheets }: Context,
  seasons: Seasons,
): SeasonMentions[] {
  const rows = rowsOf(sheets, "matches", "adjustments", "player_stats");
  return sortedBy(
    seasons.group(rows.filter(isKept)),
    ({ league, season }) => season.label + league.id,
  ).map((group) => ({
    ...group,
    mentions: mentionsIn(group.rows),
  }));
}
