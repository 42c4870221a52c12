import type { Team, TeamRef } from "@centrespot/core/records/team";
import type { Pair } from "utils/pair";
import { createStore } from "zustand";

export type PickedTeam = TeamRef & Pick<Team, "country">;

/** The VS screen's two teams. A team's page fills one too, so they live outside the screen. */
export function createSlots() {
  return createStore<Pair<PickedTeam | null>>(() => ({
    left: null,
    right: null,
  }));
}
