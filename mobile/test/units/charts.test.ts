import { colord } from "colord";
import { BLACK, NEUTRAL_KITS, PALETTES, WHITE } from "constants/theme";
import { chartColors, kitColors, textColorOn } from "utils/colors";
import { playerMetrics } from "utils/playerMetrics";
import { axisTicks, describeCourse } from "utils/positions";
import { teamMetrics } from "utils/teamMetrics";

const byLabel = (metrics) =>
  Object.fromEntries(metrics.map((metric) => [metric.label, metric]));

describe("two teams' bars", () => {
  const figures = (each: number) => ({
    played: each,
    won: each,
    drawn: each,
    lost: each,
    goalsFor: each,
    goalsAgainst: each,
    points: each,
  });
  const compare = (left, right = {}) =>
    byLabel(
      teamMetrics({
        left: { ...figures(0), ...left },
        right: { ...figures(0), ...right },
      }),
    );

  test("halves round up: 61 points in 40 is 1.53, and 23 wins in 40 is 58%", () => {
    const bars = compare({ played: 40, points: 61, won: 23 });
    expect(bars["Points per game"].texts.left).toBe("1.53");
    expect(bars["Win %"].texts.left).toBe("58%");
  });

  test("two wins less a deduction of four is 1.00 a game", () => {
    const bars = compare({ played: 2, won: 2, points: 2 });
    expect(bars["Points per game"].texts.left).toBe("1.00");
  });

  test("with no match played, the rates are 0", () => {
    const bars = compare({ points: -3 });
    expect(bars["Points per game"].texts.left).toBe("0");
    expect(bars["Win %"].texts.left).toBe("0%");
  });

  test("0 against 0 is two empty bars, and neither is better", () => {
    expect(compare({}).Wins).toMatchObject({
      shares: { left: 0, right: 0 },
      betterSide: null,
    });
  });

  test("the larger value fills its half, and the other is in proportion", () => {
    const { shares } = compare({ won: 2 }, { won: 8 }).Wins;
    expect(shares).toEqual({ left: 0.25, right: 1 });
  });

  test("points below zero are written, and draw an empty bar", () => {
    const bars = compare({ played: 2, points: -3 }, { played: 2, points: 1 });
    expect(bars["Points per game"]).toMatchObject({
      texts: { left: "-1.50" },
      shares: { left: 0, right: 1 },
    });
  });

  test.each([
    ["Matches", null],
    ["Wins", "left"],
    ["Draws", null],
    ["Losses", "right"],
    ["Goals for", "left"],
    ["Goals against", "right"],
  ])("when Left has more %s, the better side is %s", (label, side) => {
    expect(compare(figures(2), figures(1))[label].betterSide).toBe(side);
  });
});

describe("two players' bars per 90 minutes", () => {
  const starter = { appearances: 10, goals: 6, minutes: 900 };
  const against = (right) =>
    byLabel(playerMetrics({ left: starter, right }, "perNinety"));

  test("can favour the player with the lower total", () => {
    expect(against({ goals: 2, minutes: 120 })["Goals per 90"]).toMatchObject({
      texts: { left: "0.60", right: "1.50" },
      betterSide: "right",
    });
  });

  test("keep appearances and minutes as totals", () => {
    const bars = against(starter);
    expect(bars.Appearances.texts.left).toBe("10");
    expect(bars.Minutes.texts.left).toBe("900");
  });

  test.each([
    { goals: 1, minutes: 0 },
    { goals: 1, minutes: null },
    { goals: null, minutes: 90 },
  ])("give %j a dash, and name no better side", (season) => {
    expect(against(season)["Goals per 90"]).toMatchObject({
      texts: { right: "–" },
      betterSide: null,
    });
  });
});

describe("position by matchday", () => {
  const team = { name: "Alder" };

  test.each([
    [4, [1, 2, 3, 4]],
    [20, [1, 5, 10, 15, 20]],
    [21, [1, 5, 10, 15, 21]],
    [38, [1, 10, 20, 30, 38]],
  ])("an axis to %i is marked at %j", (last, ticks) => {
    expect(axisTicks(last)).toEqual(ticks);
  });

  test("a course is read out from the team's first match", () => {
    expect(describeCourse({ team, positions: [null, 12, 2, 3] })).toBe(
      "Alder: 3rd after matchday 4, highest 2nd, lowest 12th.",
    );
  });

  test("a team outside the table has none", () => {
    expect(describeCourse({ team, positions: [] })).toBe(
      "Alder has no league position.",
    );
  });
});

describe("colours", () => {
  const [RED, BLUE] = ["#c8102e", "#034694"];
  const kits = (left, right) => ({
    left: { color: left },
    right: { color: right },
  });

  test("two distinct kits keep their own", () => {
    expect(kitColors(kits(RED, BLUE))).toEqual({ left: RED, right: BLUE });
  });

  test.each([
    ["clashes", "#d00027"],
    ["is missing", null],
  ])("both are neutral when one kit %s", (_, other) => {
    expect(kitColors(kits(RED, other))).toEqual(NEUTRAL_KITS);
  });

  test.each([
    ["light", WHITE],
    ["light", "#fde100"],
    ["dark", BLACK],
    ["dark", BLUE],
  ])("a bar stands out on the %s page, in a kit of %s too", (scheme, kit) => {
    const palette = PALETTES[scheme];
    const { left } = chartColors(kits(kit, RED), palette);
    expect(colord(left).contrast(palette.page)).toBeGreaterThanOrEqual(3);
  });

  test("text is black on a light kit, and white on a dark one", () => {
    expect(textColorOn("#fde100")).toBe(BLACK);
    expect(textColorOn(BLUE)).toBe(WHITE);
  });
});
