import { foldName } from "./fold";

// Words that say what sort of body a club is, not which one.
const CLUB_FORMS = new Set(
  "ac afc as bc ca cd cf fc fk fsv rc rcd sc sd sk ssc sv tsg ud us vfb vfl".split(
    " ",
  ),
);
const SPACE_BETWEEN_INITIALS = /(?<=(?:^| )\p{L}) (?=\p{L}(?: |$))/gu;

/** A name letter for letter, but for case, accents and punctuation: "Alder F.C." is "alder fc". */
export function clubSpelling(name: string): string {
  return foldName(name).replace(SPACE_BETWEEN_INITIALS, "");
}

/** The words that tell a club from others: "1. FC Köln" has only "koln". */
export function clubWords(name: string): string[] {
  const words = clubSpelling(name).split(" ");
  const telling = words.filter(
    (word, index) =>
      !CLUB_FORMS.has(word) && word !== "and" && !(index === 0 && word === "1"),
  );
  return telling.length > 0 ? telling : words;
}

/** The same for every spelling of one name. */
export function clubKey(name: string): string {
  return clubWords(name).join(" ");
}

function isPartOf(part: string, whole: string): boolean {
  const words = clubSpelling(whole).split(" ");
  return clubWords(part).every((word) => words.includes(word));
}

/** Whether one name's words are all in the other, as with "Leeds" and "Leeds United". */
export function resembles(a: string, b: string): boolean {
  return isPartOf(a, b) || isPartOf(b, a);
}
