import type { Match } from "../records/match";
import { compareText, groupBy } from "./collections";
import type { Pairing } from "./pairing";

type Dated = Pairing & Pick<Match, "date">;

const teamsOf = (match: Pairing) => [match.homeTeamId, match.awayTeamId];

/** Runs of days on which no team plays twice. */
function spellsOfPlay<M extends Dated>(inDateOrder: readonly M[]): M[][] {
  const spells: M[][] = [];
  for (const day of groupBy(inDateOrder, (match) => match.date).values()) {
    const spell = spells.at(-1);
    const busy = new Set(spell?.flatMap(teamsOf));
    if (!spell || day.flatMap(teamsOf).some((team) => busy.has(team))) {
      spells.push(day);
    } else {
      spell.push(...day);
    }
  }
  return spells;
}

/** Which teams play on which matchday. */
class Calendar {
  private readonly booked = new Set<string>();

  book(match: Pairing, matchday: number): void {
    for (const team of teamsOf(match)) this.booked.add(`${matchday} ${team}`);
  }

  hasRoom(match: Pairing, matchday: number): boolean {
    return teamsOf(match).every(
      (team) => !this.booked.has(`${matchday} ${team}`),
    );
  }

  /** The first matchday after another that has room for most of these matches. */
  nextFor(matches: readonly Pairing[], after: number): number {
    for (let matchday = after + 1; ; matchday++) {
      const fitting = matches.filter((match) => this.hasRoom(match, matchday));
      if (fitting.length * 2 > matches.length) return matchday;
    }
  }

  lastGapFor(match: Pairing, upTo: number): number | undefined {
    for (let matchday = upTo; matchday > 0; matchday--) {
      if (this.hasRoom(match, matchday)) return matchday;
    }
    return undefined;
  }
}

/**
 * Matchdays for those of a stage's matches that have none, from the order of
 * play. A spell in which most teams play is a matchday. A match outside one was
 * caught up or brought forward, and fills a gap that both its teams have.
 */
export function inferMatchdays<M extends Dated>(
  unnumbered: readonly M[],
  numbered: readonly (Pairing & Pick<Match, "matchday">)[] = [],
): Map<M, number> {
  const calendar = new Calendar();
  for (const match of numbered) calendar.book(match, match.matchday);
  const matchdays = new Map<M, number>();
  const assign = (match: M, matchday: number) => {
    calendar.book(match, matchday);
    matchdays.set(match, matchday);
  };

  const sortKey = (match: M) => [match.date, ...teamsOf(match)].join();
  const ordered = [...unnumbered].sort((a, b) =>
    compareText(sortKey(a), sortKey(b)),
  );
  const spells = spellsOfPlay(ordered.filter(({ date }) => date !== null));
  const fullRound = Math.max(...spells.map((spell) => spell.length));

  const strays: { match: M; playedAfter: number }[] = [];
  let reached = 0;
  for (const spell of spells) {
    const isRound = spell.length * 2 > fullRound;
    if (isRound) reached = calendar.nextFor(spell, reached);
    for (const match of spell) {
      if (isRound) assign(match, reached);
      else strays.push({ match, playedAfter: reached });
    }
  }
  for (const { match, playedAfter } of strays) {
    const ahead = calendar.nextFor([match], playedAfter);
    const fitsAhead = ahead <= reached || playedAfter === reached;
    assign(
      match,
      calendar.lastGapFor(match, playedAfter) ??
        (fitsAhead ? ahead : Math.max(playedAfter, 1)),
    );
  }
  for (const match of ordered.filter(({ date }) => date === null)) {
    assign(match, calendar.nextFor([match], 0));
  }
  return matchdays;
}
