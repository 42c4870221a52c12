import { PALETTES } from "constants/theme";
import { setStringAsync } from "expo-clipboard";
import { fireEvent } from "expo-router/testing-library";
import { isAvailableAsync, requestReview } from "expo-store-review";
import { Appearance, Linking, Platform, Share } from "react-native";
import {
  API_URL,
  launch,
  relaunch,
  relaunchOffline,
  service,
  storage,
  storePrefs,
} from "../support/app";
import { goOffline, happen, tap } from "../support/gestures";
import {
  button,
  heading,
  labels,
  pairedBars,
  recentSearches,
  savedComparisons,
  text,
  UNREACHABLE,
  viewsWith,
} from "../support/queries";
import {
  CHART,
  chooseInSettings,
  clearHistory,
  saveAs,
  search,
  TEAM,
} from "../support/steps";

const APP_STORE = "https://apps.example/centrespot";
const PLAY_STORE = "https://play.example/details?id=app.centrespot";
const REVIEW_PAGE = Platform.select({
  ios: `${APP_STORE}?action=write-review`,
  android: PLAY_STORE,
});

function setStoreLinks(appStore: string, playStore: string) {
  process.env.EXPO_PUBLIC_APP_STORE_URL = appStore;
  process.env.EXPO_PUBLIC_PLAY_STORE_URL = playStore;
}

beforeEach(() => setStoreLinks(APP_STORE, PLAY_STORE));

test("the sheet hides the screen behind it from a screen reader", async () => {
  await launch("/leagues");
  await tap("Settings");
  expect(heading("Leagues")).toBeNull();
  await tap("Close");
  expect(heading("Leagues")).toBeVisible();
});

test.each(["/", "/highlights", "/leagues", "/players"])(
  "the sheet opens and closes on the tab at %s",
  async (tab) => {
    await launch(tab);
    await tap("Settings");
    expect(labels("button")).toEqual(
      expect.arrayContaining([
        "Share",
        "Rate",
        "Policy",
        "Ad privacy choices",
        "Clear history",
      ]),
    );

    await tap("Close");
    expect(heading("Settings")).toBeNull();
  },
);

describe("Share", () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue();

  beforeEach(() => launch());

  test("opens the share sheet with the store text and links", async () => {
    await chooseInSettings("Share");
    const [[{ message }]] = share.mock.calls;
    expect(message.split("\n")).toEqual([
      expect.stringMatching(/^Centrespot: compare/),
      APP_STORE,
      PLAY_STORE,
    ]);
  });

  test("copies the text when the sheet will not open", async () => {
    share.mockRejectedValueOnce(new Error("No app can share text"));
    await chooseInSettings("Share");
    expect(setStringAsync).toHaveBeenCalledWith(share.mock.calls[0][0].message);
    expect(text("Copied to the clipboard")).toBeVisible();
  });
});

describe("Rate", () => {
  beforeEach(() => launch());

  test("asks for the store's form, and offers its page in case that did not show", async () => {
    await chooseInSettings("Rate");
    expect(requestReview).toHaveBeenCalledTimes(1);

    await tap("Open");
    expect(Linking.openURL.mock.calls).toEqual([[REVIEW_PAGE]]);
  });

  test.each([
    ["is not available", () => isAvailableAsync.mockResolvedValueOnce(false)],
    ["fails", () => requestReview.mockRejectedValueOnce(new Error("No store"))],
  ])("opens the review page when the form %s", async (_, loseForm) => {
    loseForm();
    await chooseInSettings("Rate");
    expect(Linking.openURL.mock.calls).toEqual([[REVIEW_PAGE]]);
  });

  test("says why not when there is neither form nor page", async () => {
    setStoreLinks("", "");
    isAvailableAsync.mockResolvedValueOnce(false);
    await chooseInSettings("Rate");
    expect(text(/^Rating needs the app from/)).toBeVisible();
  });
});

describe("Policy", () => {
  const findWebView = () =>
    viewsWith("source").find(({ type }) => type === "WebView");

  beforeEach(() => launch());

  test("opens the service's page in the in-app browser, with no scripts", async () => {
    await chooseInSettings("Policy");
    expect(findWebView().props).toMatchObject({
      source: { uri: `${API_URL}/policy?theme=light` },
      javaScriptEnabled: false,
    });
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  test.each([
    [UNREACHABLE, () => (service.mode = "failing")],
    ["You're offline", goOffline],
  ])("reads %s in place of a browser's error", async (words, trouble) => {
    await trouble();
    await chooseInSettings("Policy");
    expect(text(words)).toBeVisible();
    expect(findWebView()).toBeUndefined();
  });

  test("loads the page without waiting for the health check", async () => {
    service.delay("/health", 5000);
    await chooseInSettings("Policy");
    expect(findWebView()).toBeDefined();
  });

  test("loads the page on Retry once the service has recovered", async () => {
    service.mode = "failing";
    await chooseInSettings("Policy");
    service.recover();
    await tap("Retry");
    expect(findWebView()).toBeVisible();
  });

  test.each(["error", "httpError"])(
    "offers Retry after the page's own %s",
    async (failure) => {
      await chooseInSettings("Policy");
      await happen(() =>
        fireEvent(findWebView(), failure, { nativeEvent: {} }),
      );
      expect(text(UNREACHABLE)).toBeVisible();

      await tap("Retry");
      expect(findWebView()).toBeVisible();
    },
  );
});

describe("Appearance", () => {
  test("follows the system until it is chosen, and then holds across a relaunch", async () => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
    await launch();
    expect(heading("Centrespot")).toHaveStyle({ color: PALETTES.light.ink });

    await chooseInSettings("Dark");
    await relaunch();
    expect(heading("Centrespot")).toHaveStyle({ color: PALETTES.dark.ink });
    expect(setColorScheme).toHaveBeenLastCalledWith("dark");
  });
});

describe("Clear history", () => {
  const storedPrefs = () => storage.getAllAsync("select * from prefs", []);

  beforeEach(async () => {
    await launch(CHART);
    await saveAs("Derby");
    await relaunch();
    await search("Left team", "betis");
  });

  test("asks first, and Cancel keeps everything", async () => {
    await chooseInSettings("Clear history");
    await tap("Cancel");
    expect(savedComparisons()).toEqual(["Derby"]);
    expect(recentSearches()).toEqual(["betis"]);
  });

  test("removes saved comparisons and both kinds of recent search", async () => {
    await tap("Players");
    await search("Player name", "hugo");
    await clearHistory();
    expect(recentSearches()).toEqual([]);

    await relaunch();
    expect(recentSearches()).toEqual([]);
    expect(savedComparisons()).toEqual([]);
  });

  test("drops the figures of comparisons, and keeps the offline lists", async () => {
    await clearHistory();
    await relaunchOffline(CHART);
    expect(pairedBars()).toEqual([]);

    await tap("Back");
    expect(button(/^Barcelona, Real Madrid/)).toBeVisible();
  });

  test("keeps onboarding, consent, the ad timer and preferences", async () => {
    await storePrefs({
      lastInterstitialAt: new Date().toISOString(),
      appearance: "dark",
      hideScores: true,
    });
    const before = await storedPrefs();
    await clearHistory();
    expect(text("History cleared")).toBeVisible();
    expect(await storedPrefs()).toEqual(before);
  });

  test("keeps followed teams", async () => {
    await relaunch(TEAM);
    await tap("Follow");
    await tap("Back");
    await clearHistory();
    expect(button("Pick Real Madrid, RMA")).toBeVisible();
  });
});
