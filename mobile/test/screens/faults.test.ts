import { screen } from "expo-router/testing-library";
import { createPushStandIn } from "../../../dev/standIns/pushStandIn";
import {
  launch,
  relaunch,
  relaunchOffline,
  service,
  storage,
  storePrefs,
} from "../support/app";
import { DAY, SECOND } from "../support/clock";
import { takeConsoleErrors } from "../support/console";
import {
  doubleTap,
  fill,
  goOnline,
  swipeAway,
  tap,
  wait,
} from "../support/gestures";
import {
  button,
  labelled,
  labels,
  pairedBars,
  savedComparisons,
  text,
  UNREACHABLE,
} from "../support/queries";
import { EVERYTHING } from "../support/service";
import {
  CHART,
  clearHistory,
  MATCH,
  PLAYER,
  renameTo,
  saveAs,
  search,
  SEASON,
} from "../support/steps";

const CRASHED = "Something went wrong";
const WRITE_FAILED = /^Couldn't save to this device/;

async function saveDerby() {
  await launch(CHART);
  await saveAs("Derby");
  await relaunch();
}

describe("starting", () => {
  test("a plain-http address is refused, and nothing is sent to it", async () => {
    await launch("/", { apiUrl: "http://api.centrespot.test" });
    expect(text(/needs an https address/)).toBeVisible();
    expect(service.takeRequests()).toEqual([]);
  });

  test("a database that will not open is reported, and Retry starts the app", async () => {
    const openDatabase = jest
      .fn(async () => storage)
      .mockRejectedValueOnce(new Error("The database is locked"));
    await launch("/", { openDatabase });
    expect(text("The database is locked")).toBeVisible();

    await tap("Retry");
    expect(labelled("Left team")).toBeVisible();
  });

  test("the app registers for push once", async () => {
    const log = jest.fn();
    await launch("/", { push: createPushStandIn(log) });
    expect(log.mock.calls).toEqual([["Push stand-in: registered"]]);
  });

  test("a failed push registration stops nothing", async () => {
    const register = () => Promise.reject(new Error("No permission"));
    await launch("/", { push: { ...createPushStandIn(), register } });
    expect(labelled("Left team")).toBeVisible();
  });
});

describe("an unreadable cache entry", () => {
  beforeEach(saveDerby);

  test.each([
    ["cut short", "substr(value, 1, 40)"],
    ["other JSON", "'[1, 2]'"],
    [
      "an object of the wrong shape",
      "json_set(value, '$.state.data', json('{}'))",
    ],
    [
      "a list of the wrong shape",
      "json_set(value, '$.state.data', json('[null]'))",
    ],
  ])("a reply that is %s is fetched again", async (_, damaged) => {
    await storage.execAsync(`update replies set value = ${damaged}`);
    await relaunch();
    expect(button(/^Barcelona, Real Madrid/)).toBeVisible();

    await tap(/^Derby/);
    expect(pairedBars()).toHaveLength(8);
  });

  test.each(['{"stats":', "42", "{}", '{"stats":{"left":{},"right":{}}}'])(
    "figures of %s cost a comparison only its offline copy",
    async (figures) => {
      await storage.runAsync("update savedComparisons set figures = ?", [
        figures,
      ]);
      await relaunchOffline("/", 2 * DAY);
      await tap(/^Derby/);
      expect(text("You're offline")).toBeVisible();

      await goOnline();
      expect(pairedBars()).toHaveLength(8);
    },
  );
});

describe("when the device refuses to write", () => {
  beforeEach(async () => {
    await saveDerby();
    storage.refuseWrites();
  });

  test("Save says so and keeps the typed name, for a second try", async () => {
    await tap(/^Atlético Madrid, Getafe/);
    await saveAs("South Madrid");
    expect(text(WRITE_FAILED)).toBeVisible();

    storage.acceptWrites();
    await tap("Save");
    await relaunch();
    expect(savedComparisons()).toEqual(["South Madrid", "Derby"]);
  });

  test("Rename says so and keeps the old name", async () => {
    await tap(/^Derby/);
    await renameTo("Clásico");
    expect(text(WRITE_FAILED)).toBeVisible();

    await relaunch();
    expect(savedComparisons()).toEqual(["Derby"]);
  });

  test.each([
    ["a swipe", () => swipeAway(/^Derby/)],
    ["Clear history", clearHistory],
  ])("%s says so and leaves the comparison listed", async (_, remove) => {
    await remove();
    expect(text(WRITE_FAILED)).toBeVisible();
    expect(savedComparisons()).toEqual(["Derby"]);
  });

  test("searches and lists still load", async () => {
    await search("Left team", "getafe");
    expect(button(/^Getafe, Spain/)).toBeVisible();

    await tap("Leagues");
    expect(button(/^Bundesliga/)).toBeVisible();
  });

  test("Start still opens VS", async () => {
    storage.acceptWrites();
    await storePrefs({ onboarded: false });
    await relaunch();
    storage.refuseWrites();
    await tap("Start");
    expect(labelled("Left team")).toBeVisible();
  });
});

describe("a reply from a newer service", () => {
  const withUnknownFields = (reply) =>
    JSON.parse(JSON.stringify(reply).replaceAll('{"', '{"added":{"a":[1]},"'));

  test.each([CHART, SEASON, MATCH, PLAYER, "/highlights"])(
    "with unknown fields leaves %s as it was",
    async (link) => {
      await launch(link);
      const usual = labels(/button|img/);

      await storage.execAsync("delete from replies");
      service.edit(EVERYTHING, withUnknownFields);
      await relaunch(link);
      expect(labels(/button|img/)).toEqual(usual);
    },
  );

  test("has its unknown kinds of event and statistic left out", async () => {
    service.edit(/^\/matches\/m_/, ({ events, stats, ...match }) => ({
      ...match,
      events: [{ ...events[0], type: "video_review" }, ...events],
      stats: [{ ...stats[0], key: "expected_goals" }, ...stats],
    }));
    await launch(MATCH);
    expect(labels("button", /^Minute /)).toHaveLength(6);
    expect(pairedBars()).toHaveLength(5);
  });
});

describe("a double tap", () => {
  test("on a link opens one screen", async () => {
    await launch("/leagues");
    await doubleTap(/^La Liga, Spain, 2026/);
    await tap("Back");
    expect(screen).toHavePathname("/leagues");
  });

  test("on Back goes back one screen", async () => {
    await launch(SEASON);
    await tap(/^1st, Real Madrid/);
    await doubleTap("Back");
    expect(screen).toHavePathname(SEASON);
  });

  test("on Save stores one comparison", async () => {
    await launch(CHART);
    await tap("Save");
    await fill("Name (optional)", "Derby");
    await doubleTap("Save");
    await relaunch();
    expect(savedComparisons()).toEqual(["Derby"]);
  });

  test("on Delete, and then on Undo, leaves the one comparison", async () => {
    await saveDerby();
    await doubleTap("Delete Derby");
    await doubleTap("Undo");
    expect(savedComparisons()).toEqual(["Derby"]);
  });
});

describe("leaving a screen mid-request", () => {
  test.each([
    ["arrives", () => service.delay(/^\/teams/, 5 * SECOND)],
    ["times out", () => (service.mode = "slow")],
  ])("leaves no trace when the reply %s", async (_, holdUp) => {
    await launch();
    holdUp();
    await tap(/^Barcelona, Real Madrid/);
    service.recover();
    await tap("Back");
    await wait(12 * SECOND);
    expect(screen).toHavePathname("/");
    expect(text(UNREACHABLE)).toBeNull();

    await tap(/^Barcelona, Real Madrid/);
    expect(pairedBars()).toHaveLength(8);
  });
});

describe("a screen that throws", () => {
  beforeEach(async () => {
    await saveDerby();
    service.edit("/leagues", () => [{ seasons: null }]);
    await tap("Leagues");
    service.recover();
    expect(takeConsoleErrors()).toEqual([expect.stringContaining("TypeError")]);
  });

  test("is caught, and Start again brings the app back with its saved comparisons", async () => {
    expect(text(CRASHED)).toBeVisible();
    await tap("Start again");
    await tap("Leagues");
    expect(button(/^Bundesliga/)).toBeVisible();

    await tap("VS");
    expect(savedComparisons()).toEqual(["Derby"]);
  });

  test("does not throw again from the cache after a relaunch", async () => {
    await relaunch("/leagues");
    expect(button(/^Bundesliga/)).toBeVisible();
  });
});
