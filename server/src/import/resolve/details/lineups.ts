import { groupBy } from "@centrespot/core/rules/collections";
import { isKept, isRemoval, type Row } from "../../check/sheet";
import type { LineupEntry, Match } from "../../compare/drafts";
import type { Problems } from "../../problems";
import { sortedBy } from "../choose";
import type { Context } from "../context";
import { distinctRows } from "../distinctRows";
import type { FindPlayer, Mention } from "../players/mentions";
import type { DetailGroup } from "./detailGroups";
import { replaceSet } from "./replaceSet";

type LineupGroup = DetailGroup<Row<"lineups">>;
type LineupRow = LineupGroup["rows"][0];

const STARTERS = 11;

function mentionIn(row: LineupRow, match: Match): Mention {
  return {
    row,
    column: "player",
    name: row.player,
    editorId: row.player_id,
    teamId: row.teamId,
    match,
  };
}

export function lineupMentions({ match, rows }: LineupGroup): Mention[] {
  return rows.map((row) => mentionIn(row, match));
}

function checkStarters(rows: LineupRow[], problems: Problems): void {
  const starting = rows.filter(({ starter }) => starter);
  for (const starters of groupBy(starting, ({ teamId }) => teamId).values()) {
    const extra = starters[STARTERS];
    if (!extra) continue;
    problems.error(
      extra,
      `${extra.team} has ${starters.length} starters in ${extra.home} v ${extra.away}, and a team has at most eleven. Set starter to no for its substitutes.`,
      "starter",
    );
  }
}

export function applyLineups(
  { drafts, problems }: Context,
  { match, rows }: LineupGroup,
  findPlayer: FindPlayer,
): void {
  const playerIdOf = (row: LineupRow) =>
    findPlayer(mentionIn(row, match))?.id ?? null;
  const toEntry = (row: LineupRow): LineupEntry => ({
    matchId: match.id,
    ordinal: 0,
    teamId: row.teamId,
    playerId: playerIdOf(row),
    playerName: row.player,
    shirt: row.shirt ?? null,
    position: row.position ?? null,
    starter: row.starter,
  });
  const kept = distinctRows(
    rows.filter(isKept),
    (row) => [playerIdOf(row) ?? row.row],
    problems,
    "Keep one of them or, for namesakes, give each a player_id.",
  );
  checkStarters(kept, problems);
  replaceSet(drafts.lineups, {
    matchId: match.id,
    kept: sortedBy(kept.map(toEntry), (entry) =>
      [
        entry.playerName,
        entry.teamId === match.homeTeamId,
        entry.starter,
        entry.shirt,
        entry.position,
        entry.playerId,
      ].join(),
    ),
    removed: rows.filter(isRemoval).map(toEntry),
    identity: (entry) =>
      `${entry.teamId} ${entry.playerId ?? entry.playerName}`,
  });
}
