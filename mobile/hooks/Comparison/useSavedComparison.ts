import { useRuntime } from "contexts/RuntimeContext";
import type { Pair } from "utils/pair";
import { useStore } from "zustand";

/** The saved comparison of these teams, and the figures kept for them with either on the left. */
export function useSavedComparison({ left, right }: Pair<string>) {
  const rows = useStore(useRuntime().comparisons.rows);
  const find = (leftId: string, rightId: string) =>
    rows.find(
      (row) => row.leftTeamId === leftId && row.rightTeamId === rightId,
    );

  const saved = find(left, right);
  const mirror = find(right, left)?.figures;
  const swapped = mirror && {
    ...mirror,
    stats: { left: mirror.stats.right, right: mirror.stats.left },
  };
  return { saved, kept: saved?.figures ?? swapped };
}
