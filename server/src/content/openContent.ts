import type { Database } from "../db/connection";
import type { Content } from "./content";
import { readFeaturedMatches } from "./featuredMatches";
import { readForecast } from "./forecast";
import { readHighlight, readHighlights } from "./highlights";
import { readLeaders } from "./leaders";
import { readLeagues, readSeason } from "./leagues";
import { readMatch } from "./matchDetail";
import { readMeetings, readSeasonMatches } from "./matchLists";
import { readPlayer, readSquad } from "./players";
import { searchPlayers, searchTeams } from "./search";
import { readStandings } from "./standings";
import { readNextMatches, readTeamMatches } from "./teamMatches";
import { readTeam, readTeamStats } from "./teams";

/** The clock decides which seasons are current, which fixtures are past and which highlights are out. */
export function openContent(
  db: Database,
  clock: () => Date = () => new Date(),
): Content {
  return {
    searchTeams: (query, limit) => searchTeams(db, query, limit),
    team: (id) => readTeam(db, { id }),
    teamStats: (id, seasonId) =>
      readTeamStats(db, { id, seasonId: seasonId ?? null, now: clock() }),
    teamMatches: (id) => readTeamMatches(db, { id, now: clock() }),
    squad: (teamId) => readSquad(db, { teamId }),
    meetings: (a, b, statuses) => readMeetings(db, { a, b, statuses }),
    forecast: (homeId, awayId) => readForecast(db, homeId, awayId, clock()),

    leagues: () => readLeagues(db, { now: clock() }),
    season: (id) => readSeason(db, id, clock()),
    standings: (seasonId, choice) => readStandings(db, seasonId, choice),
    seasonMatches: (seasonId, statuses) =>
      readSeasonMatches(db, { seasonId, statuses }),
    leaders: (seasonId) => readLeaders(db, { seasonId }),

    match: (id) => readMatch(db, id, clock()),
    nextMatches: (teamIds) => readNextMatches(db, { teamIds, now: clock() }),
    featuredMatches: () => readFeaturedMatches(db, { now: clock() }),

    highlights: (page) => readHighlights(db, page, clock()),
    highlight: (id) => readHighlight(db, { id, now: clock() }),

    searchPlayers: (query, limit) => searchPlayers(db, query, limit),
    player: (id) => readPlayer(db, id, clock()),
  };
}
