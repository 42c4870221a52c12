import { isIPv6 } from "node:net";
import type { Settings } from "@centrespot/server/settings";
import { firstReplyFrom } from "./ports";
import { startProcess } from "./processes";

function reachableName(host: string): string {
  if (host === "0.0.0.0" || host === "::") return "localhost";
  return isIPv6(host) ? `[${host}]` : host;
}

/** Starts the content service from its source. Resolves with its address once it answers. */
export async function startService({
  DATABASE_URL,
  MEDIA_DIR,
  HOST,
  PORT,
}: Settings): Promise<string> {
  const serve = new URL(
    import.meta.resolve("@centrespot/server/commands/serve"),
  );
  startProcess("The content service", [serve], {
    execArgv: ["--import", "tsx"],
    env: {
      LOG_LEVEL: "warn",
      DRAIN_MS: "0",
      ...process.env,
      DATABASE_URL,
      MEDIA_DIR,
    },
  });
  const origin = `http://${reachableName(HOST)}:${PORT}`;
  await firstReplyFrom(`${origin}/health`);
  return origin;
}
