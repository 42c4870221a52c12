import type { Adjustment, SeasonRef } from "@centrespot/core/records/league";
import type { TeamRef } from "@centrespot/core/records/team";
import { groupBy } from "@centrespot/core/rules/collections";
import { matchesByTeam } from "@centrespot/core/rules/pairing";
import {
  regularPhaseOf,
  type RegularPhase,
} from "@centrespot/core/rules/regularPhase";
import { closingYear } from "@centrespot/core/rules/seasonYear";
import { eq } from "drizzle-orm";
import { isAnyOf } from "../../db/bulk";
import type { Transaction } from "../../db/connection";
import { adjustments, leagues, seasons } from "../../db/schema/competitions";
import { matches } from "../../db/schema/matches";
import { teams } from "../../db/schema/teams";
import { teamRefColumns } from "../teamRefColumns";

export type StoredMatch = typeof matches.$inferSelect;

export type LoadedSeason = typeof seasons.$inferSelect & {
  league: typeof leagues.$inferSelect;
  ref: SeasonRef;
  closingYear: number;
  /** In order of play. */
  matches: StoredMatch[];
  teams: TeamRef[];
  adjustments: Adjustment[];
  regularPhase: RegularPhase;
};

type StoredSeason = Omit<LoadedSeason, "ref" | "closingYear" | "regularPhase">;

function loadMatches(tx: Transaction, seasonIds: readonly string[]) {
  return tx
    .select()
    .from(matches)
    .where(isAnyOf(matches.seasonId, seasonIds))
    .orderBy(matches.sortAt, matches.matchday, matches.id);
}

function loadAdjustments(tx: Transaction, seasonIds: readonly string[]) {
  const { seasonId, points, date, reason } = adjustments;
  return tx
    .select({ seasonId, team: teamRefColumns, terms: { points, date, reason } })
    .from(adjustments)
    .innerJoin(teams, eq(teams.id, adjustments.teamId))
    .where(isAnyOf(seasonId, seasonIds))
    .orderBy(date, points, adjustments.id);
}

function complete(season: StoredSeason): LoadedSeason {
  const { id, label, league } = season;
  return {
    ...season,
    ref: {
      id,
      label,
      leagueId: league.id,
      leagueName: league.name,
      credit: league.credit,
    },
    closingYear:
      closingYear(label) ?? season.matches.at(-1)?.sortAt.getUTCFullYear() ?? 0,
    regularPhase: regularPhaseOf({
      rules: { pointsForWin: season.pointsForWin, tieBreak: league.tieBreak },
      teams: season.teams,
      matches: season.matches,
      adjustments: season.adjustments.map(({ team, ...terms }) => ({
        teamId: team.id,
        ...terms,
      })),
    }),
  };
}

/** Those of these seasons that still exist, each with all that its tables need. */
export async function loadSeasons(
  tx: Transaction,
  ids: readonly string[],
): Promise<LoadedSeason[]> {
  const rows = await tx
    .select({ season: seasons, league: leagues })
    .from(seasons)
    .innerJoin(leagues, eq(leagues.id, seasons.leagueId))
    .where(isAnyOf(seasons.id, ids));
  const allMatches = await loadMatches(tx, ids);
  const allAdjustments = await loadAdjustments(tx, ids);
  const allTeams = await tx
    .select(teamRefColumns)
    .from(teams)
    .where(isAnyOf(teams.id, matchesByTeam(allMatches).keys()))
    .orderBy(teams.id);

  const matchesOf = groupBy(allMatches, (match) => match.seasonId);
  return rows.map(({ season, league }) => {
    const own = matchesOf.get(season.id) ?? [];
    const entrants = matchesByTeam(own);
    return complete({
      ...season,
      league,
      matches: own,
      teams: allTeams.filter(({ id }) => entrants.has(id)),
      adjustments: allAdjustments
        .filter(({ seasonId }) => seasonId === season.id)
        .map(({ team, terms }) => ({ team, ...terms })),
    });
  });
}
