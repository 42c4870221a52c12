import { Agent } from "node:http";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { serveForestLeague } from "../support/forestLeague";
import { startServiceProcess } from "../support/serviceProcess";
import { lockContent } from "../support/contentLock";
import { ask, unseen, until } from "../support/traffic";

const forest = await serveForestLeague();
afterAll(forest.stop);
const { standings } = forest.paths;
const { body: table } = await ask(forest.url, standings);

async function start(environment = {}) {
  const service = await startServiceProcess({
    DATABASE_URL: forest.databaseUrl,
    ...environment,
  });
  onTestFinished(service.stop);
  return service;
}

test("SIGTERM under load refuses new connections, and drops no request on an open one", async () => {
  const service = await start({ DRAIN_MS: "120000" });
  const connections = Array.from(
    { length: 32 },
    () => new Agent({ keepAlive: true, maxSockets: 1 }),
  );
  await Promise.all(
    connections.map((agent) => ask(service.url, standings, agent)),
  );

  const bodies = [];
  async function askUntilFailure(agent) {
    try {
      for (;;)
        bodies.push((await ask(service.url, unseen(standings), agent)).body);
    } catch (error) {
      return error.code;
    }
  }
  const failures = Promise.all(connections.map(askUntilFailure));
  await until(() => bodies.length > 200);

  expect(await service.stop()).toBe(0);
  expect(new Set(await failures)).toEqual(new Set(["ECONNREFUSED"]));
  expect(new Set(bodies)).toEqual(new Set([table]));
});

test("a request that is still in the database when the port closes is answered", async () => {
  const service = await start();
  const lock = await lockContent(forest.db);
  const slow = ask(service.url, standings, new Agent({ keepAlive: true }));
  await until(async () => (await lock.countWaiting()) === 1);

  const exitCode = service.stop();
  const isClosed = () =>
    ask(service.url, "/health").then(
      () => false,
      () => true,
    );
  await until(isClosed);
  await lock.release();

  expect(await slow).toMatchObject({ statusCode: 200, body: table });
  expect(await exitCode).toBe(0);
});
