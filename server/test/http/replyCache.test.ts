import { EventEmitter } from "node:events";
import { HttpError } from "@centrespot/server/http/httpError";
import { metrics } from "@centrespot/server/http/plugins/metrics";
import { replyCache } from "@centrespot/server/http/plugins/replyCache";
import { CACHE_BYTES } from "@centrespot/server/http/ReplyStore";
import Fastify from "fastify";
import { expect, onTestFinished, test, vi } from "vitest";
import { until } from "../support/traffic";

/** The cache in front of one route, whose answers the test controls. */
async function cacheInFrontOf(query) {
  const contentVersion = new EventEmitter();
  const app = Fastify().decorate("contentVersion", contentVersion);
  onTestFinished(() => app.close());
  await app.register(metrics).register(replyCache);
  const misses = vi.fn(async () => undefined);
  app.get("/*", { preHandler: misses }, query);
  return {
    ask: async (path = "/score") => (await app.inject(path)).json(),
    untilMissed: (times) => until(() => misses.mock.calls.length === times),
    announceImport: () => contentVersion.emit("change"),
  };
}

function slowAnswer() {
  let give;
  const promise = new Promise((resolve) => (give = resolve));
  return { promise, give };
}

test("many identical misses share one query, and later requests need none", async () => {
  const slow = slowAnswer();
  const query = vi.fn(() => slow.promise);
  const { ask, untilMissed } = await cacheInFrontOf(query);

  const crowd = Promise.all(Array.from({ length: 50 }, () => ask()));
  await untilMissed(50);
  slow.give("1-0");

  expect(await crowd).toEqual(Array(50).fill("1-0"));
  expect(await ask()).toBe("1-0");
  expect(query).toHaveBeenCalledOnce();
});

test("an answer read before an import, and arriving after it, is not kept", async () => {
  const old = slowAnswer();
  const { ask, untilMissed, announceImport } = await cacheInFrontOf(
    vi.fn().mockReturnValueOnce(old.promise).mockResolvedValue("2-0"),
  );

  const askedBefore = ask();
  await untilMissed(1);
  announceImport();
  expect(await ask()).toBe("2-0");

  old.give("1-0");
  expect(await askedBefore).toBe("1-0");
  expect(await ask()).toBe("2-0");
});

test.each([404, 503])("a %i is not kept", async (statusCode) => {
  const { ask } = await cacheInFrontOf(
    vi
      .fn()
      .mockRejectedValueOnce(new HttpError(statusCode, "No"))
      .mockResolvedValue("1-0"),
  );
  expect(await ask()).toMatchObject({ statusCode });
  expect(await ask()).toBe("1-0");
});

test("a full cache drops its oldest answers, and loses no request that is waiting", async () => {
  const slow = slowAnswer();
  const tenth = "x".repeat(CACHE_BYTES / 10);
  const query = vi
    .fn()
    .mockReturnValueOnce(slow.promise)
    .mockResolvedValue(tenth);
  const { ask, untilMissed } = await cacheInFrontOf(query);

  const waiting = ask();
  await untilMissed(1);
  for (let page = 1; page <= 10; page++) await ask(`/${page}`);
  slow.give("1-0");
  expect(await waiting).toBe("1-0");

  query.mockResolvedValue("asked again");
  expect(await ask("/10")).toHaveLength(tenth.length);
  expect(await ask("/1")).toBe("asked again");
});
