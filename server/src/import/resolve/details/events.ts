import { EventType } from "@centrespot/core/records/matchDetail";
import { compareText } from "@centrespot/core/rules/collections";
import { byMatchTime } from "@centrespot/core/rules/timeline";
import { isKept, isRemoval, type Row } from "../../check/sheet";
import type { Drafts, Match, MatchEvent } from "../../compare/drafts";
import type { FindPlayer, Mention } from "../players/mentions";
import type { DetailGroup } from "./detailGroups";
import { replaceSet } from "./replaceSet";

export type EventGroup = DetailGroup<Row<"events">>;
type EventRow = EventGroup["rows"][0];

function mentionsIn(
  row: EventRow,
  match: Match,
): [Mention] | [Mention, Mention] {
  const { teamId, related_player: name, related_player_id: editorId } = row;
  const player = {
    row,
    column: "player",
    name: row.player,
    editorId: row.player_id,
    teamId,
    match,
  };
  return name === undefined && !editorId
    ? [player]
    : [player, { ...player, column: "related_player", name, editorId }];
}

export function eventMentions({ match, rows }: EventGroup): Mention[] {
  return rows.flatMap((row) => mentionsIn(row, match));
}

function toEvent(
  row: EventRow,
  match: Match,
  findPlayer: FindPlayer,
): MatchEvent {
  const [player, related] = mentionsIn(row, match).map(findPlayer);
  return {
    matchId: match.id,
    ordinal: 0,
    ...row.minute,
    type: row.type,
    teamId: row.teamId,
    playerId: player?.id ?? null,
    playerName: row.player,
    relatedPlayerId: related?.id ?? null,
    relatedPlayerName: row.related_player ?? related?.name ?? null,
  };
}

const identity = (event: MatchEvent) =>
  [
    event.minute,
    event.extra,
    event.type,
    event.teamId,
    event.playerId ?? event.playerName,
  ].join();

const people = (event: MatchEvent) =>
  [
    event.playerName,
    event.relatedPlayerName,
    event.playerId,
    event.relatedPlayerId,
    event.teamId,
  ].join();

/** Events of one minute get a fixed order too, so that the order of rows changes nothing. */
function inOrder(a: MatchEvent, b: MatchEvent): number {
  return (
    byMatchTime(a, b) ||
    EventType.options.indexOf(a.type) - EventType.options.indexOf(b.type) ||
    compareText(people(a), people(b))
  );
}

export function applyEvents(
  { events }: Drafts,
  { match, rows }: EventGroup,
  findPlayer: FindPlayer,
): void {
  const toEvents = (some: EventRow[]) =>
    some.map((row) => toEvent(row, match, findPlayer));
  replaceSet(events, {
    matchId: match.id,
    kept: toEvents(rows.filter(isKept)).sort(inOrder),
    removed: toEvents(rows.filter(isRemoval)),
    identity,
  });
}
