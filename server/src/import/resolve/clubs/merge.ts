import { groupBy, sortedBy } from "@centrespot/core/rules/collections";
import { isAnyOf } from "../../../db/bulk";
import { highlights } from "../../../db/schema/highlights";
import { rowsOf } from "../../check/sheet";
import { idsOf, type Draft } from "../../compare/draft";
import type {
  DetailSet,
  Drafts,
  Match,
  MatchDetail,
} from "../../compare/drafts";
import type { Context } from "../context";
import { loadDetails, loadSeasons } from "../loading";
import { isSameMeeting, pairingKey } from "../matches/identity";
import type { Clubs } from "./clubs";
import { belongingsOf } from "./belongings";
import { clubsOfRow, type Successors } from "./teamRows";

type Successor = (teamId: string) => string;

function moveDetails<Detail extends MatchDetail>(
  sets: Draft<DetailSet<Detail>>,
  from: Match,
  to: Match,
  successorOf: Successor,
): void {
  const set = sets.find(from.id);
  sets.remove(from.id);
  if (!set || sets.find(to.id)) return;
  sets.put({
    id: to.id,
    rows: set.rows.map((row) => ({
      ...row,
      matchId: to.id,
      teamId: successorOf(row.teamId),
    })),
  });
}

/** A match stored under both names becomes one: the copy with a result, or else the first. */
function mergeMeetings(
  drafts: Drafts,
  meetings: Match[],
  successorOf: Successor,
): void {
  const isFinished = (match: Match) => Number(match.status === "finished");
  const kept: Match[] = [];
  for (const match of meetings.toSorted(
    (a, b) => isFinished(b) - isFinished(a),
  )) {
    const twin = kept.find((other) => isSameMeeting(match, other));
    moveDetails(drafts.events, match, twin ?? match, successorOf);
    moveDetails(drafts.lineups, match, twin ?? match, successorOf);
    if (!twin) {
      kept.push(match);
      drafts.matches.revise(match.id, match);
      continue;
    }
    drafts.matches.remove(match.id);
    for (const { id, matchId } of drafts.highlights.all()) {
      if (matchId === match.id)
        drafts.highlights.revise(id, { matchId: twin.id });
    }
  }
}

/** Moves records to their club's successor. Of those that then say the same, the first stays. */
function moveRecords<Item extends { id: string; teamId: string | null }>(
  draft: Draft<Item>,
  items: Item[],
  successorOf: Successor,
  identity: (item: Item) => unknown[],
): void {
  const moved = items.map((item) => ({
    ...item,
    teamId: item.teamId && successorOf(item.teamId),
  }));
  const alike = groupBy(moved, (item) =>
    JSON.stringify([item.teamId, identity(item)]),
  );
  for (const [first, ...copies] of alike.values()) {
    draft.revise(first.id, first);
    for (const { id } of copies) draft.remove(id);
  }
}

function reportOpponents(
  { sheets, problems, drafts }: Context,
  clubs: Clubs,
  teamId: string,
): void {
  const club = drafts.teams.get(teamId);
  for (const row of rowsOf(sheets, "teams")) {
    if (!clubsOfRow(clubs, row).includes(club)) continue;
    problems.error(
      row,
      `An alias names a club that "${club.name}" has a match against, so they are not one club. Take that alias away.`,
      "aliases",
    );
  }
}

/** Hands everything of each merged club to its successor. */
export async function mergeClubs(
  context: Context,
  clubs: Clubs,
  successors: Successors,
): Promise<void> {
  if (successors.size === 0) return;
  const { drafts } = context;
  const successorOf: Successor = (id) => successors.get(id) ?? id;
  const theirs = await belongingsOf(drafts, [...successors].flat());
  await loadSeasons(
    drafts,
    theirs.matches.map(({ seasonId }) => seasonId),
  );
  await loadDetails(drafts, idsOf(theirs.matches));
  await drafts.highlights.load(
    isAnyOf(highlights.matchId, idsOf(theirs.matches)),
  );

  const successorsFirst = ({ homeTeamId, awayTeamId, id }: Match) =>
    `${Number(successors.has(homeTeamId)) + Number(successors.has(awayTeamId))}${id}`;
  const moved = sortedBy(theirs.matches, successorsFirst).map((match) => ({
    ...match,
    homeTeamId: successorOf(match.homeTeamId),
    awayTeamId: successorOf(match.awayTeamId),
  }));
  for (const meetings of groupBy(moved, pairingKey).values()) {
    const [{ homeTeamId, awayTeamId }] = meetings;
    if (homeTeamId === awayTeamId) reportOpponents(context, clubs, homeTeamId);
    mergeMeetings(drafts, meetings, successorOf);
  }
  moveRecords(drafts.players, theirs.players, successorOf, ({ id }) => [id]);
  moveRecords(
    drafts.player_stats,
    theirs.player_stats,
    successorOf,
    (stats) => [stats.seasonId, stats.playerId],
  );
  moveRecords(drafts.adjustments, theirs.adjustments, successorOf, (each) => [
    each.seasonId,
    each.date,
    each.reason,
  ]);
}
