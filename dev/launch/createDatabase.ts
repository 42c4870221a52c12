import {
  openDatabase,
  withDatabaseName,
} from "@centrespot/server/db/connection";
import pg from "pg";

const NO_SUCH_DATABASE = "3D000";

async function runOn(url: string, statement: string): Promise<void> {
  const pool = openDatabase(url).$client;
  await pool.query(statement).finally(() => pool.end());
}

export async function createDatabaseIfAbsent(url: string): Promise<void> {
  try {
    await runOn(url, "select");
  } catch (error) {
    const isAbsent =
      error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE;
    if (!isAbsent) throw error;
    const { database = "" } = new pg.Client(url);
    await runOn(
      withDatabaseName(url, "postgres"),
      `create database ${pg.escapeIdentifier(database)} template template0 encoding 'UTF8'`,
    );
  }
}
