import { sql } from "drizzle-orm";
import type { Database, Transaction } from "../db/connection";
import { checkGrid } from "./check/checkGrid";
import { checkFlags } from "./check/flags";
import type { Sheet } from "./check/sheet";
import { collectChanges, compareDrafts } from "./compare/differences";
import { openDrafts } from "./compare/drafts";
import type { ImportOptions } from "./options";
import { ImportRefused, Problems } from "./problems";
import { publish } from "./publish/publish";
import { findFiles } from "./read/findFiles";
import { readGrids } from "./read/readGrids";
import { resolveSheets } from "./resolve/resolveSheets";
import { summarize, type ImportSummary } from "./summary";

export { ImportRefused, type ImportOptions, type ImportSummary };

/** Waits for any other import, and holds off the next until this transaction ends. */
export const takeTurn = (tx: Transaction) =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtext('centrespot import'))`);

async function readSheets(
  paths: string[],
  options: ImportOptions,
  problems: Problems,
): Promise<Sheet[]> {
  const files = await findFiles(paths, problems);
  const sheets: Sheet[] = [];
  for (const [index, source] of files.entries()) {
    options.onProgress?.({
      step: "Reading files",
      share: index / files.length,
    });
    for (const grid of await readGrids(source, problems)) {
      const sheet = checkGrid(grid, options, problems);
      if (sheet) sheets.push(sheet);
    }
  }
  if (sheets.every(({ rows }) => rows.length === 0)) {
    problems.refuseOnError();
    const message =
      "There are no rows to import. Give a .csv, .tsv, .xlsx or openfootball .json file with rows below its header, or a folder of them.";
    throw new ImportRefused(paths.map((file) => ({ file, message })));
  }
  return sheets;
}

/** Publishes everything at the paths in one transaction, or throws `ImportRefused` and publishes nothing. */
export async function importPaths(
  db: Database,
  paths: string[],
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const problems = new Problems();
  checkFlags(options, problems);
  problems.refuseOnError();
  const sheets = await readSheets(paths, options, problems);

  return db.transaction(async (tx) => {
    options.onProgress?.({ step: "Waiting for other imports" });
    await takeTurn(tx);

    options.onProgress?.({ step: "Resolving names" });
    const drafts = openDrafts(tx);
    const context = { tx, drafts, sheets, options, problems };
    const successors = await resolveSheets(context);
    problems.refuseOnError();

    const differences = compareDrafts(drafts);
    const summary = summarize(context, differences, successors);
    if (summary.hasChanges && !options.dryRun) {
      options.onProgress?.({ step: "Publishing" });
      const changes = collectChanges(differences, drafts);
      await publish(tx, { differences, successors, changes });
    }
    return summary;
  });
}
