import { memoize } from "../memoize";
import type { ImportOptions } from "../options";
import type { Problems } from "../problems";
import type { Grid } from "../read/grid";
import { contentOf } from "./cells/cell";
import { provenDateOrder, readsDates } from "./cells/dates";
import { checkHeader } from "./checkHeader";
import { COLUMNS, type Column } from "./columns";
import { flagFor } from "./flags";
import type { Header, HeaderColumn } from "./header";
import { readCell, type Reading } from "./readCell";
import type { RowPlace, Sheet } from "./sheet";

interface ColumnReader extends HeaderColumn {
  required: boolean;
  read: (raw: string) => Reading;
}

const LETTER = /\p{L}/u;
const TOTALS = /^\s*(grand )?totals?:?\s*$/i;

const isFilled = (cell: string) => cell.trim() !== "";

function columnReaders(
  { kind, cells }: Grid,
  header: Header,
  options: ImportOptions,
): ColumnReader[] {
  return Object.entries<Column>(COLUMNS[kind]).flatMap(([name, column]) => {
    const inFile = header.columns.find((found) => found.name === name);
    const standIn = flagFor(name);
    const fromFlag = standIn && options[standIn.option];
    if (!inFile && !fromFlag) return [];

    const { heading = name, position = Infinity } = inFile ?? {};
    const provenOrder = readsDates(column.cell)
      ? provenDateOrder(new Set(cells.map((row) => row[position] ?? "")))
      : undefined;
    const read = memoize((raw: string) =>
      readCell(
        column,
        contentOf(raw) ?? fromFlag,
        provenOrder ?? options.dateOrder,
      ),
    );
    return {
      name,
      heading,
      position,
      read,
      required: column.need === "required",
    };
  });
}

function isTotals(cells: string[]): boolean {
  const words = cells.find((cell) => LETTER.test(cell));
  return (
    TOTALS.test(words ?? "") &&
    cells.findLast((cell) => LETTER.test(cell)) === words
  );
}

// Sheets that were pasted together repeat their header.
function holdsData(cells: string[], { columns }: Header): boolean {
  return (
    cells.some(isFilled) &&
    !isTotals(cells) &&
    columns.some(({ heading, position }) => cells[position]?.trim() !== heading)
  );
}

/** Words after a closing number are a remark. Anything else may be a cell split in two. */
function checkOverflow(
  place: RowPlace,
  cells: string[],
  { width }: Header,
  problems: Problems,
): void {
  const extra = cells.slice(width).find(isFilled);
  if (extra === undefined) return;
  const stray = `"${extra}" lies past the last column`;
  if (/^[\d\s:/-]+$/.test(cells[width - 1] ?? "") && LETTER.test(extra)) {
    problems.warn(place, `${stray}, and was ignored.`);
  } else {
    problems.error(
      place,
      `${stray}. Delete it, or put quotation marks around the cell that holds a separator.`,
    );
  }
}

/** False when a required cell is unreadable. Any other row goes on, to show its other problems. */
function fillRow(
  row: RowPlace & Record<string, unknown>,
  cells: string[],
  readers: ColumnReader[],
  problems: Problems,
): boolean {
  let usable = true;
  for (const { name, heading, position, read, required } of readers) {
    const { value, fault } = read(cells[position] ?? "");
    if (value !== undefined) row[name] = value;
    if (fault === undefined) continue;
    problems.error(row, fault, heading);
    row.flawed = true;
    usable &&= !required;
  }
  return usable;
}

/** Turns a grid's text into typed rows, and reports every cell that it cannot read. */
export function checkGrid(
  grid: Grid,
  options: ImportOptions,
  problems: Problems,
): Sheet | undefined {
  const header = checkHeader(grid, options, problems);
  if (!header) return undefined;
  const { file, kind, rowNumbers, leagueHint } = grid;
  const readers = columnReaders(grid, header, options);
  // Copies of one object share its layout. Rows grown a key at a time are several times as large and slow.
  const blank = Object.fromEntries(
    ["file", "row", "flawed", ...readers.map(({ name }) => name)].map((key) => [
      key,
      undefined,
    ]),
  );
  const rows = grid.cells.flatMap((cells, index) => {
    if (index <= header.rowIndex || !holdsData(cells, header)) return [];
    const row = {
      ...blank,
      file,
      row: rowNumbers?.[index] ?? index + 1,
      flawed: false,
    };
    checkOverflow(row, cells, header, problems);
    return fillRow(row, cells, readers, problems) ? row : [];
  });
  // Each value came from its column's own reader, which is what `Row` describes.
  const typedRows = rows as Sheet["rows"];
  return {
    file,
    kind,
    rows: typedRows,
    ignoredColumns: header.unknown,
    leagueHint,
  };
}
