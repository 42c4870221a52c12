import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { SHEET_KINDS } from "@centrespot/server/import/check/columns";
import { importPaths } from "@centrespot/server/import/importPaths";
import { expect, it } from "vitest";
import { useDesk } from "./useDesk";

const desk = useDesk({});
const inDocs = (folder: string) =>
  join(import.meta.dirname, "../../../docs", folder);

it("has an example of every sheet, and imports them with no warning", async () => {
  expect((await readdir(inDocs("examples"))).sort()).toEqual(
    SHEET_KINDS.map((kind) => `${kind}.csv`).sort(),
  );
  expect(await importPaths(desk.db, [inDocs("examples")])).toMatchObject({
    warnings: [],
    ignoredColumns: [],
  });
  expect(await desk.points()).toEqual([
    "Alder United 3",
    "Cedar Rovers 1",
    "Birch Town 0",
    "Damson City -2",
  ]);
  expect((await desk.player("müller")).seasonStats).toMatchObject([
    { goals: 1, minutes: 70 },
  ]);
  expect(await desk.get("/highlights")).toMatchObject([{ score: "2-1" }]);
});

it("exports the examples as sheets that change nothing, and that rebuild them", async () => {
  await importPaths(desk.db, [inDocs("examples")]);
  const exported = await desk.exported();
  expect((await desk.publish(exported)).hasChanges).toBe(false);
  await desk.clear();
  await desk.publish(exported);
  expect((await importPaths(desk.db, [inDocs("examples")])).hasChanges).toBe(
    false,
  );
});

it("exports what a spreadsheet would run as text, and numbers as numbers", async () => {
  await importPaths(desk.db, [inDocs("examples")]);
  await desk.publish({ "players.csv": "player,position\n=SUM(A1),@wing" });
  const exported = await desk.exported();
  expect(exported["players.csv"]).toMatch(/^"'=SUM\(A1\)",.*"'@wing"/m);
  expect(exported["adjustments.csv"]).toContain(",-3,");
});

it("imports the sheets that go with openfootball", async () => {
  const { warnings, newLeagues } = await importPaths(desk.db, [
    inDocs("openfootball"),
  ]);
  expect(warnings).toEqual([]);
  expect(newLeagues).toContain("La Liga (Spain)");
});
