import { beforeEach, expect, test } from "vitest";
import { idsOf, useCatalogue } from "./catalogue";
import { figures, league, match, player, SEASON, season, team } from "./rows";

const { content, store, publish } = useCatalogue();
const run = (statement) => (tx) => tx.execute(statement);
const tableNames = async () =>
  (await content.standings(SEASON, { view: "all" })).map(
    (row) => row.team.name,
  );

beforeEach(() =>
  store({
    players: [player("Ash One", { teamId: "Alder" }), player("Ash Two")],
    matches: [
      match("Alder 1-1 Birch", "2026-03-01"),
      match("Birch v Cedar", "2026-05-01"),
    ],
    givenPlayerStats: [
      figures("Ash One", "Alder", { goals: 2 }),
      figures("Ash Two", "Birch", { goals: 1 }),
    ],
  }),
);

test("a club's new name reaches its tables, opponents, players and search", async () => {
  await store({ teams: [team("Yew", { id: "Alder" })] });
  expect(await tableNames()).toEqual(["Birch", "Yew", "Cedar"]);
  expect((await content.teamStats("Birch")).formMatches[0].opponent).toBe(
    "Yew",
  );
  expect((await content.player("Ash One")).team.name).toBe("Yew");
  expect(idsOf(await content.searchTeams("yew", 25))).toEqual(["Alder"]);
  expect(await content.searchTeams("alder", 25)).toEqual([]);
});

test("a change to a league reaches its seasons and clubs", async () => {
  await store({
    leagues: [league("League", { name: "Premier", tieBreak: "head_to_head" })],
  });
  expect((await content.season(SEASON)).tieBreak).toBe("head_to_head");
  expect((await content.team("Alder")).leagueName).toBe("Premier");
  expect((await content.match("Birch v Cedar")).season.leagueName).toBe(
    "Premier",
  );
});

test("new figures move a player up the search results", async () => {
  expect(idsOf(await content.searchPlayers("ash", 25))).toEqual([
    "Ash One",
    "Ash Two",
  ]);
  await store({
    givenPlayerStats: [figures("Ash Two", "Birch", { goals: 3 })],
  });
  expect(idsOf(await content.searchPlayers("ash", 25))).toEqual([
    "Ash Two",
    "Ash One",
  ]);
});

test("a club whose only match is removed leaves the season", async () => {
  await publish(
    { seasonIds: [SEASON] },
    run("delete from matches where id = 'Birch v Cedar'"),
  );
  expect(await tableNames()).toEqual(["Alder", "Birch"]);
  expect(await content.teamStats("Cedar")).toMatchObject({
    season: null,
    team: { leagueIds: [] },
  });
  expect(await content.nextMatches(["Birch"])).toEqual([]);
});

test("a removed player leaves the leaders and search", async () => {
  await publish(
    { playerIds: ["Ash One"] },
    run("delete from players where id = 'Ash One'"),
  );
  expect((await content.leaders(SEASON)).goals).toMatchObject([
    { rank: 1, player: { id: "Ash Two" } },
  ]);
  expect(idsOf(await content.searchPlayers("ash", 25))).toEqual(["Ash Two"]);
  expect(await content.player("Ash One")).toBeNull();
});

test("a removed club leaves search and its players", async () => {
  await store({ players: [player("Ash Two", { teamId: "Damson" })] });
  await publish(
    { teamIds: ["Damson"] },
    run("delete from teams where id = 'Damson'"),
  );
  expect(await content.searchTeams("damson", 25)).toEqual([]);
  expect(await content.player("Ash Two")).toMatchObject({
    teamId: null,
    team: null,
  });
});

test("removing a league's latest season makes the one before current again", async () => {
  await store({ seasons: [season("League 2026/27")] });
  await publish(
    { seasonIds: ["League 2026/27"] },
    run("delete from seasons where label = '2026/27'"),
  );
  expect((await content.season(SEASON)).isCurrent).toBe(true);
});

test("a removed league takes all that followed from its seasons", async () => {
  await publish({ leagueIds: ["League"] }, run("delete from leagues"));
  expect(await content.season(SEASON)).toBeNull();
  expect(await content.standings(SEASON, { view: "all" })).toBeNull();
  expect(await content.teamStats("Alder")).toMatchObject({
    played: 0,
    seasons: [],
  });
  expect(await content.teamMatches("Birch")).toEqual([]);
  expect((await content.player("Ash One")).seasonStats).toEqual([]);
});
