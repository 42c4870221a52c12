import type { PlayerFigures } from "../records/player";
import { groupBy } from "./collections";
import {
  isAssisted,
  isCard,
  performancesIn,
  type MatchReport,
  type Performance,
} from "./performance";

type Figure = keyof PlayerFigures;

export function eachFigure<Value>(
  valueOf: (figure: Figure) => Value,
): Record<Figure, Value> {
  return {
    appearances: valueOf("appearances"),
    goals: valueOf("goals"),
    assists: valueOf("assists"),
    minutes: valueOf("minutes"),
    yellow: valueOf("yellow"),
    red: valueOf("red"),
  };
}

/** The sum of what is known. A figure that no part knows stays unknown. */
export function totalFigures(parts: readonly PlayerFigures[]): PlayerFigures {
  return eachFigure((figure) =>
    parts.reduce<number | null>((sum, part) => {
      const amount = part[figure];
      return amount === null ? sum : (sum ?? 0) + amount;
    }, null),
  );
}

/**
 * One row per player and club, from a season's finished matches in order of
 * play. Each player's latest club comes first.
 */
export function seasonPerformances(
  matches: readonly MatchReport[],
): Performance[] {
  // Some sources list only scorers. A season without one assist or card does not record them.
  const events = matches.flatMap((match) => match.events);
  const unrecorded = {
    ...(!events.some(isAssisted) && { assists: null }),
    ...(!events.some(isCard) && { yellow: null, red: null }),
  };
  const newestFirst = matches.flatMap(performancesIn).reverse();
  const spells = [
    ...groupBy(newestFirst, (row) => row.playerId).values(),
  ].flatMap((own) => [...groupBy(own, (row) => row.teamId).values()]);
  return spells.map((spell) => ({
    ...spell[0],
    ...totalFigures(spell),
    ...unrecorded,
  }));
}
