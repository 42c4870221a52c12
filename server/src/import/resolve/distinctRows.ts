import { isDeepStrictEqual } from "node:util";
import { groupBy } from "@centrespot/core/rules/collections";
import type { RowPlace } from "../check/sheet";
import { describeRow, type Problems } from "../problems";

// Where a row is, and the names that only lead to its record, which may be spelled in several ways.
const NOT_CONTENT = new Set([
  "file",
  "row",
  "flawed",
  "league",
  "home",
  "away",
]);

function differingColumns(a: object, b: object): string[] {
  const others = new Map(Object.entries(b));
  return Object.entries(a)
    .filter(([column, value]) => !isDeepStrictEqual(value, others.get(column)))
    .map(([column]) => column)
    .filter((column) => !NOT_CONTENT.has(column));
}

/** A second row for one record: a warning if it says the same, and an error if not. */
export function reportRepeat(
  first: RowPlace,
  repeat: RowPlace,
  problems: Problems,
  fix = "Keep one of them.",
): void {
  const [column] = differingColumns(first, repeat);
  const earlier = describeRow(first);
  if (column === undefined) {
    problems.warn(repeat, `This repeats ${earlier}, and counts once.`);
  } else {
    problems.error(
      repeat,
      `This is the same record as ${earlier}, with a different value. ${fix}`,
      column,
    );
  }
}

/** The first of a file's rows for each record. */
export function distinctRows<Row extends RowPlace>(
  rows: readonly Row[],
  recordOf: (row: Row) => (string | number | null | undefined)[],
  problems: Problems,
  fix?: string,
): Row[] {
  const byRecord = groupBy(rows, (row) => recordOf(row).join("\n"));
  return [...byRecord.values()].map(([first, ...repeats]) => {
    for (const repeat of repeats) reportRepeat(first, repeat, problems, fix);
    return first;
  });
}
