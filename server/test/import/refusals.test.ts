import { randomBytes } from "node:crypto";
import { truncate } from "node:fs/promises";
import { join } from "node:path";
import { importPaths } from "@centrespot/server/import/importPaths";
import {
  MAX_FILE_BYTES,
  MAX_SHEET_ROWS,
  MAX_UNPACKED_BYTES,
} from "@centrespot/server/import/limits";
import { zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import { withFolder } from "../support/sheets";
import { placesOf, results, useDesk } from "./useDesk";

const desk = useDesk();

/** A zip whose directory says that its one part is of this size. */
function zipDeclaring(size: number) {
  const zip = Buffer.from(
    zipSync({ "xl/worksheets/sheet1.xml": randomBytes(500_000) }),
  );
  const sizeField = zip.indexOf("PK\x01\x02") + 24;
  zip.writeUInt32LE(size, sizeField);
  return zip;
}

it("reports every problem in one run, by file, row and column, and publishes nothing", async () => {
  const { problems, message } = await desk.refuse({
    "teams.csv": "team,country,color\nAlder,England,crimson\n,England,",
    "matches.csv": `
      Week 1

      home,away,date,status,FTHG,FTAG,ht_home,ht_away
      Alder,Birch,2025-02-30,,two,1,,
      Alder,Alder,,,1,0,,
      Birch,Alder,,finished,,,,
      Birch,Cedar,,,1,0,2,0
      Cedar,Alder,,,1,,,
      Cedar,Birch,,,1,0,,`,
  });
  expect(placesOf(problems)).toEqual([
    "matches.csv 4 FTHG",
    "matches.csv 4 date",
    "matches.csv 5 away",
    "matches.csv 6 home_score",
    "matches.csv 7 ht_home",
    "matches.csv 8 away_score",
    "teams.csv 2 color",
    "teams.csv 3 team",
  ]);
  expect(message).toContain(
    'teams.csv, row 2, column color: "crimson" is not a colour. Write it like #c8102e.',
  );
  expect(await desk.exported()).toEqual({});
});

describe("a whole file", () => {
  it.each([
    ["is empty", "matches.csv", ""],
    [
      "is a web page",
      "matches.csv",
      "<!DOCTYPE html><html><body>home,away</body></html>",
    ],
    [
      "Save it as CSV UTF-8 or as .xlsx",
      "matches.csv",
      Buffer.from("home,away\nKöln,Birch\n", "latin1"),
    ],
    [
      "looks cut off",
      "matches.csv",
      "home,away,home_score,away_score\nAlder,Birch,1,0\nCedar,Dam",
    ],
    [
      "row 2 is not closed",
      "matches.csv",
      'home,away\nAlder,"Birch\nCedar,Damson\n',
    ],
    ["no header row", "matches.csv", "Alder,Birch,1,0\n"],
    ["no rows to import", "matches.csv", "home,away\n"],
    [
      "column away: The column is missing",
      "matches.csv",
      "home,visitors\nAlder,Birch\n",
    ],
    [
      "are the same column",
      "matches.csv",
      "home,away,HomeTeam\nAlder,Birch,Cedar\n",
    ],
    [
      "A score takes two columns",
      "matches.csv",
      "home,away,score\nAlder,Birch,2-1\n",
    ],
    [
      "past the last column",
      "teams.csv",
      "team,country\nBrighton, Hove,England\n",
    ],
    [
      "longer than 200 characters",
      "teams.csv",
      `team,country\n${"A".repeat(201)},England\n`,
    ],
    [
      "limit of 500,000 rows",
      "matches.csv",
      `home,away\n${"A,B\n".repeat(MAX_SHEET_ROWS)}`,
    ],
    [
      "not whole JSON",
      "en.1.json",
      '{"name": "Forest League 2025/26", "matches": [{"team1',
    ],
    [
      "not a whole .xlsx workbook",
      "matches.xlsx",
      zipDeclaring(100).subarray(0, 50),
    ],
    [
      "unpacks to more than the limit",
      "matches.xlsx",
      zipDeclaring(MAX_UNPACKED_BYTES + 1),
    ],
    [
      "With the cell XFD400000",
      "matches.xlsx",
      zipSync({
        "xl/worksheets/sheet1.xml": Buffer.from(
          '<c r="XFD400000"><v>1</v></c>',
        ),
      }),
    ],
    ["not a .csv, .tsv or .xlsx file", "matches.xls", "old"],
  ])('is refused with "%s"', async (cause, name, content) => {
    expect(
      (await desk.refuse({ [name]: Buffer.from(content) })).message,
    ).toContain(cause);
  });

  it("is refused past the limit on size", () =>
    withFolder(results(), async (folder) => {
      await truncate(join(folder, "matches.csv"), MAX_FILE_BYTES + 1);
      await expect(importPaths(desk.db, [folder])).rejects.toThrow(
        "limit of 100 MB",
      );
    }));

  it("is refused when it is not there", () =>
    expect(importPaths(desk.db, ["nowhere.csv"])).rejects.toThrow(
      "no such file",
    ));
});

it.each([
  [{ league: undefined }, "pass --league"],
  [{ season: "last year" }, '--season: "last year" is not a season'],
  [{ timeZone: "BST" }, '--time-zone: "BST" is not a time zone'],
])("names the flag at fault in %o", async (flags, cause) => {
  expect(
    (await desk.refuse(results("Alder,Birch,1,0"), flags)).message,
  ).toContain(cause);
});
