import type { Match } from "@centrespot/core/records/match";
import { AROUND_KICKOFF_MS, LIVE_REFRESH_MS } from "constants/limits";

function mayChangeSoon({ status, kickoff }: Match): boolean {
  if (status !== "scheduled" || !kickoff) return status === "live";
  return Math.abs(Date.parse(kickoff) - Date.now()) < AROUND_KICKOFF_MS;
}

/** A refetch interval that runs only while a match is live or about to be. */
export function whileLive(query: { state: { data?: Match | Match[] } }) {
  const matches = [query.state.data ?? []].flat();
  return matches.some(mayChangeSoon) && LIVE_REFRESH_MS;
}
