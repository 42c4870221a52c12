import type { Transaction } from "../db/connection";
import { refreshForecasts } from "../forecast/refreshForecasts";
import { refreshHighlightCards } from "./cards/refreshHighlightCards";
import { refreshLeagueCards } from "./cards/refreshLeagueCards";
import { refreshPlayerCards } from "./cards/refreshPlayerCards";
import { refreshTeamCards } from "./cards/refreshTeamCards";
import {
  findStaleHighlightIds,
  findStalePlayerIds,
  findStaleSeasonIds,
  type Changes,
} from "./changes";
import { refreshSeasons } from "./season/refreshSeasons";

export type { Changes };

// These bound the memory that a refresh takes, however much was imported.
const SEASONS_PER_BATCH = 20;
const CARDS_PER_BATCH = 5000;

function* splitIntoBatches(ids: ReadonlySet<string>, size: number) {
  const all = [...ids];
  for (let start = 0; start < all.length; start += size) {
    yield all.slice(start, start + size);
  }
}

/** Brings the derived tables up to date with what this transaction has written. */
export async function refreshDerived(
  tx: Transaction,
  changes: Changes,
): Promise<void> {
  const seasonIds = await findStaleSeasonIds(tx, changes);
  const leagueIds = new Set(changes.leagueIds);
  const teamIds = new Set(changes.teamIds);
  const playerIds = await findStalePlayerIds(tx, changes);
  const highlightIds = await findStaleHighlightIds(tx, changes);

  for (const batch of splitIntoBatches(seasonIds, SEASONS_PER_BATCH)) {
    const affected = await refreshSeasons(tx, batch);
    for (const id of affected.leagueIds) leagueIds.add(id);
    for (const id of affected.teamIds) teamIds.add(id);
    for (const id of affected.playerIds) playerIds.add(id);
  }
  for (const batch of splitIntoBatches(leagueIds, CARDS_PER_BATCH)) {
    await refreshLeagueCards(tx, batch);
  }
  for (const batch of splitIntoBatches(teamIds, CARDS_PER_BATCH)) {
    await refreshTeamCards(tx, batch);
  }
  for (const batch of splitIntoBatches(playerIds, CARDS_PER_BATCH)) {
    await refreshPlayerCards(tx, batch);
  }
  for (const batch of splitIntoBatches(highlightIds, CARDS_PER_BATCH)) {
    await refreshHighlightCards(tx, batch);
  }
  await refreshForecasts(tx, seasonIds);
}
