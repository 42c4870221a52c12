import { explainDatabaseFault } from "@centrespot/server/db/explainFault";
import { runOnServer } from "@centrespot/server/test/support/database";
import { CHROMIUM_NAMES, findChromium } from "./chromium";

function stop(reason: unknown): never {
  console.error(reason);
  process.exit(1);
}

/** Ends the command with one line, before any slow work, when Chromium or PostgreSQL is missing. */
export async function requirePrerequisites(): Promise<void> {
  if (!findChromium()) {
    stop(
      `Cannot find Chromium. Put one of ${CHROMIUM_NAMES.join(", ")} on PATH, or set CHROMIUM_PATH to the program.`,
    );
  }
  await runOnServer("select").catch((error: unknown) =>
    stop(explainDatabaseFault(error) ?? error),
  );
}
