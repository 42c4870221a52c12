import type {
  League,
  Season,
  SeasonDetail,
} from "@centrespot/core/records/league";
import { sql } from "drizzle-orm";
import type { Database } from "../db/connection";
import { leagueCards, seasonSummaries } from "../db/schema/derived";
import { jsonArray, jsonObject } from "./sql/json";
import { isCurrentSeason } from "./sql/lookups";
import { prepareStatement, prepareList } from "./sql/prepare";

export const readLeagues = prepareList<{ now: Date }, League>(
  "leagues",
  (param) =>
    jsonArray(
      sql`case
        when ${leagueCards.latestSeasonEndsAt} < ${param("now")} then ${leagueCards.offSeasonRecord}
        else ${leagueCards.inSeasonRecord}
      end`,
      sql`from ${leagueCards}
        order by ${leagueCards.foldedName}, ${leagueCards.country}, ${leagueCards.id}`,
    ),
);

type StoredSeason = Pick<Season, "isCurrent"> & {
  detail: Omit<SeasonDetail, "isCurrent">;
};

const selectSeason = prepareStatement<{ id: string; now: Date }, StoredSeason>(
  "season",
  (param) => sql`
    select ${jsonObject<StoredSeason>({
      detail: seasonSummaries.detail,
      isCurrent: isCurrentSeason(param("now")),
    })}
    from ${seasonSummaries}
    where ${seasonSummaries.seasonId} = ${param("id")}`,
);

export async function readSeason(
  db: Database,
  id: string,
  now: Date,
): Promise<SeasonDetail | null> {
  const stored = (await selectSeason(db, { id, now }))?.parse();
  return stored ? { ...stored.detail, isCurrent: stored.isCurrent } : null;
}
