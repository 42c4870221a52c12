import { groupBy } from "@centrespot/core/rules/collections";
import { matchesByTeam } from "@centrespot/core/rules/pairing";
import { stageKey } from "@centrespot/core/rules/stage";
import type { Match } from "../../compare/drafts";
import { pairingKey, type MovePredicate } from "./identity";

function summarizeStage(matches: Match[]) {
  const teamCount = matchesByTeam(matches).size;
  return {
    hasRepeatedPairing: new Set(matches.map(pairingKey)).size < matches.length,
    isComplete: matches.length === teamCount * (teamCount - 1),
    matchdays: new Set(matches.map(({ matchday }) => matchday)),
  };
}

/**
 * A different matchday usually identifies a second meeting. In a stage with no
 * repeated pairing, it is a move if the match is postponed, or if the fixture
 * list is complete and already has that matchday.
 */
export function createMovePredicate(seasonMatches: Match[]): MovePredicate {
  const matchesByStage = groupBy(seasonMatches, ({ stage }) => stageKey(stage));
  const summariesByStage = new Map(
    [...matchesByStage].map(([key, matches]) => [key, summarizeStage(matches)]),
  );
  return (match, matchday) => {
    const stage = summariesByStage.get(stageKey(match.stage));
    if (!stage || stage.hasRepeatedPairing) return false;
    if (match.status === "postponed") return true;
    return stage.isComplete && stage.matchdays.has(matchday);
  };
}
