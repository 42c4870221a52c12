import { sum } from "drizzle-orm";
import { isAnyOf } from "../../db/bulk";
import type { Transaction } from "../../db/connection";
import {
  playerSeasons,
  seasonSummaries,
  teamSeasons,
} from "../../db/schema/derived";

export interface Members {
  leagueIds: string[];
  teamIds: string[];
  prominenceByPlayer: Map<string, number>;
}

/** Who is in these seasons, as far as the derived tables know. */
export async function loadMembers(
  tx: Transaction,
  seasonIds: readonly string[],
): Promise<Members> {
  const leagues = await tx
    .select({ id: seasonSummaries.leagueId })
    .from(seasonSummaries)
    .where(isAnyOf(seasonSummaries.seasonId, seasonIds));
  const teams = await tx
    .select({ id: teamSeasons.teamId })
    .from(teamSeasons)
    .where(isAnyOf(teamSeasons.seasonId, seasonIds));
  const players = await tx
    .select({
      id: playerSeasons.playerId,
      prominence: sum(playerSeasons.prominence).mapWith(Number),
    })
    .from(playerSeasons)
    .where(isAnyOf(playerSeasons.seasonId, seasonIds))
    .groupBy(playerSeasons.playerId);
  return {
    leagueIds: leagues.map(({ id }) => id),
    teamIds: teams.map(({ id }) => id),
    prominenceByPlayer: new Map(
      players.map(({ id, prominence }) => [id, prominence]),
    ),
  };
}

/** Whom a refresh touched, those who left included. A player's card takes only his prominence from a season. */
export function affectedMembers(before: Members, after: Members) {
  const was = before.prominenceByPlayer;
  const is = after.prominenceByPlayer;
  return {
    leagueIds: [...before.leagueIds, ...after.leagueIds],
    teamIds: [...before.teamIds, ...after.teamIds],
    playerIds: [...was.keys(), ...is.keys()].filter(
      (id) => was.get(id) !== is.get(id),
    ),
  };
}
