import type { MatchStatus } from "@centrespot/core/records/match";
import { regularPhaseOf } from "@centrespot/core/rules/regularPhase";
import { buildTable } from "@centrespot/core/rules/table";
import type { DateTime } from "luxon";
import { Random } from "../random";
import type { League } from "../world/leagues";
import type { Team } from "../world/squads";
import { currentCalendar, pastCalendar } from "./calendar";
import { drawFixtures, progressOf, type Fixture } from "./fixtures";
import { ODD_LEAGUE, withOddities } from "./oddities";
import { playMatch, type Play } from "./playMatch";

export interface Match extends Fixture {
  league: string;
  season: string;
  status: MatchStatus;
  /** Null until it kicks off. */
  play: Play | null;
}

export type FinishedMatch = Match & { play: Play };

export interface Season {
  league: League;
  label: string;
  isCurrent: boolean;
  matches: Match[];
}

export function isFinished(match: Match): match is FinishedMatch {
  return match.status === "finished";
}

function playSeason(
  league: League,
  teams: Team[],
  now: DateTime,
  seasonsAgo: number,
): Season {
  const isCurrent = seasonsAgo === 0;
  const calendar = isCurrent
    ? currentCalendar(league, now)
    : pastCalendar(league, now, seasonsAgo);
  const { label, currentMatchday } = calendar;
  const drawn = drawFixtures(
    teams,
    calendar,
    new Random(league.name, seasonsAgo),
  );
  const fixtures =
    currentMatchday !== null && league.name === ODD_LEAGUE
      ? withOddities(drawn, currentMatchday, now)
      : drawn;

  const matches = fixtures.map((fixture) => {
    const { status, minute } = progressOf(fixture, now);
    // No date is in the seed, so a meeting has the same result on every day.
    const random = new Random(seasonsAgo, fixture.home.name, fixture.away.name);
    const play = minute > 0 ? playMatch(fixture, minute, random) : null;
    return { ...fixture, league: league.name, season: label, status, play };
  });
  return { league, label, isCurrent, matches };
}

function finishingOrder(teams: Team[], { matches }: Season): string[] {
  const phase = regularPhaseOf({
    rules: { pointsForWin: 3, tieBreak: "goal_difference" },
    adjustments: [],
    teams: teams.map((team) => ({ ...team, id: team.name, crestUrl: null })),
    matches: matches
      .filter(isFinished)
      .map(({ home, away, play, ...match }) => ({
        ...match,
        stage: null,
        date: null,
        homeTeamId: home.name,
        awayTeamId: away.name,
        homeScore: play.score.home,
        awayScore: play.score.away,
      })),
  });
  return buildTable(phase).map(({ teamId }) => teamId);
}

/** Three seasons, oldest first. The bottom clubs swap with those left outside. */
export function playSeasons(
  league: League,
  allTeams: Team[],
  now: DateTime,
): Season[] {
  const clubs = allTeams.filter(({ country }) => country === league.country);
  let entrants = clubs.slice(0, league.size);
  return [2, 1, 0].map((seasonsAgo) => {
    const season = playSeason(
      league,
      entrants,
      now.setZone(league.timeZone),
      seasonsAgo,
    );
    const relegated = finishingOrder(entrants, season).slice(
      league.size - clubs.length,
    );
    entrants = clubs.filter(({ name }) => !relegated.includes(name));
    return season;
  });
}
