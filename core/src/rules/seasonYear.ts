const YEAR_OR_SPAN = /\b((?:18|19|20)\d\d)(\/\d\d)?/;

/**
 * The year in which a season ends, by its label: 2025 for both "2024/25" and
 * "2025", so that a summer cup is no later than the league season before it.
 */
export function closingYear(label: string): number | null {
  const [, year, span] = YEAR_OR_SPAN.exec(label) ?? [];
  if (year === undefined) return null;
  return Number(year) + (span === undefined ? 0 : 1);
}
