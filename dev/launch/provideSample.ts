import { existsSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Database, Transaction } from "@centrespot/server/db/connection";
import { publications } from "@centrespot/server/db/schema/publications";
import { importPaths, takeTurn } from "@centrespot/server/import/importPaths";
import { max } from "drizzle-orm";
import { sampleDirs, writeSample } from "../sample/writeSample";
import { clearContent } from "./clearContent";
import { readMark, writeMark } from "./sampleMark";

export interface ProvidedContent {
  hasImports: boolean;
  /** The sample's media, where the database holds the sample. */
  mediaDir?: string;
}

async function contentVersion(tx: Transaction): Promise<number> {
  const [latest] = await tx
    .select({ version: max(publications.version) })
    .from(publications);
  return latest?.version ?? 0;
}

const folderFor = (samplesDir: string, datedAt: Date) =>
  join(samplesDir, String(datedAt.getTime()));

async function sampleFiles(samplesDir: string, datedAt: Date) {
  const folder = folderFor(samplesDir, datedAt);
  if (!existsSync(folder)) {
    await writeSample(`${folder}.partial`, datedAt);
    await rename(`${folder}.partial`, folder);
  }
  return sampleDirs(folder);
}

/**
 * Loads today's sample into a database that is empty or holds only an older
 * sample, and leaves any other alone. It is one transaction, so an
 * interruption changes nothing.
 */
export function provideSample(
  db: Database,
  samplesDir: string,
  now: Date,
  tell: (news: string) => void,
): Promise<ProvidedContent> {
  return db.transaction(async (tx) => {
    await takeTurn(tx);
    const mark = await readMark(tx);
    const hasImports = (await contentVersion(tx)) !== (mark?.version ?? 0);
    if (hasImports)
      tell("The database holds imported content, which is served as it is.");
    if (hasImports || mark?.datedAt.toDateString() === now.toDateString()) {
      const files = mark && (await sampleFiles(samplesDir, mark.datedAt));
      return { hasImports, mediaDir: files?.mediaDir };
    }

    tell("Loading today's sample content…");
    const { sheetsDir, mediaDir } = await sampleFiles(samplesDir, now);
    if (mark) {
      await clearContent(tx);
      await rm(folderFor(samplesDir, mark.datedAt), {
        recursive: true,
        force: true,
      });
    }
    // Given a transaction, the import's own becomes a savepoint within it.
    await importPaths(Object.assign(tx, { $client: db.$client }), [sheetsDir]);
    await writeMark(tx, { version: await contentVersion(tx), datedAt: now });
    return { hasImports, mediaDir };
  });
}
