import { sumBy } from "@centrespot/core/rules/collections";
import fc from "fast-check";
import { expect, it } from "vitest";
import { arbitrarySheets, asFiles, shuffled } from "./arbitrarySheets";
import { useDesk } from "./useDesk";

const desk = useDesk();

const holdsFor = (arbitrary, check) =>
  fc.assert(fc.asyncProperty(arbitrary, check), { seed: 1863, numRuns: 25 });

async function publishAlone(files) {
  await desk.clear();
  await desk.publish(files);
}

/** With ids, which the export does not show. */
async function everything() {
  const details = (await desk.matches()).map(({ id }) =>
    desk.get(`/matches/${id}`),
  );
  return [
    await Promise.all(details),
    await desk.standings(),
    await desk.exported(),
  ];
}

it("gives the same content in any order of rows", () =>
  holdsFor(
    arbitrarySheets.chain((sheets) =>
      fc.tuple(fc.constant(sheets), shuffled(sheets)),
    ),
    async ([sheets, reordered]) => {
      await publishAlone(asFiles(sheets));
      const expected = await everything();
      await publishAlone(asFiles(reordered));
      expect(await everything()).toEqual(expected);
    },
  ));

it("changes nothing with the same files again, or with its own export", () =>
  holdsFor(arbitrarySheets, async (sheets) => {
    await publishAlone(asFiles(sheets));
    expect((await desk.publish(asFiles(sheets))).hasChanges).toBe(false);
    expect((await desk.publish(await desk.exported())).hasChanges).toBe(false);
  }));

it("rebuilds the same tables from its export", () =>
  holdsFor(arbitrarySheets, async (sheets) => {
    await publishAlone(asFiles(sheets));
    const points = await desk.points();
    await publishAlone(await desk.exported());
    expect(await desk.points()).toEqual(points);
  }));

it("balances every table: wins with losses, and goals for with goals against", () =>
  holdsFor(arbitrarySheets, async (sheets) => {
    await publishAlone(asFiles(sheets));
    const table = await desk.standings();
    const total = (figure: string) => sumBy(table, (row) => row[figure]);
    expect([total("won"), total("goalsFor")]).toEqual([
      total("lost"),
      total("goalsAgainst"),
    ]);
  }));
