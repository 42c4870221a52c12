import { stageKey } from "@centrespot/core/rules/stage";
import { isKept, type Row } from "../../check/sheet";
import type { Match } from "../../compare/drafts";
import { agree, conflict } from "../overlay";
import { pairUp, type Pair } from "../pairUp";

export type MatchRow = Row<"matches">;
export type SeasonPairing = Pick<
  Match,
  "seasonId" | "homeTeamId" | "awayTeamId"
>;

/** The same for all of a season's meetings of two clubs at one ground. */
export function pairingKey({
  seasonId,
  homeTeamId,
  awayTeamId,
}: SeasonPairing): string {
  return `${seasonId} ${homeTeamId} ${awayTeamId}`;
}

export function sameStage(
  a: { stage?: string | null },
  b: { stage?: string | null },
): boolean {
  return stageKey(a.stage) === stageKey(b.stage);
}

/** Whether the row would change both the day and the score of a finished match. */
export function mayBeSecondMeeting(row: MatchRow, match: Match): boolean {
  return (
    match.status === "finished" &&
    conflict(row.date?.day, match.date) &&
    (conflict(row.home_score, match.homeScore) ||
      conflict(row.away_score, match.awayScore))
  );
}

/** Whether two stored matches of one pairing are the same match. */
export function isSameMeeting(a: Match, b: Match): boolean {
  if (agree(a.date, b.date)) return true;
  if (!sameStage(a, b)) return false;
  if (!a.matchdayInferred && !b.matchdayInferred)
    return a.matchday === b.matchday;
  const scoresDiffer =
    conflict(a.homeScore, b.homeScore) || conflict(a.awayScore, b.awayScore);
  return !(scoresDiffer && conflict(a.date, b.date));
}

/** Whether a row that puts `match` on `matchday` moves it, rather than adding a second meeting. */
export type MovePredicate = (match: Match, matchday: number) => boolean;

/** Pairs one file's rows for a pairing with its known meetings. */
export function pairWithMeetings(
  rows: MatchRow[],
  meetings: Match[],
  isMove: MovePredicate,
): Pair<MatchRow, Match>[] {
  const onlyLaterStages = meetings.every(({ stage }) => stage !== null);
  return pairUp(rows, meetings, [
    (row, match) => sameStage(row, match) && row.matchday === match.matchday,
    // Two clubs meet once in a day, so this corrects a matchday or a stage.
    (row, match) => agree(row.date?.day, match.date),
    (row, match) =>
      sameStage(row, match) &&
      (row.matchday === undefined ||
        (match.matchdayInferred && !mayBeSecondMeeting(row, match))),
    (row, match) =>
      isKept(row) &&
      sameStage(row, match) &&
      row.matchday !== undefined &&
      isMove(match, row.matchday),
    (row, match) =>
      onlyLaterStages &&
      row.stage === undefined &&
      !conflict(row.matchday, match.matchday) &&
      !conflict(row.date?.day, match.date),
  ]);
}
