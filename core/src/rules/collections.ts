/** Groups keep the items' order. Node 20 and Hermes lack `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<Item>(
  items: readonly Item[],
  amountOf: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

/** The same order in every locale. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

export function sortedBy<Item>(
  items: Iterable<Item>,
  textOf: (item: Item) => string,
): Item[] {
  return [...items]
    .map((item) => ({ item, text: textOf(item) }))
    .sort((a, b) => compareText(a.text, b.text))
    .map(({ item }) => item);
}
