import {
  HIGHLIGHTS_PAGE_SIZE,
  SEARCH_RESULT_LIMIT,
} from "@centrespot/core/limits";
import type { Forecast } from "@centrespot/core/records/forecast";
import type { Highlight } from "@centrespot/core/records/highlight";
import type { Leaders } from "@centrespot/core/records/leaders";
import type { League, SeasonDetail } from "@centrespot/core/records/league";
import type { Match, MatchInSeason } from "@centrespot/core/records/match";
import type { MatchDetail } from "@centrespot/core/records/matchDetail";
import type { Player, PlayerDetail } from "@centrespot/core/records/player";
import type { StandingRow, TableView } from "@centrespot/core/records/standing";
import type { Team } from "@centrespot/core/records/team";
import type { TeamStats } from "@centrespot/core/records/teamStats";
import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";
import { FRESH_FOR_MS, LONG_LIST_FRESH_FOR_MS } from "constants/limits";
import { path } from "utils/addresses";
import type { ApiClient, QueryParams } from "utils/http";
import { whileLive } from "./liveRefresh";

// The first part of each key says whether a reply is kept on the device, and what clears it.
export const SEARCHES = "searches";
export const COMPARISONS = "comparisons";
const PAGES = "pages";
const PROBES = "probes";
export const KEPT_OFFLINE: unknown[] = [COMPARISONS, PAGES];

/** Every call to the content service, as options for the query cache. */
export function createQueries(api: ApiClient) {
  const get = <Reply>(group: string, url: string, params: QueryParams = {}) =>
    queryOptions<Reply>({
      queryKey: [group, url, params],
      queryFn: ({ signal }) => api<Reply>(url, params, signal),
    });

  const getLive = <Reply extends Match | Match[]>(
    ...call: Parameters<typeof get>
  ) => ({
    ...get<Reply>(...call),
    refetchInterval: whileLive,
  });

  const search = <Found>(url: string, q: string) =>
    get<Found[]>(SEARCHES, url, { q, limit: SEARCH_RESULT_LIMIT });

  return {
    searchTeams: (q: string) => search<Team>("/teams", q),
    searchPlayers: (q: string) => search<Player>("/players", q),

    teamStats: (id: string, season?: string) =>
      get<TeamStats>(COMPARISONS, path`/teams/${id}/stats`, { season }),
    // The list is the same from either side, so swapping sides needs no request.
    meetings: (a: string, b: string) =>
      getLive<MatchInSeason[]>(
        COMPARISONS,
        a < b
          ? path`/teams/${a}/head-to-head/${b}`
          : path`/teams/${b}/head-to-head/${a}`,
        { status: "finished,live,scheduled" },
      ),
    forecast: (home: string, away: string) =>
      get<Forecast>(COMPARISONS, path`/teams/${home}/forecast/${away}`),

    teamMatches: (id: string) =>
      getLive<MatchInSeason[]>(PAGES, path`/teams/${id}/matches`),
    squad: (id: string) => get<Player[]>(PAGES, path`/teams/${id}/players`),
    player: (id: string) => get<PlayerDetail>(PAGES, path`/players/${id}`),

    leagues: () => get<League[]>(PAGES, "/leagues"),
    season: (id: string) => get<SeasonDetail>(PAGES, path`/seasons/${id}`),
    standings: (id: string, view: TableView, matchday?: number) =>
      get<StandingRow[]>(PAGES, path`/seasons/${id}/standings`, {
        view,
        matchday,
      }),
    results: (id: string) =>
      get<Match[]>(PAGES, path`/seasons/${id}/matches`, { status: "finished" }),
    fixtures: (id: string) =>
      getLive<Match[]>(PAGES, path`/seasons/${id}/matches`, {
        status: "live,scheduled,postponed",
      }),
    leaders: (id: string) => get<Leaders>(PAGES, path`/seasons/${id}/leaders`),

    match: (id: string) => getLive<MatchDetail>(PAGES, path`/matches/${id}`),
    featuredMatches: () => getLive<MatchInSeason[]>(PAGES, "/matches/featured"),
    nextMatches: (teamIds: string[]) =>
      getLive<MatchInSeason[]>(PAGES, "/matches/next", {
        teams: teamIds.join(),
      }),

    health: () => get<object>(PROBES, "/health"),

    highlight: (id: string) => get<Highlight>(PAGES, path`/highlights/${id}`),
    // Pages follow the last highlight held, so one published meanwhile causes no repeat or gap.
    highlights: () =>
      infiniteQueryOptions({
        queryKey: [PAGES, "/highlights"],
        queryFn: ({ pageParam, signal }) =>
          api<Highlight[]>(
            "/highlights",
            { after: pageParam || undefined, pageSize: HIGHLIGHTS_PAGE_SIZE },
            signal,
          ),
        initialPageParam: "",
        getNextPageParam(page) {
          const last = page[HIGHLIGHTS_PAGE_SIZE - 1];
          return last && `${last.publishedAt},${last.id}`;
        },
        // A refresh asks for every page again, which is too much after each video.
        staleTime: ({ state }) =>
          state.data?.pages.length === 1
            ? FRESH_FOR_MS
            : LONG_LIST_FRESH_FOR_MS,
      }),
  };
}
