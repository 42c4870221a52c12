import { MAX_WAITING_QUERIES } from "@centrespot/server/http/plugins/loadShedding";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { createTestDatabase } from "../support/database";
import { startApp } from "../support/service";
import { lockContent } from "../support/contentLock";
import { unseen, until } from "../support/traffic";

const database = await createTestDatabase();
afterAll(database.drop);

async function start(environment) {
  const { app } = await startApp({
    DATABASE_URL: database.url,
    ...environment,
  });
  onTestFinished(() => app.close());
  return app;
}

const tryLater = {
  statusCode: 503,
  headers: {
    "retry-after": expect.stringMatching(/^\d+$/),
    "cache-control": "no-store",
  },
};

describe("the rate limit", () => {
  async function statusesFor(app, senders) {
    const statuses = [];
    for (const [remoteAddress, forwardedFor = ""] of senders) {
      const headers = { "x-forwarded-for": forwardedFor };
      const reply = await app.inject({
        url: "/leagues",
        remoteAddress,
        headers,
      });
      statuses.push(reply.statusCode);
    }
    return statuses;
  }

  test("answers 503 to the client that is past it, and to no other", async () => {
    const app = await start({ RATE_LIMIT: "2" });
    const [eager, other] = [["192.0.2.1"], ["192.0.2.2"]];
    expect(await statusesFor(app, [eager, eager, eager, other])).toEqual([
      200, 200, 503, 200,
    ]);
    expect(
      await app.inject({ url: "/teams?q=ab", remoteAddress: eager[0] }),
    ).toMatchObject(tryLater);
  });

  test("never refuses a health check", async () => {
    const app = await start({ RATE_LIMIT: "1" });
    await app.inject("/leagues");
    expect((await app.inject("/health")).statusCode).toBe(200);
  });

  test.each([{}, { TRUSTED_PROXIES: "10.0.0.0/8" }])(
    "ignores an address that a stranger forwards, given %o",
    async (proxy) => {
      const app = await start({ RATE_LIMIT: "1", ...proxy });
      expect(
        await statusesFor(app, [
          ["192.0.2.1", "198.51.100.1"],
          ["192.0.2.1", "198.51.100.2"],
        ]),
      ).toEqual([200, 503]);
    },
  );

  test("counts each client behind a trusted proxy by the address that the proxy saw", async () => {
    const app = await start({
      RATE_LIMIT: "1",
      TRUSTED_PROXIES: "::1, 10.0.0.0/8",
    });
    expect(
      await statusesFor(app, [
        ["10.0.0.5", "192.0.2.1"],
        ["10.0.0.5", "192.0.2.2"],
        ["10.0.0.5", "198.51.100.1, 192.0.2.1"],
      ]),
    ).toEqual([200, 200, 503]);
  });
});

test("a full queue for the database sheds new questions, and kept answers still flow", async () => {
  const app = await start({ DATABASE_POOL_SIZE: "1" });
  const search = "/teams?q=ab";
  await app.inject(search);

  const lock = await lockContent(database.db);
  const askAnew = (length) =>
    Promise.all(Array.from({ length }, () => app.inject(unseen(search))));
  const running = askAnew(1);
  await until(async () => (await lock.countWaiting()) === 1);
  const queued = askAnew(MAX_WAITING_QUERIES);
  await until(() => app.db.$client.waitingCount === MAX_WAITING_QUERIES);
  const shed = await app.inject(unseen(search));
  const kept = await app.inject(search);
  await lock.release();
  await Promise.all([running, queued]);

  expect(shed).toMatchObject(tryLater);
  expect(kept.statusCode).toBe(200);
  expect((await app.inject(unseen(search))).statusCode).toBe(200);
});

test("a process that is falling behind sheds requests", async () => {
  const app = await start({ MAX_EVENT_LOOP_DELAY_MS: "1" });
  const stall = () =>
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 100);

  let reply;
  await until(async () => {
    stall();
    reply = await app.inject("/leagues");
    return reply.statusCode !== 200;
  });
  expect(reply).toMatchObject(tryLater);
});
