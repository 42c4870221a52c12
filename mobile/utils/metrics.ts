import { mapPair, type Pair, type Side } from "./pair";

export const UNKNOWN = "–";

/** How to read one figure off a team, a player or a match. */
export interface Measure<Subject> {
  label: string;
  /** Null when it is not known. */
  read: (subject: Subject) => number | null;
  /** Left out when neither more nor fewer is better. */
  better?: "more" | "fewer";
  format?: (value: number, subject: Subject) => string;
}

/** One row of a paired-bar chart. */
export interface Metric {
  label: string;
  texts: Pair<string>;
  /** How much of its half each bar fills, from 0 to 1. */
  shares: Pair<number>;
  betterSide: Side | null;
}

function sideAhead(
  { left, right }: Pair<number | null>,
  better?: "more" | "fewer",
): Side | null {
  if (!better || left === null || right === null || left === right) return null;
  const leftIsAhead = better === "more" ? left > right : left < right;
  return leftIsAhead ? "left" : "right";
}

export function measurePair<Subject>(
  subjects: Pair<Subject>,
  { label, read, better, format = String }: Measure<Subject>,
): Metric {
  const values = mapPair(subjects, read);
  const lengths = mapPair(values, (value) => Math.max(value ?? 0, 0));
  const longest = Math.max(lengths.left, lengths.right);
  return {
    label,
    texts: mapPair(values, (value, side) =>
      value === null ? UNKNOWN : format(value, subjects[side]),
    ),
    shares: mapPair(lengths, (length) =>
      longest === 0 ? 0 : length / longest,
    ),
    betterSide: sideAhead(values, better),
  };
}
