import type { FoundPage, FoundTable, Wish } from '@banquette/core/finder/calls';
import { inPriceOrder } from '@banquette/core/finder/found';
import { SECOND } from '@banquette/core/shared/dates';
import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useFilledPage } from '@/hooks/shared/useFilledPage';
import { useCaller } from '@/hooks/shared/useCall';
import type { Paged } from '@/hooks/shared/usePages';

/** Free tables, cheapest first. It asks again while in view and on coming back, as tables go. */
export function useFoundTables(wish: Wish | null): Paged<FoundTable> {
  const call = useCaller();
  const [isRefreshing, setRefreshing] = useState(false);
  const queryKey = ['findTables', wish];
  const result = useInfiniteQuery({
    queryKey,
    queryFn: wish ? ({ pageParam }) => call('findTables', { ...wish, after: pageParam }) : skipToken,
    initialPageParam: null as FoundPage['next'],
    getNextPageParam: (page) => page.next,
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: 30 * SECOND,
  });
  const items = useMemo(() => inPriceOrder(result.data?.pages ?? []), [result.data]);

  return useFilledPage(queryKey, {
    items,
    isLoading: result.isPending,
    error: result.error,
    hasMore: result.hasNextPage,
    loadMore: () => void result.fetchNextPage({ cancelRefetch: false }),
    isLoadingMore: result.isFetchingNextPage,
    refresh: () => {
      setRefreshing(true);
      void result.refetch().finally(() => setRefreshing(false));
    },
    isRefreshing,
  });
}
