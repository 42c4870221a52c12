/** The record with the fields that a row gives. Absence, which is undefined, changes nothing. */
export function overlay<Item extends object>(
  item: Item,
  fields: Partial<NoInfer<Item>>,
): Item {
  const given = Object.entries(fields).filter(
    ([, value]) => value !== undefined,
  );
  return { ...item, ...Object.fromEntries(given) };
}

/** Whether both values are known, and differ. */
export function conflict<Value>(a?: Value | null, b?: Value | null): boolean {
  return a != null && b != null && a !== b;
}

/** Whether both values are known, and are the same. */
export function agree<Value>(a?: Value | null, b?: Value | null): boolean {
  return a != null && a === b;
}
