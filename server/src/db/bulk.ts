import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Transaction } from "./connection";

const ROWS_PER_STATEMENT = 20_000;

const commaList = (parts: SQL[]) => sql.join(parts, sql`, `);
const nameOf = (column: PgColumn) =>
  sql`${sql.identifier(toSnakeCase(column.name))}`;

function arrayOf(column: PgColumn, values: readonly unknown[]): SQL {
  const type = column.getSQLType().replace(/ COLLATE .*/, "");
  const encoded = values.map((value) =>
    value === null ? null : column.mapToDriverValue(value),
  );
  return sql`${sql.param(encoded)}::${sql.raw(type)}[]`;
}

/** Like `inArray`, with one parameter however long the list. */
export function isAnyOf(column: PgColumn, values: Iterable<unknown>): SQL {
  return sql`${column} = any(${arrayOf(column, [...values])})`;
}

/** Sends one array per column, which is about three times as fast as VALUES. */
export async function insertRows<Table extends PgTable>(
  tx: Transaction,
  table: Table,
  rows: readonly Table["$inferInsert"][],
  onConflict: SQL = sql``,
): Promise<void> {
  const columns = Object.entries<PgColumn>(getTableColumns(table));
  const names = commaList(columns.map(([, column]) => nameOf(column)));
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const arrays = columns.map(([field, column]) =>
      arrayOf(
        column,
        batch.map(
          (row: Record<string, unknown>) =>
            row[field] ?? column.default ?? null,
        ),
      ),
    );
    await tx.execute(
      sql`insert into ${table} (${names}) select * from unnest(${commaList(arrays)}) ${onConflict}`,
    );
  }
}

/** Inserts whole rows, replacing those whose id is stored. */
export function upsertRows<Table extends PgTable & { id: PgColumn }>(
  tx: Transaction,
  table: Table,
  rows: readonly Table["$inferInsert"][],
): Promise<void> {
  const assignments = Object.values<PgColumn>(getTableColumns(table))
    .filter((column) => column !== table.id)
    .map((column) => sql`${nameOf(column)} = excluded.${nameOf(column)}`);
  return insertRows(
    tx,
    table,
    rows,
    sql`on conflict (id) do update set ${commaList(assignments)}`,
  );
}
