import type { Forecast } from "@centrespot/core/records/forecast";
import type { Highlight } from "@centrespot/core/records/highlight";
import type { Leaders } from "@centrespot/core/records/leaders";
import type { League, SeasonDetail } from "@centrespot/core/records/league";
import type {
  Match,
  MatchInSeason,
  MatchStatus,
} from "@centrespot/core/records/match";
import type { MatchDetail } from "@centrespot/core/records/matchDetail";
import type { Player, PlayerDetail } from "@centrespot/core/records/player";
import type { StandingRow, TableView } from "@centrespot/core/records/standing";
import type { Team } from "@centrespot/core/records/team";
import type { TeamStats } from "@centrespot/core/records/teamStats";
import type { Sendable } from "./JsonText";

type Given<Answer> = Promise<Sendable<Answer>>;
/** Null when an id in the question is unknown. */
type Found<Answer> = Promise<Sendable<Answer> | null>;

export interface HighlightPage {
  page: number;
  pageSize: number;
  /** The last highlight that the reader holds. Pages then count from it. */
  after?: Pick<Highlight, "publishedAt" | "id">;
}

export interface TableChoice {
  view: TableView;
  /** The table as it stood after this matchday. */
  matchday?: number;
}

/**
 * Everything that fans can read. Each answer comes from one SQL statement, so
 * it is wholly from before an import or wholly from after it.
 */
export interface Content {
  searchTeams(query: string, limit: number): Given<Team[]>;
  team(id: string): Found<Team>;
  /** Without a season: the team's current one, or else its latest. */
  teamStats(id: string, seasonId?: string): Found<TeamStats>;
  /** Its last five results and next five fixtures, in order of play. */
  teamMatches(id: string): Found<MatchInSeason[]>;
  squad(teamId: string): Found<Player[]>;
  /** Newest first. */
  meetings(
    a: string,
    b: string,
    statuses: MatchStatus[],
  ): Found<MatchInSeason[]>;
  forecast(homeId: string, awayId: string): Found<Forecast>;

  leagues(): Given<League[]>;
  season(id: string): Found<SeasonDetail>;
  standings(seasonId: string, choice: TableChoice): Found<StandingRow[]>;
  /** In order of play. */
  seasonMatches(seasonId: string, statuses: MatchStatus[]): Found<Match[]>;
  leaders(seasonId: string): Found<Leaders>;

  match(id: string): Found<MatchDetail>;
  /** Each team's live or next match, soonest first. */
  nextMatches(teamIds: string[]): Given<MatchInSeason[]>;
  /** A few notable matches to come or, when there is none, the latest played. */
  featuredMatches(): Given<MatchInSeason[]>;

  highlights(page: HighlightPage): Given<Highlight[]>;
  highlight(id: string): Found<Highlight>;

  searchPlayers(query: string, limit: number): Given<Player[]>;
  player(id: string): Found<PlayerDetail>;
}
