import { describe, expect, it } from "vitest";
import { useDesk } from "./useDesk";

const desk = useDesk();

const DOUBLE_ROUND_ROBIN = [
  "Alder,Birch,1",
  "Birch,Cedar,2",
  "Cedar,Alder,3",
  "Birch,Alder,4",
  "Cedar,Birch,5",
  "Alder,Cedar,6",
];

function importRows(rows: string[]) {
  return desk.publish({
    "matches.csv": ["home,away,matchday,status", ...rows].join("\n"),
  });
}

async function getStoredRows() {
  const matches = await desk.matches();
  return matches
    .toSorted((a, b) => a.matchday - b.matchday)
    .map(({ homeTeam, awayTeam, matchday }) =>
      [homeTeam.name, awayTeam.name, matchday].join(),
    );
}

describe.each([
  { rowOrder: "ascending", orderRows: (rows) => rows },
  { rowOrder: "descending", orderRows: (rows) => rows.toReversed() },
])("a sheet in $rowOrder matchday order", ({ orderRows }) => {
  it("swaps two matchdays without duplicating a match", async () => {
    const expectedRows = [
      "Birch,Cedar,1",
      "Alder,Birch,2",
      ...DOUBLE_ROUND_ROBIN.slice(2),
    ];
    await importRows(DOUBLE_ROUND_ROBIN);

    await importRows(orderRows(expectedRows));

    expect(await getStoredRows()).toEqual(expectedRows);
  });

  it("moves a stored match while it completes the fixture list", async () => {
    await importRows(["Alder,Birch,2", "Birch,Cedar,1"]);

    await importRows(orderRows(DOUBLE_ROUND_ROBIN));

    expect(await getStoredRows()).toEqual(DOUBLE_ROUND_ROBIN);
  });

  it("keeps a postponed match when it adds a third round robin", async () => {
    const thirdRoundRobin = ["Alder,Birch,7", "Birch,Cedar,8", "Cedar,Alder,9"];
    await importRows(DOUBLE_ROUND_ROBIN);
    await importRows(["Alder,Birch,1,postponed"]);

    await importRows(orderRows(thirdRoundRobin));

    expect(await getStoredRows()).toEqual([
      ...DOUBLE_ROUND_ROBIN,
      ...thirdRoundRobin,
    ]);
  });
});
