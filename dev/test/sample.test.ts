import { groupBy } from "@centrespot/core/rules/collections";
import { isGoal } from "@centrespot/core/rules/timeline";
import { Settings } from "luxon";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { MATCH_LENGTH } from "../sample/seasons/fixtures";
import { isFinished, type Match } from "../sample/seasons/playSeasons";
import { simulate, type Sample } from "../sample/simulate";

const HOUR_MS = 3_600_000;

const matchesOf = ({ seasons }: Sample) =>
  seasons.flatMap(({ matches }) => matches);
const clubsIn = ({ home, away }: Match) => [home.name, away.name];

afterAll(() => void (Settings.defaultZone = "system"));

describe.each([
  ["just after midnight", "2027-01-01T00:00:30Z", "UTC"],
  ["as the clocks go forward", "2027-03-28T02:10:00Z", "America/Los_Angeles"],
  ["at the end of July", "2027-07-31T22:30:00Z", "Pacific/Auckland"],
  ["on a Monday in August", "2027-08-09T08:00:00Z", "Asia/Kolkata"],
  ["on a Saturday afternoon", "2027-10-16T14:20:00Z", "Europe/Berlin"],
])("the sample %s", (_, instant, zone) => {
  let sample: Sample;
  let matches: Match[];
  beforeAll(() => {
    Settings.defaultZone = zone;
    sample = simulate(new Date(instant));
    matches = matchesOf(sample);
  });

  it("has each league part-played, with a match just gone and one coming", () => {
    const current = sample.seasons.filter(({ isCurrent }) => isCurrent);
    expect(current).toHaveLength(3);
    for (const season of current) {
      const near = season.matches.filter(
        ({ kickoff }) => Math.abs(+kickoff - +sample.now) < 48 * HOUR_MS,
      );
      expect(near.map(({ status }) => status)).toEqual(
        expect.arrayContaining(["finished", "scheduled"]),
      );
    }
  });

  it("has a live match, a postponed one and some with no time", () => {
    const byStatus = groupBy(matches, ({ status }) => status);
    expect(byStatus.has("live")).toBe(true);
    expect(byStatus.get("postponed")).toHaveLength(1);
    expect(matches.some(({ timeConfirmed }) => !timeConfirmed)).toBe(true);
  });

  it("has Real Madrid and Barcelona meeting tomorrow", () => {
    const { kickoff } = matches.find(
      (match) =>
        !match.play && clubsIn(match).sort().join() === "Barcelona,Real Madrid",
    );
    const tomorrow = sample.now.setZone("Europe/Madrid").plus({ days: 1 });
    expect(kickoff.toISODate()).toBe(tomorrow.toISODate());
  });

  it("finishes nothing in the future", () => {
    const kickoffs = matches.filter(isFinished).map(({ kickoff }) => +kickoff);
    expect(Math.max(...kickoffs)).toBeLessThanOrEqual(
      +sample.now.minus(MATCH_LENGTH),
    );
  });

  it("rests every club for two days between matches", () => {
    const outings = matches.flatMap((match) =>
      clubsIn(match).map((club) => ({ club, at: +match.kickoff })),
    );
    const rests = [...groupBy(outings, ({ club }) => club).values()].flatMap(
      (own) => own.slice(1).map(({ at }, index) => at - own[index].at),
    );
    expect(Math.min(...rests)).toBeGreaterThan(48 * HOUR_MS);
  });

  it("publishes highlights today, yesterday and earlier, each between its match and now", () => {
    const { highlights, now } = sample;
    const days = new Set(
      highlights.map(({ publishedAt }) =>
        publishedAt.setZone(zone).toISODate(),
      ),
    );
    expect(highlights.length).toBeGreaterThanOrEqual(45);
    expect(days).toContain(now.toISODate());
    expect(days).toContain(now.minus({ days: 1 }).toISODate());
    expect(days.size).toBeGreaterThan(2);
    for (const { match, publishedAt } of highlights) {
      expect(+publishedAt).toBeGreaterThanOrEqual(
        +match.kickoff.plus(MATCH_LENGTH),
      );
      expect(+publishedAt).toBeLessThanOrEqual(+now);
    }
  });
});

describe("the sample's football", () => {
  const sample = simulate(new Date("2027-02-10T12:00:00Z"));
  const finished = matchesOf(sample).filter(isFinished);

  it("pairs every two clubs once at each ground", () => {
    for (const { league, matches } of sample.seasons) {
      const pairings = new Set(matches.map((match) => clubsIn(match).join()));
      expect([pairings.size, matches.length]).toEqual(
        Array(2).fill(league.size * (league.size - 1)),
      );
    }
  });

  it("keeps the famous clubs up, and changes others", () => {
    const [first, second, current] = sample.seasons.map(
      ({ matches }) => new Set(matches.flatMap(clubsIn)),
    );
    expect(second).not.toEqual(first);
    expect([...current]).toEqual(
      expect.arrayContaining([
        "Manchester United",
        "Tottenham Hotspur",
        "Everton",
      ]),
    );
  });

  it("lets a far stronger club win most, but not all, of its matches", () => {
    const mismatches = finished.filter(
      ({ home, away }) => home.strength - away.strength > 15,
    );
    const won = mismatches.filter(
      ({ play }) => play.score.home > play.score.away,
    );
    expect(won.length / mismatches.length).toBeGreaterThan(0.65);
    expect(won.length / mismatches.length).toBeLessThan(0.9);
  });

  it("involves only players who are on the pitch", () => {
    const impossible = finished.flatMap(({ play }) => {
      const onPitch = new Set([...play.home.starters, ...play.away.starters]);
      return play.incidents.filter(({ type, player, related }) => {
        if (type === "sub") return !onPitch.add(player).delete(related);
        if (type === "red") return !onPitch.delete(player);
        return !onPitch.has(player) || (related && !onPitch.has(related));
      });
    });
    expect(impossible).toEqual([]);
  });

  it("has a shot on target and an event behind every goal", () => {
    const unexplained = finished.filter(
      ({ play: { home, away, score, incidents } }) =>
        home.stats.shots_on_target < score.home ||
        away.stats.shots_on_target < score.away ||
        incidents.filter(isGoal).length !== score.home + score.away,
    );
    expect(unexplained.map(clubsIn)).toEqual([]);
  });
});
