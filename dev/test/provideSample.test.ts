import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { importPaths } from "@centrespot/server/import/importPaths";
import {
  createTestDatabase,
  type TestDatabase,
} from "@centrespot/server/test/support/database";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { clearContent } from "../launch/clearContent";
import { provideSample } from "../launch/provideSample";
import { writeMark } from "../launch/sampleMark";
import { sampleDirs, writeSample } from "../sample/writeSample";

vi.mock("../launch/sampleMark", { spy: true });
vi.mock("../sample/writeSample", { spy: true });

const MONDAY = new Date(2027, 2, 1, 0, 5);
const MONDAY_NIGHT = new Date(2027, 2, 1, 23, 55);
const TUESDAY = new Date(2027, 2, 2, 0, 5);

let database: TestDatabase;
let folder: string;

function writeLeague(into: string, league: string) {
  const dirs = sampleDirs(into);
  for (const dir of Object.values(dirs)) mkdirSync(dir, { recursive: true });
  writeFileSync(
    join(dirs.sheetsDir, "leagues.csv"),
    `league,country\n${league},England`,
  );
  writeFileSync(
    join(dirs.sheetsDir, "matches.csv"),
    `league,season,home,away,date,home_score,away_score\n${league},2026/27,Alder,Birch,2027-01-02,1,0`,
  );
  return dirs;
}

beforeEach(async () => {
  database = await createTestDatabase();
  folder = mkdtempSync(join(tmpdir(), "centrespot-launch-"));
  // One league, named for its day, stands in for the slow full sample.
  vi.mocked(writeSample).mockImplementation(async (into, now) =>
    writeLeague(into, `Sample ${now.getDate()}`),
  );
});

afterEach(async () => {
  vi.clearAllMocks();
  await database.drop();
  rmSync(folder, { recursive: true });
});

const samplesDir = () => join(folder, "samples");
const provide = (now: Date) =>
  provideSample(database.db, samplesDir(), now, () => undefined);
const importOwn = () =>
  importPaths(database.db, [writeLeague(join(folder, "own"), "Own").sheetsDir]);

async function column(text: string) {
  const { rows } = await database.db.$client.query({ text, rowMode: "array" });
  return rows.flat();
}
const leagues = () => column("select name from leagues order by name");

it("loads the sample into an empty database once a day", async () => {
  const first = await provide(MONDAY);
  expect(await provide(MONDAY_NIGHT)).toEqual(first);
  expect(writeSample).toHaveBeenCalledOnce();
  expect(await leagues()).toEqual(["Sample 1"]);
});

it("renews it on another day, with the same team ids and a higher version", async () => {
  await provide(MONDAY);
  const teamIds = await column("select id from teams order by id");
  await provide(TUESDAY);
  expect(await leagues()).toEqual(["Sample 2"]);
  expect(await column("select id from teams order by id")).toEqual(teamIds);
  expect(await column("select max(version) from publications")).toEqual([2]);
  expect(readdirSync(samplesDir())).toHaveLength(1);
});

it("adds nothing to a database of imported content", async () => {
  await importOwn();
  expect(await provide(MONDAY)).toEqual({ hasImports: true });
  expect(await leagues()).toEqual(["Own"]);
  expect(await column("select nspname from pg_namespace")).not.toContain(
    "centrespot_sample",
  );
});

it("stops renewing once something is imported beside the sample", async () => {
  const { mediaDir } = await provide(MONDAY);
  await importOwn();
  expect(await provide(TUESDAY)).toEqual({ hasImports: true, mediaDir });
  expect(await leagues()).toEqual(["Own", "Sample 1"]);
});

it("makes an import that starts during a load wait, and then keeps it", async () => {
  let importing;
  vi.mocked(writeSample).mockImplementationOnce(async (into) => {
    importing = importOwn();
    const waits =
      "select wait_event from pg_stat_activity where datname = current_database()";
    await expect
      .poll(() => column(waits), { timeout: 30_000 })
      .toContain("advisory");
    return writeLeague(into, "Sample 1");
  });
  await provide(MONDAY);
  await importing;
  await provide(TUESDAY);
  expect(await leagues()).toEqual(["Own", "Sample 1"]);
});

it("recovers from an interrupted load and an interrupted renewal", async () => {
  for (const [day, before, after] of [
    [MONDAY, [], ["Sample 1"]],
    [TUESDAY, ["Sample 1"], ["Sample 2"]],
  ] as const) {
    vi.mocked(writeMark).mockRejectedValueOnce(new Error("Interrupted"));
    await expect(provide(day)).rejects.toThrow("Interrupted");
    expect(await leagues()).toEqual(before);
    await provide(day);
    expect(await leagues()).toEqual(after);
  }
});

it("writes the same media again when its folder has been deleted", async () => {
  await provide(MONDAY);
  rmSync(samplesDir(), { recursive: true });
  const { mediaDir } = await provide(MONDAY_NIGHT);
  expect(existsSync(mediaDir)).toBe(true);
  expect(writeSample).toHaveBeenLastCalledWith(expect.anything(), MONDAY);
});

it("clears every content table, and no one else's", async () => {
  const ours = await column(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'publications'",
  );
  await column("create table notes as select 'kept' as note");
  const emptied = await database.db.transaction(async (tx) => {
    await clearContent(tx);
    const { rows } = await tx.execute(`
      select relname from pg_locks join pg_class on oid = relation
      where pid = pg_backend_pid() and mode = 'AccessExclusiveLock' and relkind = 'r'`);
    return rows.map(({ relname }) => relname);
  });
  expect(emptied.sort()).toEqual(ours.sort());
});
