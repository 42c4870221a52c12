import { FORM_LENGTH } from "@centrespot/core/limits";
import type { MatchInSeason } from "@centrespot/core/records/match";
import { sql } from "drizzle-orm";
import { AGENDA_PART } from "../db/schema/derived";
import { teams } from "../db/schema/teams";
import { lastResults, matchesOf, nextFixtures } from "./sql/agenda";
import { presentTeamId } from "./sql/lookups";
import { prepareStatement, prepareList, unseenByPlanner } from "./sql/prepare";

const FIXTURES_LISTED = 5;

export const readTeamMatches = prepareStatement<
  { id: string; now: Date },
  MatchInSeason[]
>("team_matches", (param) => {
  const results = lastResults(teams.id, FORM_LENGTH);
  const fixtures = nextFixtures(teams.id, FIXTURES_LISTED, param("now"));
  return sql`
      select ${matchesOf(sql`${results} union all ${fixtures}`)}
      from ${teams}
      where ${teams.id} = ${presentTeamId(param("id"))}`;
});

export const readNextMatches = prepareList<
  { teamIds: string[]; now: Date },
  MatchInSeason
>("next_matches", (param) => {
  const teamIds = unseenByPlanner(param("teamIds"), "text[]");
  const next = nextFixtures(presentTeamId(sql`asked.id`), 1, param("now"));
  return matchesOf(sql`
      select distinct next.*
      from unnest(${teamIds}) asked (id), lateral ${next} next
      where next.part <> ${AGENDA_PART.postponed}`);
});
