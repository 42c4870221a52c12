import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { insertRows, isAnyOf } from "../db/bulk";
import type { Transaction } from "../db/connection";

/** Replaces all that a table holds for these owners. One with no new rows is left with none. */
export async function replaceRows<Table extends PgTable>(
  tx: Transaction,
  table: Table,
  owners: { column: PgColumn; ids: readonly string[] },
  rows: readonly Table["$inferSelect"][],
): Promise<void> {
  await tx.delete(table).where(isAnyOf(owners.column, owners.ids));
  await insertRows(tx, table, rows);
}
