import { appendFile } from "node:fs/promises";
import { join } from "node:path";
import Papa from "papaparse";
import { FORMULA_START } from "../import/check/cells/cell";
import {
  COLUMNS,
  type ColumnName,
  type SheetKind,
} from "../import/check/columns";
import { MAX_SHEET_ROWS } from "../import/limits";

export type Cells<Kind extends SheetKind> = Partial<
  Record<ColumnName<Kind>, string | number | null>
>;

// Few enough that a file stays under the import's limit on bytes too.
const ROWS_PER_FILE = MAX_SHEET_ROWS / 5;
// Without it, Excel takes UTF-8 for a local encoding.
const BYTE_ORDER_MARK = "\ufeff";
const LINE_END = "\r\n";

/** Appends rows to a folder's sheets. A long one goes on in lineups2.csv, lineups3.csv and so on. */
export class SheetWriter {
  readonly rowCounts: Partial<Record<SheetKind, number>> = {};
  private readonly parts = new Map<
    SheetKind,
    { number: number; rows: number }
  >();

  constructor(private readonly folder: string) {}

  /** The rows of one call stay in one file, as a match's events and lineups must. */
  async write<Kind extends SheetKind>(
    kind: Kind,
    rows: Cells<Kind>[],
  ): Promise<void> {
    if (rows.length === 0) return;
    const last = this.parts.get(kind) ?? { number: 1, rows: 0 };
    const part =
      last.rows < ROWS_PER_FILE ? last : { number: last.number + 1, rows: 0 };
    const isNew = part.rows === 0;
    const text = Papa.unparse(rows, {
      columns: Object.keys(COLUMNS[kind]).filter((name) => name !== "remove"),
      header: isNew,
      newline: LINE_END,
      escapeFormulae: FORMULA_START,
    });
    await appendFile(
      join(this.folder, `${kind}${part.number > 1 ? part.number : ""}.csv`),
      `${isNew ? BYTE_ORDER_MARK : ""}${text}${LINE_END}`,
    );
    this.parts.set(kind, { ...part, rows: part.rows + rows.length });
    this.rowCounts[kind] = (this.rowCounts[kind] ?? 0) + rows.length;
  }
}
