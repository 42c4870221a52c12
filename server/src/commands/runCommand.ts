import { config } from "dotenv";
import { z } from "zod";
import { openDatabase, type Database } from "../db/connection";
import { explainDatabaseFault } from "../db/explainFault";

/** A failure that the person at the terminal can put right, so it is shown with no stack trace. */
export class CommandError extends Error {}

const DatabaseUrl = z.string().regex(/^postgres(ql)?:\/\//);

function openConfiguredDatabase(): Database {
  config({ quiet: true });
  const url = DatabaseUrl.safeParse(process.env.DATABASE_URL);
  if (url.success) return openDatabase(url.data);
  throw new CommandError(
    "Set DATABASE_URL to PostgreSQL's address (postgres://USER@HOST:PORT/DATABASE), in the environment or in .env. See the prerequisites in the README.",
  );
}

export async function runCommand(
  work: (db: Database) => Promise<void>,
): Promise<void> {
  let db: Database | undefined;
  try {
    db = openConfiguredDatabase();
    await work(db);
  } catch (error) {
    const explanation =
      error instanceof CommandError
        ? error.message
        : explainDatabaseFault(error);
    if (explanation === undefined) throw error;
    console.error(explanation);
    process.exitCode = 1;
  } finally {
    await db?.$client.end();
  }
}
