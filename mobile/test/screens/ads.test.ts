import { screen } from "expo-router/testing-library";
import { SLOW_AD_MS } from "../../../dev/standIns/ads/adStandIn";
import { ads, launch, relaunch, storePrefs } from "../support/app";
import { DAY, MINUTE, SECOND } from "../support/clock";
import { goOffline, tap, wait } from "../support/gestures";
import { button, heading, labelled, text } from "../support/queries";
import {
  CHART,
  chooseInSettings,
  MATCH,
  PLAYER,
  SEASON,
  TEAM,
} from "../support/steps";

const ad = () => labelled("Advertisement");
const interstitial = () => button("Close ad");
const consentForm = () => heading("Personalise your ads?");
const leagueList = () => button(/^Bundesliga/);

describe("consent", () => {
  beforeEach(() => storePrefs({ adConsent: "unknown" }));

  test("is not asked for until an ad is due, and no ad is requested before the answer", async () => {
    await launch();
    expect(consentForm()).toBeNull();

    await tap("Leagues");
    expect(consentForm()).toBeVisible();
    expect(ads.requests).toEqual([]);
  });

  test.each([
    ["Allow", true],
    ["Don't allow", false],
  ])(
    "answered with %s sets personalised to %s, and is not asked again",
    async (answer, personalised) => {
      await launch("/leagues");
      await tap(answer);
      expect(ads.requests).toEqual([{ format: "banner", personalised }]);

      await relaunch(CHART);
      await tap("Back");
      expect(consentForm()).toBeNull();
      expect(ads.requests).toEqual([{ format: "interstitial", personalised }]);
    },
  );

  test("comes before the interstitial when that is the first ad", async () => {
    await launch(CHART);
    await tap("Back");
    expect(ads.requests).toEqual([]);

    await tap("Allow");
    expect(interstitial()).toBeVisible();
  });

  test("is changed under Ad privacy choices, which replaces the banner", async () => {
    await launch("/leagues");
    await tap("Allow");
    await chooseInSettings("Ad privacy choices");
    await tap("Don't allow");
    expect(text("Sample ad, non-personalised")).toBeVisible();
  });

  test("that cannot be asked for means no ad, and the content still shows", async () => {
    ads.requestConsent = () => Promise.reject(new Error("No form"));
    await launch("/leagues");
    expect(leagueList()).toBeVisible();
    expect(ads.requests).toEqual([]);
  });
});

describe("a banner", () => {
  test.each(["/highlights", "/leagues", "/players"])(
    "sits on %s",
    async (link) => {
      await launch(link);
      expect(ad()).toBeVisible();
    },
  );

  test.each(["/", CHART, SEASON, MATCH, TEAM, PLAYER])(
    "is not on %s",
    async (link) => {
      await launch(link);
      expect(ad()).toBeNull();
    },
  );

  test("is gone during a video", async () => {
    await launch("/highlights");
    await tap(/^Play 0:12, Real Betis 2-2/);
    expect(
      screen.queryByLabelText("Advertisement", { includeHiddenElements: true }),
    ).toBeNull();
  });

  test("that fails takes no space, and is not asked for over and over", async () => {
    ads.mode = "failing";
    await launch("/leagues");
    await wait(MINUTE);
    expect(leagueList()).toBeVisible();
    expect(ad()).toBeNull();
    expect(ads.requests).toHaveLength(1);
  });

  test("that is slow holds nothing up, and shows when it comes", async () => {
    ads.mode = "slow";
    await launch("/leagues");
    expect(leagueList()).toBeVisible();
    expect(ad()).toBeNull();

    await wait(SLOW_AD_MS);
    expect(ad()).toBeVisible();
  });
});

describe("the interstitial", () => {
  async function visitChartFromVersus() {
    await tap(/^Barcelona, Real Madrid/);
    await tap("Back");
  }

  test("shows on leaving the chart, and not before", async () => {
    await launch(CHART);
    await tap("Swap sides");
    expect(interstitial()).toBeNull();

    await tap("Back");
    expect(interstitial()).toBeVisible();
  });

  test("does not show on leaving another screen", async () => {
    await launch(MATCH);
    await tap("Back");
    expect(ads.requests).toEqual([]);
  });

  test("rests for five minutes, across a relaunch", async () => {
    await launch(CHART);
    await tap("Back");
    await relaunch();

    await wait(5 * MINUTE - 5 * SECOND);
    await visitChartFromVersus();
    expect(interstitial()).toBeNull();

    await wait(5 * SECOND);
    await visitChartFromVersus();
    expect(interstitial()).toBeVisible();
  });

  test("that failed does not start the five minutes", async () => {
    ads.mode = "failing";
    await launch(CHART);
    await tap("Back");
    expect(interstitial()).toBeNull();

    ads.mode = "succeeding";
    await visitChartFromVersus();
    expect(interstitial()).toBeVisible();
  });

  test("that is slow neither delays Back nor breaks in later", async () => {
    ads.mode = "slow";
    await launch(CHART);
    await tap("Back");
    expect(labelled("Left team")).toBeVisible();

    await wait(SLOW_AD_MS);
    expect(interstitial()).toBeNull();
  });

  test("does not show on the way from the chart to a video", async () => {
    await launch(CHART);
    await tap(/RMA 2-1 BAR/);
    await tap("Highlights");
    expect(screen).toHavePathname("/highlight/h_3");
    expect(interstitial()).toBeNull();
  });

  test("that arrives just as a video has opened is dropped", async () => {
    ads.mode = "slow";
    await launch(MATCH);
    await tap("Compare");
    await wait(SLOW_AD_MS - 0.7 * SECOND);
    await tap("Back");
    await tap("Highlights");
    await wait(SECOND);
    expect(interstitial()).toBeNull();
  });

  test("does not show offline", async () => {
    await launch(CHART);
    await goOffline();
    await tap("Back");
    expect(interstitial()).toBeNull();
  });

  test("is not held off by a clock that was set back", async () => {
    const tomorrow = new Date(Date.now() + DAY).toISOString();
    await storePrefs({ lastInterstitialAt: tomorrow });
    await launch(CHART);
    await tap("Back");
    expect(interstitial()).toBeVisible();
  });
});

test("a build with no AdService has no ad, no consent form and no Ad privacy choices", async () => {
  await storePrefs({ adConsent: "unknown" });
  await launch(CHART, { ads: undefined });
  await tap("Back");
  await tap("Leagues");
  await tap("Settings");
  expect(button("Policy")).toBeVisible();
  expect(button("Ad privacy choices")).toBeNull();
  expect(consentForm()).toBeNull();
  expect(ad()).toBeNull();
});
