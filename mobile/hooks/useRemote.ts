import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { toRemote, type QueryState, type Remote } from "utils/remote";
import { useOnline } from "./useOnline";
import { useToday } from "./useToday";

export function useAsRemote<Data>(query: QueryState<Data>): Remote<Data> {
  // A new day draws the screen again, which drops a copy that has grown too old.
  useToday();
  return toRemote(query, useOnline());
}

/** Content for a screen. It refreshes only while that screen is in front. */
export function useRemote<Data>(options: UseQueryOptions<Data>): Remote<Data> {
  const subscribed = useIsFocused();
  return useAsRemote(useQuery({ ...options, subscribed }));
}
