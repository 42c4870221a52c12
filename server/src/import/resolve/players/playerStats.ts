import type { PlayerFigures } from "@centrespot/core/records/player";
import { eachFigure } from "@centrespot/core/rules/playerFigures";
import { isAnyOf } from "../../../db/bulk";
import { givenPlayerStats } from "../../../db/schema/players";
import { sheetsOf, type Row } from "../../check/sheet";
import type { GivenStats } from "../../compare/drafts";
import type { Context } from "../context";
import type { Directories } from "../directories";
import { distinctRows } from "../distinctRows";
import { conflict } from "../overlay";
import { pairWithin, type Likeness } from "../pairUp";
import { playerMention, type FindPlayer, type Mention } from "./mention";

type StatsRow = Row<"player_stats"> & { seasonId: string; teamId?: string };

/** A figure that the row does not give stays as it was. */
function figuresAfter(row: StatsRow, known?: GivenStats): PlayerFigures {
  return eachFigure((name) =>
    row[name] === undefined ? (known?.[name] ?? null) : row[name],
  );
}

const LIKENESSES: Likeness<StatsRow, GivenStats>[] = [
  (row, stats) => (row.teamId ?? null) === stats.teamId,
  (row, stats) => !conflict(row.teamId, stats.teamId),
];

/** Each sheet's rows, with their season and club. */
export function locatePlayerStats(
  { sheets }: Context,
  { seasons, clubs }: Directories,
): StatsRow[][] {
  return sheetsOf(sheets, "player_stats").map((sheet) =>
    seasons.group(sheet.rows).flatMap(({ league, season, rows }) =>
      rows
        .map((row) => ({
          ...row,
          seasonId: season.id,
          teamId: clubs.idIn(row, "team", league),
        }))
        .filter(({ team, teamId }) => !team || teamId),
    ),
  );
}

export function statsMention(row: StatsRow): Mention {
  return playerMention(row, row.teamId);
}

function applySheet(
  { drafts, problems }: Context,
  sheet: (StatsRow & { playerId: string })[],
): void {
  const draft = drafts.player_stats;
  const rows = distinctRows(
    sheet,
    (row) => [row.seasonId, row.playerId, row.teamId],
    problems,
  );
  const pairs = pairWithin(
    ({ seasonId, playerId }) => seasonId + playerId,
    rows,
    draft.all(),
    LIKENESSES,
  );
  for (const { row, item: known, unclear } of pairs) {
    const { seasonId, playerId, teamId } = row;
    if (unclear) {
      problems.error(
        row,
        `"${row.player}" has figures for several clubs that season. Give the team of each.`,
        "team",
      );
    } else if (row.remove) {
      if (known) draft.remove(known.id);
    } else {
      draft.put({
        id: known?.id ?? draft.newId("g", seasonId, playerId, teamId),
        seasonId,
        playerId,
        teamId: teamId ?? known?.teamId ?? null,
        ...figuresAfter(row, known),
      });
    }
  }
}

export async function applyPlayerStats(
  context: Context,
  sheets: StatsRow[][],
  findPlayer: FindPlayer,
): Promise<void> {
  const seasonIds = new Set(sheets.flat().map(({ seasonId }) => seasonId));
  await context.drafts.player_stats.load(
    isAnyOf(givenPlayerStats.seasonId, seasonIds),
  );
  for (const rows of sheets) {
    const identified = rows.flatMap((row) => {
      const player = findPlayer(statsMention(row));
      return player ? { ...row, playerId: player.id } : [];
    });
    applySheet(context, identified);
  }
}
