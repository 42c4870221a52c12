import { clubWords } from "./club";

const LENGTH = 3;

/** Without years, as in "Schalke 04". */
function lettersOf(name: string): string[][] {
  const words = clubWords(name);
  const lettered = words.filter((word) => /\p{L}/u.test(word));
  return (lettered.length > 0 ? lettered : words).map((word) => [...word]);
}

/**
 * Three capitals for a club, unlike those taken where its name allows. Clubs
 * that start alike go by their next words, as MCI and MUN do.
 */
export function makeShortName(
  name: string,
  sharesStart: boolean,
  taken: ReadonlySet<string>,
): string {
  const words = lettersOf(name);
  const letters = words.flat();
  const initials = [
    ...words.slice(0, -1).flatMap((word) => word.slice(0, 1)),
    ...words.slice(-1).flat(),
  ];
  const preferred = sharesStart ? [initials, letters] : [letters, initials];
  const spare = letters
    .slice(LENGTH)
    .map((last) => [...letters.slice(0, LENGTH - 1), last]);
  const choices = [...preferred, ...spare]
    .filter((choice) => choice.length >= LENGTH)
    .map((choice) => choice.slice(0, LENGTH).join("").toUpperCase());
  return (
    choices.find((choice) => !taken.has(choice)) ??
    choices[0] ??
    letters.join("").toUpperCase()
  );
}
