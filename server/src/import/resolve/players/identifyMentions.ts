import { groupBy } from "@centrespot/core/rules/collections";
import type { Context } from "../context";
import type { FindPlayer, Mention } from "./mention";
import { addUnknownIds, checkIds } from "./mentionsById";
import { identifyName } from "./mentionsByName";
import type { Players } from "./players";

// What sources write for someone they cannot name.
const NOBODY =
  /^(unlisted|unknown|unnamed|trialist|n n|own goal)( player)?( \d+)?$/;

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
