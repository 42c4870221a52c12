import { outlookFor, type DatedResult } from "@centrespot/core/forecast/model";
import { replay } from "@centrespot/core/forecast/replay";
import { chancesOf } from "@centrespot/core/forecast/scoreGrid";

export const YEAR = 365;

export const clubsNamed = (letter: string, count = 16) =>
  Array.from({ length: count }, (_, index) => `${letter}${index + 1}`);

/** Everyone meets everyone at both grounds, a round a week. Clubs come best first. */
export function season(leagueId: string, year: number, clubs: string[]) {
  const rounds = clubs.length - 1;
  const roundOf = (a: number, b: number) =>
    (Math.max(a, b) === rounds ? 2 * Math.min(a, b) : a + b) % rounds;
  const goals = (own: number, other: number) =>
    Math.max(0, Math.round(1.3 + (other - own) / 8));
  const results = clubs.flatMap((homeTeamId, home) =>
    clubs.map((awayTeamId, away) => ({
      leagueId,
      day: year * YEAR + 7 * (roundOf(home, away) + (home < away ? 0 : rounds)),
      homeTeamId,
      awayTeamId,
      homeScore: goals(home, away),
      awayScore: goals(away, home),
    })),
  );
  return results.filter((each) => each.homeTeamId !== each.awayTeamId);
}

/** The outlook for a match on the day after the last of these results. */
export function outlookAfter(
  results: DatedResult[],
  [leagueId, homeTeamId, awayTeamId]: [string, string, string],
) {
  const day = Math.max(0, ...results.map((result) => result.day)) + 1;
  const fixture = { leagueId, homeTeamId, awayTeamId, day };
  const { grid, hasEnoughResults } = outlookFor(
    replay(results).ratings,
    fixture,
  );
  return { ...chancesOf(grid), hasEnoughResults };
}
