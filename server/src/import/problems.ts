import { compareText, groupBy } from "@centrespot/core/rules/collections";

export interface Place {
  /** With the tab, for a workbook. */
  file: string;
  /** As a spreadsheet numbers it; in JSON, the match's place in the list. */
  row?: number;
}

export interface Problem extends Place {
  column?: string;
  /** What is wrong, with the value and the fix. */
  message: string;
}

const LISTED_REPEATS = 10;

export function describeRow({ file, row }: Place): string {
  return `${/\.json$/i.test(file) ? "match" : "row"} ${row}`;
}

function describeProblem([first, ...repeats]: [Problem, ...Problem[]]): string {
  const place = [first.file];
  if (first.row !== undefined) place.push(describeRow(first));
  if (first.column) place.push(`column ${first.column}`);
  const line = `${place.join(", ")}: ${first.message}`;
  if (repeats.length === 0) return line;
  const rows = repeats.slice(0, LISTED_REPEATS).map(({ row }) => row);
  const unlisted = repeats.length - rows.length;
  return `${line}\n  The same at ${rows.join(", ")}${unlisted > 0 ? ` and ${unlisted} more` : ""}.`;
}

/** In the order of the files, with a problem that many rows share said once. */
export function describeProblems(problems: readonly Problem[]): string {
  const ordered = problems.toSorted(
    (a, b) => compareText(a.file, b.file) || (a.row ?? 0) - (b.row ?? 0),
  );
  const alike = groupBy(ordered, ({ file, column, message }) =>
    [file, column, message].join("\n"),
  );
  return [...alike.values()].map(describeProblem).join("\n");
}

/** Nothing was published. */
export class ImportRefused extends Error {
  constructor(readonly problems: readonly Problem[]) {
    const count =
      problems.length === 1 ? "1 problem" : `${problems.length} problems`;
    super(
      `${describeProblems(problems)}\n\nNothing was imported: ${count} to fix.`,
    );
  }
}

/** Collects everything that is wrong, so that one run reports it all. */
export class Problems {
  // Keyed, because several steps may trip over the same cell.
  private readonly errors = new Map<string, Problem>();
  readonly warnings: Problem[] = [];

  error({ file, row }: Place, message: string, column?: string): void {
    const problem = { file, row, column, message };
    this.errors.set(JSON.stringify(problem), problem);
  }

  warn({ file, row }: Place, message: string, column?: string): void {
    this.warnings.push({ file, row, column, message });
  }

  refuseOnError(): void {
    if (this.errors.size > 0)
      throw new ImportRefused([...this.errors.values()]);
  }
}
