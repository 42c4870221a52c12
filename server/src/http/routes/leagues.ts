import { League } from "@centrespot/core/records/league";
import { z } from "zod";
import type { Content } from "../../content/content";
import { replies, type Api } from "./api";

export function addLeagueRoutes(api: Api, content: Content): void {
  api.get(
    "/leagues",
    {
      config: { dependsOnClock: true },
      schema: {
        summary: "Every league, with its seasons",
        response: replies(z.array(League)),
      },
    },
    () => content.leagues(),
  );
}
