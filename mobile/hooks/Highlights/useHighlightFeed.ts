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

const groupByDay = ({ pages }: InfiniteData<Highlight[]>) => [
  ...groupBy(pages.flat(), ({ publishedAt }) => calendarDay(publishedAt)),
];

export function useHighlightFeed() {
  const options = useRuntime().queries.highlights();
  const client = useQueryClient();
  const subscribed = useIsFocused();
  const query = useInfiniteQuery({
    ...options,
    subscribed,
    select: groupByDay,
  });
  const remote = useAsRemote(query);
  const {
    hasNextPage,
    isError,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = query;

  // `refetch` would request every loaded page.
  const refetchFirstPage = () =>
    client.prefetchInfiniteQuery({ ...options, pages: 1, staleTime: 0 });

  async function loadMore() {
    // FlashList calls onEndReached again on every change, so a failed page waits for Retry.
    if (!hasNextPage || isFetchingNextPage || isError) return;
    // A refetch in progress replaces the pages, so it must finish first.
    if (isFetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    days: {
      ...remote,
      refresh: isFetchNextPageError ? fetchNextPage : refetchFirstPage,
    },
    loadingMore: isFetchingNextPage,
    loadMore,
  };
}
