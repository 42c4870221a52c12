import { drifted, estimate, faded, type Estimate } from "./estimate";
import type { LeagueRating } from "./leagueRating";
import {
  ABSENCE,
  DIVISION,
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
  results: number;
  /** Results to go until it is clear how strong this newcomer was. */
  resultsOnTrial: number;
  /** The league in which it has mostly played of late. */
  divisionId: string;
  /** Rises with each match in its division, and falls with each elsewhere. */
  tenure: number;
  /** Its division's `playingDays` at its latest result. */
  lastSeen: number;
}

export function missedASeason(league: LeagueRating, lastSeen = 0): boolean {
  return league.playingDays - lastSeen > ABSENCE.playingDays;
}

/** A club that is seen for the first time, or again after seasons away. */
export function arrivingClub(
  league: LeagueRating,
  former?: ClubRating,
): ClubRating {
  const isNewcomer = missedASeason(league);
  const usual = league.newcomerStrength;
  const formerLead =
    former?.divisionId === league.id ? former.strength.mean - usual : 0;
  return {
    day: league.day,
    strength: isNewcomer
      ? estimate(
          usual + ABSENCE.strengthKept * formerLead,
          STRENGTH.newcomerSpread,
        )
      : estimate(0, STRENGTH.founderSpread),
    form: estimate(0, FORM.spread),
    tempo: estimate(0, TEMPO.spread),
    results: former?.results ?? 0,
    resultsOnTrial: isNewcomer ? NEWCOMER.judgedAfterResults : 0,
    divisionId: league.id,
    tenure: 0,
    lastSeen: league.playingDays,
  };
}

export function agedClub(club: ClubRating, day: number): ClubRating {
  const days = Math.max(0, day - club.day);
  return {
    ...club,
    day,
    strength: drifted(club.strength, days, STRENGTH),
    form: faded(club.form, days, FORM),
    tempo: faded(club.tempo, days, TEMPO),
  };
}

/** A club, and the division that its strength is measured from. */
export interface Contender {
  club: ClubRating;
  division: LeagueRating;
}

/** How a newcomer turned out sets what is expected of the next one. */
function advanceTrial({ club, division }: Contender): void {
  if (club.resultsOnTrial === 0) return;
  club.resultsOnTrial--;
  if (club.resultsOnTrial > 0) return;
  const miss = club.strength.mean - division.newcomerStrength;
  division.newcomerStrength += NEWCOMER.learningRate * miss;
}

/** Nothing marks a league as a cup, so only a long run elsewhere is a move. */
function advanceTenure(
  { club, division }: Contender,
  league: LeagueRating,
): void {
  const step = league.id === division.id ? 1 : -1;
  club.tenure = Math.min(club.tenure + step, DIVISION.longestTenure);
  club.lastSeen = division.playingDays;
  if (club.tenure > 0) return;
  club.strength.mean += division.standard.mean - league.standard.mean;
  club.divisionId = league.id;
  club.tenure = 1;
  club.lastSeen = league.playingDays;
}

export function countResult(contender: Contender, league: LeagueRating): void {
  contender.club.results++;
  advanceTrial(contender);
  advanceTenure(contender, league);
}
