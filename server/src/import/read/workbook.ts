import { basename } from "node:path";
import { DateTime } from "luxon";
import readExcelFile from "read-excel-file/universal";
import { findHeader } from "../check/header";
import type { Problems } from "../problems";
import { kindNamed, UnreadableFile, type Grid } from "./grid";
import { prepareArchive } from "./workbookArchive";

// A time cell is a date on the workbook's day zero, which is in 1899 or 1904.
const LAST_EPOCH_YEAR = 1904;

function dateText(cell: Date): string {
  // Times are kept as fractions of a day, so 19:45 may come back as 19:44:59.999.
  const seconds = Math.round(cell.getTime() / 1000);
  const date = DateTime.fromSeconds(seconds, { zone: "utc", locale: "en" });
  if (date.year > LAST_EPOCH_YEAR) return date.toFormat("yyyy-MM-dd HH:mm:ss");
  // A duration typed as 4:32 is kept as hours and minutes. It goes back as typed.
  return date.toFormat(date.hour > 0 && date.second === 0 ? "H:mm" : "H:mm:ss");
}

function cellText(cell: string | number | boolean | Date | null): string {
  return cell instanceof Date ? dateText(cell) : String(cell ?? "");
}

async function openTabs(bytes: Uint8Array) {
  try {
    return await readExcelFile(prepareArchive(bytes));
  } catch (error) {
    if (error instanceof UnreadableFile) throw error;
    throw new UnreadableFile(
      "The file is not a whole .xlsx workbook: it is empty, cut off, locked with a password or in another format. Save it again as .xlsx.",
    );
  }
}

export async function readWorkbook(
  file: string,
  bytes: Uint8Array,
  problems: Problems,
): Promise<Grid[]> {
  const grids = (await openTabs(bytes)).flatMap(({ sheet: tab, data }) => {
    if (data.length === 0) return [];
    const grid: Grid = {
      file: `${file} [${tab}]`,
      kind: kindNamed(tab) ?? kindNamed(basename(file)) ?? "matches",
      cells: data.map((row) => row.map(cellText)),
    };
    if (kindNamed(tab) || findHeader(grid.kind, grid.cells)) return grid;
    problems.warn(grid, "The tab has no header row, so it was left out.");
    return [];
  });
  if (grids.length > 0) return grids;
  throw new UnreadableFile(
    "No tab of the workbook has a header row. Put the column names above the rows.",
  );
}
