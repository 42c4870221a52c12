import { expect, onTestFinished, test } from "vitest";
import { createTestDatabase } from "../support/database";
import { startDatabaseRelay } from "../support/databaseRelay";
import { startServiceProcess } from "../support/serviceProcess";
import { ask, until } from "../support/traffic";

async function start() {
  const { db, url, drop } = await createTestDatabase();
  onTestFinished(drop);
  const relay = await startDatabaseRelay(url);
  onTestFinished(relay.close);
  const service = await startServiceProcess({
    DATABASE_URL: relay.url,
    LOG_LEVEL: "debug",
    TRUSTED_PROXIES: "127.0.0.1",
  });
  onTestFinished(service.stop);
  return { db, relay, service };
}

test("the fullest log is JSON, and holds no search text, id or address", async () => {
  const { db, relay, service } = await start();
  const statusOf = async (path) => {
    const headers = { "x-forwarded-for": "192.0.2.77" };
    return (await fetch(service.url + path, { headers })).status;
  };

  expect(await statusOf("/players?q=secret")).toBe(200);
  expect(await statusOf("/players?q=secret&limit=secret")).toBe(400);
  expect(await statusOf("/players/secret%zz")).toBe(400);
  expect(await statusOf("/players/secret")).toBe(404);
  expect(await statusOf("/secret?q=secret")).toBe(404);
  // PostgreSQL now fails with a message that quotes the id.
  await db.execute("alter table highlight_cards alter id type integer using 0");
  expect(await statusOf("/highlights/secret")).toBe(500);
  relay.become("down");
  await until(() => service.output.stdout.includes("Lost the database"));
  expect(await statusOf("/teams?q=secret")).toBe(503);
  await service.stop();

  const { stdout, stderr } = service.output;
  expect(stdout + stderr).not.toMatch(/secret|192\.0\.2\.77/);
  expect(
    stdout
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line)),
  ).toContainEqual(
    expect.objectContaining({
      req: { method: "GET", route: "/highlights/:id" },
      err: expect.objectContaining({ code: "22P02" }),
    }),
  );
});

test("metrics count by route, and only their own port shows them", async () => {
  const { service } = await start();
  await ask(service.url, "/teams?q=secret");
  await ask(service.url, "/teams?q=secret");
  expect((await ask(service.url, "/metrics")).statusCode).toBe(404);

  const { body } = await ask(service.metricsUrl, "/metrics");
  expect(body).toContain(
    'http_request_duration_seconds_count{route="/teams",status="200"} 2',
  );
  expect(body).toContain("reply_cache_misses_total 1");
  expect(body).not.toContain("secret");
});
