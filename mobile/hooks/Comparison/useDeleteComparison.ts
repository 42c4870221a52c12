import { useRuntime } from "contexts/RuntimeContext";
import type { SavedComparison } from "services/device/savedComparisons";
import { feel } from "services/haptics";
import { reportFailedWrite, showToast } from "services/toasts";

/** A swipe is easy to make by mistake, so every delete can be undone. */
export function useDeleteComparison() {
  const { comparisons } = useRuntime();

  function offerUndo(saved: SavedComparison) {
    feel("deleted");
    showToast("Comparison deleted", {
      label: "Undo",
      onPress: () => void comparisons.restore(saved).catch(reportFailedWrite),
    });
  }

  return (saved: SavedComparison) =>
    comparisons
      .remove(saved.id)
      .then(() => offerUndo(saved), reportFailedWrite);
}
