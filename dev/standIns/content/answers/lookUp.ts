import { SEARCH_RESULT_LIMIT } from "@centrespot/core/limits";
import { foldedWords } from "@centrespot/core/names/fold";
import { matchesAllPrefixes } from "@centrespot/core/names/matchesAllPrefixes";
import { searchSpellings } from "@centrespot/core/names/searchSpellings";

export class NotFound extends Error {}

export function byId<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
): Item {
  const found = items.find((item) => item.id === id);
  if (!found) throw new NotFound(`Nothing has the id "${id}".`);
  return found;
}

export function searchByName<Item extends { name: string; shortName?: string }>(
  items: readonly Item[],
  query = "",
  limit = SEARCH_RESULT_LIMIT,
): Item[] {
  const prefixes = foldedWords(query);
  if (prefixes.length === 0) return [];
  return items
    .filter(({ name, shortName = "" }) => {
      const words = searchSpellings(`${name} ${shortName}`).flatMap(
        foldedWords,
      );
      return matchesAllPrefixes(words, prefixes);
    })
    .slice(0, limit);
}
