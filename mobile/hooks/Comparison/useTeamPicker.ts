import { useRuntime } from "contexts/RuntimeContext";
import { useSearch } from "hooks/Search/useSearch";
import { useState } from "react";
import type { PickedTeam } from "services/slots";
import type { Side } from "utils/pair";
import { useStore } from "zustand";
import { usePrefetchComparison } from "./usePrefetchComparison";

/** The VS screen's two slots, and the search under each. */
export function useTeamPicker() {
  const { queries, slots } = useRuntime();
  const teams = useStore(slots);
  const searches = {
    left: useSearch("team", queries.searchTeams),
    right: useSearch("team", queries.searchTeams),
  };
  const [focusedSide, focusSide] = useState<Side | null>(null);
  usePrefetchComparison(teams.left?.id, teams.right?.id);

  function fill(side: Side, team: PickedTeam | null) {
    slots.setState({ [side]: team });
    searches[side].type("");
    focusSide(null);
  }

  // Where a recent search or a followed team goes when it is tapped.
  const nextSide = focusedSide ?? (teams.left ? "right" : "left");
  return { teams, searches, nextSide, focusSide, fill };
}
