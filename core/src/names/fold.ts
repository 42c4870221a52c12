import { sortedBy } from "../rules/collections";

// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_SPELLINGS: Record<string, string> = {
  ø: "o",
  ł: "l",
  ß: "ss",
  ı: "i",
  đ: "d",
  ð: "d",
  þ: "th",
  æ: "ae",
  œ: "oe",
  ħ: "h",
  ə: "a",
};
const SPECIAL_LETTER = new RegExp(
  `[${Object.keys(PLAIN_SPELLINGS).join("")}]`,
  "g",
);

export const APOSTROPHE = /['‘’ʻʼ`´]/g;

/** A name without case, accents or punctuation: "N'Golo Kanté" is "ngolo kante". */
export function foldName(name: string): string {
  return name
    .replace(APOSTROPHE, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(SPECIAL_LETTER, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

export function foldedWords(name: string): string[] {
  return foldName(name).split(" ").filter(Boolean);
}

/** Alphabetical order that ignores case and accents: Évian comes before Zwolle. */
export function sortByName<Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string,
): Item[] {
  return sortedBy(items, (item) => foldName(nameOf(item)));
}
