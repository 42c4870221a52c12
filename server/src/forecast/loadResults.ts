import type { DatedResult } from "@centrespot/core/forecast/model";
import { sql } from "drizzle-orm";
import { isAnyOf } from "../db/bulk";
import type { Transaction } from "../db/connection";
import { seasons } from "../db/schema/competitions";
import { matches } from "../db/schema/matches";

export type SeasonResult = DatedResult & { seasonId: string };

const playedOn = sql`coalesce(${matches.date}, (${matches.sortAt} at time zone 'UTC')::date)`;

/** The matches of these seasons that were settled on the pitch, in no order. */
export async function loadResults(
  tx: Transaction,
  seasonIds: Iterable<string>,
): Promise<SeasonResult[]> {
  // Plain SQL, because the query builder's mapping of each row is slow.
  const { rows } = await tx.execute<Readonly<SeasonResult>>(sql`
    select
      ${seasons.leagueId} as "leagueId",
      ${matches.seasonId} as "seasonId",
      ${playedOn} - date 'epoch' as "day",
      ${matches.homeTeamId} as "homeTeamId",
      ${matches.awayTeamId} as "awayTeamId",
      ${matches.homeScore} as "homeScore",
      ${matches.awayScore} as "awayScore"
    from ${matches} join ${seasons} on ${seasons.id} = ${matches.seasonId}
    where ${isAnyOf(matches.seasonId, seasonIds)}
      and ${matches.status} = 'finished' and not ${matches.awarded}
      and (${matches.homeScore}, ${matches.awayScore}) is not null`);
  return rows;
}
