import { groupBy } from "@centrespot/core/rules/collections";
import { stageKey } from "@centrespot/core/rules/stage";
import { isRemoval, sheetsOf } from "../../check/sheet";
import type { League, Match } from "../../compare/drafts";
import type { Problems } from "../../problems";
import type { Clubs } from "../clubs/clubs";
import type { Competition, Seasons } from "../competitions/seasons";
import type { Context } from "../context";
import { distinctRows } from "../distinctRows";
import { overlay } from "../overlay";
import {
  mayBeSecondMeeting,
  pairingKey,
  pairWithMeetings,
  sameStage,
  type MatchRow,
  type MovePredicate,
  type SeasonPairing,
} from "./identity";
import { timingAfter } from "./kickoff";
import type { Meetings } from "./meetings";
import { createMovePredicate } from "./movedMatches";
import { outcomeAfter, predatesResult } from "./outcome";
import { statsAfter } from "./sides";

/** Its matchday and place in the order of play are settled later, with its whole season. */
function blankMatch(id: string, pairing: SeasonPairing): Match {
  return {
    id,
    ...pairing,
    stage: null,
    matchday: 0,
    matchdayInferred: true,
    date: null,
    kickoff: null,
    sortAt: new Date(0),
    status: "scheduled",
    homeScore: null,
    awayScore: null,
    htHome: null,
    htAway: null,
    awarded: false,
    note: null,
    stats: null,
  };
}

function matchAfter(
  row: MatchRow,
  match: Match,
  league: League,
  problems: Problems,
): Match {
  const keepsDate = row.date && predatesResult(row, match);
  return overlay(match, {
    stage: row.stage,
    matchday: row.matchday,
    matchdayInferred: match.matchdayInferred && row.matchday === undefined,
    ...(!keepsDate && timingAfter(row, match, league, problems)),
    ...outcomeAfter(row, match, problems),
    stats: statsAfter(row, match.stats, problems),
  });
}

interface PairingRows {
  pairing: SeasonPairing;
  rows: MatchRow[];
}

function groupByPairing(
  rows: MatchRow[],
  { league, season }: Competition,
  clubs: Clubs,
  problems: Problems,
): PairingRows[] {
  const paired = rows.flatMap((row) => {
    const homeTeamId = clubs.idIn(row, "home", league);
    const awayTeamId = clubs.idIn(row, "away", league);
    if (!homeTeamId || !awayTeamId) return [];
    if (homeTeamId !== awayTeamId) {
      return { row, pairing: { seasonId: season.id, homeTeamId, awayTeamId } };
    }
    problems.error(
      row,
      `"${row.home}" and "${row.away}" are one club, and a team cannot play itself. Correct one of them.`,
      "away",
    );
    return [];
  });
  return [
    ...groupBy(paired, ({ pairing }) => pairingKey(pairing)).values(),
  ].map((group) => ({
    pairing: group[0].pairing,
    rows: distinctMeetings(
      group.map(({ row }) => row),
      problems,
    ),
  }));
}

function distinctMeetings(rows: MatchRow[], problems: Problems): MatchRow[] {
  const unnumbered = rows.filter(({ matchday }) => matchday === undefined);
  return distinctRows(
    rows,
    (row) => [
      stageKey(row.stage),
      unnumbered.some((other) => sameStage(row, other)) ? null : row.matchday,
    ],
    problems,
    "Keep one of them or, for a second meeting, give each its own matchday or stage.",
  );
}

function applyPairing(
  { drafts, problems }: Context,
  { pairing, rows }: PairingRows,
  league: League,
  meetings: Meetings,
  isMove: MovePredicate,
): void {
  const pairs = pairWithMeetings(rows, meetings.findByPairing(pairing), isMove);
  for (const { row, item: known, unclear } of pairs) {
    if (unclear) {
      meetings.reportUnclear(row);
    } else if (
      known &&
      row.matchday !== known.matchday &&
      mayBeSecondMeeting(row, known)
    ) {
      problems.error(
        row,
        `${row.home} v ${row.away} ended ${known.homeScore}-${known.awayScore} on ${known.date}, so with another date and score this may be a second meeting. Give its matchday: ${known.matchday} to correct that match, or a new one to add a match.`,
        "matchday",
      );
    } else if (isRemoval(row)) {
      if (known) drafts.matches.remove(known.id);
    } else {
      const match =
        known ??
        blankMatch(
          drafts.matches.newId(
            "m",
            pairingKey(pairing),
            stageKey(row.stage),
            row.matchday,
          ),
          pairing,
        );
      meetings.put(matchAfter(row, match, league, problems), row);
    }
  }
}

/**
 * Whether a match moved depends on the rest of its stage, so each pass is judged
 * on a snapshot of the passes before it and row order has no effect. New pairings
 * can complete a stage, and other known pairings can show that it has repeats.
 */
function splitIntoPasses(groups: PairingRows[], meetings: Meetings) {
  const newPairings: PairingRows[] = [];
  const knownPairings: PairingRows[] = [];
  const postponedPairings: PairingRows[] = [];
  for (const group of groups) {
    const matches = meetings.findByPairing(group.pairing);
    const isPostponed = matches.some(({ status }) => status === "postponed");
    if (matches.length === 0) newPairings.push(group);
    else if (isPostponed) postponedPairings.push(group);
    else knownPairings.push(group);
  }
  return [newPairings, knownPairings, postponedPairings].filter(
    (pass) => pass.length > 0,
  );
}

export function applyMatchRows(
  context: Context,
  seasons: Seasons,
  clubs: Clubs,
  meetings: Meetings,
): void {
  for (const sheet of sheetsOf(context.sheets, "matches")) {
    for (const { rows, ...competition } of seasons.group(sheet.rows)) {
      const { league, season } = competition;
      const groups = groupByPairing(rows, competition, clubs, context.problems);
      for (const pass of splitIntoPasses(groups, meetings)) {
        const isMove = createMovePredicate(meetings.findBySeason(season.id));
        for (const group of pass) {
          applyPairing(context, group, league, meetings, isMove);
        }
      }
    }
  }
}
