import { Forecast } from "@centrespot/core/records/forecast";
import { MatchInSeason } from "@centrespot/core/records/match";
import { Player } from "@centrespot/core/records/player";
import { Team } from "@centrespot/core/records/team";
import { TeamStats } from "@centrespot/core/records/teamStats";
import { z } from "zod";
import type { Content } from "../../content/content";
import { orNotFound, replies, type Api } from "./api";
import { ById, Id, Search, statusList } from "./parameters";

const Pair = z.object({ a: Id, b: Id });

export function addTeamRoutes(api: Api, content: Content): void {
  api.get(
    "/teams",
    {
      schema: {
        summary: "Search for teams, best match first",
        querystring: Search,
        response: replies(z.array(Team)),
      },
    },
    ({ query }) => content.searchTeams(query.q, query.limit),
  );

  api.get(
    "/teams/:id",
    {
      schema: { summary: "A team", params: ById, response: replies(Team) },
    },
    ({ params }) => orNotFound(content.team(params.id)),
  );

  api.get(
    "/teams/:id/stats",
    {
      config: { dependsOnClock: true },
      schema: {
        summary:
          "A team's figures in a season: by default its current or latest",
        params: ById,
        querystring: z.object({ season: Id.optional() }),
        response: replies(TeamStats),
      },
    },
    ({ params, query }) =>
      orNotFound(content.teamStats(params.id, query.season)),
  );

  api.get(
    "/teams/:id/matches",
    {
      config: { dependsOnClock: true },
      schema: {
        summary: "A team's last five results and next five fixtures",
        params: ById,
        response: replies(z.array(MatchInSeason)),
      },
    },
    ({ params }) => orNotFound(content.teamMatches(params.id)),
  );

  api.get(
    "/teams/:id/players",
    {
      schema: {
        summary: "A team's squad",
        params: ById,
        response: replies(z.array(Player)),
      },
    },
    ({ params }) => orNotFound(content.squad(params.id)),
  );

  api.get(
    "/teams/:a/head-to-head/:b",
    {
      schema: {
        summary: "Two teams' meetings, newest first",
        params: Pair,
        querystring: z.object({ status: statusList(["finished"]) }),
        response: replies(z.array(MatchInSeason)),
      },
    },
    ({ params, query }) =>
      orNotFound(content.meetings(params.a, params.b, query.status)),
  );

  api.get(
    "/teams/:a/forecast/:b",
    {
      config: { dependsOnClock: true },
      schema: {
        summary: "The chances if the first team were at home to the second",
        params: Pair,
        response: replies(Forecast),
      },
    },
    ({ params }) => orNotFound(content.forecast(params.a, params.b)),
  );
}
