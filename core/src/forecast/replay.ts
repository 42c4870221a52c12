import { compareText, groupBy } from "../rules/collections";
import { Groups } from "./groups";
import { learn, outlookFor, type DatedResult, type Ratings } from "./model";
import { chancesOf, verdictOf, type Chances, type Verdict } from "./scoreGrid";

export interface PastForecast<Played = DatedResult> {
  result: Played;
  verdict: Verdict;
  chances: Chances;
  /** Whether a fan who asked that morning would have been given numbers. */
  given: boolean;
}

export interface Replay<Played> {
  /** One per result, in order of play. */
  forecasts: PastForecast<Played>[];
  ratings: Ratings;
  /** The clubs that results connect. */
  groups: Groups;
}

// Every tie is broken, so that the order in which results come changes nothing.
function byOrderOfPlay(a: DatedResult, b: DatedResult): number {
  return (
    a.day - b.day ||
    compareText(a.homeTeamId, b.homeTeamId) ||
    compareText(a.awayTeamId, b.awayTeamId) ||
    compareText(a.leagueId, b.leagueId) ||
    a.homeScore - b.homeScore ||
    a.awayScore - b.awayScore
  );
}

/** Forecasts each day's matches, and only then learns from them. */
export function replay<Played extends DatedResult>(
  results: readonly Played[],
): Replay<Played> {
  const forecasts: PastForecast<Played>[] = [];
  const ratings: Ratings = { clubs: new Map(), leagues: new Map() };
  const groups = new Groups();
  const days = groupBy([...results].sort(byOrderOfPlay), ({ day }) => day);

  for (const sameDay of days.values()) {
    for (const result of sameDay) {
      const { grid, hasEnoughResults } = outlookFor(ratings, result);
      const connected = groups.connects(result.homeTeamId, result.awayTeamId);
      forecasts.push({
        result,
        verdict: verdictOf({ home: result.homeScore, away: result.awayScore }),
        chances: chancesOf(grid),
        given: connected && hasEnoughResults,
      });
    }
    for (const result of sameDay) {
      learn(ratings, result);
      groups.link(result.homeTeamId, result.awayTeamId);
    }
  }
  return { forecasts, ratings, groups };
}
