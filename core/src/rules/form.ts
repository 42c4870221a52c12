import { FORM_LENGTH } from "../limits";
import type { Outcome } from "../records/figures";
import { goalsOf, outcomeOf, type Result } from "./result";

/** Of a team's results in order of play, those that make its form. */
export function formResults<R extends Result>(results: readonly R[]): R[] {
  return results.slice(-FORM_LENGTH);
}

export function formOf(teamId: string, results: readonly Result[]): Outcome[] {
  return formResults(results).map((result) =>
    outcomeOf(goalsOf(teamId, result)),
  );
}
