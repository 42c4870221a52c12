import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** The SQL for each field of a record, so that tsc finds one that is missing or extra. */
export type Fields<Shape> = Record<keyof Shape, SQLWrapper>;

// Through a row, because json_build_object converts every key again for every object.
export function jsonObject<Shape>(fields: Fields<Shape>): SQL {
  const columns = Object.entries<SQLWrapper>(fields).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  return sql`(select row_to_json(fields) from (select ${sql.join(columns, sql`, `)}) fields)`;
}

/** `item` for each row that `from …` yields, in that order. Empty when there is none. */
export function jsonArray(item: SQLWrapper, from: SQL): SQL {
  return sql`array_to_json(array(select ${item} ${from}))`;
}

/** As `toISOString` writes it, whatever the session's time zone. */
export function isoInstant(instant: SQLWrapper): SQL {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
