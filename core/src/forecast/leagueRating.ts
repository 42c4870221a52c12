import { drifted, estimate, type Estimate } from "./estimate";
import {
  ABSENCE,
  HOME_ADVANTAGE,
  NEWCOMER,
  SCORING,
  STANDARD,
} from "./parameters";

/** What is believed of a league or a cup on one day. */
export interface LeagueRating {
  id: string;
  day: number;
  scoring: Estimate;
  homeAdvantage: Estimate;
  /** How its clubs compare with those of other divisions. */
  standard: Estimate;
  /** The number of results behind `standard`. */
  outsideResults: number;
  /** Low in a top division; near zero where clubs also arrive from above. */
  newcomerStrength: number;
  /** A clock that stops for summers, and for seasons that were not imported. */
  playingDays: number;
}

export function newLeague(id: string, day: number): LeagueRating {
  return {
    id,
    day,
    scoring: estimate(SCORING.mean, SCORING.spread),
    homeAdvantage: estimate(HOME_ADVANTAGE.mean, HOME_ADVANTAGE.spread),
    standard: estimate(STANDARD.mean, STANDARD.spread),
    outsideResults: 0,
    newcomerStrength: NEWCOMER.strength,
    playingDays: 0,
  };
}

export function agedLeague(league: LeagueRating, day: number): LeagueRating {
  const days = Math.max(0, day - league.day);
  return {
    id: league.id,
    day,
    scoring: drifted(league.scoring, days, SCORING),
    homeAdvantage: drifted(league.homeAdvantage, days, HOME_ADVANTAGE),
    standard: drifted(league.standard, days, STANDARD),
    outsideResults: league.outsideResults,
    newcomerStrength: league.newcomerStrength,
    playingDays: league.playingDays + Math.min(days, ABSENCE.longestBreakDays),
  };
}
