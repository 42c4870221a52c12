import type { Match } from "../records/match";
import { compareText } from "./collections";
import type { Pairing } from "./pairing";

export interface Numberable extends Pairing, Pick<Match, "date" | "matchday"> {
  /** Whether nobody gave its matchday. */
  matchdayInferred: boolean;
}

const teamsOf = (match: Pairing) => [match.homeTeamId, match.awayTeamId];
const slotsOf = (match: Pairing, matchday: number) =>
  teamsOf(match).map((team) => `${matchday} ${team}`);

function inDateOrder<M extends Numberable>(matches: readonly M[]): M[] {
  const key = (match: M) => [match.date ?? "undated", ...teamsOf(match)].join();
  return [...matches].sort((a, b) => compareText(key(a), key(b)));
}

/**
 * Numbers those of a stage's matches that were given no matchday. A team's nth
 * match is on matchday n, unless it catches up one that both teams missed. An
 * undated match takes the first matchday on which both are free.
 */
export function inferMatchdays<M extends Numberable>(stage: readonly M[]): M[] {
  const given = stage.filter((match) => !match.matchdayInferred);
  const booked = new Set(
    given.flatMap((match) => slotsOf(match, match.matchday)),
  );
  const begun = new Set<number>();
  const played = new Map<string, number>();
  const playedBy = (team: string) => played.get(team) ?? 0;

  function matchdayFor(match: M): number {
    const nth = Math.max(...teamsOf(match).map(playedBy)) + 1;
    for (let matchday = 1; ; matchday++) {
      const isFree = !slotsOf(match, matchday).some((slot) => booked.has(slot));
      if (
        match.date === null
          ? isFree
          : matchday === nth || (isFree && begun.has(matchday))
      ) {
        return matchday;
      }
    }
  }

  return inDateOrder(stage).map((match) => {
    const matchday = match.matchdayInferred
      ? matchdayFor(match)
      : match.matchday;
    for (const slot of slotsOf(match, matchday)) booked.add(slot);
    begun.add(matchday);
    // A team's first match may be on a late matchday, when the sheets begin in mid-season.
    const before = match.matchdayInferred ? 0 : matchday - 1;
    for (const team of teamsOf(match))
      played.set(team, (played.get(team) ?? before) + 1);
    return { ...match, matchday };
  });
}
