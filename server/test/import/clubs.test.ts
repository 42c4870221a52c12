import { describe, expect, it } from "vitest";
import { placesOf, results, useDesk } from "./useDesk";

const desk = useDesk();
const teams = (...rows: string[]) => ({
  "teams.csv": ["team,country,aliases", ...rows].join("\n"),
});
const NEXT_SEASON = { season: "2026/27" };
const IN_CHILE = { league: "Primera", country: "Chile" };

describe("a club's name", () => {
  it("is the same in any case, accents, punctuation and club form", async () => {
    await desk.publish(results("1. FC Köln,St. Birch,1,0"));
    const summary = await desk.publish(results("ST BIRCH A.F.C.,Koln,0,1"));
    expect(summary.newTeams).toEqual([]);
    expect(await desk.points()).toEqual(["1. FC Köln 6", "St. Birch 0"]);
  });

  it("never joins two names that meet", async () => {
    await desk.publish(results("Alder FC,AFC Alder,1,0"));
    await desk.publish(results("AFC Alder,Alder FC,1,1"));
    expect(await desk.points()).toEqual(["Alder FC 4", "AFC Alder 1"]);
  });

  it("means another club in another country", async () => {
    await desk.publish(results("Everton,Birch,1,0"));
    const { newTeams } = await desk.publish(
      results("Everton,Cedar,1,0"),
      IN_CHILE,
    );
    expect(newTeams).toContain("Everton (Chile)");
  });

  it("needs a country where it fits two clubs", async () => {
    await desk.publish(teams("Everton,England", "Everton,Chile"));
    const { message } = await desk.refuse({
      "players.csv": "player,team\nAda Ash,Everton",
    });
    expect(message).toContain('Write "Everton (Chile)" or "Everton (England)"');
    await desk.publish({
      "players.csv": "player,team\nAda Ash,Everton (Chile)",
    });
    const { teamId } = await desk.player("ada");
    expect((await desk.get(`/teams/${teamId}`)).country).toBe("Chile");
  });

  it("follows a club into its country's other leagues, and into Europe", async () => {
    await desk.publish(results("Alder,Birch,1,0"));
    for (const cup of [
      { league: "Forest Cup" },
      { league: "Euro Cup", country: "Europe" },
    ]) {
      expect(
        (await desk.publish(results("Alder,Birch,1,0"), cup)).newTeams,
      ).toEqual([]);
    }
  });

  it("keeps a club that turns out to be from across the border", async () => {
    await desk.publish(results("Swansea,Birch,1,0"));
    await desk.publish(teams("Swansea,Wales"));
    expect(await desk.teams("swansea")).toMatchObject([
      { country: "Wales", leagueName: "Forest League" },
    ]);
  });

  it("keeps its id and answers to its old name after a renaming", async () => {
    await desk.publish(results("Alder,Birch,1,0"));
    const [{ id }] = await desk.teams("alder");
    await desk.publish(teams("Riverside,England,Alder"));
    expect((await desk.publish(results("Alder,Birch,1,0"))).hasChanges).toBe(
      false,
    );
    expect(await desk.teams("alder")).toMatchObject([
      { id, name: "Riverside" },
    ]);
  });

  it("may share an alias with another club", async () => {
    await desk.publish(
      teams("Alder United,England,United", "Birch United,England,United"),
    );
    expect(await desk.teams("united")).toHaveLength(2);
  });
});

describe("an unknown name", () => {
  it("is refused in a stored season, with the row to add", async () => {
    await desk.publish(results("Alder Town,Birch,1,0"));
    const { message, problems } = await desk.refuse(results("Birch,Alder,0,1"));
    expect(placesOf(problems)).toEqual(["matches.csv 2 away"]);
    expect(message).toContain("Alder Town,England,Alder\n");
    await desk.publish({
      ...results("Birch,Alder,0,1"),
      ...teams("Alder Town,England,Alder"),
    });
    expect(await desk.points()).toEqual(["Alder Town 6", "Birch 0"]);
  });

  it("is refused in a new season when it is like a club that the season lacks", async () => {
    await desk.publish(results("Alder,Birch,1,0"));
    const { message } = await desk.refuse(
      results("Alder Town,Birch,1,0"),
      NEXT_SEASON,
    );
    expect(message).toContain('much like "Alder"');
  });

  it("is a new club beside the one that it is like", async () => {
    await desk.publish(results("Dundee,Birch,1,0"));
    const { newTeams } = await desk.publish(
      results("Dundee United,Birch,1,0", "Dundee,Birch,1,0"),
      NEXT_SEASON,
    );
    expect(newTeams).toEqual(["Dundee United (England)"]);
  });

  it("joins the like name whose matches it completes", async () => {
    const clubs = ["Alder Town", "Birch", "Cedar", "Damson", "Elm"];
    const rows = clubs.flatMap((home) =>
      clubs
        .filter((away) => away !== home)
        .map((away) => `${home},${away},1,0`),
    );
    const { warnings } = await desk.publish(
      results(rows[0].replace(" Town", ""), ...rows.slice(1)),
    );
    expect(await desk.points()).toEqual(clubs.map((club) => `${club} 12`));
    expect(warnings[0].message).toContain('"Alder" counts as "Alder Town"');
  });
});

describe("a merge", () => {
  it("moves everything to one club, and both ids keep answering", async () => {
    await desk.publish({
      ...results("Spurs,Birch,1,0"),
      "events.csv":
        "home,away,minute,type,team,player\nSpurs,Birch,5,goal,Spurs,Ada Ash",
      "adjustments.csv": "team,points\nSpurs,-1",
    });
    await desk.publish(results("Tottenham,Birch,2,0"), NEXT_SEASON);
    const [[former], [kept]] = [
      await desk.teams("spurs"),
      await desk.teams("tottenham"),
    ];

    const { mergedTeams } = await desk.publish(
      teams("Tottenham,England,Spurs"),
    );

    expect(mergedTeams).toEqual(["Spurs into Tottenham"]);
    expect((await desk.get(`/teams/${former.id}`)).id).toBe(kept.id);
    expect(await desk.points({ label: "2025/26" })).toEqual([
      "Tottenham 2",
      "Birch 0",
    ]);
    expect(await desk.player("ada")).toMatchObject({
      teamId: kept.id,
      seasonStats: [{ goals: 1, team: { id: kept.id } }],
    });
  });

  it("keeps the first id answering after a second merge", async () => {
    await desk.publish(
      teams("Alder,England", "Birch,England", "Cedar,England"),
    );
    const [{ id }] = await desk.teams("alder");
    await desk.publish(teams("Birch,England,Alder"));
    await desk.publish(teams("Cedar,England,Birch"));
    expect((await desk.get(`/teams/${id}`)).name).toBe("Cedar");
  });

  it("makes one match of a match that was stored under both names", async () => {
    await desk.publish(results("Spurs,Birch,1,0", "Tottenham,Birch,,"));
    await desk.publish(teams("Tottenham,England,Spurs"));
    expect(await desk.matches()).toMatchObject([
      { homeTeam: { name: "Tottenham" }, homeScore: 1 },
    ]);
  });

  it("is refused for clubs that have met", async () => {
    await desk.publish(results("Alder,Birch,1,0"));
    const { problems } = await desk.refuse(teams("Alder,England,Birch"));
    expect(placesOf(problems)).toEqual(["teams.csv 2 aliases"]);
  });
});

it("gives neither of two clubs the short name that would fit both", async () => {
  await desk.publish({
    "teams.csv":
      "team,country\nBayer Leverkusen,Germany\nBayern München,Germany",
  });
  const clubs = await desk.get("/teams?q=bay");
  expect(clubs.map(({ shortName }) => shortName).sort()).toEqual([
    "BLE",
    "BMU",
  ]);
});
