import { randomUUID } from "node:crypto";
import {
  openDatabase,
  withDatabaseName,
} from "@centrespot/server/db/connection";
import { applyMigrations } from "@centrespot/server/db/migrate";
import { localDatabaseUrl } from "../../../dev/launch/databaseAddress";

export async function runOnServer(statement: string) {
  const { $client } = openDatabase(
    withDatabaseName(localDatabaseUrl(), "postgres"),
  );
  try {
    await $client.query(statement);
  } finally {
    await $client.end();
  }
}

/** An empty, migrated database of the caller's own. */
export async function createTestDatabase() {
  const name = `centrespot_test_${randomUUID().replaceAll("-", "")}`;
  await runOnServer(
    `create database ${name} template template0 encoding 'UTF8'`,
  );
  const url = withDatabaseName(localDatabaseUrl(), name);
  const db = openDatabase(url);
  await applyMigrations(db);
  const drop = async () => {
    await db.$client.end();
    await runOnServer(`drop database ${name} with (force)`);
  };
  return { name, url, db, drop };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
