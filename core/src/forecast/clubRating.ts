import { seasonPassedSince, type Career } from "./career";
import { drifted, estimate, faded, type Estimate } from "./estimate";
import type { LeagueRating } from "./leagueRating";
import {
  ABSENCE,
  CLOSE_SEASON,
  FORM,
  NEWCOMER,
  STRENGTH,
  TEMPO,
} from "./parameters";

/** What is believed of a club on one day. */
export interface ClubRating {
  day: number;
  /** Lasting quality, measured from its division's standard. */
  strength: Estimate;
  /** Passing quality, on top of its strength. */
  form: Estimate;
  /** How many goals its matches bring, at both ends. */
  tempo: Estimate;
  career: Career;
}

function newcomerStrength(league: LeagueRating, former?: ClubRating): number {
  const usual = league.newcomerStrength;
  if (former?.career.divisionId !== league.id) return usual;
  return usual + ABSENCE.strengthKept * (former.strength.mean - usual);
}

/**
 * A club that is seen for the first time, or again after a season away. Those
 * of a league's first season are its founders, and later ones are newcomers.
 */
export function arrivingClub(
  league: LeagueRating,
  former?: ClubRating,
): ClubRating {
  const isNewcomer = seasonPassedSince(0, league);
  return {
    day: league.day,
    strength: isNewcomer
      ? estimate(newcomerStrength(league, former), STRENGTH.newcomerSpread)
      : estimate(0, STRENGTH.founderSpread),
    form: estimate(0, FORM.spread),
    tempo: estimate(0, TEMPO.spread),
    career: {
      results: former?.career.results ?? 0,
      resultsOnTrial: isNewcomer ? NEWCOMER.judgedAfterResults : 0,
      divisionId: league.id,
      tenure: 0,
      lastSeen: league.playingDays,
    },
  };
}

export function agedClub(club: ClubRating, day: number): ClubRating {
  const days = Math.max(0, day - club.day);
  const strength = drifted(club.strength, days, STRENGTH);
  if (days > CLOSE_SEASON.days) strength.variance += CLOSE_SEASON.spread ** 2;
  return {
    day,
    strength,
    form: faded(club.form, days, FORM),
    tempo: faded(club.tempo, days, TEMPO),
    career: club.career,
  };
}
