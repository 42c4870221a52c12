import { useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "contexts/RuntimeContext";
import { useEffect } from "react";

/** Fetches the chart as its teams are picked, so that VS waits for nothing. */
export function usePrefetchComparison(leftId?: string, rightId?: string): void {
  const { queries } = useRuntime();
  const client = useQueryClient();

  useEffect(() => {
    for (const id of [leftId, rightId]) {
      if (id) void client.prefetchQuery(queries.teamStats(id));
    }
    if (!leftId || !rightId || leftId === rightId) return;
    void client.prefetchQuery(queries.meetings(leftId, rightId));
    void client.prefetchQuery(queries.forecast(leftId, rightId));
  }, [client, queries, leftId, rightId]);
}
