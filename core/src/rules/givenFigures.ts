import type { PlayerFigures } from "../records/player";
import { groupBy } from "./collections";
import type { Performance } from "./performance";
import { eachFigure, totalFigures } from "./playerFigures";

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
