import { sql } from "drizzle-orm";
import { isAnyOf } from "../../db/bulk";
import type { Transaction } from "../../db/connection";
import { seasonSummaries } from "../../db/schema/derived";

/** Numbers these leagues' seasons from the latest, since a new one unseats the one before. */
export async function rankSeasons(
  tx: Transaction,
  leagueIds: readonly string[],
): Promise<void> {
  const { seasonId, leagueId, closingYear, startDate, label, recency } =
    seasonSummaries;
  await tx.execute(sql`
    update ${seasonSummaries} set recency = ranked.place
    from (
      select ${seasonId} as id, row_number() over (
        partition by ${leagueId}
        order by ${closingYear} desc, ${startDate} desc, ${label} desc
      ) as place
      from ${seasonSummaries}
      where ${isAnyOf(leagueId, leagueIds)}
    ) ranked
    where ${seasonId} = ranked.id and ${recency} is distinct from ranked.place
  `);
}
