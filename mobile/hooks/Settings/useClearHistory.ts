import { useRuntime } from "contexts/RuntimeContext";
import { COMPARISONS, SEARCHES } from "services/content/queries";
import { feel } from "services/haptics";
import { reportFailedWrite, showToast } from "services/toasts";

export function useClearHistory() {
  const { comparisons, searches, cache } = useRuntime();
  return () => {
    Promise.all([
      comparisons.clear(),
      searches.clear(),
      cache.forget([COMPARISONS]),
      cache.forget([SEARCHES]),
    ]).then(() => {
      feel("deleted");
      showToast("History cleared");
    }, reportFailedWrite);
  };
}
