import { config } from "dotenv";

const DEFAULT_URL = "postgres://localhost:5432/centrespot_dev";

/** With no user in the address, PostgreSQL is asked for the operating system's. */
export function localDatabaseUrl(): string {
  config({ quiet: true });
  return process.env.DATABASE_URL ?? DEFAULT_URL;
}
