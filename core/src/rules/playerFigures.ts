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

function eachFigure<Value>(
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
  const spells = groupBy(
    matches.flatMap(performancesIn).reverse(),
    ({ playerId, teamId }) => `${playerId} ${teamId}`,
  );
  return [...spells.values()].map((spell) => ({
    ...spell[0],
    ...totalFigures(spell),
    ...unrecorded,
  }));
}

function replacing(derived: readonly Performance[], given: Performance) {
  const total = totalFigures(derived);
  return {
    playerId: given.playerId,
    teamId: given.teamId,
    ...eachFigure((figure) => given[figure] ?? total[figure]),
  };
}

function agrees(given: PlayerFigures, total: PlayerFigures): boolean {
  const verdicts = eachFigure(
    (figure) => given[figure] === null || given[figure] === total[figure],
  );
  return Object.values(verdicts).every(Boolean);
}

function withClubRow(spells: Performance[], given: Performance) {
  const atClub = spells.find(({ teamId }) => teamId === given.teamId);
  return atClub
    ? spells.map((spell) =>
        spell === atClub ? replacing([spell], given) : spell,
      )
    : [...spells, replacing([], given)];
}

// A total cannot be shared out between clubs, so one that differs replaces their rows.
function withSeasonTotal(spells: Performance[], given: Performance) {
  const [first, second] = spells;
  if (first && !second) {
    return withClubRow(spells, { ...given, teamId: first.teamId });
  }
  if (second && agrees(given, totalFigures(spells))) return spells;
  return [replacing(spells, given)];
}

/**
 * Each figure that an editor gave replaces the derived one. A given row with
 * no club speaks for the player's whole season.
 */
export function withGivenFigures(
  derived: readonly Performance[],
  given: readonly Performance[],
): Performance[] {
  const spellsOf = new Map<string, Performance[]>(
    groupBy(derived, (row) => row.playerId),
  );
  const clubRows = given.filter(({ teamId }) => teamId !== null);
  const seasonTotals = given.filter(({ teamId }) => teamId === null);
  for (const row of [...clubRows, ...seasonTotals]) {
    const apply = row.teamId === null ? withSeasonTotal : withClubRow;
    spellsOf.set(row.playerId, apply(spellsOf.get(row.playerId) ?? [], row));
  }
  return [...spellsOf.values()].flat();
}
