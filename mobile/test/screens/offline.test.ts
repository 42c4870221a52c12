import { launch, relaunchOffline, service } from "../support/app";
import { DAY, HOUR, MINUTE } from "../support/clock";
import {
  goOffline,
  goOnline,
  leaveApp,
  pullToRefresh,
  refreshControl,
  returnToApp,
  stayAwayFor,
  tap,
  wait,
} from "../support/gestures";
import { setConnectedSilently } from "../support/phone/network";
import {
  button,
  labelled,
  OFFLINE_BANNER,
  pairedBars,
  recentSearches,
  REFRESH_FAILED,
  text,
} from "../support/queries";
import { CHART, MATCH, saveAs, search, SEASON } from "../support/steps";

const leagueList = () => button(/^Bundesliga/);

describe("the connection", () => {
  test("is watched without contacting anyone", async () => {
    const fetch = jest.spyOn(globalThis, "fetch").mockResolvedValue({});
    await launch();
    await goOffline();
    await goOnline();
    await wait(2 * MINUTE);
    expect(fetch).not.toHaveBeenCalled();
    expect(text(OFFLINE_BANNER)).toBeNull();
  });

  test("is checked again when the app returns from the background", async () => {
    await launch();
    await goOffline();
    await leaveApp();
    setConnectedSilently(true);
    await returnToApp();
    expect(text(OFFLINE_BANNER)).toBeNull();
  });
});

describe("a list", () => {
  test.each([
    ["/leagues", /^Bundesliga/],
    ["/highlights", /0:12, Real Betis 2-2/],
    [SEASON, /^1st, Real Madrid/],
  ])("at %s is readable for 24 hours, across a relaunch", async (link, row) => {
    await launch(link);
    await relaunchOffline(link, DAY - MINUTE);
    expect(text(OFFLINE_BANNER)).toBeVisible();
    expect(button(row)).toBeVisible();

    await relaunchOffline(link, 2 * MINUTE);
    expect(button(row)).toBeNull();
    expect(text("You're offline")).toBeVisible();
  });

  test("expires after 24 hours without a relaunch too", async () => {
    await launch("/leagues");
    await goOffline();
    await stayAwayFor(DAY + MINUTE);
    expect(leagueList()).toBeNull();
  });

  test("expires between two visits on the same calendar day", async () => {
    await launch("/leagues");
    await goOffline();
    await stayAwayFor(DAY - MINUTE);
    expect(leagueList()).toBeVisible();

    await stayAwayFor(2 * MINUTE);
    expect(leagueList()).toBeNull();
  });

  test("refreshes when the connection returns", async () => {
    await launch("/leagues");
    await relaunchOffline("/leagues", HOUR);
    service.edit("/leagues", ([league]) => [{ ...league, name: "Primera" }]);
    await goOnline();
    expect(button(/^Primera, Spain, 2026/)).toBeVisible();
  });

  test("does not spin when pulled offline", async () => {
    await launch("/leagues");
    await goOffline();
    await pullToRefresh();
    expect(refreshControl().refreshing).toBe(false);
    expect(leagueList()).toBeVisible();
  });

  test("stays through a failed refresh, which it reports until Retry works", async () => {
    await launch("/leagues");
    service.mode = "failing";
    await pullToRefresh();
    expect(text(REFRESH_FAILED)).toBeVisible();
    expect(leagueList()).toBeVisible();

    service.recover();
    await tap("Retry");
    expect(text(REFRESH_FAILED)).toBeNull();
  });
});

describe("search", () => {
  beforeEach(async () => {
    await launch("/players");
    await search("Player name", "tejada");
    await relaunchOffline("/players");
    service.takeRequests();
  });

  test("is disabled with the reason, and recent chips are still listed", () => {
    expect(text(OFFLINE_BANNER)).toBeVisible();
    expect(button("Search player name")).toBeDisabled();
    expect(text("Search needs a connection.")).toBeVisible();
    expect(recentSearches()).toEqual(["tejada"]);
  });

  test("is disabled for both teams on VS", async () => {
    await tap("VS");
    expect(button("Search left team")).toBeDisabled();
    expect(button("Search right team")).toBeDisabled();
    expect(text("Search needs a connection.")).toBeVisible();
  });

  test("sends nothing from a chip, and works again with no restart", async () => {
    await tap("Search again for tejada");
    await goOnline();
    expect(service.takeRequests()).toEqual([]);

    await tap("Search player name");
    expect(button(/^Ismael Tejada/)).toBeVisible();
  });
});

describe("play", () => {
  test("is disabled on a card, with the reason", async () => {
    await launch("/highlights");
    await goOffline();
    const card = button(/^Connect to play 0:12, Real Betis 2-2/);
    expect(card).toBeDisabled();
    expect(card).toHaveTextContent(/Connect to play/);
  });

  test("from a match gives the reason, and starts when the connection returns", async () => {
    await launch(MATCH);
    await tap("Highlights");
    await relaunchOffline(MATCH);
    await tap("Highlights");
    expect(text("Videos need a connection.")).toBeVisible();

    await goOnline();
    expect(labelled("Loading video")).toBeVisible();
  });
});

describe("a saved comparison", () => {
  const DATED = "Figures from Sat 17 Oct, 12:00";

  beforeEach(async () => {
    await launch(CHART);
    await saveAs("Derby");
    await relaunchOffline("/", 60 * DAY);
  });

  test("opens months later, with its dated figures and head-to-head", async () => {
    await tap(/^Derby/);
    expect(pairedBars()).toHaveLength(8);
    expect(labelled("Real Madrid wins: 1")).toBeVisible();
    expect(text(DATED)).toBeVisible();
  });

  test("swaps sides with those figures", async () => {
    await tap(/^Derby/);
    await tap("Swap sides");
    expect(pairedBars()).toContain("Draws: Barcelona 2, Real Madrid 1");
  });

  test("falls back on those figures when the service is down", async () => {
    service.mode = "failing";
    await goOnline();
    await tap(/^Derby/);
    expect(text(REFRESH_FAILED)).toBeVisible();
    expect(text(DATED)).toBeVisible();
  });

  test("takes newer figures once online, and keeps those for next time", async () => {
    service.edit("/teams/t_rma/stats", (stats) => ({ ...stats, played: 15 }));
    await tap(/^Derby/);
    await goOnline();
    expect(text(/^Figures from/)).toBeNull();

    await relaunchOffline(CHART, 2 * DAY);
    expect(pairedBars()).toContain("Matches: Real Madrid 15, Barcelona 6");
    expect(text(/^Figures from Wed 16 Dec/)).toBeVisible();
  });
});
