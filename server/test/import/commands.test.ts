import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";
import { withDatabaseName } from "@centrespot/server/db/connection";
import { describe, expect, it } from "vitest";
import { withFolder } from "../support/sheets";
import { results, useDesk } from "./useDesk";

const desk = useDesk();
const EXAMPLES = join(import.meta.dirname, "../../../docs/examples");
const WITHOUT_HURRY = { timeout: 100_000 };

function run(
  command: string,
  args: string[],
  DATABASE_URL = desk.service.databaseUrl,
) {
  const script = join(import.meta.dirname, `../../src/commands/${command}.ts`);
  return promisify(execFile)(
    process.execPath,
    ["--import", "tsx", script, ...args],
    {
      cwd: import.meta.dirname,
      env: { ...process.env, DATABASE_URL },
    },
  );
}

const count = async (query: string) => (await desk.db.execute(query)).rowCount;
const waiting = () =>
  count(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );

/** While the work runs, an import stops just before its last write. */
async function withPublishingHeld<Result>(work: () => Promise<Result>) {
  return desk.db.transaction(async (tx) => {
    await tx.execute("lock table publications in share mode");
    return work();
  });
}

describe("the import", () => {
  it("prints the same summary for a dry run, which writes nothing", async () => {
    const dry = await run("import", [EXAMPLES, "--dry-run"]);
    expect(await desk.exported()).toEqual({});
    const real = await run("import", [EXAMPLES]);
    expect(real.stdout).toMatch(/^matches +5 +0 +0 +0$/m);
    expect(
      dry.stdout.replace("Dry run: nothing was written.", "Published."),
    ).toBe(real.stdout);
  });

  it("exits with 1 and the problems when it refuses", () =>
    expect(run("import", ["nowhere.csv"])).rejects.toMatchObject({
      code: 1,
      stderr:
        "nowhere.csv: There is no such file or folder. Check the path.\n\nNothing was imported: 1 problem to fix.\n",
    }));

  it("raises the content version only when something changed", async () => {
    const before = await count("select from publications");
    await desk.publish(results("Alder,Birch,1,0"));
    await desk.publish(results("Alder,Birch,1,0"));
    expect(await count("select from publications")).toBe(before + 1);
  });

  it("shows readers nothing half-way, and leaves nothing when it is killed there", async () => {
    await desk.publish(results("Elm,Fir,1,0"), { league: "Old League" });
    const before = await desk.exported();
    await withPublishingHeld(async () => {
      const running = run("import", [EXAMPLES]);
      await expect.poll(waiting, WITHOUT_HURRY).toBe(1);
      expect(await desk.exported()).toEqual(before);
      running.child.kill("SIGKILL");
      await expect(running).rejects.toMatchObject({ signal: "SIGKILL" });
    });
    // The next import gets its turn only once the killed one has rolled back.
    await desk.publish(before);
    expect(await desk.exported()).toEqual(before);
  });

  it("takes turns with another that brings the same clubs", async () => {
    const imports = await withPublishingHeld(async () => {
      const started = ["Alder,Birch,1,0", "Birch,Alder,2,2"].map((row) =>
        desk.publish(results(row)),
      );
      await expect.poll(waiting, WITHOUT_HURRY).toBe(2);
      return started;
    });
    await Promise.all(imports);
    expect(await desk.points()).toEqual(["Alder 4", "Birch 1"]);
  });
});

it("exports into a new folder, and never over other files", async () => {
  await desk.publish(results("Alder,Birch,1,0"));
  await withFolder({}, async (folder) => {
    expect((await run("export", [join(folder, "out")])).stdout).toContain(
      "matches 1",
    );
    await expect(run("export", [join(folder, "out")])).rejects.toThrow(
      "is not empty",
    );
  });
});

it.each([
  ["Set DATABASE_URL", () => ""],
  [
    "Cannot reach PostgreSQL",
    () => `postgres:///any?host=${import.meta.dirname}`,
  ],
  [
    '"createdb centrespot_absent"',
    (url) => withDatabaseName(url, "centrespot_absent"),
  ],
  ['Run "npm run migrate"', (url) => withDatabaseName(url, "postgres")],
])("says %s in one line", async (advice, addressFrom) => {
  const { code, stderr } = await run(
    "import",
    [EXAMPLES],
    addressFrom(desk.service.databaseUrl),
  ).catch((error) => error);
  expect(code).toBe(1);
  expect(stderr.trim().split("\n")).toEqual([expect.stringContaining(advice)]);
});
