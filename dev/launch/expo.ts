import { firstReplyFrom } from "./ports";
import { startProcess } from "./processes";

// No account, no version check, and no download of the desktop debugger.
const OFFLINE = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Serves the dev entry to browsers and phones. Resolves once the web bundle is built. */
export async function startExpo(
  port: number,
  settings: NodeJS.ProcessEnv,
): Promise<void> {
  const cli = new URL(import.meta.resolve("expo/bin/cli"));
  startProcess("Expo", [cli, "start", "--port", String(port)], {
    cwd: new URL("..", import.meta.url),
    env: { ...OFFLINE, ...process.env, ...settings },
  });
  console.log("Building the app, which takes longest the first time…");
  const origin = `http://localhost:${port}`;
  const bundle = /<script src="([^"]+)"/.exec(
    await firstReplyFrom(origin),
  )?.[1];
  if (bundle) await firstReplyFrom(new URL(bundle, origin));
}
