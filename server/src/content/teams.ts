import type { Team } from "@centrespot/core/records/team";
import type { TeamStats } from "@centrespot/core/records/teamStats";
import { NO_FIGURES } from "@centrespot/core/rules/figures";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "../db/connection";
import {
  seasonSummaries,
  teamCards,
  teamSeasons,
  type SeasonStats,
} from "../db/schema/derived";
import { jsonObject } from "./sql/json";
import { isCurrentSeason, presentTeamId } from "./sql/lookups";
import { prepareStatement } from "./sql/prepare";

export const readTeam = prepareStatement<{ id: string }, Team>(
  "team",
  (param) => sql`
    select ${teamCards.record}
    from ${teamCards}
    where ${teamCards.id} = ${presentTeamId(param("id"))}`,
);

type StatsQuestion = { id: string; seasonId: string | null; now: Date };
type StoredStats = Pick<TeamStats, "team" | "seasons"> & {
  stats: SeasonStats | null;
};

const WITHOUT_SEASON: SeasonStats = {
  seasonId: null,
  ...NO_FIGURES,
  adjustment: 0,
  form: [],
  formMatches: [],
  home: NO_FIGURES,
  away: NO_FIGURES,
  position: null,
  tableSize: 0,
  positions: [],
  season: null,
};

/** Current seasons, or else the latest year's; and of those the most played. */
function defaultSeasonFirst(now: SQLWrapper): SQL {
  return sql`
    case when not ${isCurrentSeason(now)} then ${seasonSummaries.closingYear} end desc nulls first,
    ${teamSeasons.played} desc,
    ${teamSeasons.matchCount} desc,
    ${seasonSummaries.recency},
    ${teamSeasons.seasonId}`;
}

const selectStats = prepareStatement<StatsQuestion, StoredStats>(
  "team_stats",
  (param) => {
    const stats = sql`(
    select ${teamSeasons.stats}
    from ${teamSeasons} join ${seasonSummaries} using (season_id)
    where ${teamSeasons.teamId} = ${teamCards.id}
      and season_id = coalesce(${param("seasonId")}, season_id)
    order by ${defaultSeasonFirst(param("now"))}
    limit 1
  )`;
    return sql`
    select ${jsonObject<StoredStats>({ team: teamCards.record, seasons: teamCards.seasons, stats })}
    from ${teamCards}
    where ${teamCards.id} = ${presentTeamId(param("id"))}`;
  },
);

export async function readTeamStats(
  db: Database,
  question: StatsQuestion,
): Promise<TeamStats | null> {
  const stored = (await selectStats(db, question))?.parse();
  if (!stored) return null;
  const { team, seasons, stats } = stored;
  if (!stats && question.seasonId !== null) return null;
  return { teamId: team.id, ...(stats ?? WITHOUT_SEASON), team, seasons };
}
