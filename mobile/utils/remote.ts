import type { UseQueryResult } from "@tanstack/react-query";
import { OFFLINE_MAX_AGE_MS } from "constants/limits";
import { statusOf } from "./http";
import type { Pair } from "./pair";

export type Problem = "offline" | "unreachable" | "gone";

/** Content as a screen sees it. Data beside a problem is an older copy that could not be refreshed. */
export interface Remote<Data> {
  data: Data | undefined;
  problem: Problem | null;
  fetchedAt: number;
  refresh: () => Promise<unknown>;
}

export type QueryState<Data> = Pick<
  UseQueryResult<Data>,
  "data" | "error" | "dataUpdatedAt" | "refetch"
>;

function getProblem(error: Error | null, online: boolean): Problem | null {
  // A 400 here comes from a link whose id could never have existed.
  if (statusOf(error) === 404 || statusOf(error) === 400) return "gone";
  if (!online) return "offline";
  return error && "unreachable";
}

export function exceedsOfflineMaxAge(fetchedAt: number): boolean {
  return Date.now() - fetchedAt > OFFLINE_MAX_AGE_MS;
}

export function toRemote<Data>(
  query: QueryState<Data>,
  { online, isExpired }: { online: boolean; isExpired: boolean },
): Remote<Data> {
  const problem = getProblem(query.error, online);
  const isDataHidden = problem === "gone" || (problem !== null && isExpired);
  return {
    data: isDataHidden ? undefined : query.data,
    problem,
    fetchedAt: query.dataUpdatedAt,
    refresh: query.refetch,
  };
}

export function refreshAll(
  remotes: readonly Remote<unknown>[],
): Promise<unknown> {
  return Promise.all(remotes.map((remote) => remote.refresh()));
}

/** Two replies that a screen can show only together. */
export function pairRemotes<Data>(
  left: Remote<Data>,
  right: Remote<Data>,
): Remote<Pair<Data>> {
  return {
    data:
      left.data && right.data
        ? { left: left.data, right: right.data }
        : undefined,
    problem:
      right.problem === "gone" ? "gone" : (left.problem ?? right.problem),
    fetchedAt: Math.min(left.fetchedAt, right.fetchedAt),
    refresh: () => refreshAll([left, right]),
  };
}
