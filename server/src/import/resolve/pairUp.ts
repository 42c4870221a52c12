import { groupBy } from "@centrespot/core/rules/collections";

export type Likeness<Row, Item> = (row: Row, item: Item) => boolean;

export interface Pair<Row, Item> {
  row: Row;
  /** Undefined when the row is new, or unclear. */
  item?: Item;
  /** The row fits a record, but so does another row, or it fits several. */
  unclear: boolean;
}

/**
 * Finds the record that each row means, where no one column settles it. The
 * likenesses go from the surest down, and each pairs only where it leaves no doubt.
 */
export function pairUp<Row, Item>(
  rows: readonly Row[],
  items: readonly Item[],
  likenesses: readonly Likeness<NoInfer<Row>, NoInfer<Item>>[],
): Pair<Row, Item>[] {
  const paired = new Map<Row, Item>();
  const free = new Set(items);
  const unclear = new Set<Row>();
  for (const alike of likenesses) {
    const open = rows.filter((row) => !paired.has(row));
    const offered = [...free];
    for (const row of open) {
      const [item, another] = offered.filter((each) => alike(row, each));
      if (!item) continue;
      if (
        another ||
        open.some((rival) => rival !== row && alike(rival, item))
      ) {
        unclear.add(row);
      } else {
        paired.set(row, item);
        free.delete(item);
      }
    }
  }
  return rows.map((row) => {
    const item = paired.get(row);
    return { row, item, unclear: !item && free.size > 0 && unclear.has(row) };
  });
}

/** Like `pairUp`, where a row can mean only a record with the same key. */
export function pairWithin<Row, Item>(
  keyOf: (either: NoInfer<Row | Item>) => string,
  rows: readonly Row[],
  items: readonly Item[],
  likenesses: readonly Likeness<NoInfer<Row>, NoInfer<Item>>[],
): Pair<Row, Item>[] {
  const itemsByKey = groupBy<Item, string>(items, keyOf);
  return [...groupBy<Row, string>(rows, keyOf)].flatMap(([key, alike]) =>
    pairUp(alike, itemsByKey.get(key) ?? [], likenesses),
  );
}
