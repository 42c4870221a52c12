import { cp, mkdir, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import Papa from "papaparse";
import { CLIPS_DIR } from "./footage/clipFiles";
import { buildSheets } from "./sheets/buildSheets";
import { simulate } from "./simulate";

export function sampleDirs(folder: string) {
  return { sheetsDir: join(folder, "sheets"), mediaDir: join(folder, "media") };
}

async function replaceFolder(
  folder: string,
  files: Iterable<readonly [path: string, text: string]>,
): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  for (const [path, text] of files) {
    await mkdir(join(folder, dirname(path)), { recursive: true });
    await writeFile(join(folder, path), text);
  }
}

/** Writes the sample, dated around `now`, as sheets to import and media to serve. */
export async function writeSample(
  folder: string,
  now: Date,
): Promise<{ sheetsDir: string; mediaDir: string }> {
  const { sheetsDir, mediaDir } = sampleDirs(folder);
  const { sheets, pictures } = buildSheets(simulate(now));
  await replaceFolder(
    sheetsDir,
    Object.entries<object[]>(sheets).map(([kind, rows]) => [
      `${kind}.csv`,
      Papa.unparse(rows),
    ]),
  );
  await replaceFolder(mediaDir, pictures);
  await cp(CLIPS_DIR, join(mediaDir, "clips"), { recursive: true });
  return { sheetsDir, mediaDir };
}
