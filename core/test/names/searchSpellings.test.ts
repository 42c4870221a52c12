import { expect, test } from "vitest";
import { searchSpellings } from "../../src/names/searchSpellings";

test.each([
  ["Arsenal", ["arsenal"]],
  ["MÜLLER", ["muller", "mueller"]],
  ["Müller".normalize("NFD"), ["muller", "mueller"]],
  ["N'Golo", ["ngolo", "n golo"]],
  ["A.C. Milan", ["a c milan", "ac milan"]],
  ["???", []],
])("%s can be typed as %j", (name, spellings) => {
  expect(searchSpellings(name)).toEqual(spellings);
});
