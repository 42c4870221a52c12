import type { Highlight } from "@centrespot/core/records/highlight";
import { groupBy } from "@centrespot/core/rules/collections";
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
} from "@tanstack/react-query";
import { useRuntime } from "contexts/RuntimeContext";
import { useIsFocused } from "expo-router";
import { useAsRemote } from "hooks/useRemote";
import { calendarDay } from "utils/dates";

const byDay = ({ pages }: InfiniteData<Highlight[]>) => [
  ...groupBy(pages.flat(), ({ publishedAt }) => calendarDay(publishedAt)),
];

export function useHighlightFeed() {
  const options = useRuntime().queries.highlights();
  const client = useQueryClient();
  const subscribed = useIsFocused();
  const query = useInfiniteQuery({ ...options, subscribed, select: byDay });

  // Unlike a refetch, this asks for the first page alone.
  const startAgain = () =>
    client.prefetchInfiniteQuery({ ...options, pages: 1, staleTime: 0 });

  return {
    days: {
      ...useAsRemote(query),
      refresh: query.isFetchNextPageError ? query.fetchNextPage : startAgain,
    },
    loadingMore: query.isFetchingNextPage,
    async loadMore() {
      // The list reports its end again on every change, so a failed page waits for Retry.
      if (!query.hasNextPage || query.isFetchingNextPage || query.isError)
        return;
      // A refresh under way replaces the pages, so the next one must follow it.
      if (query.isFetching) await query.refetch({ cancelRefetch: false });
      await query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
