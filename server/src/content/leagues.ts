import { sortByName } from "@centrespot/core/names/fold";
import type {
  League,
  Season,
  SeasonDetail,
} from "@centrespot/core/records/league";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "../db/connection";
import { leagues } from "../db/schema/competitions";
import { seasonSummaries } from "../db/schema/derived";
import { jsonArray, jsonObject } from "./sql/json";
import { isCurrentSeason } from "./sql/lookups";
import { prepare, prepareList } from "./sql/prepare";

function seasonsOfLeague(now: SQLWrapper): SQL {
  const { seasonId, leagueId, label, startDate, endDate, recency } =
    seasonSummaries;
  const isCurrent = isCurrentSeason(now);
  return jsonArray(
    jsonObject<Season>({
      id: seasonId,
      leagueId,
      label,
      startDate,
      endDate,
      isCurrent,
    }),
    sql`from ${seasonSummaries}
      where ${leagueId} = ${leagues.id}
      order by ${isCurrent} desc, ${recency}`,
  );
}

const selectLeagues = prepareList<{ now: Date }, League>("leagues", (param) => {
  const { id, name, logoUrl, country, credit } = leagues;
  const seasons = seasonsOfLeague(param("now"));
  return jsonArray(
    jsonObject<League>({ id, name, logoUrl, country, credit, seasons }),
    sql`from ${leagues} order by ${country}, ${id}`,
  );
});

export async function readLeagues(db: Database, now: Date): Promise<League[]> {
  const all = await selectLeagues(db, { now });
  return sortByName(all.parse(), ({ name }) => name);
}

type StoredSeason = Pick<Season, "isCurrent"> & {
  detail: Omit<SeasonDetail, "isCurrent">;
};

const selectSeason = prepare<{ id: string; now: Date }, StoredSeason>(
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
