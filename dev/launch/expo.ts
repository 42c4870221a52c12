import { networkInterfaces } from "node:os";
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
  const origin = `http://localhost:${port}`;
  const bundle = /<script src="([^"]+)"/.exec(
    await firstReplyFrom(origin),
  )?.[1];
  if (bundle) await firstReplyFrom(new URL(bundle, origin));
}

export function announce(port: number, content: string): void {
  const phoneLinks = Object.values(networkInterfaces())
    .flatMap((addresses = []) => addresses)
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => `exp://${address}:${port}`);
  console.log(`
Centrespot is ready. Ctrl-C stops it.

  In a browser   http://localhost:${port}
  In Expo Go     ${phoneLinks.join(" or ") || "once this computer is on a network"}
  Content        ${content}
`);
}
