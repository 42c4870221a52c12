import { sortedBy } from "@centrespot/core/rules/collections";
import type { RowPlace } from "../../check/sheet";
import type { Match, Player } from "../../compare/drafts";
import { commonest } from "../choose";

/** A player as an events, lineups or player_stats row names one. */
export interface Mention {
  row: RowPlace & {
    remove?: boolean;
    position?: string | null;
    shirt?: number | null;
  };
  column: string;
  name?: string;
  /** Null keeps the name as plain text, with no player behind it. */
  editorId?: string | null;
  teamId?: string;
  match?: Match;
}

export type FindPlayer = (mention: Mention) => Player | undefined;

export function playerMention(
  row: Mention["row"] & { player: string; player_id?: string | null },
  teamId?: string,
  match?: Match,
): Mention {
  return {
    row,
    column: "player",
    name: row.player,
    editorId: row.player_id,
    teamId,
    match,
  };
}

/** What the mentions say of a player that no players row describes: the latest match counts. */
export function profileFrom(mentions: readonly Mention[]) {
  const latestFirst = sortedBy(mentions, ({ match, teamId, row }) =>
    [match?.sortAt.toISOString(), teamId, row.position, row.shirt].join(),
  ).reverse();
  return {
    name: commonest(mentions.flatMap(({ name }) => name ?? [])),
    teamId: latestFirst.find(({ teamId }) => teamId)?.teamId ?? null,
    position: latestFirst.find(({ row }) => row.position)?.row.position ?? null,
    shirt: latestFirst.find(({ row }) => row.shirt)?.row.shirt ?? null,
  };
}
