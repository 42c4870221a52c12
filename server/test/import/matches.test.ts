import { describe, expect, it } from "vitest";
import { placesOf, results, useDesk } from "./useDesk";

const desk = useDesk();

/** A sheet whose every row is Alder v Birch. */
const derby = (columns: string, ...rows: string[]) => ({
  "matches.csv": [
    `home,away,${columns}`,
    ...rows.map((row) => `Alder,Birch,${row}`),
  ].join("\n"),
});
const RESULT = "date,home_score,away_score";

describe("a match's identity", () => {
  it("outlasts a move, which drops the old time", async () => {
    await desk.publish(derby("date,time", "2025-09-06,15:00"));
    const [{ id }] = await desk.matches();
    await desk.publish(derby("date", "2025-10-01"));
    expect(await desk.matches()).toMatchObject([
      { id, date: "2025-10-01", kickoff: null },
    ]);
  });

  it("refuses another date and score with no matchday, and takes them with one", async () => {
    await desk.publish(derby(RESULT, "2025-09-06,1,0"));
    const { message } = await desk.refuse(derby(RESULT, "2026-01-10,2,2"));
    expect(message).toContain("may be a second meeting");
    await desk.publish(derby(`matchday,${RESULT}`, "20,2026-01-10,2,2"));
    expect(await desk.points()).toEqual(["Alder 4", "Birch 1"]);
  });

  it("tells meetings apart by matchday and by stage", async () => {
    await desk.publish(
      derby(
        "stage,matchday,home_score,away_score",
        "Regular,1,1,0",
        ",12,1,0",
        "Play-offs,1,0,5",
      ),
    );
    expect((await desk.matches()).map(({ stage }) => stage)).toEqual([
      null,
      null,
      "Play-offs",
    ]);
    expect(await desk.points()).toEqual(["Alder 6", "Birch 0"]);
  });

  it("takes another matchday on the same day as a correction", async () => {
    await desk.publish(derby("matchday,date", "3,2025-09-06"));
    await desk.publish(derby("matchday,date", "4,2025-09-06"));
    expect(await desk.matches()).toMatchObject([{ matchday: 4 }]);
  });

  it("moves a postponed match to another matchday", async () => {
    await desk.publish(derby("matchday,status", "3,postponed"));
    await desk.publish(derby(`matchday,${RESULT}`, "25,2026-02-11,1,0"));
    expect(await desk.matches()).toMatchObject([
      { matchday: 25, homeScore: 1 },
    ]);
  });

  it("finds no room for a second meeting within a full fixture list", async () => {
    await desk.publish(derby(`matchday,${RESULT}`, "1,2025-09-06,1,0"));
    await desk.publish({ "matches.csv": "home,away,matchday\nBirch,Alder,2" });
    const sidesSwapped = derby(`matchday,${RESULT}`, "2,2026-01-10,2,2");
    expect((await desk.refuse(sidesSwapped)).message).toContain(
      "ended 1-0 on 2025-09-06",
    );
  });

  it("refuses two different rows in a file, and warns of an exact repeat", async () => {
    const { problems } = await desk.refuse(
      results("Alder,Birch,1,0", "Alder FC,Birch,2,0"),
    );
    expect(placesOf(problems)).toEqual(["matches.csv 3 home_score"]);
    const { warnings } = await desk.publish(
      results("Alder,Birch,1,0", "Alder,Birch,1,0"),
    );
    expect(placesOf(warnings)).toEqual(["matches.csv 3"]);
    expect(await desk.points()).toEqual(["Alder 3", "Birch 0"]);
  });

  it("lets the later file win", async () => {
    await desk.publish({
      "week-9.csv": results("Alder,Birch,1,0")["matches.csv"],
      "week-10.csv": results("Alder,Birch,1,1")["matches.csv"],
    });
    expect(await desk.points()).toEqual(["Alder 1", "Birch 1"]);
  });
});

describe("absence", () => {
  const full = derby(
    `${RESULT},time,ht_home,ht_away,note,home_shots,away_shots`,
    "2025-09-06,2,1,15:00,1,0,Derby,9,4",
  );

  it("leaves a result and its date when an older fixture list arrives", async () => {
    await desk.publish(full);
    const { hasChanges } = await desk.publish(
      derby(`${RESULT},time,note`, "2025-08-30,,,12:30,"),
    );
    expect(hasChanges).toBe(false);
  });

  it("leaves what a correction does not speak of", async () => {
    await desk.publish(full);
    const before = await desk.match("Alder", "Birch");
    await desk.publish(derby(RESULT, "2025-09-06,3,1"));
    expect(await desk.match("Alder", "Birch")).toEqual({
      ...before,
      homeScore: 3,
    });
  });

  it("differs from (none), which clears", async () => {
    await desk.publish(full);
    await desk.publish(
      derby("time,note,home_shots,away_shots", "(none),(none),(none),(none)"),
    );
    expect(await desk.match("Alder", "Birch")).toMatchObject({
      homeScore: 2,
      kickoff: null,
      note: null,
      stats: [],
    });
  });
});

describe("a status", () => {
  it("goes from live to finished with the final score", async () => {
    await desk.publish(derby("status,home_score,away_score", "live,1,0"));
    expect(await desk.points()).toEqual(["Alder 0", "Birch 0"]);
    expect((await desk.refuse(derby("status", "finished"))).message).toContain(
      "has no score",
    );
    await desk.publish(results("Alder,Birch,1,2"));
    expect(await desk.points()).toEqual(["Birch 3", "Alder 0"]);
  });

  it("ends an abandonment, and its note, with a later date", async () => {
    await desk.publish(derby(`${RESULT},status`, "2025-09-06,1,0,abandoned"));
    expect(await desk.matches()).toMatchObject([
      { status: "postponed", note: "Abandoned at 1-0" },
    ]);
    await desk.publish(derby("date", "2025-10-01"));
    expect(await desk.matches()).toMatchObject([
      { status: "scheduled", note: null },
    ]);
  });

  it("unlists a cancelled match", async () => {
    await desk.publish(derby("date", "2025-09-06"));
    await desk.publish(derby("status", "cancelled"));
    expect(await desk.matches()).toEqual([]);
  });
});

describe("dates and times", () => {
  it("refuses a time whose zone is not known", async () => {
    const { message } = await desk.refuse(
      derby("date,time", "2025-09-06,15:00"),
      { timeZone: undefined },
    );
    expect(message).toContain("--time-zone");
  });

  it("moves kickoffs when their league's zone is corrected", async () => {
    await desk.publish(derby("date,time", "2025-09-06,15:00"));
    await desk.publish({
      "leagues.csv":
        "league,country,time_zone\nForest League,England,Europe/Berlin",
    });
    expect(await desk.matches()).toMatchObject([
      { kickoff: "2025-09-06T13:00:00.000Z" },
    ]);
  });

  it("numbers matchdays by the order of play, whichever sheet came first", async () => {
    await desk.publish(derby("date", "2026-01-10"));
    await desk.publish({
      "matches.csv": "home,away,date\nBirch,Alder,2025-09-06",
    });
    expect(await desk.matches()).toMatchObject([
      { date: "2025-09-06", matchday: 1 },
      { date: "2026-01-10", matchday: 2 },
    ]);
  });

  it("leaves out a late matchday's date from before matchday 1, and places its result last", async () => {
    const sheet = derby(
      `matchday,${RESULT}`,
      "1,2025-08-16,1,0",
      "37,2026-05-10,1,1",
      "38,2025-05-17,0,1",
    );
    expect(placesOf((await desk.publish(sheet)).warnings)).toEqual([
      "matches.csv 4 date",
    ]);
    expect((await desk.matches()).at(-1)).toMatchObject({
      matchday: 38,
      date: null,
    });
    expect((await desk.teamStats("alder")).form).toEqual(["W", "D", "L"]);
    expect((await desk.publish(sheet)).hasChanges).toBe(false);
  });
});
