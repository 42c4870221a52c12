import { Forecast } from "@centrespot/core/records/forecast";
import { Highlight } from "@centrespot/core/records/highlight";
import { Leaders } from "@centrespot/core/records/leaders";
import { League, SeasonDetail } from "@centrespot/core/records/league";
import { MatchInSeason } from "@centrespot/core/records/match";
import { MatchDetail } from "@centrespot/core/records/matchDetail";
import { Player, PlayerDetail } from "@centrespot/core/records/player";
import { StandingRow } from "@centrespot/core/records/standing";
import { Team } from "@centrespot/core/records/team";
import { TeamStats } from "@centrespot/core/records/teamStats";
import axios from "axios";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import {
  createContentStandIn,
  type ContentMode,
} from "../standIns/content/contentStandIn";
import * as fixtures from "../standIns/content/fixtures";

vi.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ uri: "file:///clip.mp4" }) },
}));

const { barcelona, bayern, realMadrid } = fixtures;
const madrid = `/teams/${realMadrid.id}`;
const season = `/seasons/${fixtures.currentSeason.id}`;

function connect(mode?: ContentMode) {
  const standIn = createContentStandIn(mode);
  const client = axios.create({
    baseURL: "https://content.invalid",
    adapter: standIn.adapter,
  });
  return { standIn, client };
}

const get = async (url: string, params = {}) =>
  (await connect().client.get(url, { params })).data;
const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

describe("answers", () => {
  it.each([
    ["/teams", { q: "real" }, Team.array().min(1)],
    [madrid, {}, Team],
    [`${madrid}/stats`, {}, TeamStats],
    [`${madrid}/matches`, {}, MatchInSeason.array().min(1)],
    [`${madrid}/players`, {}, Player.array().min(1)],
    [
      `${madrid}/head-to-head/${barcelona.id}`,
      {},
      MatchInSeason.array().min(1),
    ],
    [`${madrid}/forecast/${barcelona.id}`, {}, Forecast],
    ["/leagues", {}, League.array().min(1)],
    [season, {}, SeasonDetail],
    [`${season}/standings`, { view: "home" }, StandingRow.array().min(1)],
    [`${season}/matches`, {}, MatchInSeason.array().min(1)],
    [`${season}/leaders`, {}, Leaders],
    ["/matches/featured", {}, MatchInSeason.array().min(1)],
    ["/matches/next", { teams: realMadrid.id }, MatchInSeason.array().min(1)],
    [`/matches/${fixtures.fullMatch.id}`, {}, MatchDetail],
    ["/highlights", {}, Highlight.array().min(1)],
    ["/highlights/h_1", {}, Highlight],
    ["/players", { q: "mül" }, Player.array().min(1)],
    [`/players/${fixtures.montalban.id}`, {}, PlayerDetail],
  ])(
    "%s is the service's record, with nothing extra",
    async (url, params, record) => {
      const reply = await get(url, params);
      expect(record.parse(reply)).toEqual(reply);
    },
  );

  it("searches by the starts of words, without case or accents", async () => {
    expect(await get("/teams", { q: "MAD atle" })).toEqual([fixtures.atletico]);
    expect(await get("/teams", { q: "real", limit: 1 })).toEqual([realMadrid]);
    expect(await get("/teams", { q: "zzqx" })).toEqual([]);
    expect(await get("/players", { q: "mueller" })).toHaveLength(3);
  });

  it("works out a team's figures for the season asked", async () => {
    expect(await get(`${madrid}/stats`)).toMatchObject({
      played: 6,
      points: 13,
      position: 1,
      form: ["W", "L", "D", "W", "W"],
      home: { played: 4 },
    });
    expect(
      await get(`${madrid}/stats`, { season: fixtures.lastSeason.id }),
    ).toMatchObject({ played: 5, points: 10, position: 2 });
  });

  it("counts the deduction only from its date", async () => {
    const getafe = async (params: object) =>
      StandingRow.array()
        .parse(await get(`${season}/standings`, params))
        .find(({ teamId }) => teamId === fixtures.getafe.id);
    expect(await getafe({})).toMatchObject({ points: 2, adjustment: -3 });
    expect(await getafe({ matchday: 4 })).toMatchObject({ points: 4 });
  });

  it("lists meetings newest first, and finished ones unless asked", async () => {
    const url = `${madrid}/head-to-head/${barcelona.id}`;
    const [latest] = await get(url);
    const [next] = await get(url, { status: "finished,scheduled" });
    expect([latest, next]).toEqual([fixtures.fullMatch, fixtures.nextMeeting]);
    expect(await get(`${madrid}/head-to-head/${bayern.id}`)).toEqual([]);
  });

  it.each([
    [realMadrid, barcelona, { available: true }],
    [realMadrid, bayern, { reason: "unconnected" }],
    [fixtures.hamburg, bayern, { reason: "too_few_results" }],
  ])("forecasts $0.name against $1.name", async (home, away, expected) => {
    expect(await get(`/teams/${home.id}/forecast/${away.id}`)).toMatchObject(
      expected,
    );
  });

  it("has a match whose events add up, and one with no sections", async () => {
    const full = MatchDetail.parse(
      await get(`/matches/${fixtures.fullMatch.id}`),
    );
    expect(full.events.flatMap(({ scoreAfter }) => scoreAfter ?? [])).toEqual([
      "1-0",
      "1-1",
      "2-1",
    ]);
    expect(full.lineups.filter(({ starter }) => starter)).toHaveLength(22);
    expect(await get(`/matches/${fixtures.bareMatch.id}`)).toMatchObject({
      events: [],
      lineups: [],
      stats: [],
      highlightId: null,
    });
  });

  it("pages 45 highlights by number or from the last one held", async () => {
    const last = (await get("/highlights")).at(-1);
    const after = `${last.publishedAt},${last.id}`;
    const second = idsOf(fixtures.highlights.slice(20, 40));
    expect(idsOf(await get("/highlights", { after }))).toEqual(second);
    expect(idsOf(await get("/highlights", { page: 2 }))).toEqual(second);
    expect(await get("/highlights", { page: 3 })).toHaveLength(5);
  });

  it.each([
    "/nowhere",
    "/teams/gone/stats",
    `${madrid}/head-to-head/gone`,
    "/seasons/gone/standings",
    "/matches/gone",
    "/highlights/gone",
    "/players/gone",
  ])("%s is a 404", async (url) => {
    await expect(get(url)).rejects.toMatchObject({ response: { status: 404 } });
  });
});

describe("modes", () => {
  it("records each request, and changes mode between them", async () => {
    const { standIn, client } = connect("failing");
    await expect(client.get("/leagues")).rejects.toMatchObject({
      response: { status: 503 },
    });
    standIn.mode = "empty";
    const { data } = await client.get("/teams", { params: { q: "real" } });
    expect(data).toEqual([]);
    expect(standIn.requests).toEqual(["/leagues", "/teams?q=real"]);
  });

  it("lets the caller accept any status", async () => {
    const { client } = connect("failing");
    const reply = await client.get("/leagues", { validateStatus: () => true });
    expect(reply.status).toBe(503);
  });
});

describe("when slow", () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  const outcomeOf = (config: object) =>
    connect("slow")
      .client.get("/leagues", config)
      .then(
        ({ status }) => status,
        ({ code }) => code,
      );

  it("answers only after the app's ten-second limit", async () => {
    const answered = vi.fn();
    void outcomeOf({}).then(answered);
    await vi.advanceTimersByTimeAsync(10_000);
    expect(answered).not.toHaveBeenCalled();
    await vi.runAllTimersAsync();
    expect(answered).toHaveBeenCalledWith(200);
  });

  it("stops waiting when the request is cancelled", async () => {
    const controller = new AbortController();
    const outcome = outcomeOf({ signal: controller.signal });
    await vi.advanceTimersByTimeAsync(100);
    controller.abort();
    expect(await outcome).toBe("ERR_CANCELED");
    expect(vi.getTimerCount()).toBe(0);
  });
});
