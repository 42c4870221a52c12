import { REPLY_CACHE_MAX_BYTES } from "constants/limits";
import { migrate, MIGRATIONS } from "services/device/migrations";
import { openRecentSearches } from "services/device/recentSearches";
import { replyStorage } from "services/device/replyStorage";
import { openSavedComparisons } from "services/device/savedComparisons";
import { MINUTE } from "../support/clock";
import { openStorage, type Storage } from "../support/phone/storage";

jest.mock("expo-crypto", () => require("node:crypto"));

let db: Storage;

beforeEach(async () => {
  db = await openStorage();
  await migrate(db);
});

const alderAgainst = (name: string) => ({
  left: { id: "alder", name: "Alder" },
  right: { id: name, name },
});

const numbered = (count: number) =>
  Array.from({ length: count }, (_, index) => `No. ${index + 1}`);

async function storedNames() {
  const { rows } = await openSavedComparisons(db);
  return rows.getState().map(({ name }) => name);
}

describe("a later migration", () => {
  const ADD_NOTE = "alter table savedComparisons add note text default 'none'";
  const notes = () => db.getAllAsync("select note from savedComparisons", []);

  beforeEach(async () => {
    const comparisons = await openSavedComparisons(db);
    await comparisons.save(alderAgainst("Birch"), "Derby");
  });

  test("keeps the stored rows, and runs only once", async () => {
    await migrate(db, [...MIGRATIONS, ADD_NOTE]);
    await migrate(db, [...MIGRATIONS, ADD_NOTE]);
    expect(await storedNames()).toEqual(["Derby"]);
    expect(await notes()).toEqual([{ note: "none" }]);
  });

  test("that fails part-way changes nothing", async () => {
    const before = db.file();
    const failing = `${ADD_NOTE}; delete from savedComparisons; drop table missing`;
    await expect(migrate(db, [...MIGRATIONS, failing])).rejects.toThrow(
      "no such table",
    );
    expect(db.file()).toEqual(before);
  });
});

describe("saved comparisons", () => {
  test("a 21st removes the one saved first, though that was renamed last", async () => {
    const comparisons = await openSavedComparisons(db);
    for (const name of numbered(20)) {
      await comparisons.save(alderAgainst(name), name);
      jest.advanceTimersByTime(MINUTE);
    }
    await comparisons.rename(comparisons.rows.getState().at(-1).id, "Renamed");

    await comparisons.save(alderAgainst("No. 21"), "No. 21");
    expect(await storedNames()).toEqual(numbered(21).slice(1).reverse());
  });

  test("saves made at the same moment are all kept, in order", async () => {
    const { save, rows } = await openSavedComparisons(db);
    await Promise.all(
      numbered(3).map((name) => save(alderAgainst(name), name)),
    );
    expect(rows.getState().map(({ name }) => name)).toEqual(
      numbered(3).reverse(),
    );
  });

  test("SQL in a name stays text", async () => {
    const name = "'); drop table savedComparisons; --";
    const comparisons = await openSavedComparisons(db);
    await comparisons.save(alderAgainst("Birch"), name);
    expect(await storedNames()).toEqual([name]);
  });
});

test("recent searches are capped for each kind on its own", async () => {
  const { record, rows } = await openRecentSearches(db);
  await record("team", "Alder");
  for (const query of numbered(11)) await record("player", query);
  expect(rows.getState().map(({ query }) => query)).toEqual([
    ...numbered(11).slice(1).reverse(),
    "Alder",
  ]);
});

describe("the cache's size limit", () => {
  // Each é takes two bytes.
  const filling = (share: number) =>
    "é".repeat((share * REPLY_CACHE_MAX_BYTES) / 2);

  async function keptAfterStoring(...replies: [key: string, share: number][]) {
    const cache = replyStorage(db);
    for (const [key, share] of replies)
      await cache.setItem(key, filling(share));
    return (await cache.entries()).map(([key]) => key).sort();
  }

  test("is counted in bytes, and drops the reply fetched longest ago", async () => {
    expect(
      await keptAfterStoring(["a", 0.4], ["b", 0.4], ["a", 0.4], ["c", 0.4]),
    ).toEqual(["a", "c"]);
  });

  test("refuses a reply that is too large by itself, and keeps the others", async () => {
    expect(await keptAfterStoring(["a", 0.1], ["huge", 1.5])).toEqual(["a"]);
  });
});
