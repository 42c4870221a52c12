import { compareText } from "@centrespot/core/rules/collections";
import { isKept, isRemoval, type Row } from "../../check/sheet";
import type { LineupEntry, Match } from "../../compare/drafts";
import type { Problems } from "../../problems";
import type { Context } from "../context";
import { reportRepeat } from "../distinctRows";
import {
  playerMention,
  type FindPlayer,
  type Mention,
} from "../players/mention";
import { TELL_NAMESAKES_APART } from "../players/players";
import type { Located } from "./detailGroups";
import { replaceSet } from "./replaceSet";

type LineupRow = Located<Row<"lineups">>;

const STARTERS = 11;

export function lineupMention({ row, match, teamId }: LineupRow): Mention {
  return playerMention(row, teamId, match);
}

function toEntry(located: LineupRow, findPlayer: FindPlayer): LineupEntry {
  const { row, match, teamId } = located;
  return {
    matchId: match.id,
    ordinal: 0,
    teamId,
    playerId: findPlayer(lineupMention(located))?.id ?? null,
    playerName: row.player,
    shirt: row.shirt ?? null,
    position: row.position ?? null,
    starter: row.starter,
  };
}

const particulars = ({
  teamId,
  starter,
  shirt,
  position,
  playerId,
}: LineupEntry) => [starter, shirt, position, teamId, playerId].join();

/** Any fixed order does, so that the order of rows changes nothing. */
function inOrder(a: LineupEntry, b: LineupEntry): number {
  return (
    compareText(a.playerName, b.playerName) ||
    compareText(particulars(a), particulars(b))
  );
}

/** Each player once, and no more than eleven starters a side. */
function checkedEntries(
  rows: LineupRow[],
  findPlayer: FindPlayer,
  problems: Problems,
): LineupEntry[] {
  const rowOfPlayer = new Map<string | null, Row<"lineups">>();
  const starters = new Map<string, number>();
  return rows.flatMap((located) => {
    const { row, teamId } = located;
    const entry = toEntry(located, findPlayer);
    const earlier = entry.playerId && rowOfPlayer.get(entry.playerId);
    if (earlier) {
      reportRepeat(earlier, row, problems, TELL_NAMESAKES_APART);
      return [];
    }
    rowOfPlayer.set(entry.playerId, row);
    const starting = (starters.get(teamId) ?? 0) + Number(row.starter);
    starters.set(teamId, starting);
    if (row.starter && starting > STARTERS) {
      problems.error(
        row,
        `${row.team} has more than eleven starters in ${row.home} v ${row.away}. Set starter to no for its substitutes.`,
        "starter",
      );
    }
    return entry;
  });
}

export function applyLineups(
  { drafts, problems }: Context,
  match: Match,
  rows: LineupRow[],
  findPlayer: FindPlayer,
): void {
  const kept = rows.filter(({ row }) => isKept(row));
  const removed = rows.filter(({ row }) => isRemoval(row));
  replaceSet(drafts.lineups, {
    matchId: match.id,
    kept: checkedEntries(kept, findPlayer, problems).sort(inOrder),
    removed: removed.map((row) => toEntry(row, findPlayer)),
    identity: (entry) =>
      `${entry.teamId} ${entry.playerId ?? entry.playerName}`,
  });
}
