import type { Draft } from "../../compare/draft";
import type { DetailSet, MatchDetail } from "../../compare/drafts";

interface Replacement<Detail> {
  matchId: string;
  /** In the order in which they are stored. */
  kept: Detail[];
  removed: Detail[];
  identity: (detail: Detail) => string;
}

/** A file's rows replace the match's set. A file that only removes rows leaves the others. */
export function replaceSet<Detail extends MatchDetail>(
  sets: Draft<DetailSet<Detail>>,
  { matchId, kept, removed, identity }: Replacement<Detail>,
): void {
  const gone = new Set(removed.map(identity));
  const stored = sets.find(matchId)?.rows ?? [];
  const rows =
    kept.length > 0
      ? kept
      : structuredClone(stored).filter((row) => !gone.has(identity(row)));
  rows.forEach((row, index) => (row.ordinal = index));
  if (rows.length > 0) sets.put({ id: matchId, rows });
  else sets.remove(matchId);
}
