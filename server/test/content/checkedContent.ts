import { Forecast } from "@centrespot/core/records/forecast";
import { Highlight } from "@centrespot/core/records/highlight";
import { Leaders } from "@centrespot/core/records/leaders";
import { League, SeasonDetail } from "@centrespot/core/records/league";
import { Match, MatchInSeason } from "@centrespot/core/records/match";
import { MatchDetail } from "@centrespot/core/records/matchDetail";
import { Player, PlayerDetail } from "@centrespot/core/records/player";
import { StandingRow } from "@centrespot/core/records/standing";
import { Team } from "@centrespot/core/records/team";
import { TeamStats } from "@centrespot/core/records/teamStats";
import type { Content } from "@centrespot/server/content/content";
import { toJson } from "@centrespot/server/content/JsonText";
import { expect } from "vitest";

const RECORD_OF = {
  searchTeams: Team.array(),
  team: Team.nullable(),
  teamStats: TeamStats.nullable(),
  teamMatches: MatchInSeason.array().nullable(),
  squad: Player.array().nullable(),
  meetings: MatchInSeason.array().nullable(),
  forecast: Forecast.nullable(),
  leagues: League.array(),
  season: SeasonDetail.nullable(),
  standings: StandingRow.array().nullable(),
  seasonMatches: Match.array().nullable(),
  leaders: Leaders.nullable(),
  match: MatchDetail.nullable(),
  nextMatches: MatchInSeason.array(),
  featuredMatches: MatchInSeason.array(),
  highlights: Highlight.array(),
  highlight: Highlight.nullable(),
  searchPlayers: Player.array(),
  player: PlayerDetail.nullable(),
};

/** The service sends answers unvalidated, so each one in these tests must be exactly its record. */
export function checkedContent(content: Content): Content {
  const checked = Object.entries(RECORD_OF).map(([question, record]) => [
    question,
    async (...values) => {
      const answer = JSON.parse(toJson(await content[question](...values)));
      expect(answer).toStrictEqual(record.parse(answer));
      return answer;
    },
  ]);
  return Object.fromEntries(checked);
}
