import { beforeEach, expect, test } from "vitest";
import { idsOf, useCatalogue } from "./catalogue";
import { league, match, SEASON, season } from "./rows";

const { content, store, publish, setClock } = useCatalogue();

async function getListedSeasons() {
  const [firstLeague] = await content.leagues();
  return firstLeague.seasons;
}

beforeEach(() =>
  store({ matches: [match("Cedar v Alder", "2026-05-10", { kickoff: null })] }),
);

test("leagues are sorted by name, ignoring accents", async () => {
  await store({ leagues: [league("Élite")] });
  expect(idsOf(await content.leagues())).toEqual(["Élite", "League"]);
});

test("a league without seasons has an empty seasons array", async () => {
  await store({ leagues: [league("Élite")] });
  expect(await getListedSeasons()).toEqual([]);
});

test("seasons are sorted current first, then newest first", async () => {
  await store({
    seasons: [
      season("League 2023/24", { current: true }),
      season("League 2024/25"),
      season(SEASON, { current: false }),
    ],
  });
  expect(idsOf(await getListedSeasons())).toEqual([
    "League 2023/24",
    SEASON,
    "League 2024/25",
  ]);
});

test.each([
  { now: "2026-05-10T22:59Z", isCurrent: true },
  { now: "2026-05-10T23:00Z", isCurrent: false },
])(
  "a season that ends on 10 May has isCurrent $isCurrent at $now",
  async ({ now, isCurrent }) => {
    setClock(now);
    expect(await getListedSeasons()).toMatchObject([{ isCurrent }]);
  },
);

test("a season marked as current stays current after its end date", async () => {
  await store({ seasons: [season(SEASON, { current: true })] });
  setClock("2030-01-01T00:00Z");
  expect(await getListedSeasons()).toMatchObject([{ isCurrent: true }]);
});

test("adding a later season ends the previous one", async () => {
  await store({ seasons: [season("League 2026/27")] });
  expect(await getListedSeasons()).toMatchObject([
    { id: "League 2026/27" },
    { id: SEASON, isCurrent: false },
  ]);
});

test("a renamed league is listed under its new name", async () => {
  await store({ leagues: [league("League", { name: "Premier" })] });
  expect(await content.leagues()).toMatchObject([{ name: "Premier" }]);
});

test("a deleted season is not listed", async () => {
  await publish({ seasonIds: [SEASON] }, (tx) =>
    tx.execute("delete from seasons"),
  );
  expect(await getListedSeasons()).toEqual([]);
});

test("a deleted league is not listed", async () => {
  await publish({ leagueIds: ["League"] }, (tx) =>
    tx.execute("delete from leagues"),
  );
  expect(await content.leagues()).toEqual([]);
});
