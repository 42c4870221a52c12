import { foldedWords } from "@centrespot/core/names/fold";
import { groupBy } from "@centrespot/core/rules/collections";
import { isKept } from "../../check/sheet";
import type { Context } from "../context";
import { namesOf } from "../names";
import { profileFrom, type Mention } from "./mention";
import type { Players } from "./players";
import { recognize } from "./recognize";

export function addUnknownIds(players: Players, mentions: Mention[]): void {
  const unknown = mentions.filter(
    ({ row, name, editorId }) =>
      name && isKept(row) && !players.withId(editorId),
  );
  const profiles = [...groupBy(unknown, ({ editorId }) => editorId)].map(
    ([editorId, own]) => ({
      ...profileFrom(own),
      editorId,
    }),
  );
  for (const { row, item: known } of recognize(players, profiles)) {
    const { editorId, ...profile } = row;
    players.put(known ?? { ...players.blank(row), ...profile }, editorId);
  }
}

/** A mistyped id would hand one player's goals to another. */
export function checkIds(
  { problems }: Context,
  players: Players,
  mentions: Mention[],
): void {
  for (const { row, column, name, editorId } of mentions) {
    const player = players.withId(editorId);
    if (!player) {
      if (isKept(row))
        problems.error(
          row,
          `No player has the id "${editorId}". Give the name too.`,
          column,
        );
      continue;
    }
    if (!name || name === player.name) continue;
    const words = namesOf(player).flatMap(foldedWords);
    if (foldedWords(name).some((word) => words.includes(word))) continue;
    problems.warn(
      row,
      `"${name}" has the id "${editorId}", so counts as ${player.name}. Correct the id if that is someone else.`,
      `${column}_id`,
    );
  }
}
