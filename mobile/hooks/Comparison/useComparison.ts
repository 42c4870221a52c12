import { useRuntime } from "contexts/RuntimeContext";
import { useRemote } from "hooks/useRemote";
import { useEffect } from "react";
import type { Pair } from "utils/pair";
import { pairRemotes, type Remote } from "utils/remote";
import { useSavedComparison } from "./useSavedComparison";

/** Everything on the chart. A saved comparison falls back on the figures kept with it. */
export function useComparison(
  teamIds: Pair<string>,
  seasonIds: Pair<string | undefined>,
) {
  const { queries, comparisons } = useRuntime();
  const { saved, kept } = useSavedComparison(teamIds);
  const latest = pairRemotes(
    useRemote(queries.teamStats(teamIds.left)),
    useRemote(queries.teamStats(teamIds.right)),
  );
  const chosen = pairRemotes(
    useRemote(queries.teamStats(teamIds.left, seasonIds.left)),
    useRemote(queries.teamStats(teamIds.right, seasonIds.right)),
  );
  const meetings = useRemote(queries.meetings(teamIds.left, teamIds.right));
  const forecast = useRemote(queries.forecast(teamIds.left, teamIds.right));

  const savedId = saved?.id;
  const { left, right } = latest.data ?? {};
  useEffect(() => {
    if (!savedId || !left || !right) return;
    comparisons
      .keepFigures(savedId, {
        stats: { left, right },
        meetings: meetings.data,
        fetchedAt: latest.fetchedAt,
      })
      .catch(console.warn);
  }, [comparisons, savedId, left, right, meetings.data, latest.fetchedAt]);

  function orKept<Data>(
    remote: Remote<Data>,
    data: Data | undefined,
  ): Remote<Data> {
    if (!kept || remote.data || remote.problem === "gone") return remote;
    return { ...remote, data, fetchedAt: kept.fetchedAt };
  }

  const current = orKept(latest, kept?.stats);
  return {
    saved,
    /** A link can name one team twice, and two saved teams can be merged. */
    sameTeam:
      !!current.data && current.data.left.teamId === current.data.right.teamId,
    /** Each team in its current season. */
    current,
    /** Each team in the season chosen for it. */
    shown: seasonIds.left || seasonIds.right ? chosen : current,
    meetings: orKept(meetings, kept?.meetings),
    forecast,
  };
}

export type Comparison = ReturnType<typeof useComparison>;
