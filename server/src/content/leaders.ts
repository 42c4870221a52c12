import type { Leader, Leaders } from "@centrespot/core/records/leaders";
import { sql, type SQL } from "drizzle-orm";
import { seasonLeaders, seasonSummaries } from "../db/schema/derived";
import { players } from "../db/schema/players";
import { jsonArray, jsonObject } from "./sql/json";
import { teamRef } from "./sql/lookups";
import { prepareStatement } from "./sql/prepare";

const player = jsonObject<Leader["player"]>({
  id: players.id,
  name: players.name,
  photoUrl: players.photoUrl,
});

const leader = jsonObject<Leader>({
  rank: seasonLeaders.rank,
  total: seasonLeaders.total,
  player: sql`(select ${player} from ${players} where ${players.id} = ${seasonLeaders.playerId})`,
  team: teamRef(seasonLeaders.teamId),
});

function leadersIn(figure: keyof Leaders): SQL {
  return jsonArray(
    leader,
    sql`from ${seasonLeaders}
      where ${seasonLeaders.seasonId} = ${seasonSummaries.seasonId}
        and ${seasonLeaders.figure} = ${figure}
      order by ${seasonLeaders.ordinal}`,
  );
}

export const readLeaders = prepareStatement<{ seasonId: string }, Leaders>(
  "leaders",
  (param) => sql`
    select ${jsonObject<Leaders>({ goals: leadersIn("goals"), assists: leadersIn("assists") })}
    from ${seasonSummaries}
    where ${seasonSummaries.seasonId} = ${param("seasonId")}`,
);
