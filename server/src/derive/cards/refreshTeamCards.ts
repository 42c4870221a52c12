import { groupBy, sumBy } from "@centrespot/core/rules/collections";
import { desc, eq } from "drizzle-orm";
import { isAnyOf } from "../../db/bulk";
import type { Transaction } from "../../db/connection";
import {
  seasonSummaries,
  teamCards,
  teamSeasons,
} from "../../db/schema/derived";
import { teamTerms } from "../../db/schema/search";
import { teams } from "../../db/schema/teams";
import { replaceRows } from "../replaceRows";
import { teamRefColumns } from "../teamRefColumns";
import { termRows } from "./termRows";

/** Newest first and, within a year, the longest first, so that a league leads a cup. */
async function loadEntries(tx: Transaction, teamIds: readonly string[]) {
  const { teamId, prominence } = teamSeasons;
  const entries = await tx
    .select({ teamId, prominence, season: seasonSummaries.ref })
    .from(teamSeasons)
    .innerJoin(
      seasonSummaries,
      eq(seasonSummaries.seasonId, teamSeasons.seasonId),
    )
    .where(isAnyOf(teamId, teamIds))
    .orderBy(
      desc(seasonSummaries.closingYear),
      desc(teamSeasons.matchCount),
      seasonSummaries.recency,
      teamSeasons.seasonId,
    );
  return groupBy(entries, (entry) => entry.teamId);
}

export async function refreshTeamCards(
  tx: Transaction,
  ids: readonly string[],
): Promise<void> {
  const stored = await tx
    .select({
      ref: teamRefColumns,
      country: teams.country,
      aliases: teams.aliases,
    })
    .from(teams)
    .where(isAnyOf(teams.id, ids));
  const entriesOf = await loadEntries(tx, ids);

  const cards = stored.map(({ ref, country, aliases }) => {
    const entries = entriesOf.get(ref.id) ?? [];
    const seasons = entries.map((entry) => entry.season);
    return {
      id: ref.id,
      names: [ref.name, ref.shortName, ...aliases],
      prominence: sumBy(entries, (entry) => entry.prominence),
      ref,
      record: {
        ...ref,
        country,
        leagueIds: [...new Set(seasons.map((season) => season.leagueId))],
        leagueName: seasons[0]?.leagueName ?? null,
      },
      seasons,
    };
  });
  const terms = cards.flatMap(({ id, names, prominence }) =>
    termRows(id, names, prominence),
  );
  await replaceRows(tx, teamCards, { column: teamCards.id, ids }, cards);
  await replaceRows(tx, teamTerms, { column: teamTerms.id, ids }, terms);
}
