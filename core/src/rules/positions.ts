import { afterMatchday, type RegularPhase } from "./regularPhase";
import { buildTable } from "./table";

/** Each team's position after matchday 1, 2 and so on; null before its first match. */
export function positionsByMatchday(
  phase: RegularPhase,
): Map<string, (number | null)[]> {
  const positions = new Map<string, (number | null)[]>(
    phase.teams.map(({ id }) => [id, []]),
  );
  for (let matchday = 1; matchday <= phase.lastMatchday; matchday++) {
    for (const row of buildTable(afterMatchday(phase, matchday))) {
      positions.get(row.teamId)?.push(row.played > 0 ? row.position : null);
    }
  }
  return positions;
}
