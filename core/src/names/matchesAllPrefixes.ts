/** Whether each of `prefixes` starts at least one of `words`. True when `prefixes` is empty. */
export function matchesAllPrefixes(
  words: readonly string[],
  prefixes: readonly string[],
): boolean {
  return prefixes.every((prefix) =>
    words.some((word) => word.startsWith(prefix)),
  );
}
