import { groupBy } from "@centrespot/core/rules/collections";
import { inferMatchdays } from "@centrespot/core/rules/matchdays";
import { misdatedMatches } from "@centrespot/core/rules/misdated";
import { placeInOrderOfPlay } from "@centrespot/core/rules/orderOfPlay";
import { stageKey } from "@centrespot/core/rules/stage";
import { affected } from "../../compare/draft";
import type { Match } from "../../compare/drafts";
import { commonest } from "../choose";
import type { Context } from "../context";
import { pairingKey } from "./identity";
import type { Meetings } from "./meetings";

function withOneStageName(stage: Match[]): Match[] {
  const name = commonest(stage.flatMap((match) => match.stage ?? [])) || null;
  return stage.map((match) => ({ ...match, stage: name }));
}

function withoutWrongDates(
  stage: Match[],
  { drafts, problems }: Context,
  meetings: Meetings,
): Match[] {
  const misdated = new Set(
    misdatedMatches(stage.filter((match) => !match.matchdayInferred)),
  );
  return stage.map((match) => {
    const row = misdated.has(match) ? meetings.sourceOf(match) : undefined;
    const stored = drafts.matches.stored(match.id);
    if (!row?.date || stored?.date === match.date) return match;
    problems.warn(
      row,
      `A late matchday is dated in ${row.date.day.slice(0, 4)}, before the matchdays that precede it, so the date was left out. Check the year.`,
      "date",
    );
    return {
      ...match,
      date: stored?.date ?? null,
      kickoff: stored?.kickoff ?? null,
    };
  });
}

/** Once a pairing meets twice, only matchdays tell its meetings apart, so they may no longer shift. */
function withRepeatsPinned(stage: Match[]): Match[] {
  return [...groupBy(stage, pairingKey).values()].flatMap((meetings) =>
    meetings.length === 1
      ? meetings
      : meetings.map((match) => ({
          ...match,
          matchdayInferred: match.matchday === 0,
        })),
  );
}

/** Works out what depends on a whole season, for each season whose matches changed. */
export function settleSchedules(context: Context, meetings: Meetings): void {
  const { matches, seasons } = context.drafts;
  const changed = new Set(
    affected(matches.compare()).map(({ seasonId }) => seasonId),
  );
  for (const [seasonId, season] of groupBy(
    matches.all(),
    (match) => match.seasonId,
  )) {
    if (!changed.has(seasonId)) continue;
    const settled = [
      ...groupBy(season, ({ stage }) => stageKey(stage)).values(),
    ]
      .map(withOneStageName)
      .map(withRepeatsPinned)
      .map((stage) => withoutWrongDates(stage, context, meetings))
      .flatMap(inferMatchdays);
    for (const match of placeInOrderOfPlay(
      settled,
      seasons.get(seasonId).label,
    )) {
      matches.revise(match.id, match);
    }
  }
}
