import { expect, test } from "vitest";
import { closingYear } from "../../src/rules/seasonYear";

test.each([
  ["2024/25", 2025],
  ["1999/00", 2000],
  ["2025", 2025],
  ["Apertura 2024", 2024],
  ["Season 12", null],
])("%s closes in %s", (label, year) => {
  expect(closingYear(label)).toBe(year);
});
