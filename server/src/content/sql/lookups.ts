import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { seasonSummaries, teamCards } from "../../db/schema/derived";
import { mergedTeams } from "../../db/schema/teams";

/** The id itself or, for a club that was merged into another, that one's. */
export function presentTeamId(id: SQLWrapper): SQL {
  return sql`coalesce(
    (select ${mergedTeams.teamId} from ${mergedTeams} where ${mergedTeams.formerId} = ${id}),
    ${id}
  )`;
}

export function teamRef(id: SQLWrapper): SQL {
  return sql`(select ${teamCards.ref} from ${teamCards} where ${teamCards.id} = ${id})`;
}

export function seasonRef(id: SQLWrapper): SQL {
  const { ref, seasonId } = seasonSummaries;
  return sql`(select ${ref} from ${seasonSummaries} where ${seasonId} = ${id})`;
}

/** Of the `season_summaries` row in scope. */
export function isCurrentSeason(now: SQLWrapper): SQL {
  const { current, recency, endsAt } = seasonSummaries;
  return sql`coalesce(${current}, ${recency} = 1 and (${endsAt} < ${now}) is not true)`;
}
