import type { Figures } from "../records/figures";
import { goalsOf, outcomeOf, type Goals, type Result } from "./result";

export const NO_FIGURES: Readonly<Figures> = {
  played: 0,
  won: 0,
  drawn: 0,
  lost: 0,
  goalsFor: 0,
  goalsAgainst: 0,
  points: 0,
};

const TALLY_OF = { W: "won", D: "drawn", L: "lost" } as const;

/** What a team earned in these results, all of which are its own. */
export function figuresOf(
  teamId: string,
  results: readonly Result[],
  pointsForWin: number,
): Figures {
  const figures = { ...NO_FIGURES, played: results.length };
  for (const result of results) {
    const goals = goalsOf(teamId, result);
    figures[TALLY_OF[outcomeOf(goals)]]++;
    figures.goalsFor += goals.goalsFor;
    figures.goalsAgainst += goals.goalsAgainst;
  }
  figures.points = figures.won * pointsForWin + figures.drawn;
  return figures;
}

export function goalDifference({ goalsFor, goalsAgainst }: Goals): number {
  return goalsFor - goalsAgainst;
}
