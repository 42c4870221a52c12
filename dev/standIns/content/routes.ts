import type { TableView } from "@centrespot/core/records/standing";
import { forecast } from "./answers/forecast";
import { highlightPage } from "./answers/highlights";
import { byId, NotFound, searchByName } from "./answers/lookUp";
import {
  matchDetail,
  meetings,
  nextMatches,
  teamMatches,
  withStatus,
} from "./answers/matches";
import { leaders, playerDetail, squad } from "./answers/players";
import {
  leagueList,
  seasonDetail,
  seasonMatches,
  standings,
} from "./answers/seasons";
import { teamStats } from "./answers/teamStats";
import { highlights, players, teams } from "./fixtures";

export type Query = Partial<
  Record<"q" | "season" | "status" | "teams" | "after", string> &
    Record<"limit" | "matchday" | "page" | "pageSize", number> &
    Record<"view", TableView>
>;

type Route = (query: Query, ...ids: string[]) => unknown;

/** A star stands for an id. The first pattern that fits answers. */
const ROUTES: Record<string, Route> = {
  "/health": () => ({ status: "ok" }),
  "/teams": ({ q, limit }) => searchByName(teams, q, limit),
  "/teams/*": (_, id) => byId(teams, id),
  "/teams/*/stats": ({ season }, id) => teamStats(id, season),
  "/teams/*/matches": (_, id) => teamMatches(id),
  "/teams/*/players": (_, id) => squad(id),
  "/teams/*/head-to-head/*": ({ status = "finished" }, a, b) =>
    withStatus(meetings(a, b), status),
  "/teams/*/forecast/*": (_, home, away) => forecast(home, away),
  "/leagues": leagueList,
  "/seasons/*": (_, id) => seasonDetail(id),
  "/seasons/*/standings": ({ view, matchday }, id) =>
    standings(id, view, matchday),
  "/seasons/*/matches": ({ status }, id) =>
    withStatus(seasonMatches(id), status),
  "/seasons/*/leaders": (_, id) => leaders(id),
  "/matches/featured": () => nextMatches(teams.map(({ id }) => id)),
  "/matches/next": (query) => nextMatches(query.teams?.split(",") ?? []),
  "/matches/*": (_, id) => matchDetail(id),
  "/highlights": ({ page, pageSize, after }) =>
    highlightPage(page, pageSize, after),
  "/highlights/*": (_, id) => byId(highlights, id),
  "/players": ({ q, limit }) => searchByName(players, q, limit),
  "/players/*": (_, id) => playerDetail(id),
};

/** What the content service would say. Throws `NotFound` for an unknown path or id. */
export function answer(path: string, query: Query): unknown {
  for (const [pattern, route] of Object.entries(ROUTES)) {
    const fit = new RegExp(`^${pattern.replace(/\*/g, "([^/]+)")}$`).exec(path);
    if (fit) return route(query, ...fit.slice(1).map(decodeURIComponent));
  }
  throw new NotFound("Nothing is at that address.");
}
