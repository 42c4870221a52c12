import { pointsPerGame } from "@centrespot/core/rules/rates";
import { afterEach, describe, expect, it, vi } from "vitest";
import { results, useDesk } from "./import/useDesk";

const desk = useDesk();
afterEach(() => vi.unstubAllEnvs());

const DAY_MS = 86_400_000;
const inDays = (days: number) =>
  new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);

describe("faults that football software is prone to", () => {
  it.each([
    ["Alder", "Birch"],
    ["Évian", "Zwolle"],
  ])(
    "level teams: %s comes before %s in any order of rows",
    async (first, second) => {
      const rows = [second, first].flatMap((team) => [
        `${team},Cedar,3,0`,
        `${team},Damson,2,1`,
      ]);
      for (const order of [rows, rows.toReversed()]) {
        await desk.clear();
        await desk.publish(results(...order));
        expect((await desk.points()).slice(0, 2)).toEqual([
          `${first} 6`,
          `${second} 6`,
        ]);
      }
    },
  );

  it("deduction: it counts in the table and the chart, and is footnoted", async () => {
    await desk.publish({
      ...results("Alder,Cedar,1,0", "Alder,Damson,1,0", "Birch,Cedar,1,0"),
      "adjustments.csv": "team,points,reason\nAlder,-4,Unpaid wages",
    });
    expect((await desk.points()).slice(0, 2)).toEqual(["Birch 3", "Alder 2"]);
    expect((await desk.season()).adjustments).toMatchObject([
      { team: { name: "Alder" }, points: -4, reason: "Unpaid wages" },
    ]);
    expect(pointsPerGame(await desk.teamStats("alder"))).toBe(1);
  });

  it("venue's zone: 21:30 in São Paulo is the next day in UTC", async () => {
    await desk.publish(
      { "matches.csv": "home,away,date,time\nAlder,Birch,2026-06-19,21:30" },
      { timeZone: "America/Sao_Paulo" },
    );
    expect(await desk.matches()).toMatchObject([
      { kickoff: "2026-06-20T00:30:00.000Z", date: "2026-06-19" },
    ]);
  });

  it("clock change: 15:00 in London is an hour earlier in UTC from 29 March", async () => {
    await desk.publish({
      "matches.csv": `
        home,away,date,time
        Alder,Birch,2026-03-28,15:00
        Cedar,Damson,2026-03-29,15:00`,
    });
    expect((await desk.matches()).map(({ kickoff }) => kickoff)).toEqual([
      "2026-03-28T15:00:00.000Z",
      "2026-03-29T14:00:00.000Z",
    ]);
  });

  it("postponed: it is not the next match, and counts nowhere", async () => {
    await desk.publish({
      "matches.csv": `
        home,away,date,status
        Alder,Birch,${inDays(-2)},postponed
        Alder,Cedar,${inDays(5)},scheduled`,
    });
    const { teamId, played, form } = await desk.teamStats("alder");
    expect(await desk.get(`/matches/next?teams=${teamId}`)).toMatchObject([
      { awayTeam: { name: "Cedar" } },
    ]);
    expect((await desk.match("Alder", "Birch")).status).toBe("postponed");
    expect({ played, form }).toEqual({ played: 0, form: [] });
  });

  it("abandoned: it is listed with its note, is not live, and gives no points or goals", async () => {
    await desk.publish({
      "matches.csv": `
        home,away,status,home_score,away_score,note
        Alder,Birch,abandoned,1,0,Stopped in minute 22`,
      "events.csv":
        "home,away,minute,type,team,player\nAlder,Birch,9,goal,Alder,Ada Ash",
    });
    expect(await desk.matches()).toMatchObject([
      { status: "postponed", note: "Stopped in minute 22", homeScore: null },
    ]);
    expect(await desk.teamStats("alder")).toMatchObject({
      points: 0,
      goalsFor: 0,
    });
    expect((await desk.player("ada ash")).seasonStats).toEqual([]);
  });

  it("awarded: the awarded score replaces the played one, and is marked", async () => {
    await desk.publish({
      "matches.csv":
        "home,away,home_score,away_score,ht_home,ht_away\nAlder,Birch,2,1,1,0",
    });
    await desk.publish({
      "matches.csv":
        "home,away,home_score,away_score,status\nAlder,Birch,0,3,awarded",
    });
    expect(await desk.teamStats("birch")).toMatchObject({
      points: 3,
      goalsFor: 3,
      goalsAgainst: 0,
    });
    expect(await desk.matches()).toMatchObject([
      { status: "finished", awarded: true, note: "Awarded", htHome: null },
    ]);
  });

  it("awarded: the forecast ignores it", async () => {
    const played = Array.from(
      { length: 40 },
      (_, week) => `${week + 1},${inDays(7 * week - 300)},Alder,Birch,2,1,`,
    );
    async function forecastAfter(lastResult: string) {
      await desk.publish({
        "matches.csv": [
          "matchday,date,home,away,home_score,away_score,status",
          ...played,
          `41,${inDays(-1)},Alder,Birch,${lastResult}`,
        ].join("\n"),
      });
      const [{ homeTeamId, awayTeamId }] = await desk.matches();
      return desk.get(`/teams/${homeTeamId}/forecast/${awayTeamId}`);
    }
    const without = await forecastAfter(",,postponed");
    expect(await forecastAfter("0,3,awarded")).toEqual(without);
    expect(await forecastAfter("0,3,finished")).not.toEqual(without);
  });

  it("catch-up match: it is listed under its matchday, and is newest in form", async () => {
    await desk.publish({
      "matches.csv": `
        matchday,date,home,away,home_score,away_score
        3,${inDays(-1)},Alder,Birch,0,1
        7,${inDays(-11)},Alder,Cedar,1,1
        8,${inDays(-4)},Alder,Damson,2,0`,
    });
    expect((await desk.match("Alder", "Birch")).matchday).toBe(3);
    expect((await desk.teamStats("alder")).form).toEqual(["D", "W", "L"]);
  });

  it("special letters: plain ones find them", async () => {
    const names = {
      ode: "Ødegaard",
      luk: "Łukasz",
      ilk: "İlkay",
      gross: "Groß",
      yildiz: "Yıldız",
      ngolo: "N'Golo",
    };
    await desk.publish({
      "players.csv": ["player", ...Object.values(names)].join("\n"),
      "teams.csv":
        "team,country\nManchester United,England\nManchester City,England",
    });
    for (const [query, name] of Object.entries(names)) {
      expect(await desk.players(query)).toMatchObject([{ name }]);
    }
    expect(await desk.teams("man u")).toMatchObject([
      { name: "Manchester United" },
    ]);
  });

  it("own goal: it scores for the other side, and is not the player's goal", async () => {
    await desk.publish({
      ...results("Alder,Birch,0,1"),
      "lineups.csv":
        "home,away,team,player,starter\nAlder,Birch,Alder,Ada Ash,yes",
      "events.csv":
        "home,away,minute,type,team,player\nAlder,Birch,30,own_goal,Alder,Ada Ash",
    });
    expect((await desk.match("Alder", "Birch")).events).toMatchObject([
      { type: "own_goal", scoreAfter: "0-1" },
    ]);
    expect((await desk.player("ada ash")).seasonStats).toMatchObject([
      { goals: 0 },
    ]);
  });

  it("added time: 45+3 lies between 45 and 47", async () => {
    await desk.publish({
      ...results("Alder,Birch,3,0"),
      "events.csv": `
        home,away,minute,type,team,player
        Alder,Birch,47,goal,Alder,Ada Ash
        Alder,Birch,45+3,goal,Alder,Ada Ash
        Alder,Birch,45,goal,Alder,Ada Ash`,
    });
    expect((await desk.match("Alder", "Birch")).events).toMatchObject([
      { minute: 45, extra: null, scoreAfter: "1-0" },
      { minute: 45, extra: 3, scoreAfter: "2-0" },
      { minute: 47, extra: null, scoreAfter: "3-0" },
    ]);
  });

  it("card on the bench: 60 minutes played, and one dismissal", async () => {
    await desk.publish({
      ...results("Alder,Birch,0,0"),
      "lineups.csv": `
        home,away,team,player,starter
        Alder,Birch,Alder,Ada Ash,yes
        Alder,Birch,Alder,Bo Beech,no`,
      "events.csv": `
        home,away,minute,type,team,player,related_player
        Alder,Birch,20,yellow,Alder,Ada Ash,
        Alder,Birch,60,sub,Alder,Bo Beech,Ada Ash
        Alder,Birch,75,yellow,Alder,Ada Ash,`,
    });
    expect((await desk.player("ada ash")).seasonStats).toMatchObject([
      { minutes: 60, red: 1 },
    ]);
  });

  it("two spellings: Alder FC and Alder are one row", async () => {
    await desk.publish(results("Alder FC,Birch,1,0", "Alder,Cedar,1,0"));
    expect(await desk.points()).toEqual(["Alder 6", "Birch 0", "Cedar 0"]);
  });

  it("transfer: each club has its own row, and old lineups keep the old club", async () => {
    const spell = (club: string, goals: number) => ({
      ...results(`${club},Cedar,${goals},0`),
      "teams.csv": `team,country\n${club},England`,
      "players.csv": `player,team\nAda Ash,${club}`,
      "lineups.csv": `home,away,team,player,starter\n${club},Cedar,${club},Ada Ash,yes`,
      "events.csv": `home,away,minute,type,team,player${`\n${club},Cedar,10,goal,${club},Ada Ash`.repeat(goals)}`,
    });
    await desk.publish(spell("Alder", 5));
    await desk.publish(spell("Birch", 2));

    const { id, team, seasonStats } = await desk.player("ada ash");
    const { homeTeamId, lineups } = await desk.match("Alder", "Cedar");
    expect(team.name).toBe("Birch");
    expect(
      seasonStats.map((row) => `${row.team.name} ${row.goals}`).sort(),
    ).toEqual(["Alder 5", "Birch 2"]);
    expect(lineups).toMatchObject([{ playerId: id, teamId: homeTeamId }]);
  });

  it.each(["Europe/Berlin", "America/Los_Angeles"])(
    "birth date: it is the same day with the server in %s",
    async (zone) => {
      vi.stubEnv("TZ", zone);
      await desk.publish({
        "players.csv": "player,birth_date\nAda Ash,1990-02-03",
      });
      expect((await desk.player("ada ash")).birthDate).toBe("1990-02-03");
    },
  );
});
