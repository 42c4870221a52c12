import type { Match } from "../records/match";
import type { MatchEvent } from "../records/matchDetail";

export type MatchTime = Pick<MatchEvent, "minute" | "extra">;
export type TimedEvent = MatchTime & Pick<MatchEvent, "type" | "teamId">;
export type Side = "home" | "away";
export type Score = Record<Side, number>;

type ScoredMatch = Pick<
  Match,
  "homeTeamId" | "homeScore" | "awayScore" | "htHome" | "htAway"
>;

const HALF_TIME_MINUTE = 45;

export function byMatchTime(a: MatchTime, b: MatchTime): number {
  return a.minute - b.minute || (a.extra ?? 0) - (b.extra ?? 0);
}

export function inFirstHalf({ minute }: MatchTime): boolean {
  return minute <= HALF_TIME_MINUTE;
}

export function isGoal({ type }: Pick<MatchEvent, "type">): boolean {
  return type === "goal" || type === "penalty" || type === "own_goal";
}

/** An event's team is the player's own, so an own goal scores for the other side. */
export function scoreFrom(
  events: readonly TimedEvent[],
  homeTeamId: string,
): Score {
  const score = { home: 0, away: 0 };
  for (const goal of events.filter(isGoal)) {
    const byHomePlayer = goal.teamId === homeTeamId;
    const forHome = goal.type === "own_goal" ? !byHomePlayer : byHomePlayer;
    score[forHome ? "home" : "away"]++;
  }
  return score;
}

function eventsExplainScore(
  match: ScoredMatch,
  events: readonly TimedEvent[],
): boolean {
  const fullTime = scoreFrom(events, match.homeTeamId);
  const halfTime = scoreFrom(events.filter(inFirstHalf), match.homeTeamId);
  return (
    fullTime.home === match.homeScore &&
    fullTime.away === match.awayScore &&
    (match.htHome ?? halfTime.home) === halfTime.home &&
    (match.htAway ?? halfTime.away) === halfTime.away
  );
}

/**
 * Events in order of play, each goal with the score after it. When the events
 * do not add up to the match's scores, any running score could be wrong, so
 * none is given.
 */
export function buildTimeline<Event extends TimedEvent>(
  match: ScoredMatch,
  events: readonly Event[],
): (Event & Pick<MatchEvent, "scoreAfter">)[] {
  const ordered = [...events].sort(byMatchTime);
  const trusted = eventsExplainScore(match, ordered);
  return ordered.map((event, index) => {
    if (!trusted || !isGoal(event)) return { ...event, scoreAfter: null };
    const score = scoreFrom(ordered.slice(0, index + 1), match.homeTeamId);
    return { ...event, scoreAfter: `${score.home}-${score.away}` };
  });
}
