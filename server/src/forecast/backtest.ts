import { replay, type PastForecast } from "@centrespot/core/forecast/replay";
import { eq } from "drizzle-orm";
import { isAnyOf } from "../db/bulk";
import type { Database, Transaction } from "../db/connection";
import { leagueRatings, ratingPools } from "../db/schema/forecast";
import { teams } from "../db/schema/teams";
import { findSeasons, type SeasonRange } from "./findSeasons";
import { loadResults } from "./loadResults";

export interface Backtest {
  leagueName: string;
  seasonLabels: string[];
  /** One for every result of those seasons, in order of play. */
  forecasts: PastForecast[];
  teamNames: Map<string, string>;
}

/** The results that the league's stored ratings were fitted on. */
async function loadPool(tx: Transaction, leagueId: string) {
  const [pool] = await tx
    .select({ seasonIds: ratingPools.seasonIds })
    .from(leagueRatings)
    .innerJoin(ratingPools, eq(ratingPools.id, leagueRatings.poolId))
    .where(eq(leagueRatings.leagueId, leagueId));
  return loadResults(tx, pool?.seasonIds ?? []);
}

async function loadTeamNames(tx: Transaction, ids: Iterable<string>) {
  const named = await tx
    .select({ id: teams.id, name: teams.name })
    .from(teams)
    .where(isAnyOf(teams.id, ids));
  return new Map(named.map(({ id, name }) => [id, name]));
}

/** Reads one snapshot, so an import that lands meanwhile changes nothing. */
export function runBacktest(
  db: Database,
  range: SeasonRange,
): Promise<Backtest> {
  return db.transaction(
    async (tx) => {
      const { league, seasons } = await findSeasons(tx, range);
      const { forecasts, ratings } = replay(await loadPool(tx, league.id));
      const seasonIds = new Set(seasons.map(({ id }) => id));
      return {
        leagueName: league.name,
        seasonLabels: seasons.map(({ label }) => label),
        forecasts: forecasts.filter(({ result }) =>
          seasonIds.has(result.seasonId),
        ),
        teamNames: await loadTeamNames(tx, ratings.clubs.keys()),
      };
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
}
