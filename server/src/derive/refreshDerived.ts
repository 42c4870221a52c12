import type { Transaction } from "../db/connection";
import { refreshForecasts } from "../forecast/refreshForecasts";
import { refreshPlayerCards } from "./cards/refreshPlayerCards";
import { refreshTeamCards } from "./cards/refreshTeamCards";
import { stalePlayerIds, staleSeasonIds, type Changes } from "./changes";
import { refreshSeasons } from "./season/refreshSeasons";

export type { Changes };

// These bound the memory that a refresh takes, however much was imported.
const SEASONS_PER_BATCH = 20;
const CARDS_PER_BATCH = 5000;

function* inBatches(ids: ReadonlySet<string>, size: number) {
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
  const seasonIds = await staleSeasonIds(tx, changes);
  const teamIds = new Set(changes.teamIds);
  const playerIds = await stalePlayerIds(tx, changes);

  for (const batch of inBatches(seasonIds, SEASONS_PER_BATCH)) {
    const affected = await refreshSeasons(tx, batch);
    for (const id of affected.teamIds) teamIds.add(id);
    for (const id of affected.playerIds) playerIds.add(id);
  }
  for (const batch of inBatches(teamIds, CARDS_PER_BATCH)) {
    await refreshTeamCards(tx, batch);
  }
  for (const batch of inBatches(playerIds, CARDS_PER_BATCH)) {
    await refreshPlayerCards(tx, batch);
  }
  await refreshForecasts(tx, seasonIds);
}
