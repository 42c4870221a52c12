import { groupBy } from "@centrespot/core/rules/collections";
import { desc, eq } from "drizzle-orm";
import { isAnyOf } from "../db/bulk";
import type { Transaction } from "../db/connection";
import { lineupEntries, matches, matchEvents } from "../db/schema/matches";
import { givenPlayerStats, players } from "../db/schema/players";
import { idsOf } from "../import/compare/draft";
import type { MatchDetail } from "../import/compare/drafts";
import { playerStatsRow } from "./catalogueRows";
import { eventRow, lineupRow, matchRow, type EditorIds } from "./matchRows";
import type { References } from "./references";
import type { SheetWriter } from "./sheetWriter";

export interface Export {
  tx: Transaction;
  sheets: SheetWriter;
  refer: References;
}

export async function exportSeason(
  { tx, sheets, refer }: Export,
  seasonId: string,
  editorIds: EditorIds,
): Promise<void> {
  const inOrder = await tx
    .select()
    .from(matches)
    .where(eq(matches.seasonId, seasonId))
    .orderBy(matches.sortAt, matches.id);
  const events = await tx
    .select()
    .from(matchEvents)
    .where(isAnyOf(matchEvents.matchId, idsOf(inOrder)))
    .orderBy(matchEvents.ordinal);
  const lineups = await tx
    .select()
    .from(lineupEntries)
    .where(isAnyOf(lineupEntries.matchId, idsOf(inOrder)))
    .orderBy(
      lineupEntries.teamId,
      desc(lineupEntries.starter),
      lineupEntries.ordinal,
    );
  const stats = await tx
    .select({ given: givenPlayerStats, player: players })
    .from(givenPlayerStats)
    .innerJoin(players, eq(players.id, givenPlayerStats.playerId))
    .where(eq(givenPlayerStats.seasonId, seasonId))
    .orderBy(players.name, players.id, givenPlayerStats.teamId);

  function matchByMatch<Detail extends MatchDetail, Cells>(
    details: Detail[],
    toRow: (detail: Detail, refer: References, editorIds: EditorIds) => Cells,
  ): Cells[] {
    const byMatch = groupBy(details, ({ matchId }) => matchId);
    return inOrder.flatMap((match) =>
      (byMatch.get(match.id) ?? []).map((detail) => ({
        ...refer.match(match),
        ...toRow(detail, refer, editorIds),
      })),
    );
  }

  await sheets.write(
    "matches",
    inOrder.map((match) => matchRow(match, refer)),
  );
  await sheets.write("events", matchByMatch(events, eventRow));
  await sheets.write("lineups", matchByMatch(lineups, lineupRow));
  await sheets.write(
    "player_stats",
    stats.map(({ given, player }) => playerStatsRow(given, player, refer)),
  );
}
