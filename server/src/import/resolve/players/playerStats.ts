import { isAnyOf } from "../../../db/bulk";
import { givenPlayerStats } from "../../../db/schema/players";
import { sheetsOf, type Row } from "../../check/sheet";
import type { GivenStats } from "../../compare/drafts";
import type { Context } from "../context";
import type { Directories } from "../directories";
import { distinctRows } from "../distinctRows";
import { conflict, overlay } from "../overlay";
import { pairWithin, type Likeness } from "../pairUp";
import type { FindPlayer, Mention } from "./mentions";

type StatsRow = Row<"player_stats"> & { seasonId: string; teamId?: string };

const NO_FIGURES = {
  appearances: null,
  goals: null,
  assists: null,
  minutes: null,
  yellow: null,
  red: null,
};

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
  return {
    row,
    column: "player",
    name: row.player,
    editorId: row.player_id,
    teamId: row.teamId,
  };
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
    const {
      seasonId,
      playerId,
      teamId,
      appearances,
      goals,
      assists,
      minutes,
      yellow,
      red,
    } = row;
    if (unclear) {
      problems.error(
        row,
        `"${row.player}" has figures for several clubs that season. Give the team of each.`,
        "team",
      );
    } else if (row.remove) {
      if (known) draft.remove(known.id);
    } else {
      const stats: GivenStats = known ?? {
        id: draft.newId("g", seasonId, playerId, teamId),
        seasonId,
        playerId,
        teamId: null,
        ...NO_FIGURES,
      };
      draft.put(
        overlay(stats, {
          teamId,
          appearances,
          goals,
          assists,
          minutes,
          yellow,
          red,
        }),
      );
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
