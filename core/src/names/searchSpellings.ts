import { APOSTROPHE, foldName } from "./fold";

// How these letters are written where a keyboard lacks them.
const DIGRAPHS: Record<string, string> = {
  ä: "ae",
  ö: "oe",
  ü: "ue",
  ø: "oe",
  å: "aa",
  đ: "dj",
};

function withDigraphs(name: string): string {
  return name
    .normalize("NFC")
    .toLowerCase()
    .replace(/\P{ASCII}/gu, (letter) => DIGRAPHS[letter] ?? letter);
}

/**
 * Every folded spelling that a fan might type for a name: "muller" and
 * "mueller", "ngolo" and "n golo", "a c milan" and "ac milan".
 */
export function searchSpellings(name: string): string[] {
  const variants = new Set([
    name,
    withDigraphs(name),
    name.replace(APOSTROPHE, " "),
    name.replace(/[.-]/g, ""),
  ]);
  return [...new Set([...variants].map(foldName))].filter(Boolean);
}
