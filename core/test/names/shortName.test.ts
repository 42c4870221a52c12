import { makeShortName } from "@centrespot/core/names/shortName";
import { expect, it } from "vitest";

it.each([
  ["AFC Bournemouth", false, "BOU"],
  ["1899 Hoffenheim", false, "HOF"],
  ["Évian", false, "EVI"],
  ["AZ", false, "AZ"],
  ["Manchester City FC", true, "MCI"],
  ["Manchester United", true, "MUN"],
  ["West Ham United", true, "WHU"],
])("shortens %s", (name, sharesFirstWord, shortName) => {
  expect(makeShortName(name, sharesFirstWord, new Set())).toBe(shortName);
});

it("passes over short names that are taken", () => {
  expect(makeShortName("Burton Albion", false, new Set(["BUR"]))).toBe("BAL");
  expect(makeShortName("Burnley", false, new Set(["BUR"]))).toBe("BUN");
});
