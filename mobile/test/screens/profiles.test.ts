import { fireEvent, screen, within } from "expo-router/testing-library";
import { openFollowedTeams } from "services/device/followedTeams";
import { barcelona } from "../../../dev/standIns/content/fixtures";
import { launch, relaunch, service, storage } from "../support/app";
import { happen, tap } from "../support/gestures";
import {
  button,
  heading,
  labelled,
  labels,
  pairedBars,
  text,
} from "../support/queries";
import { PLAYER, search, TEAM } from "../support/steps";

describe("a team's page", () => {
  beforeEach(() => launch(TEAM));

  test("shows its position, form and squad", () => {
    expect(labelled("Position: 1st")).toBeVisible();
    expect(labels("button", /^(Won|Drew|Lost) /)).toHaveLength(5);
    expect(labels("button", /#\d+$/)).toHaveLength(12);
  });

  test("lists its next matches, and then its recent ones from the latest", () => {
    expect(labels("button", /, La Liga$/).slice(0, 4)).toEqual([
      "Barcelona, Real Madrid, Sat 24 Oct · 20:00, La Liga",
      "Real Madrid, Atlético Madrid, Sat 31 Oct · Time TBC, La Liga",
      "Real Madrid 3, Getafe 0, Sat 10 Oct, La Liga",
      "Real Madrid 2, Barcelona 1, Sat 3 Oct, La Liga",
    ]);
  });

  test("puts the team in the Left slot on Compare", async () => {
    await tap("Compare");
    expect(button("Left: Real Madrid, Spain")).toBeVisible();
    expect(button("Pick a team, Right")).toBeVisible();
  });
});

describe("following", () => {
  const suggestions = () => labels("button", /, La Liga$/);

  async function followRealMadrid() {
    await launch(TEAM);
    await tap("Follow");
  }

  test("with no team followed, VS suggests matches to come", async () => {
    await launch();
    expect(heading("Coming up")).toBeVisible();
    expect(suggestions()).toHaveLength(4);
  });

  test("a followed team's next match is compared in one tap from launch", async () => {
    await followRealMadrid();
    await relaunch();
    expect(suggestions()).toHaveLength(1);

    await tap(/^Barcelona, Real Madrid/);
    expect(screen).toHavePathname("/compare/t_bar/t_rma");
  });

  test("a followed team fills a slot in one tap", async () => {
    await followRealMadrid();
    await tap("Back");
    await tap("Pick Real Madrid, RMA");
    expect(button("Left: Real Madrid, Spain")).toBeVisible();
  });

  test("a second tap unfollows", async () => {
    await followRealMadrid();
    await tap("Following");
    await relaunch();
    expect(button("Pick Real Madrid, RMA")).toBeNull();
    expect(heading("Coming up")).toBeVisible();
  });

  test("a 21st team is refused, with the reason", async () => {
    const { follow } = await openFollowedTeams(storage);
    for (let id = 0; id < 20; id++) await follow({ ...barcelona, id: `${id}` });
    await followRealMadrid();
    expect(text(/^You can follow up to 20 teams/)).toBeVisible();
    expect(button("Following")).toBeNull();
  });
});

describe("a player's page", () => {
  test("shows who the player is", async () => {
    await launch(PLAYER);
    expect(heading("Álvaro Montalbán")).toBeVisible();
    for (const fact of ["Forward · #9", "Spain", "8 January 2000", "26"])
      expect(text(fact)).toBeVisible();
    expect(button("Real Madrid, Current team")).toBeVisible();
  });

  test("gives six figures for each season, the current one first", async () => {
    await launch(PLAYER);
    expect(labels("button", /^La Liga/)).toEqual([
      "La Liga 2026/27, Real Madrid",
      "La Liga 2025/26, Real Madrid",
    ]);
    expect(labels("img").slice(0, 6)).toEqual([
      "Appearances: 6",
      "Goals: 7",
      "Assists: 1",
      "Minutes: 510",
      "Yellow cards: 1",
      "Red cards: 0",
    ]);
  });

  test("has two rows for a season with a transfer, and a dash for what is unknown", async () => {
    service.edit(/^\/players\//, ({ seasonStats: [season], ...player }) => ({
      ...player,
      seasonStats: [season, { ...season, team: barcelona, goals: null }],
    }));
    await launch(PLAYER);
    expect(button("La Liga 2026/27, Barcelona")).toBeVisible();
    expect(labels("img", /^Goals/)).toEqual(["Goals: 7", "Goals: –"]);
  });
});

describe("player against player", () => {
  async function pickRival(name: string) {
    await launch(PLAYER);
    await tap("Compare with another player");
    await search("Player name", name);
    await tap(new RegExp(`${name}, `));
  }

  test("is drawn as paired bars, in totals or per 90 minutes", async () => {
    await pickRival("Tejada");
    expect(pairedBars()).toContain(
      "Goals: Álvaro Montalbán 7, Ismael Tejada 3, Álvaro Montalbán better",
    );

    await tap("Per 90 minutes");
    expect(pairedBars()).toContain(
      "Goals per 90: Álvaro Montalbán 1.24, Ismael Tejada 0.64, Álvaro Montalbán better",
    );
  });

  test("lets one side choose another season", async () => {
    await pickRival("Tejada");
    await tap(/^Álvaro Montalbán season/);
    await tap(/^La Liga 2025\/26/);
    expect(pairedBars()).toContain(
      "Appearances: Álvaro Montalbán 4, Ismael Tejada 5",
    );
  });

  test("needs two different players", async () => {
    await pickRival("Montalbán");
    expect(text("Pick two different players")).toBeVisible();
    expect(pairedBars()).toEqual([]);
  });
});

describe("a neutral placeholder", () => {
  const hasIcon = (row: RegExp, name: string) =>
    within(button(row)).UNSAFE_queryAllByProps({ name }).length > 0;

  test("stands for a missing photo", async () => {
    await launch("/players");
    await search("Player name", "müller");
    expect(hasIcon(/^Ole Müller/, "person")).toBe(true);
    expect(hasIcon(/^Jannik Müller/, "person")).toBe(false);
  });

  test("stands for a missing crest", async () => {
    await launch();
    await search("Left team", "getafe");
    expect(hasIcon(/^Getafe, /, "shield")).toBe(true);
  });

  test("replaces a crest that fails to load", async () => {
    await launch(PLAYER);
    expect(hasIcon(/Current team/, "shield")).toBe(false);

    const crest = button(/Current team/).find(({ props }) => props.onError);
    await happen(() => fireEvent(crest, "error"));
    expect(hasIcon(/Current team/, "shield")).toBe(true);
  });
});
