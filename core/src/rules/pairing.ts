import type { Match } from "../records/match";

export type Pairing = Pick<Match, "homeTeamId" | "awayTeamId">;

/** Each team's own matches, home and away, in the order given. */
export function matchesByTeam<M extends Pairing>(
  matches: readonly M[],
): Map<string, M[]> {
  const byTeam = new Map<string, M[]>();
  const add = (teamId: string, match: M) => {
    const own = byTeam.get(teamId);
    if (own) own.push(match);
    else byTeam.set(teamId, [match]);
  };
  for (const match of matches) {
    add(match.homeTeamId, match);
    add(match.awayTeamId, match);
  }
  return byTeam;
}

export function homeMatches<M extends Pairing>(
  teamId: string,
  matches: readonly M[],
): M[] {
  return matches.filter((match) => match.homeTeamId === teamId);
}

export function awayMatches<M extends Pairing>(
  teamId: string,
  matches: readonly M[],
): M[] {
  return matches.filter((match) => match.awayTeamId === teamId);
}
