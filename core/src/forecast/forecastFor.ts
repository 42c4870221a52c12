import type { Forecast, GivenForecast } from "../records/forecast";
import type { ClubRating } from "./clubRating";
import type { LeagueRating } from "./leagueRating";
import { outlookFor, type Ratings } from "./model";
import { inPercentages } from "./percentages";

export type RatedLeague = NonNullable<GivenForecast["record"]> & {
  rating: LeagueRating;
};

export interface RatedClub {
  teamId: string;
  groupId: string;
  rating: ClubRating;
  /** Its main league first. Null for one that has no result yet. */
  leagues: (RatedLeague | null)[];
}

function leaguesOf(club: RatedClub): RatedLeague[] {
  return club.leagues.filter((league) => league !== null);
}

/** The league that they share, or else the home side's main one. */
function leagueFor(home: RatedClub, away: RatedClub): RatedLeague | undefined {
  const awayIds = leaguesOf(away).map(({ rating }) => rating.id);
  const choices = leaguesOf(home);
  return (
    choices.find(({ rating }) => awayIds.includes(rating.id)) ?? choices[0]
  );
}

function ratingsOf(clubs: RatedClub[]): Ratings {
  return {
    clubs: new Map(clubs.map(({ teamId, rating }) => [teamId, rating])),
    leagues: new Map(
      clubs.flatMap(leaguesOf).map(({ rating }) => [rating.id, rating]),
    ),
  };
}

const TOO_FEW: Forecast = { available: false, reason: "too_few_results" };
const UNCONNECTED: Forecast = { available: false, reason: "unconnected" };

/** What a fan is told. A club with no result is null. */
export function forecastFor(
  home: RatedClub | null,
  away: RatedClub | null,
  day: number,
): Forecast {
  if (!home || !away) return TOO_FEW;
  const league = leagueFor(home, away);
  if (!league || home.groupId !== away.groupId) return UNCONNECTED;

  const { rating, ...record } = league;
  const { grid, hasEnoughResults } = outlookFor(ratingsOf([home, away]), {
    leagueId: rating.id,
    homeTeamId: home.teamId,
    awayTeamId: away.teamId,
    day,
  });
  if (!hasEnoughResults) return TOO_FEW;
  return {
    available: true,
    ...inPercentages(grid),
    record: record.matches > 0 ? record : null,
  };
}
