import type { Match } from "../records/match";
import { groupBy } from "./collections";

type Dated = Pick<Match, "matchday" | "date">;

// An opening matchday can be put off for months, so the next few may well precede it.
const FIRST_LATE_MATCHDAY = 5;
const LONGEST_DELAY_MS = 240 * 24 * 60 * 60 * 1000;

const timeOf = ({ date }: Dated) => Date.parse(date ?? "");
const earliest = (matches: readonly Dated[]) =>
  matches.reduce((time, match) => Math.min(time, timeOf(match)), Infinity);

function openingTime(dated: readonly Dated[]): number {
  const rounds = groupBy(dated, (match) => match.matchday);
  const first = rounds.get(1) ?? [];
  const usualSize = dated.length / rounds.size;
  // One match of matchday 1 may be a catch-up, and says nothing of when play began.
  if (first.length * 2 < usualSize) return -Infinity;
  const plausibleFrom = earliest(first) - LONGEST_DELAY_MS;
  return earliest(
    dated.filter(
      (match) =>
        match.matchday < FIRST_LATE_MATCHDAY && timeOf(match) > plausibleFrom,
    ),
  );
}

/** Those of a stage's matches that are on a late matchday, yet dated before play began: mostly a wrong year. */
export function misdatedMatches<M extends Dated>(stage: readonly M[]): M[] {
  const dated = stage
    .filter(({ date }) => date !== null)
    .sort((a, b) => a.matchday - b.matchday || timeOf(a) - timeOf(b));
  const opening = openingTime(dated);
  const firstWrong = dated.find((match) => timeOf(match) < opening);
  if (!firstWrong) return [];

  // In a season longer than a year, the last wrong dates fall just after the opening.
  const sound = dated.filter(({ matchday }) => matchday < firstWrong.matchday);
  const midway = earliest(sound.slice(Math.floor(sound.length / 2)));
  return dated.slice(sound.length).filter((match) => timeOf(match) < midway);
}
