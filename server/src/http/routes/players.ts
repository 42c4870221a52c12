import { Player, PlayerDetail } from "@centrespot/core/records/player";
import { z } from "zod";
import type { Content } from "../../content/content";
import { orNotFound, replies, type Api } from "./api";
import { ById, Search } from "./parameters";

export function addPlayerRoutes(api: Api, content: Content): void {
  api.get(
    "/players",
    {
      schema: {
        summary: "Search for players, best match first",
        querystring: Search,
        response: replies(z.array(Player)),
      },
    },
    ({ query }) => content.searchPlayers(query.q, query.limit),
  );

  api.get(
    "/players/:id",
    {
      config: { dependsOnClock: true },
      schema: {
        summary: "A player, with figures for each season and club",
        params: ById,
        response: replies(PlayerDetail),
      },
    },
    ({ params }) => orNotFound(content.player(params.id)),
  );
}
