import { afterAll, expect, test } from "vitest";
import { createMediaFolder } from "../support/mediaFolder";
import { startTestService } from "../support/service";
import { ask } from "../support/traffic";

const media = await createMediaFolder();
const { app, url, stop } = await startTestService({ MEDIA_DIR: media.path });
afterAll(() => Promise.all([stop(), media.remove()]));

const askForClip = (headers = {}) =>
  app.inject({ url: "/media/clips/K%C3%B6ln%20goal.mp4", headers });

test("a file can be used from another origin, and can run no script", async () => {
  expect(await askForClip()).toMatchObject({
    body: "0123456789",
    headers: {
      "content-type": "video/mp4",
      "accept-ranges": "bytes",
      "access-control-allow-origin": "*",
      "cross-origin-resource-policy": "cross-origin",
      "content-security-policy": expect.stringContaining("default-src 'none'"),
    },
  });
});

test("a player can seek with a range request", async () => {
  expect(await askForClip({ range: "bytes=2-5" })).toMatchObject({
    statusCode: 206,
    headers: { "content-range": "bytes 2-5/10" },
    body: "2345",
  });
});

test("a range past the end is told the file's length", async () => {
  expect(await askForClip({ range: "bytes=50-" })).toMatchObject({
    statusCode: 416,
    headers: { "content-range": "bytes */10" },
  });
});

test.each([
  ["/media/missing.mp4", 404],
  ["/media/clips", 404],
  ["/media/.env", 404],
  ["/media/clips/", 403],
  ["/media/../secret.txt", 403],
  ["/media/clips/%2e%2e/%2e%2e/secret.txt", 403],
])("%s gets a %i", async (path, statusCode) => {
  expect(await ask(url, path)).toMatchObject({ statusCode });
});
