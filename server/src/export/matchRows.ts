import { CLEAR } from "../import/check/cells/cell";
import type { LineupEntry, Match, MatchEvent } from "../import/compare/drafts";
import { clockAt } from "../import/localTime";
import { yesOrNo } from "./catalogueRows";
import type { References } from "./references";
import type { Cells } from "./sheetWriter";

/** The player_id that editors gave, by the player's own id. */
export type EditorIds = ReadonlyMap<string, string>;

// Left empty, a name with no player behind it would get one on import.
const playerIdCell = (id: string | null, editorIds: EditorIds) =>
  id === null ? CLEAR : (editorIds.get(id) ?? id);

function statCells({ stats }: Match): Cells<"matches"> {
  return Object.fromEntries(
    Object.entries(stats ?? {}).flatMap(([key, { home, away }]) => [
      [`home_${key}`, home] as const,
      [`away_${key}`, away] as const,
    ]),
  );
}

export function matchRow(match: Match, refer: References): Cells<"matches"> {
  const zone = refer.timeZoneOf(match.seasonId);
  return {
    ...refer.match(match),
    matchday: match.matchdayInferred ? null : match.matchday,
    date: match.date,
    time: match.kickoff && zone && clockAt(match.kickoff, zone),
    status: match.awarded ? "awarded" : match.status,
    home_score: match.homeScore,
    away_score: match.awayScore,
    ht_home: match.htHome,
    ht_away: match.htAway,
    note: match.note ?? (match.awarded ? CLEAR : null),
    ...statCells(match),
  };
}

export function eventRow(
  event: MatchEvent,
  refer: References,
  editorIds: EditorIds,
): Cells<"events"> {
  return {
    minute:
      event.extra === null ? event.minute : `${event.minute}+${event.extra}`,
    type: event.type,
    team: refer.team(event.teamId),
    player: event.playerName,
    player_id: playerIdCell(event.playerId, editorIds),
    related_player: event.relatedPlayerName,
    related_player_id:
      event.relatedPlayerName && playerIdCell(event.relatedPlayerId, editorIds),
  };
}

export function lineupRow(
  entry: LineupEntry,
  refer: References,
  editorIds: EditorIds,
): Cells<"lineups"> {
  return {
    team: refer.team(entry.teamId),
    player: entry.playerName,
    player_id: playerIdCell(entry.playerId, editorIds),
    starter: yesOrNo(entry.starter),
    shirt: entry.shirt,
    position: entry.position,
  };
}
