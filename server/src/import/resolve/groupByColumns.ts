/**
 * Rows that agree in these columns. A row mostly agrees with the one above, and
 * testing that first saves building a key for each of a sheet's many rows.
 */
export function groupByColumns<Row>(
  rows: readonly Row[],
  columns: readonly (keyof NoInfer<Row>)[],
): [Row, ...Row[]][] {
  const groups = new Map<string, [Row, ...Row[]]>();
  let group: [Row, ...Row[]] | undefined;
  for (const row of rows) {
    const above = group?.[0];
    if (above && columns.every((column) => row[column] === above[column])) {
      group?.push(row);
      continue;
    }
    const key = JSON.stringify(columns.map((column) => row[column]));
    group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, (group = [row]));
  }
  return [...groups.values()];
}
