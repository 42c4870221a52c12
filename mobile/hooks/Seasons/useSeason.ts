import type { TableView } from "@centrespot/core/records/standing";
import { useRuntime } from "contexts/RuntimeContext";
import { useRemote } from "hooks/useRemote";
import { useState } from "react";

export type SeasonPage = "standings" | "results" | "fixtures" | "leaders";

/** A season, and the content of whichever of its pages is open. */
export function useSeason(id: string, page: SeasonPage) {
  const { queries } = useRuntime();
  const [view, setView] = useState<TableView>("all");
  const [matchday, setMatchday] = useState<number>();

  const season = useRemote(queries.season(id));
  const pages = {
    standings: useRemote({
      ...queries.standings(id, view, matchday),
      enabled: page === "standings",
    }),
    results: useRemote({ ...queries.results(id), enabled: page === "results" }),
    fixtures: useRemote({
      ...queries.fixtures(id),
      enabled: page === "fixtures",
    }),
    leaders: useRemote({ ...queries.leaders(id), enabled: page === "leaders" }),
  };
  return {
    season,
    pages,
    table: { rows: pages.standings, view, setView, matchday, setMatchday },
  };
}

export type Table = ReturnType<typeof useSeason>["table"];
