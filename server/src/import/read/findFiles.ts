import { readdir, stat } from "node:fs/promises";
import { join } from "node:path";
import type { Problems } from "../problems";

export interface SourceFile {
  file: string;
  /** False for a file that was only found in a folder. */
  named: boolean;
}

// Hidden files, a spreadsheet's lock file and installed packages.
const NOT_CONTENT = /^(\.|~\$|node_modules$)/;

// So that week-10.csv comes after week-9.csv, and wins.
const byName = new Intl.Collator("en", { numeric: true });

async function filesAt(path: string): Promise<string[]> {
  if (!(await stat(path)).isDirectory()) return [path];
  const names = (await readdir(path))
    .filter((name) => !NOT_CONTENT.test(name))
    .sort((a, b) => byName.compare(a, b));
  const nested = names.map((name) => filesAt(join(path, name)));
  return (await Promise.all(nested)).flat();
}

export function explainFileFault(error: unknown): string {
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (syscall === undefined) throw error;
  return code === "ENOENT"
    ? "There is no such file or folder. Check the path."
    : `It cannot be opened (${code}). Check the path and its permissions.`;
}

/** In the order of the paths, and by name within a folder. */
export async function findFiles(
  paths: readonly string[],
  problems: Problems,
): Promise<SourceFile[]> {
  const found: SourceFile[] = [];
  for (const path of paths) {
    try {
      for (const file of await filesAt(path)) {
        found.push({ file, named: file === path });
      }
    } catch (error) {
      problems.error({ file: path }, explainFileFault(error));
    }
  }
  return found;
}
