import { isAnyOf } from "../../../db/bulk";
import { teams } from "../../../db/schema/teams";
import { sheetsOf } from "../../check/sheet";
import type { Seasons } from "../competitions/seasons";
import type { Context } from "../context";
import { namesOf } from "../names";
import { Clubs } from "./clubs";
import { enrol, loadEntries, type Entry } from "./entrants";
import { mentionsBySeason, type SeasonMentions } from "./mentions";
import { mergeClubs } from "./merge";
import { NewClubs } from "./newClubs";
import { fillShortNames } from "./shortNames";
import { applyTeamRows } from "./teamRows";

/** A matchday's results name only their league's clubs, as stored. Any other name is looked for among all clubs. */
async function loadClubs(
  { drafts, sheets }: Context,
  entries: Entry[],
  bySeason: SeasonMentions[],
): Promise<void> {
  await drafts.teams.load(
    isAnyOf(
      teams.id,
      entries.map(({ teamId }) => teamId),
    ),
  );
  const memberNames = new Set(
    entries.flatMap(({ seasonId, teamId }) =>
      namesOf(drafts.teams.get(teamId)).map(
        (name) => drafts.seasons.get(seasonId).leagueId + name,
      ),
    ),
  );
  const namesOthers = bySeason.some(({ league, mentions }) =>
    mentions.some(({ text }) => !memberNames.has(league.id + text)),
  );
  if (namesOthers || sheetsOf(sheets, "teams", "players").length > 0)
    await drafts.teams.load();
}

export async function resolveClubs(context: Context, seasons: Seasons) {
  const entries = await loadEntries(context);
  const bySeason = mentionsBySeason(context, seasons);
  await loadClubs(context, entries, bySeason);

  const clubs = new Clubs(context);
  const successors = applyTeamRows(context, clubs);
  const entrantsOf = enrol(context, clubs, entries, successors);
  const newClubs = new NewClubs(context, clubs);
  for (const group of bySeason)
    newClubs.addFromSeason(group, entrantsOf(group.season.id));
  newClubs.addFromPlayers();
  fillShortNames(context.drafts);
  await mergeClubs(context, clubs, successors);
  return { clubs, successors };
}
