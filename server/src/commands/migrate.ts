import { applyMigrations } from "../db/migrate";
import { runCommand } from "./runCommand";

await runCommand(async (db) => {
  await applyMigrations(db);
  console.log("The database is up to date.");
});
