import { beforeEach, describe, expect, it } from "vitest";
import { placesOf, results, useDesk } from "./useDesk";

const desk = useDesk();
beforeEach(() => desk.publish(results("Alder,Birch,2,1", "Cedar,Damson,0,0")));

const ofDerby = (rows: string[]) =>
  rows.map((row) => `\nAlder,Birch,${row}`).join("");
const events = (...rows: string[]) => ({
  "events.csv": `home,away,minute,type,team,player,player_id,remove${ofDerby(rows)}`,
});
const lineups = (...rows: string[]) => ({
  "lineups.csv": `home,away,team,player,starter,player_id${ofDerby(rows)}`,
});
const players = (...rows: string[]) => ({
  "players.csv": ["player,team,birth_date,player_id,remove", ...rows].join(
    "\n",
  ),
});
const derby = () => desk.match("Alder", "Birch");

describe("events and lineups", () => {
  it("are replaced as a set, and only for the matches that a file names", async () => {
    await desk.publish({
      ...events("5,yellow,Alder,Ada", "9,yellow,Birch,Bo"),
      ...lineups("Alder,Ada,yes"),
    });
    await desk.publish(events("7,red,Alder,Ada"));
    await desk.publish({
      "events.csv":
        "home,away,minute,type,team,player\nCedar,Damson,1,red,Cedar,Cy",
    });
    expect(await derby()).toMatchObject({
      events: [{ minute: 7 }],
      lineups: [{ playerName: "Ada" }],
    });
  });

  it("lose just the rows that a file removes", async () => {
    await desk.publish(events("5,yellow,Alder,Ada", "9,yellow,Birch,Bo"));
    await desk.publish(events("5,yellow,Alder,Ada,,yes"));
    expect((await derby()).events).toMatchObject([{ playerName: "Bo" }]);
  });

  it("allow two like events, and show no running score while goals are missing", async () => {
    const { warnings } = await desk.publish(
      events("5,goal,Alder,Ada", "5,goal,Alder,Ada"),
    );
    expect(warnings).toMatchObject([
      { message: expect.stringContaining("make 2-0, but its score is 2-1") },
    ]);
    expect((await derby()).events).toMatchObject([
      { scoreAfter: null },
      { scoreAfter: null },
    ]);
  });

  it("refuse more goals than the score, whichever arrives second", async () => {
    const tooMany = await desk.refuse(
      events("5,goal,Birch,Bo", "6,own_goal,Alder,Ada"),
    );
    expect(tooMany.message).toContain("make 0-2, but its score is 2-1");
    await desk.publish(events("5,goal,Birch,Bo"));
    expect((await desk.refuse(results("Alder,Birch,2,0"))).message).toContain(
      "make 0-1, but its score is 2-0",
    );
  });

  it("refuse a twelfth starter", async () => {
    const twelve = Array.from(
      { length: 12 },
      (_, index) => `Alder,Player ${index},yes`,
    );
    expect(placesOf((await desk.refuse(lineups(...twelve))).problems)).toEqual([
      "lineups.csv 13 starter",
    ]);
  });

  it("refuse a team that is not in the match, and a match that is not in the season", async () => {
    const { problems } = await desk.refuse({
      ...events("5,red,Cedar,Cy"),
      "lineups.csv": "home,away,team,player,starter\nBirch,Alder,Birch,Bo,yes",
    });
    expect(placesOf(problems)).toEqual([
      "events.csv 2 team",
      "lineups.csv 2 home",
    ]);
  });

  it("need a matchday where the pair meets twice", async () => {
    await desk.publish({
      "matches.csv": "home,away,matchday\nAlder,Birch,1\nAlder,Birch,12",
    });
    expect(
      placesOf((await desk.refuse(events("5,red,Alder,Ada"))).problems),
    ).toEqual(["events.csv 2 matchday"]);
  });
});

describe("players who share a name", () => {
  it("are told apart by club", async () => {
    await desk.publish({
      ...players("Dan Ward,Alder", "Dan Ward,Birch"),
      ...events("5,goal,Birch,Dan Ward"),
    });
    const [{ playerId }] = (await derby()).events;
    expect(await desk.players("dan ward")).toHaveLength(2);
    expect((await desk.get(`/players/${playerId}`)).team.name).toBe("Birch");
  });

  it("are two people when they face each other, even with no players sheet", async () => {
    const sheet = lineups("Alder,Danilo,yes", "Birch,Danilo,yes");
    await desk.publish(sheet);
    expect(await desk.players("danilo")).toHaveLength(2);
    expect((await desk.publish(sheet)).hasChanges).toBe(false);
  });

  it("need a player_id at one club", async () => {
    await desk.publish(
      players("Dan Ward,Alder,1990-01-01,1", "Dan Ward,Alder,2000-01-01,2"),
    );
    expect(
      (await desk.refuse(events("5,goal,Alder,Dan Ward"))).message,
    ).toContain("Say which by player_id");
    await desk.publish(events("5,goal,Alder,Dan Ward,2"));
    const [{ playerId }] = (await derby()).events;
    expect((await desk.get(`/players/${playerId}`)).birthDate).toBe(
      "2000-01-01",
    );
  });

  it("are two people with another birth date and club, and one with a corrected date", async () => {
    await desk.publish(players("Dan Ward,Alder,1990-01-01"));
    await desk.publish(players("Dan Ward,Alder,1991-01-01"));
    await desk.publish(players("Dan Ward,Birch,2000-01-01"));
    expect(
      (await desk.players("dan ward")).map(({ birthDate }) => birthDate).sort(),
    ).toEqual(["1991-01-01", "2000-01-01"]);
  });

  it("lose only the one who is removed, however often", async () => {
    await desk.publish(players("Dan Ward,Alder", "Dan Ward,Birch"));
    await desk.publish(players("Dan Ward,Alder,,,yes"));
    await desk.publish(players("Dan Ward,Alder,,,yes"));
    expect(await desk.players("dan ward")).toMatchObject([
      { team: { name: "Birch" } },
    ]);
  });
});

describe("a player", () => {
  it("first seen in a lineup keeps that record when a players row follows", async () => {
    await desk.publish(lineups("Alder,Ada Ash,yes"));
    const { id } = await desk.player("ada");
    await desk.publish(players("Ada Ash,Alder,1990-02-03,77"));
    await desk.publish(players("Ada Elm,,,77"));
    expect(await desk.players("ada")).toMatchObject([
      { id, name: "Ada Elm", birthDate: "1990-02-03" },
    ]);
  });

  it("who is removed stays in lineups as a name", async () => {
    await desk.publish(lineups("Alder,Ada Ash,yes"));
    await desk.publish(players("Ada Ash,,,,yes"));
    expect(await desk.players("ada")).toEqual([]);
    expect((await derby()).lineups).toMatchObject([
      { playerName: "Ada Ash", playerId: null },
    ]);
    expect((await desk.publish(await desk.exported())).hasChanges).toBe(false);
  });

  it("is not made of a placeholder", async () => {
    const { counts } = await desk.publish(
      lineups(
        "Alder,Trialist,yes",
        "Alder,Trialist,yes",
        "Birch,Unlisted 42,no",
      ),
    );
    expect([counts.lineups.added, counts.players.added]).toEqual([3, 0]);
  });

  it("takes given figures over derived ones", async () => {
    await desk.publish({
      ...lineups("Alder,Ada Ash,yes"),
      "player_stats.csv": "player,team,goals\nAda Ash,Alder,7",
    });
    await desk.publish({ "Player stats.csv": "player,assists\nAda Ash,2" });
    expect((await desk.player("ada")).seasonStats).toMatchObject([
      { appearances: 1, goals: 7, assists: 2 },
    ]);
  });
});
