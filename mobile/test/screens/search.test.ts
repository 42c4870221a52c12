import { screen, userEvent } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { installAfresh, launch, relaunch, service } from "../support/app";
import { SECOND } from "../support/clock";
import { fill, press, settle, tap, wait } from "../support/gestures";
import {
  button,
  heading,
  labelled,
  labels,
  pairedBars,
  recentSearches,
  skeletons,
  text,
  UNREACHABLE,
} from "../support/queries";
import { CHART, pickTeam, search, versusButton } from "../support/steps";

const teamsFound = () => labels("button", /, (Spain|Germany) · /);

describe("Welcome", () => {
  beforeEach(installAfresh);

  test("the first launch shows the name and purpose, and Start opens VS", async () => {
    await launch();
    expect(heading("Centrespot")).toBeVisible();
    expect(text("Any two teams, side by side.")).toBeVisible();
    expect(labelled("Left team")).toBeNull();

    await tap("Start");
    expect(labelled("Left team")).toBeVisible();
    expect(button("Start")).toBeNull();
  });

  test("a later launch opens on VS", async () => {
    await launch();
    await tap("Start");
    await relaunch();
    expect(labelled("Left team")).toBeVisible();
    expect(button("Start")).toBeNull();
  });

  test("it shows again until Start has been tapped", async () => {
    await launch();
    await relaunch();
    expect(button("Start")).toBeVisible();
  });

  test("a newcomer's link opens first, and Back leads through Welcome to VS", async () => {
    await launch(CHART);
    expect(pairedBars()).toHaveLength(8);

    await tap("Back");
    await tap("Start");
    expect(labelled("Left team")).toBeVisible();
  });
});

describe("picking two teams", () => {
  beforeEach(() => launch());

  test("results give the country and league, to tell namesakes apart", async () => {
    await search("Left team", "madrid");
    expect(teamsFound()).toEqual([
      "Real Madrid, Spain · La Liga",
      "Atlético Madrid, Spain · La Liga",
    ]);
  });

  test("a chosen result fills its slot, and the results close", async () => {
    await pickTeam("Right", "Barcelona");
    expect(button("Right: Barcelona, Spain")).toBeVisible();
    expect(button("Pick a team, Left")).toBeVisible();
    expect(teamsFound()).toEqual([]);
  });

  test("VS is enabled only while both slots are filled", async () => {
    expect(versusButton()).toBeDisabled();
    await pickTeam("Left", "Real Madrid");
    expect(versusButton()).toBeDisabled();
    await pickTeam("Right", "Barcelona");
    expect(versusButton()).toBeEnabled();
    await tap("Empty the left slot");
    expect(versusButton()).toBeDisabled();
  });

  test("the same team in both slots keeps VS disabled, and says why", async () => {
    await pickTeam("Left", "Barcelona");
    await pickTeam("Right", "Barcelona");
    expect(versusButton()).toBeDisabled();
    expect(text("Pick two different teams")).toBeVisible();
  });

  test("VS opens the chart with no wait for the network", async () => {
    await pickTeam("Left", "Real Madrid");
    await pickTeam("Right", "Barcelona");
    service.mode = "slow";
    await press(versusButton());
    expect(screen).toHavePathname(CHART);
    expect(pairedBars()).toHaveLength(8);
    expect(skeletons()).toHaveLength(0);
  });
});

describe("a query", () => {
  beforeEach(async () => {
    await launch();
    service.takeRequests();
  });

  test.each(["a", "", "  a  "])(
    "%j is too short, and is neither sent nor remembered",
    async (query) => {
      await search("Left team", query);
      expect(text("Enter at least 2 characters")).toBeVisible();
      expect(service.takeRequests()).toEqual([]);
      expect(recentSearches()).toEqual([]);
    },
  );

  test("loses its error as typing goes on", async () => {
    await search("Left team", "a");
    await fill("Left team", "at");
    expect(text("Enter at least 2 characters")).toBeNull();
  });

  test("is trimmed before it is sent", async () => {
    await search("Left team", "  ba ");
    expect(service.takeRequests()).toEqual(["/teams?q=ba&limit=25"]);
  });

  test("stops at 40 characters", () => {
    expect(labelled("Left team")).toHaveProp("maxLength", 40);
  });

  test("is sent by the keyboard's search key too", async () => {
    await userEvent.type(labelled("Left team"), "get", { submitEditing: true });
    await settle();
    expect(teamsFound()).toEqual(["Getafe, Spain · La Liga"]);
  });
});

describe("a search's reply", () => {
  beforeEach(() => launch());

  test("nothing found reads No Data, with a hint to try again", async () => {
    await search("Left team", "zzqx");
    expect(text("No Data")).toBeVisible();
    expect(text(/^Try again/)).toBeVisible();
  });

  test("at most 25 results show", async () => {
    service.edit("/teams", ([team]) =>
      Array.from({ length: 30 }, (_, id) => ({ ...team, id: `t_${id}` })),
    );
    await search("Left team", "real");
    expect(teamsFound()).toHaveLength(25);
  });

  test("a late one never replaces a newer one", async () => {
    service.delay(/q=real/, 5 * SECOND);
    await search("Left team", "real");
    await search("Left team", "getafe");
    await wait(5 * SECOND);
    expect(teamsFound()).toEqual(["Getafe, Spain · La Liga"]);
  });

  test.each([400, 404, 429])(
    "a %i reads No Data, and is not cached",
    async (status) => {
      service.refuse("/teams", status);
      await search("Left team", "getafe");
      expect(text("No Data")).toBeVisible();

      service.recover();
      await tap("Clear text");
      await search("Left team", "getafe");
      expect(teamsFound()).toHaveLength(1);
    },
  );

  test.each([
    ["a server error", () => (service.mode = "failing")],
    ["a dropped connection", () => service.dropConnection("/teams")],
    ["a Wi-Fi login page", () => service.answerWithText("/teams", "<html>")],
  ])("%s reads Can't reach server, and Retry recovers", async (_, fail) => {
    fail();
    await search("Left team", "getafe");
    expect(text(UNREACHABLE)).toBeVisible();
    expect(text("No Data")).toBeNull();

    service.recover();
    await tap("Retry");
    expect(teamsFound()).toHaveLength(1);
  });

  test("a slow service is given 10 seconds", async () => {
    service.mode = "slow";
    await search("Left team", "getafe");
    await wait(9.5 * SECOND);
    expect(skeletons()).toHaveLength(1);

    await wait(0.5 * SECOND);
    expect(text(UNREACHABLE)).toBeVisible();
    expect(button("Retry")).toBeVisible();
  });

  test.each([
    ["No Data", "zzqx"],
    ["results", "getafe"],
  ])("earlier %s cannot hide that the same search failed", async (_, query) => {
    await search("Left team", query);
    service.mode = "failing";
    await tap("Search left team");
    expect(text(/^Can't reach server/)).toBeVisible();
    expect(text("No Data")).toBeNull();
  });
});

test.each([
  ["a", "Enter at least 2 characters"],
  ["zzqx", "No Data"],
  ["real", "3 results"],
])("a screen reader answers a search for %j with %j", async (query, words) => {
  await launch();
  await search("Left team", query);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [words],
  ]);
});

describe("player search", () => {
  beforeEach(() => launch("/players"));

  test("'mül' lists the Müllers with team and position, and each opens", async () => {
    await search("Player name", "mül");
    expect(labels("button", /Müller/)).toEqual([
      "Jannik Müller, Bayern München · Forward · Germany",
      "Lennart Müller, Bayern München · Midfielder · Germany",
      "Ole Müller, Hamburger SV · Goalkeeper · Germany",
    ]);

    await tap(/^Jannik Müller/);
    expect(heading("Jannik Müller")).toBeVisible();
    expect(labelled("Goals: 4")).toBeVisible();
  });

  test("'qqqq' reads No Data", async () => {
    await search("Player name", "qqqq");
    expect(text("No Data")).toBeVisible();
  });
});

describe("recent searches", () => {
  beforeEach(() => launch("/players"));

  async function searchInTurn(...queries: string[]) {
    for (const query of queries) await search("Player name", query);
  }

  test("the latest ten are kept, newest first, across a relaunch", async () => {
    const queries = Array.from({ length: 11 }, (_, index) => `name ${index}`);
    await searchInTurn(...queries);
    await relaunch("/players");
    expect(recentSearches()).toEqual(queries.slice(1).reverse());
  });

  test("a duplicate moves to the top, whatever its case or accents", async () => {
    await searchInTurn("Müller", "hugo", "MULLER");
    expect(recentSearches()).toEqual(["MULLER", "hugo"]);
  });

  test("a chip searches again", async () => {
    await searchInTurn("tejada", "hugo");
    await tap("Search again for tejada");
    expect(labelled("Player name")).toHaveDisplayValue("tejada");
    expect(button(/^Ismael Tejada/)).toBeVisible();
  });

  test("a chip is removed on its own", async () => {
    await searchInTurn("tejada", "hugo");
    await tap("Remove tejada from recent searches");
    expect(recentSearches()).toEqual(["hugo"]);
  });

  test("teams and players each have their own", async () => {
    await searchInTurn("hugo");
    await tap("VS");
    await search("Left team", "betis");
    expect(recentSearches()).toEqual(["betis"]);
  });

  test("SQL in a query stays text", async () => {
    await searchInTurn("'); drop table recentSearches; --");
    expect(recentSearches()).toEqual(["'); drop table recentSearches; --"]);
  });
});
