import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import type { LaunchOptions } from "@playwright/test";
import { config } from "dotenv";

export const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromium(): string | undefined {
  config({ quiet: true });
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const onPath = CHROMIUM_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((folder) => join(folder, name)),
  );
  return (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(existsSync);
}

/** Launch options for a Chromium whose network access is limited to 127.0.0.1. */
export function createLaunchOptions(extraArgs: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--no-first-run",
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      ...extraArgs,
    ],
  };
}
