import type { Outcome } from "../records/figures";
import type { Match } from "../records/match";

export interface Result {
  homeTeamId: string;
  awayTeamId: string;
  homeScore: number;
  awayScore: number;
}

export interface Goals {
  goalsFor: number;
  goalsAgainst: number;
}

/** Only a finished match counts: a live or abandoned score counts nowhere. */
export function hasResult<M extends Pick<Match, "status" | keyof Result>>(
  match: M,
): match is M & Result {
  return (
    match.status === "finished" &&
    match.homeScore !== null &&
    match.awayScore !== null
  );
}

export function goalsOf(teamId: string, result: Result): Goals {
  return teamId === result.homeTeamId
    ? { goalsFor: result.homeScore, goalsAgainst: result.awayScore }
    : { goalsFor: result.awayScore, goalsAgainst: result.homeScore };
}

export function outcomeOf({ goalsFor, goalsAgainst }: Goals): Outcome {
  if (goalsFor === goalsAgainst) return "D";
  return goalsFor > goalsAgainst ? "W" : "L";
}
