import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sumBy } from "@centrespot/core/rules/collections";
import { isGoal } from "@centrespot/core/rules/timeline";
import type { Content } from "@centrespot/server/content/content";
import { openContent } from "@centrespot/server/content/openContent";
import { checkedContent } from "@centrespot/server/test/content/checkedContent";
import {
  importPaths,
  type ImportSummary,
} from "@centrespot/server/import/importPaths";
import {
  createTestDatabase,
  type TestDatabase,
} from "@centrespot/server/test/support/database";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { writeSample } from "../sample/writeSample";

// The live match then kicks off in the hour that repeats as the clocks go back.
const NOW = new Date("2025-10-26T02:30:00Z");

const folder = mkdtempSync(join(tmpdir(), "centrespot-sample-"));
let database: TestDatabase;
let summary: ImportSummary;
let content: Content;

beforeAll(async () => {
  database = await createTestDatabase();
  const { sheetsDir } = await writeSample(folder, NOW);
  summary = await importPaths(database.db, [sheetsDir]);
  content = checkedContent(openContent(database.db, () => NOW));
});

afterAll(async () => {
  await database.drop();
  rmSync(folder, { recursive: true });
});

const findTeam = async (query: string) =>
  (await content.searchTeams(query, 1))[0];
const allHighlights = () => content.highlights({ page: 1, pageSize: 100 });

describe("the imported sample", () => {
  it("raises no warning and has no unknown column", () => {
    expect(summary).toMatchObject({ warnings: [], ignoredColumns: [] });
  });

  it.each([
    ["real madrid", "Real Madrid"],
    ["barca", "Barcelona"],
    ["man u", "Manchester United"],
    ["bayern", "Bayern München"],
    ["spurs", "Tottenham Hotspur"],
  ])("finds %s", async (query, name) => {
    expect(await findTeam(query)).toMatchObject({ name });
  });

  it("has a club with no crest, and one with a deduction", async () => {
    expect(await findTeam("getafe")).toMatchObject({ crestUrl: null });
    const { id } = await findTeam("everton");
    expect(await content.teamStats(id)).toMatchObject({ adjustment: -3 });
  });

  it("has several Müllers, each with figures", async () => {
    const found = await content.searchPlayers("mül", 25);
    expect(found.length).toBeGreaterThan(3);
    for (const { id } of found) {
      const { seasonStats } = await content.player(id);
      expect(seasonStats).not.toEqual([]);
    }
  });

  it("credits each league, and has top scorers in all three seasons", async () => {
    const leagues = await content.leagues();
    expect(leagues).toHaveLength(3);
    for (const { credit, seasons } of leagues) {
      expect(credit).toBe("Simulated sample data");
      expect(seasons.map(({ isCurrent }) => isCurrent)).toEqual([
        true,
        false,
        false,
      ]);
      for (const { id } of seasons) {
        expect((await content.leaders(id)).goals).toHaveLength(10);
      }
    }
  });

  it("links each highlight to a full match whose goals add up to its score", async () => {
    for (const { matchId, score } of await allHighlights()) {
      const { events, lineups, stats } = await content.match(matchId);
      const lastGoal = events.findLast(isGoal) ?? { scoreAfter: "0-0" };
      expect(lastGoal.scoreAfter).toBe(score);
      expect(lineups.filter(({ starter }) => starter)).toHaveLength(22);
      expect(stats).toHaveLength(5);
    }
  });
});

describe("its media", () => {
  it("stays under 2 MB", () => {
    const media = join(folder, "media");
    const paths = readdirSync(media, { recursive: true, encoding: "utf8" });
    const bytes = sumBy(paths, (path) => statSync(join(media, path)).size);
    expect(bytes).toBeLessThan(2_000_000);
  });

  it("gives each highlight a thumbnail, and a clip of the stated length that starts at once", async () => {
    const highlights = await allHighlights();
    expect(highlights.length).toBeGreaterThanOrEqual(45);
    for (const { thumbnailUrl, videoUrl, durationSec } of highlights) {
      expect(existsSync(join(folder, thumbnailUrl))).toBe(true);
      const clip = readFileSync(join(folder, videoUrl));
      const header = clip.indexOf("mvhd");
      const ticksPerSecond = clip.readUInt32BE(header + 16);
      expect(clip.readUInt32BE(header + 20) / ticksPerSecond).toBe(durationSec);
      expect(header).toBeLessThan(clip.indexOf("mdat"));
    }
  });
});
