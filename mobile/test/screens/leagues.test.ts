import { launch, service } from "../support/app";
import { MINUTE, SECOND } from "../support/clock";
import { leaveApp, returnToApp, tap, wait } from "../support/gestures";
import {
  button,
  heading,
  headings,
  labels,
  pairedBars,
  text,
  texts,
} from "../support/queries";
import { MATCH, SEASON } from "../support/steps";

const NOT_AVAILABLE = "Not available for this match";

const rankedRows = () => labels("button", /^\d+(st|nd|rd|th), /);
const matchCards = () => labels("button", /, (Full time|Matchday \d)/);
const sections = () => headings().slice(1);

const editSeason = (changes) =>
  service.edit("/seasons/s_current", (season) => ({ ...season, ...changes }));

test("Leagues lists each season with its league, the current ones first", async () => {
  await launch("/leagues");
  expect(labels("button", /\d{4}/)).toEqual([
    "La Liga, Spain, 2026/27",
    "Bundesliga, Germany, 2026/27",
    "La Liga, Spain, 2025/26",
  ]);
});

describe("Standings", () => {
  test("give each team's record, goal difference, points and zone, in order", async () => {
    await launch(SEASON);
    expect(rankedRows()).toEqual([
      "1st, Real Madrid, played 6, won 4, drawn 1, lost 1, goal difference +6, 13 points, Champions League",
      "2nd, Barcelona, played 6, won 3, drawn 2, lost 1, goal difference +6, 11 points, Champions League",
      "3rd, Atlético Madrid, played 5, won 2, drawn 2, lost 1, goal difference +2, 8 points",
      "4th, Real Betis, played 6, won 1, drawn 3, lost 2, goal difference -1, 6 points",
      "5th, Real Sociedad, played 5, won 1, drawn 0, lost 4, goal difference -8, 3 points",
      "6th, Getafe, played 6, won 1, drawn 2, lost 3, goal difference -5, 2 points, Relegation",
    ]);
  });

  test("have a legend of zones, a footnote for a deduction, and a credit", async () => {
    await launch(SEASON);
    expect(text("Champions League")).toBeVisible();
    expect(text("1–2")).toBeVisible();
    expect(text(/^\* Getafe: 3 points deducted \(Fielded/)).toBeVisible();
    expect(text("Source: Simulated sample data")).toBeVisible();
  });

  test.each([
    ["Home", /^1st, Real Madrid, played 4, .* 10 points$/],
    ["Away", /^1st, Barcelona, played 4, .* 5 points$/],
    ["Form", /^1st, Real Madrid, played 5, .* 10 points, form W L D W W$/],
  ])("offer a %s table, which has no zones", async (view, leader) => {
    await launch(SEASON);
    await tap(view);
    expect(rankedRows()[0]).toMatch(leader);
    expect(text("Champions League")).toBeNull();
  });

  test("go back to any matchday, and step on from there", async () => {
    await launch(SEASON);
    expect(button("Later matchday")).toBeDisabled();

    await tap(/^Matchday, /);
    await tap("After matchday 1");
    expect(rankedRows()[0]).toMatch(/^1st, Barcelona, played 1,/);
    expect(button("Earlier matchday")).toBeDisabled();

    await tap("Later matchday");
    expect(rankedRows()[0]).toMatch(/^1st, Real Madrid, played 2,/);
  });

  test("say when the league breaks ties head-to-head", async () => {
    editSeason({ tieBreak: "head_to_head" });
    await launch(SEASON);
    expect(text(/ranked head-to-head/)).toBeVisible();
  });

  test("are labelled Regular season when later stages follow", async () => {
    editSeason({ hasLaterStages: true });
    await launch(SEASON);
    expect(heading("Regular season")).toBeVisible();
  });
});

describe("a season's other pages", () => {
  beforeEach(() => launch(SEASON));

  test("Results are grouped by matchday, latest first, with score and date", async () => {
    await tap("Results");
    expect(sections().slice(0, 2)).toEqual(["Matchday 6", "Matchday 5"]);
    expect(matchCards().slice(0, 2)).toEqual([
      "Real Betis 2, Barcelona 2, Sat 10 Oct, Full time",
      "Real Madrid 3, Getafe 0, Sat 10 Oct, Full time",
    ]);
  });

  test("Fixtures run from live, through local times and Time TBC, to postponed", async () => {
    await tap("Fixtures");
    expect(matchCards()).toEqual([
      "Atlético Madrid 1, Real Betis 0, Live, Matchday 7",
      "Barcelona, Real Madrid, Sat 24 Oct · 20:00, Matchday 8",
      "Atlético Madrid, Getafe, Sat 24 Oct · 20:00, Matchday 8",
      "Real Betis, Real Sociedad, Sat 24 Oct · 20:00, Matchday 8",
      "Real Sociedad, Barcelona, Sat 31 Oct · 20:00, Matchday 9",
      "Real Madrid, Atlético Madrid, Sat 31 Oct · Time TBC, Matchday 9",
      "Real Sociedad, Atlético Madrid, Postponed, Matchday 6, Waterlogged pitch",
    ]);
    expect(text("Live")).toBeVisible();
    expect(text("Postponed")).toBeVisible();
  });

  test("Leaders rank the scorers and the assists", async () => {
    await tap("Leaders");
    expect(sections()).toEqual(["Top scorers", "Top assists"]);
    expect(labels("button", /^#1,/)).toEqual([
      "#1, Álvaro Montalbán, Real Madrid, 7 goals",
      "#1, Hugo Quesada, Real Madrid, 4 assists",
    ]);
  });
});

describe("a past match", () => {
  const editMatch = (changesTo) =>
    service.edit(/^\/matches\/m_/, (match) => ({
      ...match,
      ...changesTo(match),
    }));
  const lineup = () => labels("button", /^#\d+, /);

  test("shows its final and half-time scores", async () => {
    await launch(MATCH);
    expect(text("2 – 1")).toBeVisible();
    expect(text("Full time · Half-time 1 – 1")).toBeVisible();
  });

  test("has a timeline of goals, cards and substitutions, with the running score", async () => {
    await launch(MATCH);
    expect(labels("button", /^Minute /)).toEqual([
      "Minute 12, Álvaro Montalbán, Goal · Assist: Hugo Quesada, 1-0, RMA, Real Madrid",
      "Minute 45+2, Guillem Ferrándiz, Penalty, 1-1, BAR, Barcelona",
      "Minute 58, Hugo Quesada, Yellow card, RMA, Real Madrid",
      "Minute 64, Unai Robledo, Substitution · On for Hugo Quesada, RMA, Real Madrid",
      "Minute 81, Bruno Olmedo, Own goal, 2-1, BAR, Barcelona",
      "Minute 88, Bruno Olmedo, Red card, BAR, Barcelona",
    ]);
  });

  test("lists each side's starters and then its substitutes, with number and position", async () => {
    await launch(MATCH);
    expect(lineup()).toHaveLength(12);
    expect(lineup()[0]).toBe("#1, Asier Urrutia, Goalkeeper");

    await tap("Barcelona");
    expect(text("Substitutes")).toBeVisible();
    expect(lineup()[11]).toBe("#14, Jaime Escribano, Midfielder");
  });

  test("has its statistics as paired bars", async () => {
    await launch(MATCH);
    expect(pairedBars()).toEqual([
      "Possession: Real Madrid 46%, Barcelona 54%, Barcelona better",
      "Shots: Real Madrid 15, Barcelona 11, Real Madrid better",
      "Shots on target: Real Madrid 6, Barcelona 4, Real Madrid better",
      "Corners: Real Madrid 7, Barcelona 5, Real Madrid better",
      "Fouls: Real Madrid 12, Barcelona 14, Real Madrid better",
    ]);
  });

  test("with only its score says so in each of the three sections", async () => {
    await launch("/match/m_current_rma_get");
    expect(text("3 – 0")).toBeVisible();
    expect(texts(NOT_AVAILABLE)).toHaveLength(3);
    expect(text(/Half-time/)).toBeNull();
  });

  test("leaves out a statistic that is not known", async () => {
    editMatch(({ stats }) => ({ stats: stats.slice(0, 1) }));
    await launch(MATCH);
    expect(pairedBars()).toEqual([expect.stringMatching(/^Possession/)]);
  });

  test("shows one side's lineup without the other's", async () => {
    editMatch(({ lineups }) => ({
      lineups: lineups.filter(({ teamId }) => teamId === "t_bar"),
    }));
    await launch(MATCH);
    expect(lineup()[0]).toBe("#1, Óscar Ballester, Goalkeeper");

    await tap("Real Madrid");
    expect(texts(NOT_AVAILABLE)).toHaveLength(1);
  });

  test("that was awarded is marked as such", async () => {
    editMatch(() => ({ awarded: true, htHome: null, htAway: null }));
    await launch(MATCH);
    expect(text("Awarded")).toBeVisible();
  });
});

describe("a live score", () => {
  const changeLiveMatch = (changes) =>
    service.edit(/status=live/, (fixtures) =>
      fixtures.map((match) =>
        match.status === "live" ? { ...match, ...changes } : match,
      ),
    );
  const fixtureRequests = () =>
    service.takeRequests().filter((request) => request.includes("status=live"));

  beforeEach(async () => {
    await launch(SEASON);
    await tap("Fixtures");
    service.takeRequests();
  });

  test("refreshes every 15 seconds while it is on screen", async () => {
    changeLiveMatch({ awayScore: 1 });
    await wait(15 * SECOND);
    expect(button(/^Atlético Madrid 1, Real Betis 1, Live/)).toBeVisible();
    expect(fixtureRequests()).toHaveLength(1);
  });

  test.each([
    ["on another page", () => tap("Results")],
    ["under another screen", () => tap(/^Barcelona, Real Madrid/)],
    ["in the background", leaveApp],
  ])("does not refresh %s", async (_, leave) => {
    await leave();
    await wait(MINUTE);
    expect(fixtureRequests()).toEqual([]);
  });

  test("catches up as the app returns", async () => {
    await leaveApp();
    await wait(MINUTE);
    changeLiveMatch({ awayScore: 2 });
    await returnToApp();
    expect(button(/^Atlético Madrid 1, Real Betis 2/)).toBeVisible();
  });

  test("stops refreshing once the match is over", async () => {
    changeLiveMatch({ status: "finished" });
    await wait(MINUTE);
    expect(fixtureRequests()).toHaveLength(1);
  });
});
