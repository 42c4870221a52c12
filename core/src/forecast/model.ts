import type { Result } from "../rules/result";
import type { Score } from "../rules/timeline";
import { advanceCareer, seasonPassedSince } from "./career";
import { agedClub, arrivingClub, type ClubRating } from "./clubRating";
import { correct, meanOf, type Sum } from "./estimate";
import { agedLeague, newLeague, type LeagueRating } from "./leagueRating";
import { FEWEST_RESULTS, GOALS } from "./parameters";
import { scoreGrid, type ScoreGrid } from "./scoreGrid";

/** Each club and league as of its latest result, by id. */
export interface Ratings {
  clubs: Map<string, ClubRating>;
  leagues: Map<string, LeagueRating>;
}

export interface Fixture {
  leagueId: string;
  homeTeamId: string;
  awayTeamId: string;
  /** Counted from 1970-01-01. */
  day: number;
}

export type DatedResult = Fixture & Result;

export interface Outlook {
  grid: ScoreGrid;
  hasEnoughResults: boolean;
}

/** A club, and the division that its strength is measured from. */
interface Contender {
  club: ClubRating;
  division: LeagueRating;
}

/** The ratings that bear on a fixture, as of its day. */
interface Matchup {
  league: LeagueRating;
  home: Contender;
  away: Contender;
}

function contenderIn(
  league: LeagueRating,
  teamId: string,
  { clubs, leagues }: Ratings,
): Contender {
  const club = clubs.get(teamId);
  const division = club && leagues.get(club.career.divisionId);
  if (!division || seasonPassedSince(club.career.lastSeen, division)) {
    return { club: arrivingClub(league, club), division: league };
  }
  return {
    club: agedClub(club, league.day),
    division: division.id === league.id ? league : division,
  };
}

function matchupOf(ratings: Ratings, fixture: Fixture): Matchup {
  const { leagueId, day } = fixture;
  const known = ratings.leagues.get(leagueId);
  const league = known ? agedLeague(known, day) : newLeague(leagueId, day);
  return {
    league,
    home: contenderIn(league, fixture.homeTeamId, ratings),
    away: contenderIn(league, fixture.awayTeamId, ratings),
  };
}

function spansDivisions({ home, away }: Matchup): boolean {
  return home.division.id !== away.division.id;
}

/** How far the goals lean to the home side. */
function supremacy(matchup: Matchup): Sum {
  // Within a division its standard cancels out, and a result says nothing of it.
  const quality = ({ club, division }: Contender) =>
    spansDivisions(matchup)
      ? [club.strength, club.form, division.standard]
      : [club.strength, club.form];
  return {
    plus: [matchup.league.homeAdvantage, ...quality(matchup.home)],
    minus: quality(matchup.away),
  };
}

/** How freely the goals come, at both ends. */
function pace({ league, home, away }: Matchup): Sum {
  return {
    plus: [league.scoring, home.club.tempo, away.club.tempo],
    minus: [],
  };
}

function expectedGoals(matchup: Matchup): Score {
  const level = meanOf(pace(matchup));
  const lean = meanOf(supremacy(matchup));
  return { home: Math.exp(level + lean), away: Math.exp(level - lean) };
}

export function outlookFor(ratings: Ratings, fixture: Fixture): Outlook {
  const matchup = matchupOf(ratings, fixture);
  const isKnown = ({ club, division }: Contender) =>
    club.career.results >= FEWEST_RESULTS &&
    (!spansDivisions(matchup) || division.outsideResults >= FEWEST_RESULTS);
  return {
    grid: scoreGrid(expectedGoals(matchup)),
    hasEnoughResults: isKnown(matchup.home) && isKnown(matchup.away),
  };
}

/** Moves the ratings toward a result. Results must come in order of play. */
export function learn(ratings: Ratings, result: DatedResult): void {
  const matchup = matchupOf(ratings, result);
  const { league, home, away } = matchup;

  const expected = expectedGoals(matchup);
  const counted = (goals: number) => Math.min(goals, GOALS.mostCounted);
  const homeSurprise = counted(result.homeScore) - expected.home;
  const awaySurprise = counted(result.awayScore) - expected.away;
  const noise = expected.home + expected.away;
  correct(supremacy(matchup), homeSurprise - awaySurprise, noise);
  correct(pace(matchup), homeSurprise + awaySurprise, noise);

  for (const contender of [home, away]) {
    if (spansDivisions(matchup)) contender.division.outsideResults++;
    advanceCareer(contender, league);
  }
  ratings.leagues.set(league.id, league);
  ratings.clubs.set(result.homeTeamId, home.club);
  ratings.clubs.set(result.awayTeamId, away.club);
}
