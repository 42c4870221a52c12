import type { Match } from "../../compare/drafts";
import type { Problems } from "../../problems";
import { overlay } from "../overlay";
import type { MatchRow } from "./identity";
import { readSides } from "./sides";

type Outcome = Pick<
  Match,
  | "status"
  | "awarded"
  | "note"
  | "homeScore"
  | "awayScore"
  | "htHome"
  | "htAway"
>;
type State = Pick<Match, "status" | "awarded">;

const NO_SCORES = {
  homeScore: null,
  awayScore: null,
  htHome: null,
  htAway: null,
};

/** A row from an older fixture list, which knows nothing of a result. */
export function predatesResult(row: MatchRow, match: Match): boolean {
  return (
    match.status === "finished" &&
    row.status === undefined &&
    row.home_score === undefined
  );
}

function impliedState(row: MatchRow, match: Match): State {
  if (row.home_score !== undefined) {
    const isSame =
      row.home_score === match.homeScore && row.away_score === match.awayScore;
    return { status: "finished", awarded: match.awarded && isSame };
  }
  const isRearranged =
    match.status === "postponed" &&
    row.date &&
    row.date.day > (match.date ?? "");
  return {
    status: isRearranged ? "scheduled" : match.status,
    awarded: match.awarded,
  };
}

function stateAfter(row: MatchRow, match: Match): State {
  switch (row.status) {
    case undefined:
      return impliedState(row, match);
    case "awarded":
      return { status: "finished", awarded: true };
    case "abandoned":
    case "cancelled":
      return { status: "postponed", awarded: false };
    default:
      return { status: row.status, awarded: false };
  }
}

function noteAfter(row: MatchRow, match: Match, state: State): string | null {
  if (row.note !== undefined) return row.note;
  // A note that explained a postponement or an award ends with it.
  const hasMovedOn =
    state.status !== match.status || state.awarded !== match.awarded;
  const stillTrue = hasMovedOn ? null : match.note;
  if (row.status === "awarded") return stillTrue ?? "Awarded";
  if (row.status === "abandoned") {
    const score =
      row.home_score === undefined
        ? ""
        : ` at ${row.home_score}-${row.away_score}`;
    return stillTrue ?? `Abandoned${score}`;
  }
  return match.awarded || match.status === "postponed" ? stillTrue : match.note;
}

function checkOutcome(
  row: MatchRow,
  outcome: Outcome,
  problems: Problems,
): void {
  const { status, homeScore, awayScore, htHome, htAway } = outcome;
  if (status === "scheduled" && row.home_score !== undefined) {
    problems.error(
      row,
      "The match is scheduled, yet has a score. Empty the score, or change the status.",
      "status",
    );
  }
  if (homeScore === null || awayScore === null) {
    const isReported =
      row.flawed || (row.home_score ?? row.away_score) !== undefined;
    if (status === "finished" && !isReported) {
      problems.error(
        row,
        `The match is ${row.status ?? status}, yet has no score. Give the score, or change the status.`,
        "home_score",
      );
    }
  } else if ((htHome ?? 0) > homeScore || (htAway ?? 0) > awayScore) {
    problems.error(
      row,
      `The half-time score ${htHome}-${htAway} is above the full-time score ${homeScore}-${awayScore}. Correct one of them.`,
      (htHome ?? 0) > homeScore ? "ht_home" : "ht_away",
    );
  }
}

/** A match's status, scores and note after a row. */
export function outcomeAfter(
  row: MatchRow,
  match: Match,
  problems: Problems,
): Outcome {
  const state = stateAfter(row, match);
  const fullTime = readSides(row, "home_score", "away_score", problems);
  const halfTime = readSides(row, "ht_home", "ht_away", problems);
  // A live score, or one from the pitch, does not stand in for a final or an awarded one.
  const needsNewScore =
    state.status === "finished" &&
    (match.status !== "finished" || state.awarded !== match.awarded);
  const { homeScore, awayScore } = needsNewScore ? NO_SCORES : match;
  const scores = overlay(
    { homeScore, awayScore, htHome: match.htHome, htAway: match.htAway },
    {
      homeScore: fullTime.home,
      awayScore: fullTime.away,
      htHome: halfTime.home,
      htAway: halfTime.away,
    },
  );
  const hasStarted = state.status === "finished" || state.status === "live";
  const outcome = {
    ...state,
    ...(hasStarted ? scores : NO_SCORES),
    ...(state.awarded && { htHome: null, htAway: null }),
    note: noteAfter(row, match, state),
  };
  checkOutcome(row, outcome, problems);
  return outcome;
}
