import { foldName } from "@centrespot/core/names/fold";
import { groupBy } from "@centrespot/core/rules/collections";
import { and, desc, eq, sql } from "drizzle-orm";
import { isCurrentSeason } from "../../content/sql/lookups";
import { isAnyOf } from "../../db/bulk";
import type { Transaction } from "../../db/connection";
import { leagues } from "../../db/schema/competitions";
import { leagueCards, seasonSummaries } from "../../db/schema/derived";
import { replaceRows } from "../replaceRows";

/** Each league's seasons as they are listed at `time`: current first, then newest first. */
async function loadSeasonsByLeague(
  tx: Transaction,
  leagueIds: readonly string[],
  time: "-infinity" | "infinity",
) {
  const { seasonId, leagueId, label, startDate, endDate } = seasonSummaries;
  const isCurrent = isCurrentSeason(sql.raw(`'${time}'`)).mapWith(Boolean);
  const seasons = await tx
    .select({ id: seasonId, leagueId, label, startDate, endDate, isCurrent })
    .from(seasonSummaries)
    .where(isAnyOf(leagueId, leagueIds))
    .orderBy(desc(isCurrent), seasonSummaries.recency);
  return groupBy(seasons, (season) => season.leagueId);
}

function loadLeagues(tx: Transaction, leagueIds: readonly string[]) {
  const { id, name, logoUrl, country, credit } = leagues;
  return tx
    .select({
      league: { id, name, logoUrl, country, credit },
      latestSeasonEndsAt: seasonSummaries.endsAt,
    })
    .from(leagues)
    .leftJoin(
      seasonSummaries,
      and(eq(seasonSummaries.leagueId, id), eq(seasonSummaries.recency, 1)),
    )
    .where(isAnyOf(id, leagueIds));
}

export async function refreshLeagueCards(
  tx: Transaction,
  ids: readonly string[],
): Promise<void> {
  const storedLeagues = await loadLeagues(tx, ids);
  const inSeason = await loadSeasonsByLeague(tx, ids, "-infinity");
  const offSeason = await loadSeasonsByLeague(tx, ids, "infinity");

  const cards = storedLeagues.map(({ league, latestSeasonEndsAt }) => ({
    id: league.id,
    foldedName: foldName(league.name),
    country: league.country,
    latestSeasonEndsAt,
    inSeasonRecord: { ...league, seasons: inSeason.get(league.id) ?? [] },
    offSeasonRecord: { ...league, seasons: offSeason.get(league.id) ?? [] },
  }));
  await replaceRows(tx, leagueCards, { column: leagueCards.id, ids }, cards);
}
