import { beforeEach, expect, test } from "vitest";
import { idsOf, useCatalogue } from "./catalogue";
import { highlight, league, match } from "./rows";

const { content, store, setClock } = useCatalogue();
const pageOf = (page, after?) =>
  content.highlights({ page, pageSize: 2, after });

beforeEach(() =>
  store({
    highlights: [
      highlight("newest", "2026-04-06T09:00:00.250Z"),
      highlight("twin b", "2026-04-05T18:00Z"),
      highlight("twin a", "2026-04-05T18:00Z"),
      highlight("yesteryear", "2025-04-01T18:00Z"),
    ],
  }),
);

test("pages run newest first", async () => {
  expect(await pageOf(1)).toMatchObject([
    { publishedAt: "2026-04-06T09:00:00.250Z" },
    { id: "twin b" },
  ]);
  expect(idsOf(await pageOf(2))).toEqual(["twin a", "yesteryear"]);
  expect(await pageOf(3)).toEqual([]);
});

test("one that arrives during paging causes no repeat and no gap", async () => {
  const [, lastHeld] = await pageOf(1);
  await store({ highlights: [highlight("arrival", "2026-04-06T11:00Z")] });
  expect(idsOf(await pageOf(1, lastHeld))).toEqual(["twin a", "yesteryear"]);
});

test("one is hidden everywhere until its publish time", async () => {
  const matchId = "Alder 1-0 Birch";
  await store({
    matches: [match(matchId, "2026-04-05")],
    highlights: [highlight("embargoed", "2026-04-06T22:00Z", { matchId })],
  });
  const sightings = async () => [
    (await pageOf(1))[0].id,
    (await content.highlight("embargoed"))?.id,
    (await content.match(matchId)).highlightId,
  ];
  expect(await sightings()).not.toContain("embargoed");
  setClock("2026-04-06T22:00Z");
  expect(await sightings()).toEqual(["embargoed", "embargoed", "embargoed"]);
});

test("one carries the credit of its match's league", async () => {
  const matchId = "Alder 1-0 Birch";
  await store({
    leagues: [league("League", { credit: "The county archive" })],
    matches: [match(matchId, "2026-04-05")],
    highlights: [highlight("linked", "2026-04-05T22:00Z", { matchId })],
  });
  expect((await content.highlight("linked")).credit).toBe("The county archive");
  expect((await content.highlight("newest")).credit).toBeNull();
});
