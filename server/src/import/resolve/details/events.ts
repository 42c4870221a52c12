import { EventType } from "@centrespot/core/records/matchDetail";
import { compareText } from "@centrespot/core/rules/collections";
import { byMatchTime } from "@centrespot/core/rules/timeline";
import { isKept, isRemoval, type Row } from "../../check/sheet";
import type { Drafts, Match, MatchEvent } from "../../compare/drafts";
import {
  playerMention,
  type FindPlayer,
  type Mention,
} from "../players/mention";
import type { Located } from "./detailGroups";
import { replaceSet } from "./replaceSet";

type EventRow = Located<Row<"events">>;

/** The player and, where there is one, the related player. */
export function eventMentions({ row, match, teamId }: EventRow): Mention[] {
  const { related_player: name, related_player_id: editorId } = row;
  const player = playerMention(row, teamId, match);
  return name === undefined && !editorId
    ? [player]
    : [player, { ...player, column: "related_player", name, editorId }];
}

function toEvent(located: EventRow, findPlayer: FindPlayer): MatchEvent {
  const { row, match, teamId } = located;
  const [player, related] = eventMentions(located).map(findPlayer);
  return {
    matchId: match.id,
    ordinal: 0,
    ...row.minute,
    type: row.type,
    teamId,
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
  match: Match,
  rows: EventRow[],
  findPlayer: FindPlayer,
): void {
  const eventsThat = (test: typeof isKept) =>
    rows.filter(({ row }) => test(row)).map((row) => toEvent(row, findPlayer));
  replaceSet(events, {
    matchId: match.id,
    kept: eventsThat(isKept).sort(inOrder),
    removed: eventsThat(isRemoval),
    identity,
  });
}
