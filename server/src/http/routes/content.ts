import type { FastifyInstance } from "fastify";
import { openContent } from "../../content/openContent";
import { shedWhenQueueIsFull } from "../plugins/loadShedding";
import { replyCache } from "../plugins/replyCache";
import type { RouteTypes } from "./api";
import { addHighlightRoutes } from "./highlights";
import { addLeagueRoutes } from "./leagues";
import { addMatchRoutes } from "./matches";
import { addPlayerRoutes } from "./players";
import { addSeasonRoutes } from "./seasons";
import { addTeamRoutes } from "./teams";

/** Every route that reads the database, behind one cache. */
export async function contentRoutes(app: FastifyInstance): Promise<void> {
  await app.register(replyCache);
  app.addHook("preHandler", shedWhenQueueIsFull);

  const api = app.withTypeProvider<RouteTypes>();
  const content = openContent(app.db);
  addTeamRoutes(api, content);
  addLeagueRoutes(api, content);
  addSeasonRoutes(api, content);
  addMatchRoutes(api, content);
  addHighlightRoutes(api, content);
  addPlayerRoutes(api, content);
}
