import { groupBy, sortedBy } from "@centrespot/core/rules/collections";
import type { Player } from "../../compare/drafts";
import { firstFound } from "../choose";
import { agree, conflict } from "../overlay";
import { pairUp, type Likeness, type Pair } from "../pairUp";
import type { Description, Players } from "./players";

const LIKENESSES: Likeness<Description, Player>[] = [
  (row, player) => agree(row.birthDate, player.birthDate),
  (row, player) => agree(row.teamId, player.teamId),
  // The only one of that name, now at another club.
  (row, player) => !conflict(row.birthDate, player.birthDate),
];

const UNLESS_IDS_DIFFER = LIKENESSES.map(
  (alike): Likeness<Description, Player> =>
    (row, player) =>
      !conflict(row.editorId, player.editorId) && alike(row, player),
);

/** The known player that each description means. Namesakes are told apart by id, then birth date, then club. */
export function recognize<
  Row extends Description & { aliases?: string[] | null },
>(players: Players, rows: readonly Row[]): Pair<Row, Player>[] {
  const byId = rows.map((row) => ({
    row,
    item: players.withId(row.editorId),
    unclear: false,
  }));
  const pairs: Pair<Row, Player>[] = byId.filter(({ item }) => item);
  const taken = new Set(pairs.map(({ item }) => item));
  const rest = byId.filter(({ item }) => !item).map(({ row }) => row);

  const formerSelves = (row: Row) =>
    (row.aliases ?? [])
      .flatMap((alias) =>
        players
          .named(alias)
          .filter(({ name }) => players.fold(name) === players.fold(alias)),
      )
      .filter(
        ({ teamId, birthDate }) =>
          !conflict(row.teamId, teamId) && !conflict(row.birthDate, birthDate),
      );

  const byName = groupBy(rest, ({ name }) => players.fold(name));
  for (const [name, namesakes] of sortedBy(byName, ([name]) => name)) {
    const known = new Set(
      firstFound(players.named(name), namesakes.flatMap(formerSelves)),
    );
    const free = [...known].filter((player) => !taken.has(player));
    for (const pair of pairUp(namesakes, free, UNLESS_IDS_DIFFER)) {
      pairs.push(pair);
      taken.add(pair.item);
    }
  }
  return pairs;
}
