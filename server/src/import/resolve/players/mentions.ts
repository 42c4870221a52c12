import { foldedWords } from "@centrespot/core/names/fold";
import { groupBy } from "@centrespot/core/rules/collections";
import { isKept, type RowPlace } from "../../check/sheet";
import type { Match, Player } from "../../compare/drafts";
import { memoize } from "../../memoize";
import { commonest, firstFound, sortedBy } from "../choose";
import type { Context } from "../context";
import { namesOf } from "../names";
import type { Players } from "./players";
import { recognize } from "./recognize";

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

// What sources write for someone they cannot name.
const NOBODY =
  /^(unlisted|unknown|unnamed|trialist|n n|own goal)( player)?( \d+)?$/;

/** What the mentions say of a player that no players row describes: the latest match counts. */
function profileFrom(mentions: readonly Mention[]) {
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

function addUnknownIds(players: Players, mentions: Mention[]): void {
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
function checkIds(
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

/** Nobody plays for two clubs in a day. */
function provesNamesakes(mentions: Mention[]): boolean {
  const inMatches = mentions.filter(({ match }) => match);
  const byDay = groupBy(inMatches, ({ match }) => match?.date ?? match?.id);
  return [...byDay.values()].some((day) =>
    day.some(({ teamId }) => teamId !== day[0].teamId),
  );
}

/** Who one name means at each club that uses it. */
function identifyName(
  { problems }: Context,
  players: Players,
  name: string,
  mentions: Mention[],
) {
  const byClub = groupBy(mentions, ({ teamId }) => teamId);
  const areNamesakes = provesNamesakes(mentions);
  const answering = players.answeringTo(name);
  const elsewhere = players
    .named(name)
    .filter(({ teamId }) => !areNamesakes || !byClub.has(teamId ?? undefined));
  const create = memoize((own: Mention[]) => {
    if (!own.some(({ row }) => isKept(row))) return undefined;
    const profile = profileFrom(own);
    return players.put({ ...players.blank(profile), ...profile });
  });

  return new Map(
    [...byClub].map(([teamId, own]) => {
      const atClub = answering.filter((player) => player.teamId === teamId);
      const [known, another] = firstFound(atClub, elsewhere);
      if (another || (known && areNamesakes && atClub.length === 0)) {
        const [{ row, column, name: written }] = own;
        problems.error(
          row,
          `Several players are called "${written}". Say which by ${column}_id.`,
          column,
        );
      }
      return [teamId, known ?? create(areNamesakes ? own : mentions)];
    }),
  );
}

const hasId = ({ editorId }: Mention) => Boolean(editorId);

function firstOfEachSpelling(mentions: Mention[]): Mention[] {
  return [...groupBy(mentions, ({ editorId }) => editorId).values()]
    .flatMap((own) => [...groupBy(own, ({ name }) => name).values()])
    .map(([first]) => first);
}

/** Settles who each mention is, and adds the players that are new. */
export async function identifyMentions(
  context: Context,
  players: Players,
  mentions: Mention[],
): Promise<FindPlayer> {
  const spellings = firstOfEachSpelling(mentions);
  await players.load(spellings);
  addUnknownIds(players, mentions.filter(hasId));
  checkIds(context, players, spellings.filter(hasId));

  const nameOf = ({ name = "" }: Mention) => players.fold(name);
  const withoutIds = groupBy(
    mentions.filter(({ editorId }) => editorId === undefined),
    nameOf,
  );
  const byName = new Map(
    [...withoutIds]
      .filter(([name]) => !NOBODY.test(name))
      .map(([name, own]) => [name, identifyName(context, players, name, own)]),
  );
  return (mention) =>
    mention.editorId === undefined
      ? byName.get(nameOf(mention))?.get(mention.teamId)
      : players.withId(mention.editorId);
}
