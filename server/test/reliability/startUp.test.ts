import { afterAll, expect, onTestFinished, test } from "vitest";
import { createTestDatabase } from "../support/database";
import { startDatabaseRelay } from "../support/databaseRelay";
import { startTestService } from "../support/service";
import { spawnService } from "../support/serviceProcess";

const running = await startTestService();
afterAll(running.stop);

async function tryToStart(environment) {
  const { output, exitCode } = spawnService({
    DATABASE_URL: running.databaseUrl,
    ...environment,
  });
  return { exitCode: await exitCode, lines: output.stderr.trim().split("\n") };
}

const failureSaying = (words) => ({
  exitCode: 1,
  lines: [expect.stringContaining(words)],
});

test("a bad setting gets one line", async () => {
  expect(await tryToStart({ PORT: "eighty" })).toEqual(
    failureSaying("PORT must be a whole number"),
  );
});

test.each(["PORT", "METRICS_PORT"])("a busy %s gets one line", async (name) => {
  const { port } = new URL(running.url);
  expect(await tryToStart({ [name]: port })).toEqual(
    failureSaying(`:${port} (the port is in use)`),
  );
});

test("an unreachable database gets one line", async () => {
  const relay = await startDatabaseRelay(running.databaseUrl);
  onTestFinished(relay.close);
  relay.become("down");
  expect(await tryToStart({ DATABASE_URL: relay.url })).toEqual(
    failureSaying("Cannot reach PostgreSQL"),
  );
});

test("an unmigrated database gets one line", async () => {
  const { db, url, drop } = await createTestDatabase();
  onTestFinished(drop);
  await db.execute("drop table publications");
  expect(await tryToStart({ DATABASE_URL: url })).toEqual(
    failureSaying("npm run migrate"),
  );
});
