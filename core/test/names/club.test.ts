import { clubKey, resembles } from "@centrespot/core/names/club";
import { expect, it } from "vitest";

it.each([
  ["AFC Bournemouth", "bournemouth"],
  ["Arsenal F.C.", "ARSENAL"],
  ["1. FC Köln", "Koln"],
  ["Brighton & Hove Albion FC", "Brighton and Hove Albion"],
  ["AS Saint-Étienne", "Saint Etienne"],
])("%s is %s", (a, b) => expect(clubKey(a)).toBe(clubKey(b)));

it.each([
  ["Dundee FC", "Dundee United"],
  ["FC Barcelona", "FC Barcelona B"],
  ["AFC", "FC"],
])("%s is not %s", (a, b) => expect(clubKey(a)).not.toBe(clubKey(b)));

it("finds a name's words in another, either way round", () => {
  expect(resembles("Bayer Leverkusen", "Bayer 04 Leverkusen")).toBe(true);
  expect(resembles("Deportivo Alavés", "CD Alavés")).toBe(true);
  expect(resembles("Manchester City", "Manchester United")).toBe(false);
});
