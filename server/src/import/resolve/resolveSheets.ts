import type { Clubs } from "./clubs/clubs";
import { removeClubs } from "./clubs/remove";
import { resolveClubs } from "./clubs/resolveClubs";
import type { Successors } from "./clubs/teamRows";
import { applyAdjustments } from "./competitions/adjustments";
import { Leagues } from "./competitions/leagues";
import { removeCompetitions } from "./competitions/remove";
import { Seasons } from "./competitions/seasons";
import type { Context } from "./context";
import {
  removeOrphanedDetails,
  resolveDetails,
} from "./details/resolveDetails";
import { followMatches } from "./highlights/followMatches";
import { applyHighlights } from "./highlights/highlightRows";
import { followZoneChanges } from "./matches/kickoff";
import { applyMatchRows } from "./matches/matchRows";
import { Meetings } from "./matches/meetings";
import { settleSchedules } from "./matches/schedule";
import { applyPlayerRows } from "./players/playerRows";
import { Players } from "./players/players";
import { removePlayers } from "./players/remove";

async function resolveMatches(
  context: Context,
  seasons: Seasons,
  clubs: Clubs,
) {
  await followZoneChanges(context.drafts);
  const meetings = await Meetings.load(context, seasons, clubs);
  applyMatchRows(context, seasons, clubs, meetings);
  settleSchedules(context, meetings);
  return meetings;
}

/** Works the sheets into the drafts, each kind after those that it refers to. Returns the clubs that were merged. */
export async function resolveSheets(context: Context): Promise<Successors> {
  const seasons = await Seasons.resolve(
    context,
    await Leagues.resolve(context),
  );
  const { clubs, successors } = await resolveClubs(context, seasons);
  const meetings = await resolveMatches(context, seasons, clubs);
  const players = new Players(context);
  const playersToRemove = await applyPlayerRows(context, players, clubs);

  const directories = { seasons, clubs, meetings, players };
  await resolveDetails(context, directories);
  await applyAdjustments(context, directories);
  await applyHighlights(context, directories);

  await removePlayers(context, playersToRemove);
  await removeCompetitions(context, directories);
  await removeClubs(context, directories);
  removeOrphanedDetails(context);
  await followMatches(context.drafts);
  return successors;
}
