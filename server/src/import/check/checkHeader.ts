import { groupBy } from "@centrespot/core/rules/collections";
import type { ImportOptions } from "../options";
import type { Problems } from "../problems";
import type { Grid } from "../read/grid";
import { COLUMNS, type Column, type SheetKind } from "./columns";
import { flagFor } from "./flags";
import { findHeader, type Header } from "./header";

const WHOLE_SCORE_HEADING = /^(score|result|ft|full.?time)$/i;

function requiredColumns(kind: SheetKind): string[] {
  return Object.entries<Column>(COLUMNS[kind])
    .filter(([, { need }]) => need === "required")
    .map(([name]) => name);
}

function* faultsOf(
  header: Header,
  kind: SheetKind,
  options: ImportOptions,
): Generator<[column: string, message: string]> {
  const present = groupBy(header.columns, ({ name }) => name);
  for (const [name, [first, second]] of present) {
    if (!second) continue;
    yield [
      name,
      `"${first.heading}" and "${second.heading}" are the same column. Keep one.`,
    ];
  }
  for (const name of requiredColumns(kind)) {
    const standIn = flagFor(name);
    if (present.has(name) || (standIn && options[standIn.option])) continue;
    yield [
      name,
      `The column is missing, and a ${kind} sheet needs it. Add it${standIn ? `, or pass ${standIn.flag}` : ""}.`,
    ];
  }
  // Ignoring it would publish every result as a fixture.
  const wholeScore = header.unknown.find((heading) =>
    WHOLE_SCORE_HEADING.test(heading),
  );
  if (kind === "matches" && wholeScore && !present.has("home_score")) {
    yield [
      wholeScore,
      "A score takes two columns. Split it into home_score and away_score.",
    ];
  }
}

/** The grid's header, unless its rows cannot be read by it. */
export function checkHeader(
  { file, kind, cells, rowNumbers }: Grid,
  options: ImportOptions,
  problems: Problems,
): Header | undefined {
  const header = findHeader(kind, cells);
  if (!header) {
    problems.error(
      { file },
      `There is no header row. By its name this is a ${kind} sheet, which needs the columns ${requiredColumns(kind).join(", ")}.`,
    );
    return undefined;
  }
  const faults = [...faultsOf(header, kind, options)];
  for (const [column, message] of faults) {
    problems.error(
      { file, row: rowNumbers ? undefined : header.rowIndex + 1 },
      message,
      column,
    );
  }
  return faults.length === 0 ? header : undefined;
}
