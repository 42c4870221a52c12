import { compareText, groupBy } from "@centrespot/core/rules/collections";

/** The first of the lists that has anything in it. */
export function firstFound<Item>(...lists: Item[][]): Item[] {
  return lists.find((list) => list.length > 0) ?? [];
}

/** The spelling that is used most, so that one slip does not name a record. */
export function commonest(spellings: readonly string[]): string {
  const [best] = [...groupBy(spellings, (text) => text)].sort(
    ([a, usesOfA], [b, usesOfB]) =>
      usesOfB.length - usesOfA.length || compareText(a, b),
  );
  return best?.[0] ?? "";
}
