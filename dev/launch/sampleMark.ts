import type { Transaction } from "@centrespot/server/db/connection";
import { sql } from "drizzle-orm";
import { integer, pgSchema, timestamp } from "drizzle-orm/pg-core";

// A schema of its own keeps the mark out of the service's.
const marks = pgSchema("centrespot_sample").table("mark", {
  /** The publication that loaded the sample. */
  version: integer().notNull(),
  /** The instant that the sample is dated around. */
  datedAt: timestamp({ withTimezone: true }).notNull(),
});

export type SampleMark = typeof marks.$inferSelect;

/** Creates nothing, since the database may hold real content. */
export async function readMark(
  tx: Transaction,
): Promise<SampleMark | undefined> {
  const { rowCount } = await tx.execute(
    sql`select where to_regclass('centrespot_sample.mark') is not null`,
  );
  const [mark] = rowCount ? await tx.select().from(marks) : [];
  return mark;
}

export async function writeMark(
  tx: Transaction,
  mark: SampleMark,
): Promise<void> {
  await tx.execute(sql`
    create schema if not exists centrespot_sample;
    create table if not exists ${marks} (version integer not null, dated_at timestamptz not null);
    delete from ${marks}`);
  await tx.insert(marks).values(mark);
}
