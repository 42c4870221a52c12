import { fillPlaceholders, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type { Database } from "../../db/connection";

type Values = Record<string, unknown>;
export type Param<Question> = (name: keyof Question & string) => SQLWrapper;
type Statement<Question, Answer> = (
  db: Database,
  question: Question,
) => Promise<Answer>;

const dialect = new PgDialect({ casing: "snake_case" });

/**
 * A statement that is written once, and parsed once per connection. It selects
 * one value, usually JSON, and answers null when it finds no row.
 */
export function prepare<Question extends Values, Answer>(
  name: string,
  write: (param: Param<Question>) => SQL,
): Statement<Question, Answer | null> {
  const query = dialect.sqlToQuery(write(sql.placeholder).inlineParams());
  return async (db, question) => {
    const { rows } = await db.$client.query<[Answer]>({
      name,
      text: query.sql,
      values: fillPlaceholders(query.params, question),
      rowMode: "array",
    });
    return rows[0]?.[0] ?? null;
  };
}

/** For a list that always exists: `write` gives just the JSON array. */
export function prepareList<Question extends Values, Item>(
  name: string,
  write: (param: Param<Question>) => SQL,
): Statement<Question, Item[]> {
  const select = prepare<Question, Item[]>(
    name,
    (param) => sql`select ${write(param)}`,
  );
  return async (db, question) => (await select(db, question)) ?? [];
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
