import type {
  Player,
  PlayerDetail,
  PlayerFigures,
  PlayerSeasonStat,
} from "@centrespot/core/records/player";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "../db/connection";
import {
  playerCards,
  playerSeasons,
  seasonSummaries,
} from "../db/schema/derived";
import { teams } from "../db/schema/teams";
import { jsonArray, jsonObject } from "./sql/json";
import { isCurrentSeason, presentTeamId, teamRef } from "./sql/lookups";
import { prepareStatement } from "./sql/prepare";

type Spell = Pick<PlayerSeasonStat, "season" | "team"> & {
  figures: PlayerFigures;
};
type Career = { player: Player; spells: Spell[] };

function spellsOfPlayer(now: SQLWrapper): SQL {
  return jsonArray(
    jsonObject<Spell>({
      figures: playerSeasons.figures,
      season: seasonSummaries.ref,
      team: teamRef(playerSeasons.teamId),
    }),
    sql`from ${playerSeasons} join ${seasonSummaries} using (season_id)
      where ${playerSeasons.playerId} = ${playerCards.id}
      order by
        ${isCurrentSeason(now)} desc,
        ${seasonSummaries.closingYear} desc,
        ${seasonSummaries.recency},
        sum(${playerSeasons.prominence}) over (partition by season_id) desc,
        season_id,
        ${playerSeasons.ordinal}`,
  );
}

const selectCareer = prepareStatement<{ id: string; now: Date }, Career>(
  "player",
  (param) => sql`
    select ${jsonObject<Career>({ player: playerCards.record, spells: spellsOfPlayer(param("now")) })}
    from ${playerCards}
    where ${playerCards.id} = ${param("id")}`,
);

export async function readPlayer(
  db: Database,
  id: string,
  now: Date,
): Promise<PlayerDetail | null> {
  const career = (await selectCareer(db, { id, now }))?.parse();
  if (!career) return null;
  const seasonStats = career.spells.map(({ figures, season, team }) => ({
    playerId: id,
    seasonId: season.id,
    ...figures,
    season,
    team,
  }));
  return { ...career.player, seasonStats };
}

export const readSquad = prepareStatement<{ teamId: string }, Player[]>(
  "squad",
  (param) => {
    const squad = jsonArray(
      playerCards.record,
      sql`from ${playerCards} where ${playerCards.teamId} = ${teams.id} order by ${playerCards.squadKey}, ${playerCards.id}`,
    );
    return sql`select ${squad} from ${teams} where ${teams.id} = ${presentTeamId(param("teamId"))}`;
  },
);
