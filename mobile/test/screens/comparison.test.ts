import { notificationAsync } from "expo-haptics";
import { within } from "expo-router/testing-library";
import { Share } from "react-native";
import { launch, relaunch, service } from "../support/app";
import { MINUTE } from "../support/clock";
import { fill, swipeAway, tap, wait } from "../support/gestures";
import {
  button,
  heading,
  labelled,
  labels,
  pairedBars,
  savedComparisons,
  text,
  texts,
  UNREACHABLE,
} from "../support/queries";
import { CHART, renameTo, saveAs } from "../support/steps";

const ACROSS_LEAGUES = "/compare/t_rma/t_fcb";

const formOf = (team: string) =>
  within(labelled(`${team} form`))
    .getAllByText(/^[WDL]$/)
    .map(({ children }) => children)
    .join("");
const headToHead = () => labels("img", /wins: |^Drawn: /);
const chances = () => labels("img", /(win|^Draw): \d+%$/);

describe("the chart", () => {
  test("has the eight paired bars, each naming the better side where there is one", async () => {
    await launch(CHART);
    expect(pairedBars()).toEqual([
      "Matches: Real Madrid 6, Barcelona 6",
      "Wins: Real Madrid 4, Barcelona 3, Real Madrid better",
      "Draws: Real Madrid 1, Barcelona 2",
      "Losses: Real Madrid 1, Barcelona 1",
      "Goals for: Real Madrid 12, Barcelona 13, Barcelona better",
      "Goals against: Real Madrid 6, Barcelona 7, Real Madrid better",
      "Points per game: Real Madrid 2.17, Barcelona 1.83, Real Madrid better",
      "Win %: Real Madrid 67%, Barcelona 50%, Real Madrid better",
    ]);
  });

  test("names each side's league, season and position, and credits the figures", async () => {
    await launch(ACROSS_LEAGUES);
    expect(labels("button", / season, /)).toEqual([
      "Real Madrid season, La Liga 2026/27, 1st of 6",
      "Bayern München season, Bundesliga 2026/27, 1st of 2",
    ]);
    expect(text("Source: Simulated sample data")).toBeVisible();
  });

  test("shows each team's last five results, newest last", async () => {
    await launch(CHART);
    expect(formOf("Real Madrid")).toBe("WLDWW");
    expect(formOf("Barcelona")).toBe("DWWLD");
  });

  test("counts a deduction in points per game, and footnotes it", async () => {
    await launch("/compare/t_get/t_bet");
    expect(pairedBars()).toContain(
      "Points per game: Getafe 0.33, Real Betis 1.00, Real Betis better",
    );
    expect(text("* Getafe: 3 points deducted")).toBeVisible();
  });

  test.each([
    ["Home", "Matches: Real Madrid 4, Barcelona 2"],
    ["Away", "Matches: Real Madrid 2, Barcelona 4"],
  ])("counts only %s matches on request", async (venue, bar) => {
    await launch(CHART);
    await tap(venue);
    expect(pairedBars()).toContain(bar);
  });

  test("lets one side choose another season", async () => {
    await launch(CHART);
    await tap(/^Barcelona season/);
    await tap("La Liga 2025/26");
    expect(pairedBars()).toContain("Matches: Real Madrid 6, Barcelona 5");
  });

  test("swaps sides, and each team keeps its season", async () => {
    await launch(`${CHART}?rightSeason=s_last`);
    await tap("Swap sides");
    expect(pairedBars()).toContain("Matches: Barcelona 5, Real Madrid 6");
  });

  test("reads out both teams' positions by matchday", async () => {
    await launch(CHART);
    expect(labels("img", /after matchday/)).toEqual([
      "Real Madrid: 1st after matchday 6, highest 1st, lowest 3rd. Barcelona: 2nd after matchday 6, highest 1st, lowest 2nd.",
    ]);
  });

  test("is refused for a link with the same team twice", async () => {
    await launch("/compare/t_rma/t_rma");
    expect(text("Pick two different teams")).toBeVisible();
    expect(pairedBars()).toEqual([]);
    expect(button("Save")).toBeNull();
  });

  test.each([/head-to-head/, /forecast/])(
    "keeps its bars when %s alone fails",
    async (section) => {
      service.refuse(section, 500);
      await launch(CHART);
      expect(pairedBars()).toHaveLength(8);
      expect(texts(UNREACHABLE)).toHaveLength(1);
    },
  );

  test("is shared as a summary with its link", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue();
    await launch(`${CHART}?rightSeason=s_last`);
    await tap("Share");
    const [[{ message }]] = share.mock.calls;
    expect(message).toMatch(/^Real Madrid vs Barcelona\n/);
    expect(message).toContain("Barcelona (La Liga 2025/26)");
    expect(message).toMatch(/:\/+compare\/t_rma\/t_bar\?rightSeason=s_last$/);
  });
});

describe("head-to-head", () => {
  test("covers every season, counted from Left's side", async () => {
    await launch("/compare/t_get/t_rma");
    expect(headToHead()).toEqual([
      "Getafe wins: 0",
      "Drawn: 0",
      "Real Madrid wins: 3",
    ]);
  });

  test("leaves out a match that is still live", async () => {
    await launch("/compare/t_atm/t_bet");
    expect(headToHead()).toEqual([
      "Atlético Madrid wins: 1",
      "Drawn: 1",
      "Real Betis wins: 0",
    ]);
  });

  test("lists past meetings newest first, and then the next one", async () => {
    await launch(CHART);
    expect(labels("button", /[,·] La Liga$/)).toEqual([
      "Real Madrid vs Barcelona, RMA 2-1 BAR, Sat 3 Oct · La Liga",
      "Barcelona vs Real Madrid, BAR 3-2 RMA, Fri 3 Oct 2025 · La Liga",
      "Barcelona, Real Madrid, Sat 24 Oct · 20:00, La Liga",
    ]);
  });

  test("shows five of a long history, and the rest on request", async () => {
    service.edit(/head-to-head/, (meetings) =>
      Array.from({ length: 7 }, (_, id) => ({ ...meetings.at(-1), id })),
    );
    await launch(CHART);
    expect(labels("button", /BAR 3-2 RMA/)).toHaveLength(5);
    await tap("Show all 7 meetings");
    expect(labels("button", /BAR 3-2 RMA/)).toHaveLength(7);
  });

  test("reads No meetings for teams with no shared season, whose bars still show", async () => {
    await launch(ACROSS_LEAGUES);
    expect(text("No meetings")).toBeVisible();
    expect(pairedBars()).toHaveLength(8);
  });
});

describe("the forecast", () => {
  test("gives the chances with Left at home, the likeliest scores and its record", async () => {
    service.edit("/teams/t_rma/forecast/t_bar", () => ({
      available: true,
      chances: { home: 48, draw: 25, away: 27 },
      scores: [{ home: 2, away: 1, chance: 11 }],
      record: { leagueName: "La Liga", matches: 200, favouriteWon: 106 },
    }));
    await launch(CHART);
    expect(text("With Real Madrid at home")).toBeVisible();
    expect(chances()).toEqual([
      "Real Madrid win: 48%",
      "Draw: 25%",
      "Barcelona win: 27%",
    ]);
    expect(labelled("11% chance: 2–1")).toBeVisible();
    expect(text(/won 53% of 200 past La Liga matches/)).toBeVisible();
  });

  test.each([
    ["unconnected", /^No results connect these two teams/],
    ["too_few_results", /^There are too few results/],
  ])("gives its reason and no number when %s", async (reason, words) => {
    service.edit(/forecast/, () => ({ available: false, reason }));
    await launch(CHART);
    expect(text(words)).toBeVisible();
    expect(chances()).toEqual([]);
  });
});

describe("saving a comparison", () => {
  const actions = () => labels("button", /^(Save|Rename|Delete)$/);

  beforeEach(() => launch(CHART));

  test("turns Save into Rename and Delete, with a haptic", async () => {
    expect(actions()).toEqual(["Save"]);
    await saveAs("Derby");
    expect(actions()).toEqual(["Rename", "Delete"]);
    expect(notificationAsync.mock.calls).toEqual([["success"]]);
  });

  test("takes a name of up to 40 characters", async () => {
    await tap("Save");
    expect(labelled("Name (optional)")).toHaveProp("maxLength", 40);
  });

  test("with only spaces for a name lists it under the teams' names", async () => {
    await saveAs("   ");
    await tap("Back");
    expect(savedComparisons()).toEqual(["Real Madrid vs Barcelona"]);
  });

  test("can be cancelled", async () => {
    await tap("Save");
    await fill("Name (optional)", "Derby");
    await tap("Cancel");
    expect(actions()).toEqual(["Save"]);
  });
});

describe("a saved comparison", () => {
  beforeEach(async () => {
    await launch(CHART);
    await saveAs("Derby");
    await relaunch();
  });

  test("is listed on VS, and reopens its chart with current figures", async () => {
    service.edit("/teams/t_rma/stats", (stats) => ({ ...stats, played: 7 }));
    await wait(MINUTE);
    await tap(/^Derby/);
    expect(heading("Derby")).toBeVisible();
    expect(pairedBars()).toContain("Matches: Real Madrid 7, Barcelona 6");
  });

  test("renamed to nothing shows the teams' names", async () => {
    await tap(/^Derby/);
    await renameTo("");
    await tap("Back");
    expect(savedComparisons()).toEqual(["Real Madrid vs Barcelona"]);
  });

  test("swiped away gives a haptic, and is gone after a relaunch", async () => {
    await swipeAway(/^Derby/);
    expect(notificationAsync).toHaveBeenLastCalledWith("warning");
    await relaunch();
    expect(savedComparisons()).toEqual([]);
  });

  test("is deleted without a swipe from its chart", async () => {
    await tap(/^Derby/);
    await tap("Delete");
    await tap("Back");
    expect(savedComparisons()).toEqual([]);
  });

  test("is deleted without a swipe from its row, and Undo brings it back", async () => {
    await tap("Delete Derby");
    expect(savedComparisons()).toEqual([]);
    await tap("Undo");
    await relaunch();
    expect(savedComparisons()).toEqual(["Derby"]);
  });
});
