import { expect, test } from "vitest";
import { tallyMeetings } from "../../src/rules/headToHead";
import { match } from "./seasonOf";

test("meetings are counted from the side asked for, at either ground", () => {
  const meetings = [
    "Alder 2-0 Birch",
    "Birch 0-1 Alder",
    "Birch 1-1 Alder",
  ].map((line) => match(line));
  expect(tallyMeetings("Alder", meetings)).toEqual({ W: 2, D: 1, L: 0 });
  expect(tallyMeetings("Birch", meetings)).toEqual({ W: 0, D: 1, L: 2 });
});
