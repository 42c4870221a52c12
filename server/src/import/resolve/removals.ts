import { or } from "drizzle-orm";
import { isAnyOf } from "../../db/bulk";
import { adjustments } from "../../db/schema/competitions";
import { lineupEntries, matches, matchEvents } from "../../db/schema/matches";
import { givenPlayerStats } from "../../db/schema/players";
import { isRemoval, rowsOf, type RowPlace } from "../check/sheet";
import { idsOf } from "../compare/draft";
import { belongingsOf } from "./clubs/belongings";
import { clubsOfRow } from "./clubs/teamRows";
import type { Context } from "./context";
import type { Directories } from "./directories";
import { loadDetails, loadSeasons } from "./loading";

async function removeSeasons(
  { drafts, problems }: Context,
  row: RowPlace,
  seasonIds: string[],
): Promise<void> {
  await loadSeasons(drafts, seasonIds);
  await drafts.adjustments.load(isAnyOf(adjustments.seasonId, seasonIds));
  await drafts.player_stats.load(isAnyOf(givenPlayerStats.seasonId, seasonIds));

  const isPart = ({ seasonId }: { seasonId: string }) =>
    seasonIds.includes(seasonId);
  for (const draft of [
    drafts.matches,
    drafts.adjustments,
    drafts.player_stats,
  ]) {
    if (draft.all().some((part) => isPart(part) && draft.isNamed(part.id))) {
      problems.error(
        row,
        "This removes a season that other rows of this import add to. Import the removal on its own.",
        "remove",
      );
    }
    draft.removeWhere(isPart);
  }
  for (const id of seasonIds) drafts.seasons.remove(id);
}

/** A league takes its seasons along, and a season all that is in it. */
export async function removeCompetitions(
  context: Context,
  { seasons }: Directories,
): Promise<void> {
  const { drafts, sheets } = context;
  for (const row of rowsOf(sheets, "seasons").filter(isRemoval)) {
    await removeSeasons(
      context,
      row,
      seasons.group([row]).map(({ season }) => season.id),
    );
  }
  for (const row of rowsOf(sheets, "leagues").filter(isRemoval)) {
    const [league] = seasons.leagues.find(row.league, row.country);
    if (!league) continue;
    const own = drafts.seasons
      .all()
      .filter(({ leagueId }) => leagueId === league.id);
    await removeSeasons(context, row, idsOf(own));
    drafts.leagues.remove(league.id);
  }
}

/** A club's results are its opponents' too, so it can go only once it has none. */
export async function removeClubs(
  { drafts, sheets, problems }: Context,
  { clubs }: Directories,
): Promise<void> {
  for (const row of rowsOf(sheets, "teams").filter(isRemoval)) {
    const [club] = clubsOfRow(clubs, { ...row, aliases: null });
    if (!club) continue;
    const { players, ...records } = await belongingsOf(drafts, [club.id]);
    const [kind] =
      Object.entries(records).find(([, own]) => own.length > 0) ?? [];
    if (kind) {
      problems.error(
        row,
        `"${club.name}" still has ${kind}. Remove those first or, to merge it, give its name as another club's alias.`,
        "remove",
      );
    }
    for (const { id } of players) drafts.players.revise(id, { teamId: null });
    drafts.teams.remove(club.id);
  }
}

/** Their names stay in lineups and timelines, as plain text. */
export async function removePlayers(
  { tx, drafts }: Context,
  ids: ReadonlySet<string>,
): Promise<void> {
  if (ids.size === 0) return;
  const inLineups = tx
    .select({ id: lineupEntries.matchId })
    .from(lineupEntries)
    .where(isAnyOf(lineupEntries.playerId, ids));
  const inEvents = tx
    .select({ id: matchEvents.matchId })
    .from(matchEvents)
    .where(
      or(
        isAnyOf(matchEvents.playerId, ids),
        isAnyOf(matchEvents.relatedPlayerId, ids),
      ),
    );
  const matchIds = idsOf(await inLineups.union(inEvents));
  await drafts.matches.load(isAnyOf(matches.id, matchIds));
  await loadDetails(drafts, matchIds);
  await drafts.player_stats.load(isAnyOf(givenPlayerStats.playerId, ids));

  const unlessGone = (id: string | null) => (id && ids.has(id) ? null : id);
  for (const { id, rows } of drafts.lineups.all()) {
    drafts.lineups.revise(id, {
      rows: rows.map((row) => ({ ...row, playerId: unlessGone(row.playerId) })),
    });
  }
  for (const { id, rows } of drafts.events.all()) {
    drafts.events.revise(id, {
      rows: rows.map((row) => ({
        ...row,
        playerId: unlessGone(row.playerId),
        relatedPlayerId: unlessGone(row.relatedPlayerId),
      })),
    });
  }
  drafts.player_stats.removeWhere(({ playerId }) => ids.has(playerId));
  drafts.players.removeWhere(({ id }) => ids.has(id));
}

export function removeOrphanedDetails({ drafts }: Context): void {
  for (const sets of [drafts.events, drafts.lineups]) {
    sets.removeWhere(({ id }) => !drafts.matches.find(id));
  }
}
