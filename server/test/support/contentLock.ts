import type { Database } from "@centrespot/server/db/connection";

/** Holds up every query for content until it is released. The version's poll goes on. */
export async function lockContent(db: Database) {
  const client = await db.$client.connect();
  const { rows } = await client.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'publications'",
  );
  const tables = rows.map(({ tablename }) => tablename).join();
  await client.query(`begin; lock table ${tables}`);

  async function countWaiting() {
    const { rowCount } = await db.execute(`
      select from pg_stat_activity
      where datname = current_database()
        and backend_type = 'client backend' and wait_event_type = 'Lock'`);
    return rowCount;
  }

  async function release() {
    await client.query("rollback");
    client.release();
  }

  return { countWaiting, release };
}
