import { recordOf } from "@centrespot/core/forecast/accuracy";
import { Groups } from "@centrespot/core/forecast/groups";
import { replay } from "@centrespot/core/forecast/replay";
import { groupBy } from "@centrespot/core/rules/collections";
import type {
  clubRatings,
  leagueRatings,
  ratingPools,
} from "../db/schema/forecast";
import type { SeasonResult } from "./loadResults";

interface FittedPool {
  pool: typeof ratingPools.$inferSelect;
  leagues: (typeof leagueRatings.$inferSelect)[];
  clubs: (typeof clubRatings.$inferSelect)[];
}

function fitPool(poolId: string, results: SeasonResult[]): FittedPool {
  const { forecasts, ratings, groups } = replay(results);
  const forecastsIn = groupBy(forecasts, ({ result }) => result.leagueId);
  const seasonIds = new Set(results.map(({ seasonId }) => seasonId));
  return {
    pool: { id: poolId, seasonIds: [...seasonIds].sort() },
    leagues: Array.from(ratings.leagues, ([leagueId, rating]) => ({
      leagueId,
      poolId,
      rating,
      ...recordOf(forecastsIn.get(leagueId) ?? []),
    })),
    clubs: Array.from(ratings.clubs, ([teamId, rating]) => ({
      teamId,
      poolId,
      groupId: groups.groupOf(teamId),
      rating,
    })),
  };
}

/** Splits results into pools that share no league or club, and fits each. */
export function fitPools(results: SeasonResult[]): FittedPool[] {
  const pools = new Groups();
  for (const { leagueId, homeTeamId, awayTeamId } of results) {
    pools.link(leagueId, homeTeamId);
    pools.link(leagueId, awayTeamId);
  }
  const byPool = groupBy(results, ({ leagueId }) => pools.groupOf(leagueId));
  return Array.from(byPool, ([poolId, pooled]) => fitPool(poolId, pooled));
}
