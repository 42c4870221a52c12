import { describeProblems } from "./problems";
import type { ImportSummary } from "./summary";

const OUTCOMES = ["added", "changed", "unchanged", "removed"] as const;
const COLUMN_WIDTH = 12;

function countsTable({ counts }: ImportSummary): string {
  const line = (title: string, cells: readonly (string | number)[]) =>
    title.padEnd(COLUMN_WIDTH) +
    cells.map((cell) => String(cell).padStart(COLUMN_WIDTH)).join("");
  const lines = Object.entries(counts).flatMap(([kind, count]) => {
    const cells = OUTCOMES.map((outcome) => count[outcome]);
    return cells.some(Boolean) ? line(kind, cells) : [];
  });
  return lines.length > 0 ? [line("", OUTCOMES), ...lines].join("\n") : "";
}

function list(title: string, items: readonly string[]): string {
  return items.length > 0 ? `${title}: ${items.join(", ")}` : "";
}

function verdict({ hasChanges }: ImportSummary, dryRun: boolean): string {
  if (dryRun) return "Dry run: nothing was written.";
  return hasChanges ? "Published." : "Nothing changed.";
}

export function describeSummary(
  summary: ImportSummary,
  dryRun = false,
): string {
  const { warnings, ignoredColumns } = summary;
  return [
    list("New leagues", summary.newLeagues),
    list("New seasons", summary.newSeasons),
    list("New clubs", summary.newTeams),
    list("Merged clubs", summary.mergedTeams),
    ...ignoredColumns.map(({ file, columns }) =>
      list(`Ignored columns in ${file}`, columns),
    ),
    warnings.length > 0 && `Warnings:\n${describeProblems(warnings)}`,
    countsTable(summary),
    verdict(summary, dryRun),
  ]
    .filter(Boolean)
    .join("\n\n");
}
