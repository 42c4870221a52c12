import { fillPlaceholders, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type { Database } from "../../db/connection";
import { JsonText } from "../JsonText";

type Values = Record<string, unknown>;
export type Param<Params> = (name: keyof Params & string) => SQLWrapper;
type Statement<Params, Result> = (
  db: Database,
  params: Params,
) => Promise<Result>;

const dialect = new PgDialect({ casing: "snake_case" });

/**
 * Builds a named statement, which PostgreSQL parses once per connection.
 * `buildSql` selects one JSON value. The result is null when it finds no row.
 */
export function prepareStatement<Params extends Values, Result>(
  name: string,
  buildSql: (param: Param<Params>) => SQL,
): Statement<Params, JsonText<Result> | null> {
  // The cast to text stops pg from parsing the JSON.
  const query = dialect.sqlToQuery(
    sql`select (${buildSql(sql.placeholder)})::text as json`.inlineParams(),
  );
  return async (db, params) => {
    const { rows } = await db.$client.query<{ json: string | null }>(
      { name, text: query.sql },
      fillPlaceholders(query.params, params),
    );
    const json = rows[0]?.json;
    return json ? new JsonText(json) : null;
  };
}

/** For a list that always exists: `buildSql` returns just the JSON array. */
export function prepareList<Params extends Values, Item>(
  name: string,
  buildSql: (param: Param<Params>) => SQL,
): Statement<Params, JsonText<Item[]>> {
  const select = prepareStatement<Params, Item[]>(
    name,
    (param) => sql`select ${buildSql(param)}`,
  );
  return async (db, params) => (await select(db, params)) ?? new JsonText("[]");
}

/**
 * PostgreSQL plans a statement again on every run while a parameter's value
 * promises a cheaper plan, and here planning costs more than running.
 */
export function unseenByPlanner(
  value: SQLWrapper,
  type: "text" | "text[]" | "bigint",
): SQL {
  return sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;
}
