import { groupBy } from "@centrespot/core/rules/collections";
import { isKept } from "../../check/sheet";
import { memoize } from "../../memoize";
import { firstFound } from "../choose";
import type { Context } from "../context";
import { profileFrom, type Mention } from "./mention";
import type { Players } from "./players";

/** Nobody plays for two clubs in a day. */
function provesNamesakes(mentions: Mention[]): boolean {
  const inMatches = mentions.filter(({ match }) => match);
  const byDay = groupBy(inMatches, ({ match }) => match?.date ?? match?.id);
  return [...byDay.values()].some((day) =>
    day.some(({ teamId }) => teamId !== day[0].teamId),
  );
}

/** Who one name means at each club that uses it. */
export function identifyName(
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
