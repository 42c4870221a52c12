import { squadKey } from "@centrespot/core/rules/squadOrder";
import { eq, sql } from "drizzle-orm";
import { isAnyOf } from "../../db/bulk";
import type { Transaction } from "../../db/connection";
import { playerCards, playerSeasons } from "../../db/schema/derived";
import { players } from "../../db/schema/players";
import { playerTerms } from "../../db/schema/search";
import { teams } from "../../db/schema/teams";
import { replaceRows } from "../replaceRows";
import { teamRefColumns } from "../teamRefColumns";
import { termRows } from "./termRows";

const playerColumns = {
  id: players.id,
  name: players.name,
  photoUrl: players.photoUrl,
  nationality: players.nationality,
  birthDate: players.birthDate,
  position: players.position,
  shirt: players.shirt,
  teamId: players.teamId,
};

const careerProminence = sql<number>`(
  select coalesce(sum(${playerSeasons.prominence}), 0)
  from ${playerSeasons}
  where ${playerSeasons.playerId} = ${players.id}
)`;

export async function refreshPlayerCards(
  tx: Transaction,
  ids: readonly string[],
): Promise<void> {
  const stored = await tx
    .select({
      player: playerColumns,
      team: teamRefColumns,
      aliases: players.aliases,
      prominence: careerProminence,
    })
    .from(players)
    .leftJoin(teams, eq(teams.id, players.teamId))
    .where(isAnyOf(players.id, ids));

  const cards = stored.map(({ player, team }) => ({
    id: player.id,
    teamId: player.teamId,
    squadKey: squadKey(player, player.name),
    record: { ...player, team },
  }));
  const terms = stored.flatMap(({ player, aliases, prominence }) =>
    termRows(player.id, [player.name, ...aliases], prominence),
  );
  await replaceRows(tx, playerCards, { column: playerCards.id, ids }, cards);
  await replaceRows(tx, playerTerms, { column: playerTerms.id, ids }, terms);
}
