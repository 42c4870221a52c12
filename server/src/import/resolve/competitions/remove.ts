import { isAnyOf } from "../../../db/bulk";
import { adjustments } from "../../../db/schema/competitions";
import { givenPlayerStats } from "../../../db/schema/players";
import { isRemoval, rowsOf, type RowPlace } from "../../check/sheet";
import { idsOf } from "../../compare/draft";
import type { Context } from "../context";
import type { Directories } from "../directories";
import { loadSeasons } from "../loading";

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
