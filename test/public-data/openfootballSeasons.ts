import assert from "node:assert/strict";
import { basename, join } from "node:path";
import { describe, it } from "node:test";
import { importPaths } from "@centrespot/server/import/importPaths";
import {
  assertTable,
  deskWith,
  LEAGUE_OF_FILE,
  openfootballFiles,
  playedMatchesIn,
  publishedTables,
} from "./support";

export function checkOpenfootballSeasons(folder: string) {
  describe("three openfootball leagues with their extra sheets", () => {
    const paths = openfootballFiles(folder)
      .filter((file) => basename(file) in LEAGUE_OF_FILE)
      .map((file) => join(folder, "openfootball", file))
      .concat(join(folder, "openfootball-extras"));
    const desk = deskWith(...paths);
    const tables = publishedTables(folder);

    it("are 27 seasons of 3 leagues, 21 with a published table", async () => {
      const leagues = await desk.get("/leagues");
      assert.deepEqual(
        leagues.map(({ seasons }) => seasons.length),
        [9, 9, 9],
      );
      assert.equal(tables.length, 21);
    });

    for (const table of tables) {
      it(`give the table of ${table.league} ${table.label}`, () =>
        assertTable(desk, table));
    }

    it("keep a respelled club as one", async () => {
      const [city, ...others] = await desk.teams("manchester city");
      assert.deepEqual(others, []);
      assert.equal(
        (await desk.get(`/teams/${city.id}/stats`)).seasons.length,
        9,
      );
    });

    it("leave out 66 dates that are a year early, and keep those matches last", async () => {
      const matches = await desk.matches({
        league: "Premier League",
        label: "2019/20",
      });
      assert.equal(matches.filter(({ date }) => date === null).length, 66);
      assert.equal(matches[0].date, "2019-08-09");
      assert.ok(matches.slice(-60).every(({ matchday }) => matchday >= 33));
    });

    it("make up no half-time score for a 0-0", async () => {
      const matches = await desk.matches({
        league: "Premier League",
        label: "2023/24",
      });
      const goalless = matches.filter(
        (match) => match.homeScore + match.awayScore === 0,
      );
      assert.deepEqual(
        [...new Set(goalless.map(({ htHome }) => htHome))],
        [null],
      );
    });

    it("keep the day of a fixture that has no time", async () => {
      const matches = await desk.matches({
        league: "La Liga",
        label: "2025/26",
      });
      const untimed = matches.filter(({ kickoff }) => kickoff === null);
      assert.ok(untimed.length > 0);
      assert.ok(
        untimed.every(({ date, status }) => date && status === "scheduled"),
      );
    });

    it("change nothing when imported again, or exported and imported", async () => {
      assert.equal((await importPaths(desk.db, paths)).hasChanges, false);
      assert.equal(
        (await desk.publish(await desk.exported())).hasChanges,
        false,
      );
    });
  });

  describe("three versions of one season", () => {
    const desk = deskWith();
    const versions = [
      "openfootball-earlier/2025-07-30",
      "openfootball-earlier/2025-12-09",
      "openfootball",
    ].map((version) => join(folder, version, "2025-26/en.1.json"));
    const results = playedMatchesIn(versions[2]);

    for (const order of ["012", "021", "102", "120", "201", "210"]) {
      const paths = [...order].map((index) => versions[index]);
      for (const imports of [[paths], paths.map((path) => [path])]) {
        it(`agree in the order ${order}, in ${imports.length} run(s)`, async () => {
          await desk.clear();
          for (const each of imports) await importPaths(desk.db, each);
          const matches = await desk.matches();
          assert.equal(matches.length, 380);
          assert.equal((await desk.standings()).length, 20);
          assert.equal(
            matches.filter(({ status }) => status === "finished").length,
            results,
          );
        });
      }
    }
  });
}
