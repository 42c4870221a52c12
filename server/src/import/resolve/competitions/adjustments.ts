import { isAnyOf } from "../../../db/bulk";
import { adjustments } from "../../../db/schema/competitions";
import { sheetsOf, type Row } from "../../check/sheet";
import type { Adjustment } from "../../compare/drafts";
import type { Context } from "../context";
import type { Directories } from "../directories";
import { distinctRows } from "../distinctRows";
import { agree, conflict, overlay } from "../overlay";
import { pairWithin, type Likeness } from "../pairUp";

// A club may be docked twice in a season, and a deduction may be cut on appeal or reworded.
const LIKENESSES: Likeness<Row<"adjustments">, Adjustment>[] = [
  (row, stored) =>
    (row.date ?? null) === stored.date &&
    (row.reason ?? null) === stored.reason,
  (row, stored) =>
    !conflict(row.date, stored.date) && !conflict(row.reason, stored.reason),
  (row, stored) => !row.remove && agree(row.date, stored.date),
  (row, stored) =>
    !row.remove &&
    !conflict(row.date, stored.date) &&
    row.points === stored.points,
];

export async function applyAdjustments(
  { drafts, sheets, problems }: Context,
  { seasons, clubs }: Directories,
): Promise<void> {
  const draft = drafts.adjustments;
  for (const sheet of sheetsOf(sheets, "adjustments")) {
    await draft.load(isAnyOf(adjustments.seasonId, seasons.idsIn(sheet.rows)));
    const located = seasons
      .group(sheet.rows)
      .flatMap(({ league, season, rows }) =>
        rows.flatMap((row) => {
          const teamId = clubs.idIn(row, "team", league);
          return teamId ? { ...row, seasonId: season.id, teamId } : [];
        }),
      );
    const rows = distinctRows(
      located,
      (row) => [row.seasonId, row.teamId, row.date, row.reason],
      problems,
      "Keep one of them or, for two adjustments, give each its own date or reason.",
    );
    const pairs = pairWithin(
      ({ seasonId, teamId }) => seasonId + teamId,
      rows,
      draft.all(),
      LIKENESSES,
    );
    for (const { row, item: known, unclear } of pairs) {
      const { seasonId, teamId, points, date, reason } = row;
      if (unclear) {
        problems.error(
          row,
          `${row.team} has several adjustments that this could be. Give the date and reason of the one that is meant.`,
          "date",
        );
      } else if (row.remove) {
        if (known) draft.remove(known.id);
      } else {
        const adjustment = known ?? {
          id: draft.newId("a", seasonId, teamId, date, reason),
          seasonId,
          teamId,
          points,
          date: null,
          reason: null,
        };
        draft.put(overlay(adjustment, { points, date, reason }));
      }
    }
  }
}
