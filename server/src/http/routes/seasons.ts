import { Leaders } from "@centrespot/core/records/leaders";
import { SeasonDetail } from "@centrespot/core/records/league";
import { Match, MatchStatus } from "@centrespot/core/records/match";
import { StandingRow, TableView } from "@centrespot/core/records/standing";
import { z } from "zod";
import type { Content } from "../../content/content";
import { orNotFound, replies, type Api } from "./api";
import { ById, countUpTo, statusList } from "./parameters";

const MAX_MATCHDAY = 1000;

const TableChoice = z.object({
  view: TableView.default("all"),
  matchday: countUpTo(MAX_MATCHDAY)
    .optional()
    .describe("The table as it stood after this matchday"),
});

export function addSeasonRoutes(api: Api, content: Content): void {
  api.get(
    "/seasons/:id",
    {
      config: { dependsOnClock: true },
      schema: {
        summary: "A season, with its league and its table's rules",
        params: ById,
        response: replies(SeasonDetail),
      },
    },
    ({ params }) => orNotFound(content.season(params.id)),
  );

  api.get(
    "/seasons/:id/standings",
    {
      schema: {
        summary: "A season's table",
        params: ById,
        querystring: TableChoice,
        response: replies(z.array(StandingRow)),
      },
    },
    ({ params, query }) => orNotFound(content.standings(params.id, query)),
  );

  api.get(
    "/seasons/:id/matches",
    {
      schema: {
        summary: "A season's matches, in order of play",
        params: ById,
        querystring: z.object({ status: statusList(MatchStatus.options) }),
        response: replies(z.array(Match)),
      },
    },
    ({ params, query }) =>
      orNotFound(content.seasonMatches(params.id, query.status)),
  );

  api.get(
    "/seasons/:id/leaders",
    {
      schema: {
        summary: "A season's leaders in goals and in assists",
        params: ById,
        response: replies(Leaders),
      },
    },
    ({ params }) => orNotFound(content.leaders(params.id)),
  );
}
