import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { AGENDA_PART, teamAgenda } from "../../db/schema/derived";
import { matches } from "../../db/schema/matches";
import { jsonArray } from "./json";
import { matchInSeason } from "./matchFields";

const { teamId, matchId, part, sortAt, lapsesAt } = teamAgenda;

const entriesOf = (team: SQLWrapper) => sql`
  select ${matchId}, ${part}, ${sortAt} from ${teamAgenda} where ${teamId} = ${team}`;

/** A team's agenda entries for its latest results, newest first. */
export function lastResults(team: SQLWrapper, count: number): SQL {
  return sql`(
    ${entriesOf(team)} and ${part} = ${AGENDA_PART.played}
    order by ${sortAt} desc, ${matchId} desc
    limit ${count}
  )`;
}

/** Its entries for what it has yet to play: dated matches, then undated, then postponed. */
export function nextFixtures(
  team: SQLWrapper,
  count: number,
  now: SQLWrapper,
): SQL {
  return sql`(
    ${entriesOf(team)} and ${part} > ${AGENDA_PART.played} and (${lapsesAt} < ${now}) is not true
    order by ${part}, ${sortAt}, ${matchId}
    limit ${count}
  )`;
}

/** The matches behind some entries, as a JSON array in the agenda's order. */
export function matchesOf(entries: SQL): SQL {
  return jsonArray(
    sql`(select ${matchInSeason} from ${matches} where ${matches.id} = entry.match_id)`,
    sql`from (${entries}) entry order by entry.part, entry.sort_at, entry.match_id`,
  );
}
