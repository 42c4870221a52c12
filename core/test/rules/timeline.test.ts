import { expect, test } from "vitest";
import { buildTimeline } from "../../src/rules/timeline";

const match = {
  homeTeamId: "Alder",
  homeScore: 2,
  awayScore: 1,
  htHome: 1,
  htAway: 1,
};
const events = [
  { minute: 47, extra: null, type: "goal", teamId: "Alder" },
  { minute: 45, extra: 3, type: "penalty", teamId: "Alder" },
  { minute: 45, extra: null, type: "own_goal", teamId: "Alder" },
  { minute: 46, extra: null, type: "yellow", teamId: "Birch" },
];
const runningScore = (changes) =>
  buildTimeline({ ...match, ...changes }, events).flatMap(
    ({ scoreAfter }) => scoreAfter ?? [],
  );

test("added time comes before the next minute", () => {
  const times = buildTimeline(match, events).map(({ minute, extra }) => [
    minute,
    extra,
  ]);
  expect(times).toEqual([
    [45, null],
    [45, 3],
    [46, null],
    [47, null],
  ]);
});

test("an own goal scores for the other side", () => {
  expect(runningScore({})).toEqual(["0-1", "1-1", "2-1"]);
});

test("an unknown half-time score contradicts nothing", () => {
  expect(runningScore({ htHome: null, htAway: null })).toHaveLength(3);
});

test.each([{ homeScore: 3 }, { htHome: 0 }])(
  "events that contradict %o give no running score",
  (changes) => {
    expect(runningScore(changes)).toEqual([]);
  },
);
