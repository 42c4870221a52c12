import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { toRemote, type Remote } from "utils/remote";
import { useOnline } from "./useOnline";

/** Content for a screen. It refreshes only while that screen is in front. */
export function useRemote<Data>(options: UseQueryOptions<Data>): Remote<Data> {
  const subscribed = useIsFocused();
  return toRemote(useQuery({ ...options, subscribed }), useOnline());
}
