import assert from "node:assert/strict";
import { join } from "node:path";
import { describe, it } from "node:test";
import { tallyMeetings } from "@centrespot/core/rules/headToHead";
import { percentage, pointsPerGame } from "@centrespot/core/rules/rates";
import { importPaths } from "@centrespot/server/import/importPaths";
import { assertTable, deskWith, publishedTables } from "./support";

const ENGLAND = { league: "Premier League" };

export function checkEditorialSheets(folder: string) {
  describe("the 2017/18 sheets", () => {
    const sheets = join(folder, "sheets");
    const desk = deskWith(sheets);

    for (const table of publishedTables(folder)) {
      if (table.label !== "2017/18" || table.league === "La Liga") continue;
      it(`give the ${table.league} table`, () => assertTable(desk, table));
    }

    for (const [league, name, goals] of [
      ["Premier League", "Mohamed Salah", 32],
      ["Bundesliga", "Robert Lewandowski", 29],
    ]) {
      it(`make ${name} top scorer with ${goals}`, async () => {
        const { id } = await desk.season({ league });
        const [top] = (await desk.get(`/seasons/${id}/leaders`)).goals;
        assert.deepEqual([top.player.name, top.total], [name, goals]);
      });
    }

    it('let "mül" find four Müllers and a Mulder', async () => {
      const found = await desk.players("mül");
      assert.deepEqual(found.map(({ name }) => name.split(" ").at(-1)).sort(), [
        "Mulder",
        "Müller",
        "Müller",
        "Müller",
        "Müller",
      ]);
    });

    it("give Manchester City's figures against Manchester United", async () => {
      const [city] = await desk.teams("man city");
      const [united] = await desk.teams("man u");
      const stats = await desk.get(`/teams/${city.id}/stats`);
      const meetings = await desk.get(
        `/teams/${city.id}/head-to-head/${united.id}`,
      );
      const { played, won, drawn, lost, goalsFor, goalsAgainst } = stats;
      assert.deepEqual(
        [played, won, drawn, lost, goalsFor, goalsAgainst],
        [38, 32, 4, 2, 106, 27],
      );
      assert.deepEqual(
        [pointsPerGame(stats), percentage(won, played)],
        [2.63, 84],
      );
      assert.deepEqual(stats.form, ["W", "W", "D", "W", "W"]);
      assert.deepEqual(tallyMeetings(city.id, meetings), { W: 1, D: 0, L: 1 });
    });

    for (const [home, away] of [
      ["Chelsea", "Manchester City"],
      ["Crystal Palace", "Manchester United"],
    ]) {
      it(`show ${home} v ${away} with no running score`, async () => {
        const { status, events } = await desk.match(home, away, ENGLAND);
        assert.equal(status, "finished");
        assert.deepEqual(
          [...new Set(events.map(({ scoreAfter }) => scoreAfter))],
          [null],
        );
      });
    }

    it("keep unnamed substitutes in lineups and out of search", async () => {
      const { lineups } = await desk.match("Everton", "Liverpool", ENGLAND);
      assert.ok(
        lineups.some(({ playerName }) => playerName.startsWith("Unlisted")),
      );
      assert.deepEqual(await desk.players("unlisted"), []);
    });

    it("keep both bookings of a player who is booked twice in a minute", async () => {
      const { rowCount } = await desk.db.execute(`
        select from match_events where type = 'yellow'
        group by match_id, player_id, minute, extra having count(*) = 2`);
      assert.equal(rowCount, 1);
    });

    it("change nothing when imported again, or exported and imported", async () => {
      assert.equal((await importPaths(desk.db, [sheets])).hasChanges, false);
      assert.equal(
        (await desk.publish(await desk.exported())).hasChanges,
        false,
      );
    });
  });

  describe("the results since 2010", () => {
    const desk = deskWith();

    it("import as 16,005 matches", async () => {
      const { counts } = await importPaths(desk.db, [join(folder, "history")]);
      assert.equal(counts.matches.added, 16_005);
    });
  });
}
