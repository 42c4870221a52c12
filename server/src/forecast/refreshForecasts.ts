import { inArray, or, sql } from "drizzle-orm";
import { insertRows, isAnyOf } from "../db/bulk";
import type { Transaction } from "../db/connection";
import { clubRatings, leagueRatings, ratingPools } from "../db/schema/forecast";
import { fitPools } from "./fitPools";
import { loadResults, type SeasonResult } from "./loadResults";

/** Drops the pools that these seasons were in or now join, and lists their seasons. */
async function dropStalePools(
  tx: Transaction,
  seasonIds: ReadonlySet<string>,
  results: SeasonResult[],
): Promise<string[]> {
  const leagueIds = new Set(results.map(({ leagueId }) => leagueId));
  const teamIds = new Set(
    results.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]),
  );
  const poolsOfLeagues = tx
    .select({ id: leagueRatings.poolId })
    .from(leagueRatings)
    .where(isAnyOf(leagueRatings.leagueId, leagueIds));
  const poolsOfClubs = tx
    .select({ id: clubRatings.poolId })
    .from(clubRatings)
    .where(isAnyOf(clubRatings.teamId, teamIds));
  const dropped = await tx
    .delete(ratingPools)
    .where(
      or(
        sql`${ratingPools.seasonIds} ?| ${sql.param([...seasonIds])}`,
        inArray(ratingPools.id, poolsOfLeagues),
        inArray(ratingPools.id, poolsOfClubs),
      ),
    )
    .returning();
  return dropped.flatMap((pool) => pool.seasonIds);
}

/**
 * Refits every pool that these added, changed or removed seasons touch. A pool
 * is replayed from its first result, so the order of imports leaves no trace.
 */
export async function refreshForecasts(
  tx: Transaction,
  seasonIds: ReadonlySet<string>,
): Promise<void> {
  if (seasonIds.size === 0) return;
  const changed = await loadResults(tx, seasonIds);
  const pooledIds = await dropStalePools(tx, seasonIds, changed);
  const unchanged = await loadResults(
    tx,
    pooledIds.filter((id) => !seasonIds.has(id)),
  );

  const fitted = fitPools([...changed, ...unchanged]);
  const pools = fitted.map((each) => each.pool);
  const leagues = fitted.flatMap((each) => each.leagues);
  const clubs = fitted.flatMap((each) => each.clubs);
  await insertRows(tx, ratingPools, pools);
  await insertRows(tx, leagueRatings, leagues);
  await insertRows(tx, clubRatings, clubs);
}
