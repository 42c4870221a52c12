import type { FormMatch } from "@centrespot/core/records/teamStats";
import { figuresOf } from "@centrespot/core/rules/figures";
import { formOf, formResults } from "@centrespot/core/rules/form";
import {
  awayMatches,
  homeMatches,
  matchesByTeam,
} from "@centrespot/core/rules/pairing";
import { positionsByMatchday } from "@centrespot/core/rules/positions";
import { isRegular } from "@centrespot/core/rules/regularPhase";
import { goalsOf, hasResult, type Result } from "@centrespot/core/rules/result";
import { adjustedFigures, buildTable } from "@centrespot/core/rules/table";
import type { teamSeasons } from "../../db/schema/derived";
import { teamProminence } from "../prominence";
import type { LoadedSeason, StoredMatch } from "./loadSeasons";

function formMatchOf(
  teamId: string,
  result: StoredMatch & Result,
  { teams }: LoadedSeason,
): FormMatch {
  const atHome = result.homeTeamId === teamId;
  const opponentId = atHome ? result.awayTeamId : result.homeTeamId;
  return {
    matchId: result.id,
    opponent: teams.find(({ id }) => id === opponentId)?.name ?? "",
    atHome,
    ...goalsOf(teamId, result),
  };
}

export function teamSeasonRows(
  season: LoadedSeason,
): (typeof teamSeasons.$inferSelect)[] {
  const { regularPhase, pointsForWin } = season;
  const table = buildTable(regularPhase);
  const positions = positionsByMatchday(regularPhase);

  return [...matchesByTeam(season.matches)].map(([teamId, matches]) => {
    const position =
      table.find((row) => row.teamId === teamId)?.position ?? null;
    const results = matches.filter(hasResult);
    const counted = position === null ? results : results.filter(isRegular);
    const earnedIn = (some: Result[]) => figuresOf(teamId, some, pointsForWin);
    return {
      teamId,
      seasonId: season.id,
      played: counted.length,
      matchCount: matches.length,
      prominence: teamProminence(earnedIn(results), season.closingYear),
      stats: {
        seasonId: season.id,
        ...adjustedFigures(
          teamId,
          counted,
          pointsForWin,
          regularPhase.adjustments,
        ),
        form: formOf(teamId, results),
        formMatches: formResults(results).map((result) =>
          formMatchOf(teamId, result, season),
        ),
        home: earnedIn(homeMatches(teamId, counted)),
        away: earnedIn(awayMatches(teamId, counted)),
        position,
        tableSize: table.length,
        positions: positions.get(teamId) ?? [],
        season: season.ref,
      },
    };
  });
}
