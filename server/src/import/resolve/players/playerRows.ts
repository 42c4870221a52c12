import { sheetsOf } from "../../check/sheet";
import type { Player } from "../../compare/drafts";
import type { Clubs } from "../clubs/clubs";
import type { Context } from "../context";
import { distinctRows } from "../distinctRows";
import { namesAfter } from "../names";
import { conflict, overlay } from "../overlay";
import {
  TELL_NAMESAKES_APART,
  type Description,
  type Players,
} from "./players";
import { recognize } from "./recognize";

// A removal that is imported twice must not go on to take a namesake.
function isSurely(players: Players, row: Description, player: Player): boolean {
  if (row.editorId) return players.withId(row.editorId) === player;
  return (
    !conflict(row.teamId, player.teamId) &&
    !conflict(row.birthDate, player.birthDate)
  );
}

/** Applies the players sheets. Returns the ids of those to remove, which waits until their lineups are in. */
export async function applyPlayerRows(
  { sheets, problems }: Context,
  players: Players,
  clubs: Clubs,
): Promise<Set<string>> {
  const described = sheetsOf(sheets, "players").map(({ rows }) =>
    rows.map((row) => ({
      ...row,
      name: row.player,
      editorId: row.player_id,
      birthDate: row.birth_date,
      teamId: row.team && clubs.idIn(row, "team"),
    })),
  );
  await players.load(
    described
      .flat()
      .flatMap(({ name, aliases, editorId }) =>
        [name, ...(aliases ?? [])].map((each) => ({ name: each, editorId })),
      ),
  );

  const toRemove = new Set<string>();
  for (const sheet of described) {
    const rows = distinctRows(
      sheet,
      (row) =>
        row.editorId
          ? [row.editorId]
          : [players.fold(row.name), row.birthDate ?? row.teamId],
      problems,
      TELL_NAMESAKES_APART,
    );
    for (const { row, item: known, unclear } of recognize(players, rows)) {
      if (unclear && !row.editorId) {
        problems.error(
          row,
          `Several players are called "${row.name}". Say which by player_id, birth_date or team.`,
          "player",
        );
      } else if (row.remove) {
        if (known && isSurely(players, row, known)) toRemove.add(known.id);
      } else {
        const player = known ?? players.blank(row);
        toRemove.delete(player.id);
        players.put(
          overlay(player, {
            ...namesAfter(player, row.name, row.aliases),
            nationality: row.nationality,
            birthDate: row.birthDate,
            position: row.position,
            shirt: row.shirt,
            teamId: row.teamId,
            photoUrl: row.photo_url,
          }),
          row.editorId,
        );
      }
    }
  }
  return toRemove;
}
