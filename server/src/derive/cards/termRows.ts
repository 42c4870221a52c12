import { searchSpellings } from "@centrespot/core/names/searchSpellings";
import type { TermsTable } from "../../db/schema/search";

// Far above any real name, and within what one index entry can hold.
const TERM_MAX_LENGTH = 120;
const WORDS_MAX_LENGTH = 700;

export function termRows(
  id: string,
  names: readonly string[],
  prominence: number,
): TermsTable["$inferSelect"][] {
  const spellings = [...new Set(names.flatMap(searchSpellings))];
  const words = [...new Set(spellings.flatMap((name) => name.split(" ")))];
  const allWords = ` ${words.join(" ")}`.slice(0, WORDS_MAX_LENGTH);
  const rowOf = (term: string, wholeName: boolean) => ({
    id,
    term: term.slice(0, TERM_MAX_LENGTH),
    wholeName,
    words: wholeName ? null : allWords,
    prominence,
  });
  return [
    ...spellings.map((name) => rowOf(name, true)),
    ...words.map((word) => rowOf(word, false)),
  ];
}
