import { expect, test } from "vitest";
import { foldedWords, foldName } from "../../src/names/fold";

test.each([
  ["Ødegaard", "odegaard"],
  ["Łukasz", "lukasz"],
  ["İlkay Gündoğan", "ilkay gundogan"],
  ["Groß", "gross"],
  ["Yıldız", "yildiz"],
  ["Đorđević", "dordevic"],
  ["Kjær", "kjaer"],
  ["N’Golo Kanté", "ngolo kante"],
  ["  Brighton & Hove-Albion ", "brighton hove albion"],
  ["Зенит", "зенит"],
])("%s folds to %s", (name, folded) => {
  expect(foldName(name)).toBe(folded);
});

test("punctuation alone has no words", () => {
  expect(foldedWords("%_ '\\\0")).toEqual([]);
});
