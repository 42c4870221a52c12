import type { DatedResult } from "@centrespot/core/forecast/model";
import { eq, sql } from "drizzle-orm";
import { isAnyOf } from "../db/bulk";
import type { Transaction } from "../db/connection";
import { seasons } from "../db/schema/competitions";
import { matches } from "../db/schema/matches";

export type SeasonResult = DatedResult & { seasonId: string };

const playedOn = sql`coalesce(${matches.date}, (${matches.sortAt} at time zone 'UTC')::date)`;

/** The matches of these seasons that were settled on the pitch, in no order. */
export function loadResults(
  tx: Transaction,
  seasonIds: Iterable<string>,
): Promise<SeasonResult[]> {
  return tx
    .select({
      leagueId: seasons.leagueId,
      seasonId: matches.seasonId,
      day: sql<number>`${playedOn} - date 'epoch'`,
      homeTeamId: matches.homeTeamId,
      awayTeamId: matches.awayTeamId,
      homeScore: sql<number>`${matches.homeScore}`,
      awayScore: sql<number>`${matches.awayScore}`,
    })
    .from(matches)
    .innerJoin(seasons, eq(seasons.id, matches.seasonId))
    .where(
      sql`${isAnyOf(matches.seasonId, seasonIds)}
        and ${matches.status} = 'finished' and not ${matches.awarded}
        and (${matches.homeScore}, ${matches.awayScore}) is not null`,
    );
}
