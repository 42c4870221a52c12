import type { MatchInSeason } from "@centrespot/core/records/match";
import type { MatchDetail } from "@centrespot/core/records/matchDetail";
import { formResults } from "@centrespot/core/rules/form";
import { matchesByTeam } from "@centrespot/core/rules/pairing";
import { hasResult } from "@centrespot/core/rules/result";
import { inLineupOrder } from "@centrespot/core/rules/squadOrder";
import { buildTimeline } from "@centrespot/core/rules/timeline";
import {
  events,
  highlights,
  lineups,
  matches,
  stats,
  teams,
} from "../fixtures";
import { byId } from "./lookUp";

const FIXTURES_LISTED = 5;
const TO_PLAY = "live,scheduled";

/** `statuses` is a comma list; without one, every match is kept. */
export function withStatus(
  some: MatchInSeason[],
  statuses?: string,
): MatchInSeason[] {
  return some.filter(
    ({ status }) => statuses?.split(",").includes(status) ?? true,
  );
}

export function matchesOf(teamId: string): MatchInSeason[] {
  return matchesByTeam(matches).get(byId(teams, teamId).id) ?? [];
}

export function teamMatches(teamId: string): MatchInSeason[] {
  const own = matchesOf(teamId);
  const fixtures = [
    ...withStatus(own, TO_PLAY),
    ...withStatus(own, "postponed"),
  ];
  return [
    ...formResults(own.filter(hasResult)),
    ...fixtures.slice(0, FIXTURES_LISTED),
  ];
}

export function meetings(a: string, b: string): MatchInSeason[] {
  const ofB = matchesOf(b);
  return matchesOf(a)
    .filter((match) => a !== b && ofB.includes(match))
    .reverse();
}

export function nextMatches(teamIds: string[]): MatchInSeason[] {
  const toPlay = withStatus(matches, TO_PLAY);
  const byTeam = matchesByTeam(toPlay);
  return toPlay.filter((match) =>
    teamIds.some((id) => byTeam.get(id)?.[0] === match),
  );
}

export function matchDetail(id: string): MatchDetail {
  const match = byId(matches, id);
  const isOwn = ({ matchId }: { matchId: string | null }) => matchId === id;
  return {
    ...match,
    events: buildTimeline(match, events.filter(isOwn)),
    lineups: inLineupOrder(lineups.filter(isOwn), match.homeTeamId),
    stats: stats.filter(isOwn),
    highlightId: highlights.find(isOwn)?.id ?? null,
  };
}
