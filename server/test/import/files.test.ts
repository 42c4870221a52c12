import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { placesOf, useDesk } from "./useDesk";

const desk = useDesk();

const HEADER = "home,away,date,time,home_score,away_score";
const CLEAN = `${HEADER}
Évian,Birch,2025-09-06,19:45,2,1
Birch,Évian,2026-01-31,15:00,,
`;
const withDates = (first: string, second: string) =>
  CLEAN.replace("2025-09-06", first).replace("2026-01-31", second);

async function expectSameAsClean(files) {
  await desk.publish({ "matches.csv": CLEAN });
  const clean = await desk.matches();
  await desk.clear();
  await desk.publish(files);
  expect(await desk.matches()).toEqual(clean);
}

describe("a sheet as people save it", () => {
  it.each(
    Object.entries({
      semicolons: CLEAN.replaceAll(",", ";"),
      tabs: CLEAN.replaceAll(",", "\t"),
      "a title, with commas, above semicolons": `Results, week 1, final\n\n${CLEAN.replaceAll(",", ";")}`,
      "spaces around quoted cells": CLEAN.replace(/[^,\n]+/g, ' "$&" '),
      "a byte-order mark and Windows line ends": `\ufeff${CLEAN.replaceAll("\n", "\r\n")}`,
      "mixed line ends": CLEAN.replace("\n", "\r"),
      "blank and ragged rows": `${CLEAN.replace(",,\n", "\n,,,,,\n").replace("2,1", "2,1,,\n  ")}`,
      "a row of totals": `${CLEAN}Total,,,,2,1\n`,
      "a repeated header": CLEAN.replace("\nBirch", `\n${HEADER}\nBirch`),
      "headings as words": CLEAN.replace(
        HEADER,
        "HOME,Away Team,Date ,Time,Home Score,away-score",
      ),
      "a results site's headings": CLEAN.replace(
        HEADER,
        "HomeTeam,AwayTeam,Date,Time,FTHG,FTAG",
      ),
      "accents as separate characters": CLEAN.normalize("NFD"),
      "the day first": withDates("06/09/25", "31/01/26"),
      "the month first": withDates("9/6/2025", "1/31/2026"),
      "dotted dates": withDates("6.9.2025", "31.01.2026"),
      "months by name": withDates("Sat 6th Sept 2025", '"January 31, 2026"'),
      "dates at midnight": withDates("2025-09-06 00:00:00", "2026/01/31 00:00"),
      "times of other kinds": CLEAN.replace("19:45", "7:45 PM").replace(
        "15:00",
        "15.00",
      ),
      "the time beside the date": CLEAN.replace(",19:45", " 19:45,").replace(
        ",15:00",
        "T16:00+01:00,",
      ),
      "numbers of other kinds": CLEAN.replace("2,1", "2.0,１").replace(
        ",,",
        ",-,n/a",
      ),
    }),
  )("reads the same with %s", (_, text) =>
    expectSameAsClean({ "Results.CSV": Buffer.from(text) }),
  );

  it("asks for the order of dates that do not settle it", async () => {
    const sheet = { "matches.csv": withDates("06/09/2025", "03/01/2026") };
    expect((await desk.refuse(sheet)).message).toContain("--date-order");
    await desk.publish(sheet, { dateOrder: "dmy" });
    expect(await desk.matches()).toMatchObject([
      { date: "2025-09-06" },
      { date: "2026-01-03" },
    ]);
  });

  it("takes a results site's statistics, and names the columns that it ignores", async () => {
    const { ignoredColumns } = await desk.publish({
      "E0.csv":
        "Div,HomeTeam,AwayTeam,HG,AG,HTHG,HTAG,HST,AST,Referee\nE0,Alder,Birch,2,1,1,0,5,3,Nobody",
    });
    expect(ignoredColumns).toMatchObject([{ columns: ["Div", "Referee"] }]);
    expect(await desk.match("Alder", "Birch")).toMatchObject({
      htHome: 1,
      stats: [{ key: "shots_on_target", home: 5, away: 3 }],
    });
  });

  it("is found among a folder's other files", () =>
    expectSameAsClean({
      "2025/matches.csv": CLEAN,
      "README.md": "Our results",
      "package.json": '{ "name": "results" }',
      "~$matches.xlsx": "locked",
      ".trash/matches.csv": "old",
    }));
});

describe("a workbook", () => {
  const day = (iso: string) => ({ value: new Date(iso), format: "dd/mm/yyyy" });
  const time = (hours: number) => ({ value: hours / 24, format: "hh:mm" });

  it("gives its date and time cells as they show, and leaves out a tab of notes", async () => {
    const data = [
      ["Results"],
      HEADER.split(","),
      ["Évian", "Birch", day("2025-09-06"), time(19.75), 2, 1],
      ["Birch", "Évian", day("2026-01-31"), time(15)],
    ];
    const tabs = [
      { sheet: "Week 1", data },
      { sheet: "Notes", data: [["Ask about the pitch"]] },
    ];
    await expectSameAsClean({
      "season.xlsx": await writeExcelFile(tabs).toBuffer(),
    });
  });

  it("refuses an error cell, which is not an empty one", async () => {
    const data = [
      ["home", "away", "matchday"],
      ["Alder", "Birch", 777],
    ];
    const parts = unzipSync(await writeExcelFile(data).toBuffer());
    const tab = "xl/worksheets/sheet1.xml";
    parts[tab] = strToU8(
      strFromU8(parts[tab]).replace(
        /<c r="C2".*?777/,
        '<c r="C2" t="e"><v>#REF!',
      ),
    );
    const { message } = await desk.refuse({ "week.xlsx": zipSync(parts) });
    expect(message).toContain('row 2, column matchday: "#REF!"');
  });

  it("reads percentage cells", async () => {
    const share = (value: number) => ({ value, format: "0%" });
    const data = [
      ["home", "away", "home_possession", "away_possession"],
      ["Alder", "Birch", share(0.55), share(0.45)],
    ];
    await desk.publish({ "week.xlsx": await writeExcelFile(data).toBuffer() });
    expect((await desk.match("Alder", "Birch")).stats).toMatchObject([
      { home: 55, away: 45 },
    ]);
  });

  it("takes each tab's kind from its name or else the file's, and names the tab in a problem", async () => {
    const tabs = [
      {
        sheet: "Sheet1",
        data: [["team", "country", "color"], [], ["Alder", "England", "red"]],
      },
      {
        sheet: "Players 2025",
        data: [
          ["player", "shirt"],
          ["Ada", "nine"],
        ],
      },
    ];
    const { problems } = await desk.refuse({
      "teams.xlsx": await writeExcelFile(tabs).toBuffer(),
    });
    expect(placesOf(problems)).toEqual([
      "teams.xlsx [Players 2025] 2 shirt",
      "teams.xlsx [Sheet1] 3 color",
    ]);
  });
});
