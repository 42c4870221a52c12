import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import type { Database } from "@centrespot/server/db/connection";
import {
  importPaths,
  type ImportOptions,
} from "@centrespot/server/import/importPaths";

/** By file name. Text may be indented to suit the test around it. */
export type Files = Record<string, string | Uint8Array>;

const unindent = (text: string) => `${text.replace(/^ +/gm, "").trim()}\n`;

/** Runs the work on a folder that holds the files and is gone afterwards. */
export async function withFolder<Result>(
  files: Files,
  work: (folder: string) => Promise<Result>,
) {
  const folder = await mkdtemp(join(tmpdir(), "centrespot-sheets-"));
  try {
    for (const [name, content] of Object.entries(files)) {
      const path = join(folder, name);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(
        path,
        typeof content === "string" ? unindent(content) : content,
      );
    }
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

export function importSheets(
  db: Database,
  files: Files,
  options?: ImportOptions,
) {
  return withFolder(files, (folder) => importPaths(db, [folder], options));
}
