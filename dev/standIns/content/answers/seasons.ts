import type { League, SeasonDetail } from "@centrespot/core/records/league";
import type { MatchInSeason } from "@centrespot/core/records/match";
import type { StandingRow, TableView } from "@centrespot/core/records/standing";
import {
  afterMatchday,
  regularPhaseOf,
  type RegularPhase,
  type TableRules,
} from "@centrespot/core/rules/regularPhase";
import { buildTable } from "@centrespot/core/rules/table";
import {
  currentSeason,
  deduction,
  leagues,
  matches,
  seasons,
  teamRef,
  teams,
} from "../fixtures";
import { byId } from "./lookUp";

const RULES: TableRules = { pointsForWin: 3, tieBreak: "goal_difference" };

const adjustmentsIn = (seasonId: string) =>
  seasonId === currentSeason.id ? [deduction] : [];

export function leagueList(): League[] {
  const plain = seasons.map(
    ({ id, leagueId, label, startDate, endDate, isCurrent }) => ({
      id,
      leagueId,
      label,
      startDate,
      endDate,
      isCurrent,
    }),
  );
  return leagues.map((league) => ({
    ...league,
    seasons: plain.filter(({ leagueId }) => leagueId === league.id),
  }));
}

export function seasonMatches(id: string): MatchInSeason[] {
  const season = byId(seasons, id);
  return matches.filter(({ seasonId }) => seasonId === season.id);
}

export function phaseOf(seasonId: string): RegularPhase {
  return regularPhaseOf({
    rules: RULES,
    teams: teams.map(teamRef),
    matches: seasonMatches(seasonId),
    adjustments: adjustmentsIn(seasonId).map(({ team, ...adjustment }) => ({
      ...adjustment,
      teamId: team.id,
    })),
  });
}

export function seasonDetail(id: string): SeasonDetail {
  return {
    ...byId(seasons, id),
    tieBreak: RULES.tieBreak,
    adjustments: adjustmentsIn(id),
    hasLaterStages: false,
    lastMatchday: phaseOf(id).lastMatchday,
  };
}

export function standings(
  seasonId: string,
  view?: TableView,
  matchday = Infinity,
): StandingRow[] {
  const phase = afterMatchday(phaseOf(seasonId), matchday);
  return buildTable(phase, view).map((row) => ({ seasonId, ...row }));
}
