import { isAnyOf } from "../../../db/bulk";
import { matchEvents } from "../../../db/schema/matches";
import { sheetsOf, type Row } from "../../check/sheet";
import { idsOf } from "../../compare/draft";
import type { Context } from "../context";
import type { Directories } from "../directories";
import { loadDetails } from "../loading";
import { identifyMentions } from "../players/identifyMentions";
import {
  applyPlayerStats,
  locatePlayerStats,
  statsMention,
} from "../players/playerStats";
import { groupByMatch, type ByMatch } from "./detailGroups";
import { applyEvents, eventMentions } from "./events";
import { checkGoalCount } from "./goalCount";
import { applyLineups, lineupMention } from "./lineups";

/** New events must fit the score, and a new score the stored events. */
async function checkGoalCounts(
  { drafts, problems }: Context,
  { meetings }: Directories,
  eventRows: ByMatch<Row<"events">>,
): Promise<void> {
  const { changed } = drafts.matches.compare();
  await drafts.events.load(isAnyOf(matchEvents.matchId, idsOf(changed)));
  for (const match of new Set([...changed, ...eventRows.keys()])) {
    const source = meetings.sourceOf(match);
    const place = eventRows.get(match)?.[0].row ?? source;
    if (!place || source?.flawed) continue;
    checkGoalCount(
      match,
      drafts.events.find(match.id)?.rows ?? [],
      place,
      problems,
    );
  }
}

/** Events, lineups and player_stats go together, because between them they settle who each name is. */
export async function resolveDetails(
  context: Context,
  directories: Directories,
): Promise<void> {
  const { drafts, sheets } = context;
  const events = groupByMatch(sheetsOf(sheets, "events"), context, directories);
  const lineups = groupByMatch(
    sheetsOf(sheets, "lineups"),
    context,
    directories,
  );
  const stats = locatePlayerStats(context, directories);
  const findPlayer = await identifyMentions(context, directories.players, [
    ...[...lineups.values()].flatMap((rows) => rows.map(lineupMention)),
    ...[...events.values()].flatMap((rows) => rows.flatMap(eventMentions)),
    ...stats.flat().map(statsMention),
  ]);

  await loadDetails(drafts, idsOf([...events.keys(), ...lineups.keys()]));
  for (const [match, rows] of events)
    applyEvents(drafts, match, rows, findPlayer);
  for (const [match, rows] of lineups)
    applyLineups(context, match, rows, findPlayer);
  await applyPlayerStats(context, stats, findPlayer);
  await checkGoalCounts(context, directories, events);
}

export function removeOrphanedDetails({ drafts }: Context): void {
  for (const sets of [drafts.events, drafts.lineups]) {
    sets.removeWhere(({ id }) => !drafts.matches.find(id));
  }
}
