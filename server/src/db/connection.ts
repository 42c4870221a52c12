import { userInfo } from "node:os";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];

const CONNECT_TIMEOUT_MS = 3000;
const SILENCE_ALLOWANCE_MS = 1000;

// A day has no zone, but pg would read it as local midnight.
pg.types.setTypeParser(pg.types.builtins.DATE, (day) => day);
// pg's default user is $USER, which may be unset; psql asks the system.
pg.defaults.user ??= userInfo().username;

export function openDatabase(url: string, options?: pg.PoolConfig): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...options,
  });
  // A lost connection fails its query and leaves the pool. Unheard, its event would end the process.
  const ignore = () => undefined;
  pool
    .on("error", ignore)
    .on("connect", (client) => client.on("error", ignore));
  return drizzle({ client: pool, casing: "snake_case" });
}

/** Limits the wait for a connection, and then the statement. */
export function timeLimit(milliseconds: number): pg.PoolConfig {
  return {
    connectionTimeoutMillis: milliseconds,
    statement_timeout: milliseconds,
    // A server that has gone silent cancels nothing, so the client keeps time too.
    query_timeout: milliseconds + SILENCE_ALLOWANCE_MS,
  };
}

/** The same server and login, and another of its databases. */
export function withDatabaseName(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = name;
  return address.href;
}
