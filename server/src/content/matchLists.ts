import type {
  Match,
  MatchInSeason,
  MatchStatus,
} from "@centrespot/core/records/match";
import { sql, type SQLWrapper } from "drizzle-orm";
import { seasons } from "../db/schema/competitions";
import { matches } from "../db/schema/matches";
import { teams } from "../db/schema/teams";
import { jsonArray, jsonObject } from "./sql/json";
import { presentTeamId } from "./sql/lookups";
import { matchFields, matchInSeason } from "./sql/matchFields";
import { prepareStatement, unseenByPlanner } from "./sql/prepare";

const { id, seasonId, homeTeamId, awayTeamId, status, sortAt, matchday } =
  matches;

const hasStatusIn = (statuses: SQLWrapper) =>
  sql`${status} = any(${unseenByPlanner(statuses, "text[]")})`;

export const readSeasonMatches = prepareStatement<
  { seasonId: string; statuses: MatchStatus[] },
  Match[]
>("season_matches", (param) => {
  const list = jsonArray(
    jsonObject<Match>(matchFields),
    sql`from ${matches}
        where ${seasonId} = ${seasons.id} and ${hasStatusIn(param("statuses"))}
        order by ${sortAt}, ${matchday}, ${id}`,
  );
  return sql`select ${list} from ${seasons} where ${seasons.id} = ${param("seasonId")}`;
});

export const readMeetings = prepareStatement<
  { a: string; b: string; statuses: MatchStatus[] },
  MatchInSeason[]
>("meetings", (param) => {
  const list = jsonArray(
    matchInSeason,
    sql`from ${matches}
        where (${homeTeamId}, ${awayTeamId}) in ((a.id, b.id), (b.id, a.id))
          and ${hasStatusIn(param("statuses"))}
        order by ${sortAt} desc, ${matchday} desc, ${id} desc`,
  );
  return sql`
      select ${list}
      from ${teams} a, ${teams} b
      where a.id = ${presentTeamId(param("a"))} and b.id = ${presentTeamId(param("b"))}`;
});
