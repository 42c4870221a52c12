import {
  regularPhaseOf,
  type SeasonMatch,
  type SeasonPlay,
} from "../../src/rules/regularPhase";

/** "Alder 2-1 Birch" is a result and "Alder v Birch" a fixture. A name is its own id. */
export function match(line: string, details: Partial<SeasonMatch> = {}) {
  const [homeTeamId, score, awayTeamId] = line.split(" ");
  const [homeScore, awayScore] =
    score === "v" ? [null, null] : score.split("-").map(Number);
  return {
    stage: null,
    matchday: 1,
    date: null,
    status: score === "v" ? "scheduled" : "finished",
    homeTeamId,
    awayTeamId,
    homeScore,
    awayScore,
    ...details,
  };
}

export function phaseOf(
  lines: (string | SeasonMatch)[],
  {
    adjustments = [],
    ...rules
  }: Partial<SeasonPlay & SeasonPlay["rules"]> = {},
) {
  const matches = lines.map((line) =>
    typeof line === "string" ? match(line) : line,
  );
  const names = new Set(matches.flatMap((m) => [m.homeTeamId, m.awayTeamId]));
  return regularPhaseOf({
    rules: { pointsForWin: 3, tieBreak: "goal_difference", ...rules },
    teams: [...names].map((name) => ({
      id: name,
      name,
      shortName: name,
      crestUrl: null,
      color: null,
    })),
    matches,
    adjustments,
  });
}
