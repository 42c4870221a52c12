import type { TeamStats } from "@centrespot/core/records/teamStats";
import { figuresOf } from "@centrespot/core/rules/figures";
import { formResults } from "@centrespot/core/rules/form";
import { awayMatches, homeMatches } from "@centrespot/core/rules/pairing";
import { positionsByMatchday } from "@centrespot/core/rules/positions";
import { goalsOf, hasResult } from "@centrespot/core/rules/result";
import { buildTable } from "@centrespot/core/rules/table";
import { seasonRef, seasons, teams } from "../fixtures";
import { byId, NotFound } from "./lookUp";
import { matchesOf } from "./matches";
import { phaseOf } from "./seasons";

export function teamStats(id: string, seasonId?: string): TeamStats {
  const team = byId(teams, id);
  const entered = seasons
    .filter(({ leagueId }) => team.leagueIds.includes(leagueId))
    .map(seasonRef);
  const season = byId(entered, seasonId ?? entered[0]?.id ?? "");
  const phase = phaseOf(season.id);
  const table = buildTable(phase);
  const row = table.find(({ teamId }) => teamId === id);
  if (!row) throw new NotFound(`${team.name} is not in that season.`);

  const results = matchesOf(id)
    .filter((match) => match.seasonId === season.id)
    .filter(hasResult);
  const { pointsForWin } = phase.rules;
  return {
    ...row,
    seasonId: season.id,
    formMatches: formResults(results).map((match) => {
      const atHome = match.homeTeamId === id;
      const opponent = atHome ? match.awayTeam.name : match.homeTeam.name;
      return { matchId: match.id, opponent, atHome, ...goalsOf(id, match) };
    }),
    home: figuresOf(id, homeMatches(id, results), pointsForWin),
    away: figuresOf(id, awayMatches(id, results), pointsForWin),
    tableSize: table.length,
    positions: positionsByMatchday(phase).get(id) ?? [],
    team,
    season,
    seasons: entered,
  };
}
