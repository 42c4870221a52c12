import { gunzipSync } from "node:zlib";
import { CLOCK_EXPIRY_MS } from "@centrespot/server/http/plugins/replyCache";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { forestLeague, serveForestLeague } from "../support/forestLeague";
import { importSheets } from "../support/sheets";
import { until } from "../support/traffic";

const { app, db, get, paths, stop } = await serveForestLeague();
afterAll(stop);

const askForTable = (headers = {}) =>
  app.inject({ url: paths.standings, headers });

test("a phone must revalidate, and a CDN may keep an answer for seconds", async () => {
  expect((await askForTable()).headers).toMatchObject({
    "cache-control": "public, max-age=0, s-maxage=5",
    vary: "accept-encoding",
  });
});

test("an ETag earns a 304 until an import changes the answer", async () => {
  const { etag } = (await askForTable()).headers;
  const holding = { "if-none-match": `"another", ${etag}` };
  expect(await askForTable(holding)).toMatchObject({
    statusCode: 304,
    headers: { etag },
    body: "",
  });

  await importSheets(db, forestLeague(2));
  await app.contentVersion.refresh();
  const renewed = await askForTable(holding);
  expect(renewed.statusCode).toBe(200);
  expect(renewed.json()[0].goalsFor).toBe(2);
});

test("a client that accepts gzip gets the same answer, compressed", async () => {
  const compressed = await askForTable({ "accept-encoding": "br, gzip" });
  expect(compressed.headers["content-encoding"]).toBe("gzip");
  expect(gunzipSync(compressed.rawPayload)).toEqual(
    (await askForTable()).rawPayload,
  );
});

test.each(["identity", "br", "gzip;q=0"])(
  "a client that accepts %s gets plain JSON",
  async (accepted) => {
    const reply = await askForTable({ "accept-encoding": accepted });
    expect(reply.headers["content-encoding"]).toBeUndefined();
    expect(reply.json()).toHaveLength(4);
  },
);

test("HEAD gives the headers of GET", async () => {
  const head = await app.inject({ method: "HEAD", url: paths.leaders });
  const { etag, "content-length": length } = (await app.inject(paths.leaders))
    .headers;
  expect(head).toMatchObject({
    body: "",
    headers: { etag, "content-length": length },
  });
});

test("a highlight appears when its time comes, with no import", async () => {
  const path = "/highlights?pageSize=7";
  vi.setSystemTime("2023-08-12T17:59:59Z");
  const early = await get(path).finally(() => vi.useRealTimers());
  expect(early).toEqual([]);

  const now = performance.now.bind(performance);
  const clock = vi
    .spyOn(performance, "now")
    .mockImplementation(() => now() + CLOCK_EXPIRY_MS);
  onTestFinished(() => clock.mockRestore());
  await until(async () => (await get(path)).length > 0);
  expect(await get(path)).toMatchObject([{ durationSec: 90 }]);
});
