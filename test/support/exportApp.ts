import { execFile } from "node:child_process";
import { mkdir } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { promisify } from "node:util";

/** `mobile` is the production entry. `dev` hands in the ad stand-in. */
type Project = "mobile" | "dev";
type Platform = "web" | "ios" | "android";

/** Built in where the service's address goes, so that one build serves every run. */
export const API_PLACEHOLDER = "https://content.invalid";

const ROOT = join(import.meta.dirname, "../..");
const CACHE = join(ROOT, "test/.cache");
const EXPO = createRequire(import.meta.url).resolve("expo/bin/cli");

function buildSettings(): NodeJS.ProcessEnv {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !name.startsWith("EXPO_PUBLIC_"),
  );
  return {
    ...Object.fromEntries(inherited),
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_DOTENV: "1",
    EXPO_PUBLIC_API_URL: API_PLACEHOLDER,
    // Metro's cache lives here and keeps old settings, so it is shared with no other build.
    TMPDIR: CACHE,
    TEMP: CACHE,
  };
}

export const buildFolder = (project: Project, platform: Platform) =>
  join(CACHE, `${project}-${platform}`);

/** Runs `expo export`, and returns the folder that it wrote. */
export async function exportApp(
  project: Project,
  platform: Platform,
): Promise<string> {
  console.error(
    `Exporting ${project}/ for ${platform}. The first time takes a few minutes.`,
  );
  const folder = buildFolder(project, platform);
  await mkdir(CACHE, { recursive: true });
  await promisify(execFile)(
    process.execPath,
    [EXPO, "export", "--platform", platform, "--output-dir", folder],
    { cwd: join(ROOT, project), env: buildSettings() },
  );
  return folder;
}
