import assert from "node:assert/strict";
import { join } from "node:path";
import { describe, it } from "node:test";
import { importPaths } from "@centrespot/server/import/importPaths";
import { deskWith, openfootballFiles, playedMatchesIn } from "./support";

const MLS = "2025/mls.json";

export function checkOpenfootballFiles(folder: string) {
  describe("one openfootball file in an empty database", () => {
    const desk = deskWith();
    const pathOf = (file: string) => join(folder, "openfootball", file);

    async function importAlone(file: string) {
      await desk.clear();
      await importPaths(
        desk.db,
        [pathOf(file)],
        file === MLS ? { timeZone: "America/New_York" } : {},
      );
    }

    for (const file of openfootballFiles(folder)) {
      it(`${file} gives all its results`, async () => {
        await importAlone(file);
        const results = (await desk.matches()).filter(
          ({ status }) => status === "finished",
        );
        assert.equal(results.length, playedMatchesIn(pathOf(file)));
      });
    }

    for (const [file, clubs, played] of [
      ["2024-25/be.1.json", 16, 30],
      ["2024-25/uefa.cl.json", 36, 8],
    ] as const) {
      it(`${file} makes its table from the regular phase`, async () => {
        await importAlone(file);
        const standings = await desk.standings();
        assert.deepEqual(
          standings.map((row) => row.played),
          Array(clubs).fill(played),
        );
        assert.equal((await desk.season()).hasLaterStages, true);
      });
    }

    it("a suffix gives a club's country", async () => {
      await importAlone("2024-25/uefa.cl.json");
      const [{ name, country }] = await desk.teams("aston villa");
      assert.deepEqual([name, country], ["Aston Villa FC", "England"]);
    });

    it(`${MLS} needs a zone, and has a calendar-year season and two clubs in Los Angeles`, async () => {
      await desk.clear();
      await assert.rejects(importPaths(desk.db, [pathOf(MLS)]), /--time-zone/);
      await importAlone(MLS);
      assert.equal((await desk.season()).label, "2025");
      assert.equal((await desk.teams("los angeles")).length, 2);
    });
  });
}
