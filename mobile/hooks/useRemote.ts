import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import {
  exceedsOfflineMaxAge,
  toRemote,
  type QueryState,
  type Remote,
} from "utils/remote";
import { useClockValue } from "./useClockValue";
import { useOnline } from "./useOnline";

export function useAsRemote<Data>(query: QueryState<Data>): Remote<Data> {
  // `query` is a new object on every render. Its fields are stable, so React Compiler can memoize on them.
  const { data, error, dataUpdatedAt, refetch } = query;
  const online = useOnline();
  const isExpired = useClockValue(() => exceedsOfflineMaxAge(dataUpdatedAt));
  return toRemote(
    { data, error, dataUpdatedAt, refetch },
    { online, isExpired },
  );
}

/** Content for a screen. It refreshes only while that screen is in front. */
export function useRemote<Data>(options: UseQueryOptions<Data>): Remote<Data> {
  const subscribed = useIsFocused();
  return useAsRemote(useQuery({ ...options, subscribed }));
}
