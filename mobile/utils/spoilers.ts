import type { Highlight } from "@centrespot/core/records/highlight";

// No leading zero and under twenty, which leaves Mainz 05, Hannover 96 and 2024-25 alone.
const SCORELINE = /\b1?\d\s*[-‐‑–—−:x]\s*1?\d\b/g;
const LONE_NUMBER = /\b1?\d\b/g;

/** The title without its score, whether written "A 2-1 B" or "A 2, B 1". */
export function titleWithoutScore({
  title,
  score,
}: Pick<Highlight, "title" | "score">): string {
  const masked = title.replace(SCORELINE, "?–?");
  const goals = score?.split("-") ?? [];
  const strayGoals =
    masked.match(LONE_NUMBER)?.filter((number) => goals.includes(number)) ?? [];
  if (strayGoals.length < 2) return masked;
  return masked.replace(LONE_NUMBER, (number) =>
    goals.includes(number) ? "?" : number,
  );
}
