import { readFile, stat } from "node:fs/promises";
import { extname } from "node:path";
import { MAX_FILE_BYTES, MAX_SHEET_ROWS, MEGABYTE } from "../limits";
import type { Problems } from "../problems";
import { readDelimited } from "./delimited";
import { explainFileFault, type SourceFile } from "./findFiles";
import { UnreadableFile, type Grid } from "./grid";
import { readOpenfootball } from "./openfootball/readOpenfootball";
import { readWorkbook } from "./workbook";

type Reader = (
  file: string,
  bytes: Uint8Array,
  problems: Problems,
) => Grid[] | Promise<Grid[]>;

const READERS: Record<string, Reader> = {
  ".csv": readDelimited,
  ".tsv": readDelimited,
  ".xlsx": readWorkbook,
  ".json": readOpenfootball,
};
const OTHER_SPREADSHEET = /\.(xls[bm]?|ods|numbers)$/i;

async function readWithinLimits(
  file: string,
  problems: Problems,
): Promise<Grid[]> {
  const read = READERS[extname(file).toLowerCase()];
  if (!read) return [];
  if ((await stat(file)).size > MAX_FILE_BYTES) {
    throw new UnreadableFile(
      `The file is larger than the limit of ${MAX_FILE_BYTES / MEGABYTE} MB. Split it into several.`,
    );
  }
  const grids = await read(file, await readFile(file), problems);
  if (grids.some(({ cells }) => cells.length > MAX_SHEET_ROWS)) {
    throw new UnreadableFile(
      `A sheet has more than the limit of ${MAX_SHEET_ROWS.toLocaleString("en")} rows. Split it into several.`,
    );
  }
  return grids;
}

/** A folder may hold other things, such as a README or crests. They give no grid and no error. */
export async function readGrids(
  source: SourceFile,
  problems: Problems,
): Promise<Grid[]> {
  try {
    const grids = await readWithinLimits(source.file, problems);
    const meantAsSheet = source.named || OTHER_SPREADSHEET.test(source.file);
    if (grids.length > 0 || !meantAsSheet) return grids;
    problems.error(
      source,
      'This is not a .csv, .tsv or .xlsx file, nor openfootball JSON with a list of "matches". Save it as CSV UTF-8 or as .xlsx.',
    );
  } catch (error) {
    problems.error(
      source,
      error instanceof UnreadableFile ? error.message : explainFileFault(error),
    );
  }
  return [];
}
