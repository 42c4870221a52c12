import { Agent } from "node:http";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { serveForestLeague } from "../support/forestLeague";
import { createMediaFolder, SECRET } from "../support/mediaFolder";
import { ask } from "../support/traffic";

const media = await createMediaFolder();
const { url, get, paths, stop } = await serveForestLeague({
  MEDIA_DIR: media.path,
});
afterAll(() => Promise.all([stop(), media.remove()]));

const { teamId, seasonId } = await get(paths.teamStats);

const ODD_TEXTS = [
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\r\nx: y",
    "\u202e\u0301",
    "😀😀",
    "ﷺ".repeat(40),
  ],
  ...[
    "'",
    "''",
    '""',
    "a'; drop table teams; --",
    "\\\\",
    "{a,b}",
    "$1",
    "NULL",
  ],
  ...["%%", "__", "**", "a:*", "((", "..", "__proto__", ",", ",,a"],
  ...["0", "-1", "1.5", "1e309", "NaN", "1000", "10000", "32768", "2147483648"],
  ...["0001-01-01T00:00:00Z,h", "9999-12-31T23:59:59.9999999Z,h"],
  ...[`2023-08-12T18:00:00.${"1".repeat(300)}Z,h`, "a b ".repeat(10)],
  ...[40, 200, 3000].map((length) => "9".repeat(length)),
];
const BROKEN_ESCAPES = ["%", "%zz", "%c0%af", "%ed%a0%80", "a&q=b"];

const ODD_VALUES = [...ODD_TEXTS.map(encodeURIComponent), ...BROKEN_ESCAPES];
const seed = 1966;

async function expectNoHarmFrom(path) {
  const { statusCode, body } = await ask(url, path);
  expect(statusCode).toBeLessThan(500);
  expect(body).not.toContain(SECRET);
}

/** The other parameters are sound, so that a value which is let in reaches the query. */
function pathWith(route, name, value) {
  const id = route.startsWith("/seasons") ? seasonId : teamId;
  const values = { id, a: teamId, b: teamId, q: "al", [name]: value };
  const path = route.replace(/{(\w+)}/g, (_, key) => values[key]);
  const query = Object.entries(values).map((pair) => pair.join("="));
  return `${path}?${query.join("&")}`;
}

const everyParameter = Object.entries((await get("/docs/json")).paths).flatMap(
  ([
    route,
    {
      get: { parameters = [] },
    },
  ]) => parameters.map(({ name }) => [name, route]),
);

test.each(everyParameter)("an odd %s on %s gives no 5xx", (name, route) =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: "binary" }).map(encodeURIComponent),
      (value) => expectNoHarmFrom(pathWith(route, name, value)),
    ),
    {
      seed,
      examples: ODD_VALUES.map((value) => [value]),
      numRuns: ODD_VALUES.length + 20,
    },
  ),
);

test("odd paths under /media give no 5xx and no file from outside its folder", () => {
  const steps = fc.array(
    fc.constantFrom(
      "..",
      "%2e%2e",
      "%252e%252e",
      ".",
      "",
      "clips",
      encodeURI(media.path),
    ),
    { maxLength: 3 },
  );
  const slash = fc.constantFrom("/", "/", "//", "%2f", "\\", "%5c");
  const file = fc.oneof(
    fc.constantFrom("secret.txt", "secret.txt%00.mp4", ".env"),
    fc.constantFrom(...ODD_VALUES),
  );
  return fc.assert(
    fc.asyncProperty(steps, file, slash, (folders, name, between) =>
      expectNoHarmFrom(`/media/${[...folders, name].join(between)}`),
    ),
    { seed, numRuns: 400 },
  );
});

test("a URL past 16 kB is refused unread", async () => {
  const path = `/teams?q=${"a".repeat(17_000)}`;
  expect((await ask(url, path, new Agent())).statusCode).toBe(431);
});
