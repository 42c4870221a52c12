import { describe, expect, it } from "vitest";
import { placesOf, results, useDesk } from "./useDesk";

const desk = useDesk();
const DERBY = results("Alder,Birch,1,0");
const adjustments = (...rows: string[]) => ({
  "adjustments.csv": ["team,points,date,reason,remove", ...rows].join("\n"),
});

describe("leagues and seasons", () => {
  it("come from a results sheet alone, and take a country later", async () => {
    expect(await desk.publish(DERBY, { country: undefined })).toMatchObject({
      newLeagues: ["Forest League (Unknown)"],
      newSeasons: ["Forest League 2025/26"],
      newTeams: ["Alder (Unknown)", "Birch (Unknown)"],
    });
    await desk.publish({
      "leagues.csv": "league,country\nForest League,Scotland",
    });
    expect(await desk.get("/leagues")).toMatchObject([{ country: "Scotland" }]);
    expect(await desk.teams("alder")).toMatchObject([{ country: "Scotland" }]);
  });

  it.each(["2025-26", "2025/2026", "25/26", "2025 – 26"])(
    "read %s as 2025/26",
    async (season) => {
      await desk.publish(DERBY);
      expect((await desk.publish(DERBY, { season })).hasChanges).toBe(false);
    },
  );

  it("need a country where two leagues share a name", async () => {
    await desk.publish(DERBY);
    await desk.publish(results("Cedar,Damson,1,0"), { country: "Austria" });
    const { message } = await desk.refuse(DERBY, { country: undefined });
    expect(message).toContain("is a league in Austria and England");
  });

  it("give a season its own points for a win", async () => {
    await desk.publish(DERBY);
    await desk.publish({ "seasons.csv": "points_for_win\n2" });
    expect(await desk.points()).toEqual(["Alder 2", "Birch 0"]);
  });
});

describe("an adjustment", () => {
  it("is corrected in place, and a second one adds to it", async () => {
    await desk.publish({
      ...DERBY,
      ...adjustments("Birch,-10,2025-11-17,Overspending"),
    });
    await desk.publish(adjustments("Birch,-6,2025-11-17,Cut on appeal"));
    await desk.publish(adjustments("Birch,-2,2026-04-08,Overspending"));
    expect(await desk.points()).toEqual(["Alder 3", "Birch -8"]);
  });

  it("is refused for a league that nothing else names", async () => {
    await desk.publish(DERBY);
    const { message } = await desk.refuse(adjustments("Birch,-1"), {
      league: "Forrest League",
    });
    expect(message).toContain('"Forrest League" is not a known league');
  });
});

describe("remove", () => {
  it.each([
    ["adjustments", "team,points,remove\nBirch,-1,yes"],
    ["matches", "home,away,remove\nAlder,Birch,yes"],
    ["seasons", "season,remove\n2025/26,yes"],
    ["leagues", "league,country,remove\nForest League,England,yes"],
    ["teams", "team,country,remove\nCedar,England,yes"],
  ])("takes one of the %s away, once", async (kind, sheet) => {
    await desk.publish({
      ...DERBY,
      ...adjustments("Birch,-1"),
      "players.csv": "player,team\nCy,Cedar",
      "events.csv":
        "home,away,minute,type,team,player\nAlder,Birch,5,goal,Alder,Ada",
    });
    const { counts } = await desk.publish({ [`${kind}.csv`]: sheet });
    expect(counts[kind].removed).toBe(1);
    expect((await desk.publish({ [`${kind}.csv`]: sheet })).hasChanges).toBe(
      false,
    );
  });

  it("refuses a club that has matches", async () => {
    await desk.publish(DERBY);
    const { message } = await desk.refuse({
      "teams.csv": "team,country,remove\nAlder,England,yes",
    });
    expect(message).toContain('"Alder" still has matches');
  });

  it("refuses a season that the same import fills", async () => {
    const { problems } = await desk.refuse({
      ...DERBY,
      "seasons.csv": "remove\nyes",
    });
    expect(placesOf(problems)).toEqual(["seasons.csv 2 remove"]);
  });
});
