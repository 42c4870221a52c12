import {
  inFirstHalf,
  scoreFrom,
  type Score,
} from "@centrespot/core/rules/timeline";
import type { Match, MatchEvent } from "../../compare/drafts";
import type { Place, Problems } from "../../problems";

const NO_RUNNING_SCORE = "so its timeline shows no running score";

const written = ({ home, away }: Score) => `${home}-${away}`;

/** Holds a match's goal events against its scores. */
export function checkGoalCount(
  match: Match,
  events: readonly MatchEvent[],
  place: Place & { home: string; away: string },
  problems: Problems,
): void {
  // The goals of an awarded or abandoned match do not make its score.
  if (events.length === 0 || match.awarded || match.status === "postponed")
    return;
  const score = { home: match.homeScore ?? 0, away: match.awayScore ?? 0 };
  const counted = scoreFrom(events, match.homeTeamId);
  const atHalfTime = scoreFrom(events.filter(inFirstHalf), match.homeTeamId);
  const halfTime = {
    home: match.htHome ?? atHalfTime.home,
    away: match.htAway ?? atHalfTime.away,
  };
  const goals = `The goal events of ${place.home} v ${place.away} make`;
  const stated =
    match.homeScore === null
      ? "it has no score"
      : `its score is ${written(score)}`;

  if (counted.home > score.home || counted.away > score.away) {
    problems.error(
      place,
      `${goals} ${written(counted)}, but ${stated}. Correct the score or the events; an own goal goes under the player's own team.`,
    );
  } else if (written(counted) !== written(score)) {
    problems.warn(
      place,
      `${goals} ${written(counted)}, but ${stated}, ${NO_RUNNING_SCORE}. Add the missing goals.`,
    );
  } else if (written(atHalfTime) !== written(halfTime)) {
    problems.warn(
      place,
      `${goals} ${written(atHalfTime)} at half-time, not ${written(halfTime)}, ${NO_RUNNING_SCORE}. Check the minutes and the half-time score.`,
    );
  }
}
