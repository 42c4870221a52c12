import { afterAll, expect, onTestFinished, test } from "vitest";
import { startDatabaseRelay } from "../support/databaseRelay";
import { forestLeague, serveForestLeague } from "../support/forestLeague";
import { startApp } from "../support/service";
import { importSheets } from "../support/sheets";
import { lockContent } from "../support/contentLock";
import { ask, startTraffic, unseen, until } from "../support/traffic";

const forest = await serveForestLeague();
afterAll(forest.stop);
const { paths } = forest;

async function startBehindRelay(environment = {}) {
  const relay = await startDatabaseRelay(forest.databaseUrl);
  const { app, url } = await startApp({
    DATABASE_URL: relay.url,
    LOG_LEVEL: "silent",
    ...environment,
  });
  onTestFinished(() => {
    relay.close();
    return app.close();
  });
  const untilHealthIs = (status) =>
    until(async () => (await ask(url, "/health")).statusCode === status);
  return { relay, url, untilHealthIs };
}

const tryLater = { statusCode: 503, headers: { "retry-after": "2" } };

test("the database goes away under load and comes back, with no wrong answer and no restart", async () => {
  const { relay, url, untilHealthIs } = await startBehindRelay();
  await ask(url, paths.standings);
  const traffic = startTraffic(url, Object.values(paths));
  await traffic.flow();

  relay.become("down");
  await untilHealthIs(503);
  await traffic.flow();
  expect((await ask(url, paths.standings)).statusCode).toBe(200);
  expect(await ask(url, unseen(paths.standings))).toMatchObject(tryLater);

  relay.become("up");
  await untilHealthIs(200);
  await traffic.flow();
  for (const answer of await traffic.stop()) {
    const { body } = await forest.app.inject(answer.path);
    expect(answer).toMatchObject(
      answer.statusCode === 200 ? { body } : tryLater,
    );
  }
  for (const path of Object.values(paths)) {
    expect((await ask(url, unseen(path))).statusCode).toBe(200);
  }
});

test("an import made during an outage is served after it", async () => {
  const { relay, url, untilHealthIs } = await startBehindRelay();
  expect((await ask(url, paths.team)).body).toContain('"A1"');

  relay.become("down");
  await untilHealthIs(503);
  await importSheets(forest.db, forestLeague(2));
  relay.become("up");
  await untilHealthIs(200);

  expect((await ask(url, paths.team)).body).toContain('"A2"');
});

// The tests' own setting would wait for minutes, so these take the default.
const DEFAULT_TIMEOUT = { DATABASE_TIMEOUT_MS: "" };

test("a database that goes silent gets a 503, not a wait without end", async () => {
  const { relay, url, untilHealthIs } = await startBehindRelay(DEFAULT_TIMEOUT);
  await ask(url, paths.team);

  relay.become("silent");
  const onOldAndNewConnections = await Promise.all([
    ask(url, paths.squad),
    ask(url, paths.leaders),
  ]);
  await untilHealthIs(503);
  expect(onOldAndNewConnections).toMatchObject([tryLater, tryLater]);
});

test("a statement that takes too long is cancelled on the server too", async () => {
  const { url } = await startBehindRelay(DEFAULT_TIMEOUT);
  const lock = await lockContent(forest.db);
  onTestFinished(lock.release);

  expect(await ask(url, paths.team)).toMatchObject(tryLater);
  await until(async () => (await lock.countWaiting()) === 0);
});
