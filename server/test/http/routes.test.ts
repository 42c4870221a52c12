import { Forecast } from "@centrespot/core/records/forecast";
import { Highlight } from "@centrespot/core/records/highlight";
import { Leaders } from "@centrespot/core/records/leaders";
import { League, SeasonDetail } from "@centrespot/core/records/league";
import { Match, MatchInSeason } from "@centrespot/core/records/match";
import { MatchDetail } from "@centrespot/core/records/matchDetail";
import { Player, PlayerDetail } from "@centrespot/core/records/player";
import { StandingRow } from "@centrespot/core/records/standing";
import { Team } from "@centrespot/core/records/team";
import { TeamStats } from "@centrespot/core/records/teamStats";
import { afterAll, describe, expect, test } from "vitest";
import { serveForestLeague } from "../support/forestLeague";

const { app, get, paths, stop } = await serveForestLeague();
afterAll(stop);

const alder = { name: "Alder" };
const jonas = { name: "Jonas Müller" };
const opener = { homeTeam: alder, homeScore: 1, awayScore: 0 };
const clip = { title: "Alder win by 1", durationSec: 90 };
const withStatus = (...statuses) => statuses.map((status) => ({ status }));
const withPoints = (...totals) => totals.map((points) => ({ points }));

test.each([
  ["teamSearch", Team.array(), [alder]],
  ["team", Team, alder],
  ["teamStats", TeamStats, { played: 1, points: 3, form: ["W"] }],
  ["teamMatches", MatchInSeason.array(), withStatus("finished", "live")],
  ["squad", Player.array(), [jonas]],
  ["meetings", MatchInSeason.array(), [opener]],
  ["forecast", Forecast, { available: false }],
  ["leagues", League.array(), [{ seasons: [{ label: "2023/24" }] }]],
  ["season", SeasonDetail, { league: { name: "Forest League" } }],
  ["standings", StandingRow.array(), withPoints(3, 3, 0, 0)],
  [
    "seasonMatches",
    Match.array(),
    withStatus("finished", "finished", "live", "scheduled"),
  ],
  ["leaders", Leaders, { goals: [{ player: jonas, total: 1 }] }],
  ["featuredMatches", MatchInSeason.array(), withStatus("live")],
  ["nextMatches", MatchInSeason.array(), [{ awayTeam: alder }]],
  ["match", MatchDetail, { ...opener, events: [{ scoreAfter: "1-0" }] }],
  ["highlights", Highlight.array(), [clip]],
  ["highlight", Highlight, clip],
  ["playerSearch", Player.array(), [jonas]],
  ["player", PlayerDetail, { ...jonas, seasonStats: [{ goals: 1 }] }],
])(
  "%s answers with exactly its record's fields",
  async (route, record, facts) => {
    const answer = await get(paths[route]);
    expect(answer).toMatchObject(facts);
    expect(answer).toStrictEqual(record.parse(answer));
  },
);

describe("parameters", () => {
  test.each([
    ["seasonMatches", "status=live,scheduled", withStatus("live", "scheduled")],
    ["meetings", "status=finished,live", withStatus("live", "finished")],
    ["standings", "view=away&matchday=1", withPoints(3, 0, 0, 0)],
    ["highlights", "page=2&pageSize=1", []],
    ["highlights", "after=2023-08-12T17:00:00Z,h", []],
    ["highlights", "after=2023-08-12T19:00:00.000Z,h", [clip]],
  ])("%s takes %s", async (route, query, facts) => {
    expect(await get(`${paths[route]}?${query}`)).toMatchObject(facts);
  });

  test.each([
    ["teamSearch", "&limit="],
    ["teamStats", "?season="],
    ["meetings", "?status="],
    ["standings", "?view=&matchday="],
    ["seasonMatches", "?status="],
    ["highlights", "?page=&pageSize=&after="],
  ])("%s with %s takes the defaults", async (route, blanks) => {
    expect(await get(paths[route] + blanks)).toEqual(await get(paths[route]));
  });

  test("following no team gives no next match", async () => {
    expect(await get("/matches/next?teams=")).toEqual([]);
  });

  test.each([
    ["q", "/teams"],
    ["q", "/teams?q=%20a%20"],
    ["q", `/players?q=${"a".repeat(41)}`],
    ["q", "/players?q=ab&q=cd"],
    ["limit", "/teams?q=ab&limit=26"],
    ["limit", "/players?q=ab&limit=1.5"],
    ["id", "/teams/%00"],
    ["id", `/players/${"p".repeat(500)}`],
    ["b", "/teams/t/forecast/%00"],
    ["status", "/seasons/s/matches?status=finished,over"],
    ["view", "/seasons/s/standings?view=neutral"],
    ["matchday", "/seasons/s/standings?matchday=99999"],
    ["teams", `/matches/next?teams=${Array(21).fill("t")}`],
    ["page", "/highlights?page=0"],
    ["pageSize", "/highlights?pageSize=many"],
    ["after", "/highlights?after=2023-08-12T18:00:00Z"],
    ["after", "/highlights?after=2023-02-30T18:00:00Z,h"],
    ["after", "/highlights?after=0000-01-01T00:00:00Z,h"],
    ["theme", "/policy?theme=sepia"],
  ])("a bad %s gets a 400 that names it (case %#)", async (name, path) => {
    const reply = await app.inject(path);
    expect(reply.statusCode).toBe(400);
    expect(reply.json().message).toMatch(new RegExp(`^${name}: `));
  });
});

test.each([
  "/teams/none",
  "/teams/none/stats",
  `${paths.teamStats}?season=none`,
  "/teams/none/matches",
  "/teams/none/players",
  `${paths.team}/head-to-head/none`,
  `${paths.team}/forecast/none`,
  "/seasons/none",
  "/seasons/none/standings",
  "/seasons/none/matches",
  "/seasons/none/leaders",
  "/matches/none",
  "/highlights/none",
  "/players/none",
  "/referees",
])("%s gets a 404 that no cache may keep", async (path) => {
  expect(await app.inject(path)).toMatchObject({
    statusCode: 404,
    headers: { "cache-control": "no-store" },
  });
});

test("an app on another origin can read answers and refusals", async () => {
  for (const path of [paths.team, paths.team, "/teams", "/teams/none"]) {
    const { headers } = await app.inject(path);
    expect(headers["access-control-allow-origin"]).toBe("*");
  }
});

test("health gives the content version", async () => {
  expect(await get("/health")).toEqual({ status: "ok", contentVersion: 1 });
});

test("the OpenAPI page describes every route from its records", async () => {
  const described = (await get("/docs/json")).paths;
  const { schema } =
    described["/teams/{id}"].get.responses[200].content["application/json"];

  expect(Object.keys(described)).toHaveLength(
    [...Object.values(paths), "/health", "/policy"].length,
  );
  expect(schema.required).toEqual(Object.keys(Team.shape));
  expect((await app.inject("/docs")).body).toContain("<title>Centrespot");
});
