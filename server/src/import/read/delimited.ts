import { basename } from "node:path";
import Papa from "papaparse";
import type { SheetKind } from "../check/columns";
import { findHeader } from "../check/header";
import { MAX_ROWS_ABOVE_HEADER, MAX_SHEET_ROWS } from "../limits";
import { decodeText } from "./decodeText";
import { kindNamed, UnreadableFile, type Grid } from "./grid";

const SEPARATORS = [",", ";", "\t", "|"];

// Papa's own guess goes by the shape of the first rows, which a title upsets.
function separatorOf(text: string, kind: SheetKind): string {
  const top = text.split("\n", MAX_ROWS_ABOVE_HEADER + 1).join("\n");
  const trials = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(top, { delimiter });
    return { delimiter, found: findHeader(kind, data)?.columns.length ?? 0 };
  });
  return trials.reduce((best, next) => (next.found > best.found ? next : best))
    .delimiter;
}

// A quote opens a cell only as its first character, but people type `a, "b, c"`.
function closeUpQuotes(text: string, separator: string): string {
  const quotedCell = new RegExp(`(^|[${separator}]) *((?:"[^"]*")+) *`, "gm");
  return text.includes('"') ? text.replace(quotedCell, "$1$2") : text;
}

/** Whether the last row is the only short one below the header. */
function endsShort(rows: readonly string[][]): boolean {
  const widths = rows
    .filter((row) => row.join().trim())
    .map((row) => row.length);
  const widest = widths.reduce((a, b) => Math.max(a, b), 0);
  const table = widths.slice(widths.indexOf(widest));
  return table.findIndex((width) => width < widest) === table.length - 1;
}

export function readDelimited(file: string, bytes: Uint8Array): Grid[] {
  const kind = kindNamed(basename(file)) ?? "matches";
  const text = decodeText(bytes).replace(/\r\n?/g, "\n");
  const delimiter = separatorOf(text, kind);
  const { data, errors } = Papa.parse<string[]>(
    closeUpQuotes(text, delimiter),
    { delimiter, newline: "\n", preview: MAX_SHEET_ROWS + 2 },
  );
  if (errors[0]) {
    throw new UnreadableFile(
      `A quoted cell in row ${(errors[0].row ?? 0) + 1} is not closed. Mend its quotation marks or, if the file was cut off, save it again.`,
    );
  }
  if (text.endsWith("\n")) {
    data.pop();
  } else if (endsShort(data)) {
    throw new UnreadableFile(
      `The file stops in the middle of row ${data.length}, so it looks cut off. Save it again or, if that row is whole, add a line break after it.`,
    );
  }
  return [{ file, kind, cells: data }];
}
