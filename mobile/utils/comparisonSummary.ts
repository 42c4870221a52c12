import type { Match } from "@centrespot/core/records/match";
import type { TeamStats } from "@centrespot/core/records/teamStats";
import { tallyMeetings } from "@centrespot/core/rules/headToHead";
import { pointsPerGame } from "@centrespot/core/rules/rates";
import { hasResult } from "@centrespot/core/rules/result";
import type { Pair } from "./pair";
import { counted, creditLine, ordinal, seasonName, spoken } from "./words";

function teamLine(stats: TeamStats): string {
  if (!stats.season) return `${stats.team.name}: no matches yet`;
  const figures = spoken(
    stats.position !== null && ordinal(stats.position),
    `W${stats.won} D${stats.drawn} L${stats.lost}`,
    `${pointsPerGame(stats).toFixed(2)} points per game`,
  );
  return `${stats.team.name} (${seasonName(stats.season)}): ${figures}`;
}

/** The chart as a few lines of text, for sharing. */
export function comparisonSummary(
  { left, right }: Pair<TeamStats>,
  meetings: readonly Match[] = [],
): string {
  const lines = [
    `${left.team.name} vs ${right.team.name}`,
    teamLine(left),
    teamLine(right),
  ];
  const results = meetings.filter(hasResult);
  if (results.length > 0) {
    const { W, D, L } = tallyMeetings(left.teamId, results);
    lines.push(
      `Head-to-head: ${left.team.name} ${counted(W, "win")}, ${counted(D, "draw")}, ${right.team.name} ${counted(L, "win")}`,
    );
  }
  const credit = creditLine([left.season, right.season]);
  return [...lines, credit].filter(Boolean).join("\n");
}
