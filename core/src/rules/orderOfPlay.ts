import type { Match } from "../records/match";
import { compareText, groupBy } from "./collections";
import { closingYear } from "./seasonYear";

export interface Scheduled extends Pick<Match, "stage" | "matchday" | "date"> {
  kickoff: Date | null;
}

/** A matchday and when it was played. */
interface Anchor {
  matchday: number;
  time: number;
}

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const AUGUST = 7;

/** A match with no time comes after the others of its day. */
function knownTime({ kickoff, date }: Scheduled): number | undefined {
  if (kickoff) return kickoff.getTime();
  return date === null ? undefined : Date.parse(`${date}T23:59Z`);
}

function seasonOpening(label: string): number {
  const year = closingYear(label) ?? 0;
  return label.includes("/") ? Date.UTC(year - 1, AUGUST) : Date.UTC(year, 0);
}

// The median, because one match caught up months later must not move its matchday.
function anchorsOf(stage: readonly Scheduled[]): Anchor[] {
  return [...groupBy(stage, (match) => match.matchday)]
    .flatMap(([matchday, matches]) => {
      const times = matches.flatMap((match) => knownTime(match) ?? []);
      const time = times.sort((a, b) => a - b)[
        Math.floor((times.length - 1) / 2)
      ];
      return time === undefined ? [] : { matchday, time };
    })
    .sort((a, b) => a.matchday - b.matchday);
}

function estimateTime(matchday: number, anchors: Anchor[], opening: number) {
  const before = anchors.filter((anchor) => anchor.matchday <= matchday).pop();
  const after = anchors.find((anchor) => anchor.matchday > matchday);
  const interval =
    before && after
      ? (after.time - before.time) / (after.matchday - before.matchday)
      : WEEK_MS;
  const from = before ?? after ?? { matchday: 0, time: opening };
  return Math.round(from.time + (matchday - from.matchday) * interval);
}

/** The regular phase, then the larger stage first, as semi-finals precede a final. */
function stagesInOrder<M extends Scheduled>(season: readonly M[]): M[][] {
  return [...groupBy(season, (match) => match.stage ?? "")]
    .sort(
      ([a, ofA], [b, ofB]) =>
        Number(a !== "") - Number(b !== "") ||
        ofB.length - ofA.length ||
        compareText(a, b),
    )
    .map(([, matches]) => matches);
}

/**
 * Gives each of a season's matches an instant to sort by. An undated match
 * takes its matchday's, and an undated stage follows the stage before it.
 */
export function placeInOrderOfPlay<M extends Scheduled>(
  season: readonly M[],
  label: string,
): (M & { sortAt: Date })[] {
  let latest: number | undefined;
  return stagesInOrder(season).flatMap((stage) => {
    const anchors = anchorsOf(stage);
    const opening = latest ?? seasonOpening(label);
    return stage.map((match) => {
      const time =
        knownTime(match) ?? estimateTime(match.matchday, anchors, opening);
      latest = Math.max(latest ?? time, time);
      return { ...match, sortAt: new Date(time) };
    });
  });
}
