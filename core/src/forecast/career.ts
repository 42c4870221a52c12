import type { Estimate } from "./estimate";
import type { LeagueRating } from "./leagueRating";
import { ABSENCE, DIVISION, NEWCOMER } from "./parameters";

/** Where a club belongs, and how much has been seen of it. */
export interface Career {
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

interface Member {
  club: { career: Career; strength: Estimate };
  division: LeagueRating;
}

/** Whether a league has played most of a season since its clock read `time`. */
export function seasonPassedSince(time: number, league: LeagueRating): boolean {
  return league.playingDays - time > ABSENCE.playingDays;
}

/** How a newcomer turned out sets what is expected of the next one. */
function advanceTrial({ club, division }: Member): void {
  const { career, strength } = club;
  if (career.resultsOnTrial === 0) return;
  career.resultsOnTrial--;
  if (career.resultsOnTrial > 0) return;
  const miss = strength.mean - division.newcomerStrength;
  division.newcomerStrength += NEWCOMER.learningRate * miss;
}

/** Nothing marks a league as a cup, so only a long run elsewhere is a move. */
function advanceTenure({ club, division }: Member, league: LeagueRating): void {
  const { career, strength } = club;
  const step = league.id === division.id ? 1 : -1;
  career.tenure = Math.min(career.tenure + step, DIVISION.longestTenure);
  career.lastSeen = division.playingDays;
  if (career.tenure > 0) return;

  strength.mean += division.standard.mean - league.standard.mean;
  career.divisionId = league.id;
  career.tenure = 1;
  career.lastSeen = league.playingDays;
}

/** Notes that a club has played one more match, in `league`. */
export function advanceCareer(member: Member, league: LeagueRating): void {
  member.club.career.results++;
  advanceTrial(member);
  advanceTenure(member, league);
}
