import { screen } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";
import { installAfresh, launch, service } from "../support/app";
import { MINUTE } from "../support/clock";
import { pressSystemBack, tap, wait } from "../support/gestures";
import { button, heading, labelled, skeletons, text } from "../support/queries";
import { CHART, MATCH, PLAYER, SEASON, TEAM } from "../support/steps";

describe("everything links", () => {
  test.each`
    link                      | from          | taps                                  | to
    ${"a season in Leagues"}  | ${"/leagues"} | ${[/^La Liga, Spain, 2026/]}          | ${SEASON}
    ${"a table row"}          | ${SEASON}     | ${[/^1st, /]}                         | ${TEAM}
    ${"a result"}             | ${SEASON}     | ${["Results", /^Real Madrid 2, Bar/]} | ${MATCH}
    ${"a fixture"}            | ${SEASON}     | ${["Fixtures", /^Barcelona, Real/]}   | ${"/compare/t_bar/t_rma"}
    ${"a top scorer"}         | ${SEASON}     | ${["Leaders", /7 goals$/]}            | ${PLAYER}
    ${"a past meeting"}       | ${CHART}      | ${[/RMA 2-1 BAR/]}                    | ${MATCH}
    ${"a form mark"}          | ${CHART}      | ${[/^Won 2-1 at home/]}               | ${MATCH}
    ${"a crest on the chart"} | ${CHART}      | ${["Real Madrid, RMA, team page"]}    | ${TEAM}
    ${"a match's Highlights"} | ${MATCH}      | ${["Highlights"]}                     | ${"/highlight/h_3"}
    ${"a match's Compare"}    | ${MATCH}      | ${["Compare"]}                        | ${CHART}
    ${"a match's season"}     | ${MATCH}      | ${[/Matchday 5$/]}                    | ${SEASON}
    ${"a lineup name"}        | ${MATCH}      | ${[/^#9, /]}                          | ${PLAYER}
    ${"a squad member"}       | ${TEAM}       | ${[/^Álvaro Montalbán/]}              | ${PLAYER}
    ${"a player's team"}      | ${PLAYER}     | ${[/Current team$/]}                  | ${TEAM}
  `("$link opens $to, and Back returns", async ({ from, taps, to }) => {
    await launch(from);
    for (const name of taps) await tap(name);
    expect(screen).toHavePathname(to);

    await tap("Back");
    expect(screen).toHavePathname(from);
  });

  test("a link to nowhere says so, and leads to VS", async () => {
    await launch("/no/such/page");
    expect(text("No longer available")).toBeVisible();
    await tap("Go back");
    expect(labelled("Left team")).toBeVisible();
  });

  test("a screen seen before shows at once, while it refreshes", async () => {
    await launch(SEASON);
    await tap("Back");
    await wait(MINUTE);
    await tap("Leagues");

    service.mode = "slow";
    service.takeRequests();
    await tap(/^La Liga, Spain, 2026/);
    expect(button(/^1st, Real Madrid/)).toBeVisible();
    expect(skeletons()).toHaveLength(0);
    expect(service.takeRequests()).toHaveLength(2);
  });
});

if (Platform.OS === "android") {
  describe("Android's Back", () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();

    test("closes a sheet first, and its screen next", async () => {
      await launch(SEASON);
      await tap(/^Matchday, /);
      await pressSystemBack();
      expect(button("After matchday 1")).toBeNull();
      expect(screen).toHavePathname(SEASON);

      await pressSystemBack();
      expect(screen).toHavePathname("/");
    });

    test("closes Settings without leaving the app", async () => {
      await launch();
      await tap("Settings");
      await pressSystemBack();
      expect(heading("Settings")).toBeNull();
      expect(exitApp).not.toHaveBeenCalled();
    });

    test("cancels a dialog", async () => {
      await launch(CHART);
      await tap("Save");
      await pressSystemBack();
      expect(heading("Save comparison")).toBeNull();
      expect(button("Save")).toBeVisible();
    });

    test("leads from a cold link to VS, and only then out of the app", async () => {
      await launch(MATCH);
      await pressSystemBack();
      expect(labelled("Left team")).toBeVisible();
      expect(exitApp).not.toHaveBeenCalled();

      await pressSystemBack();
      expect(exitApp).toHaveBeenCalledTimes(1);
    });

    test("never returns to Welcome", async () => {
      await installAfresh();
      await launch();
      await tap("Start");
      await pressSystemBack();
      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}
