import type { Outcome } from "../records/figures";
import { goalsOf, outcomeOf, type Result } from "./result";

/** Wins, draws and losses in two teams' meetings, counted from one side. */
export function tallyMeetings(
  teamId: string,
  meetings: readonly Result[],
): Record<Outcome, number> {
  const tally = { W: 0, D: 0, L: 0 };
  for (const meeting of meetings) tally[outcomeOf(goalsOf(teamId, meeting))]++;
  return tally;
}
