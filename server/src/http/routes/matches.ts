import { FOLLOWED_TEAM_LIMIT } from "@centrespot/core/limits";
import { MatchInSeason } from "@centrespot/core/records/match";
import { MatchDetail } from "@centrespot/core/records/matchDetail";
import { z } from "zod";
import type { Content } from "../../content/content";
import { orNotFound, replies, type Api } from "./api";
import { ById, CommaList, Id } from "./parameters";

const TeamIds = CommaList.pipe(z.array(Id).max(FOLLOWED_TEAM_LIMIT))
  .default([])
  .describe(`A comma list of up to ${FOLLOWED_TEAM_LIMIT} team ids`);

export function addMatchRoutes(api: Api, content: Content): void {
  api.get(
    "/matches/featured",
    {
      config: { dependsOnClock: true },
      schema: {
        summary: "Notable matches to come, or else the latest played",
        response: replies(z.array(MatchInSeason)),
      },
    },
    () => content.featuredMatches(),
  );

  api.get(
    "/matches/next",
    {
      config: { dependsOnClock: true },
      schema: {
        summary: "Each team's live or next match, soonest first",
        querystring: z.object({ teams: TeamIds }),
        response: replies(z.array(MatchInSeason)),
      },
    },
    ({ query }) => content.nextMatches(query.teams),
  );

  api.get(
    "/matches/:id",
    {
      config: { dependsOnClock: true },
      schema: {
        summary: "A match, with its events, lineups and statistics",
        params: ById,
        response: replies(MatchDetail),
      },
    },
    ({ params }) => orNotFound(content.match(params.id)),
  );
}
