import { fillPlaceholders, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type { Database } from "../../db/connection";
import { JsonText } from "../JsonText";

type Values = Record<string, unknown>;
export type Param<Question> = (name: keyof Question & string) => SQLWrapper;
type Statement<Question, Answer> = (
  db: Database,
  question: Question,
) => Promise<Answer>;

const dialect = new PgDialect({ casing: "snake_case" });
const UNPARSED = { getTypeParser: () => String };

/**
 * A statement that is written once, and parsed once per connection. It selects
 * one JSON value, and answers null when it finds no row.
 */
export function prepare<Question extends Values, Answer>(
  name: string,
  write: (param: Param<Question>) => SQL,
): Statement<Question, JsonText<Answer> | null> {
  const query = dialect.sqlToQuery(write(sql.placeholder).inlineParams());
  return async (db, question) => {
    const { rows } = await db.$client.query<[string | null]>({
      name,
      text: query.sql,
      values: fillPlaceholders(query.params, question),
      rowMode: "array",
      types: UNPARSED,
    });
    const json = rows[0]?.[0];
    return json ? new JsonText(json) : null;
  };
}

/** For a list that always exists: `write` gives just the JSON array. */
export function prepareList<Question extends Values, Item>(
  name: string,
  write: (param: Param<Question>) => SQL,
): Statement<Question, JsonText<Item[]>> {
  const select = prepare<Question, Item[]>(
    name,
    (param) => sql`select ${write(param)}`,
  );
  return async (db, question) =>
    (await select(db, question)) ?? new JsonText("[]");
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
