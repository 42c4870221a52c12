import type { Highlight } from "@centrespot/core/records/highlight";
import { usePref } from "hooks/usePref";
import { titleWithoutScore } from "utils/spoilers";

/** Gives a highlight as this fan wants to see it: with its score, or without. */
export function useSpoilerFree(): (highlight: Highlight) => Highlight {
  const [hideScores] = usePref("hideScores");
  return (highlight) =>
    hideScores
      ? { ...highlight, title: titleWithoutScore(highlight), score: null }
      : highlight;
}
