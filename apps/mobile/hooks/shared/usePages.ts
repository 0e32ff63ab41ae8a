import { skipToken, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { AppError } from '@/lib/api/errors';
import { whenOnline } from '@/lib/api/when-online';

export interface Paged<Row> {
  items: Row[];
  isLoading: boolean;
  /** The last failure. `items` keeps the pages that did load. */
  error: AppError | null;
  hasMore: boolean;
  loadMore: () => void;
  isLoadingMore: boolean;
  refresh: () => void;
  isRefreshing: boolean;
}

/** A list that is read a page at a time. A null `readPage` turns the hook off. */
export function usePages<Row, Cursor>(
  key: QueryKey,
  readPage: ((after: Cursor | null) => Promise<{ items: Row[]; next: Cursor | null }>) | null,
  options: { staleTime?: number } = {},
): Paged<Row> {
  const result = useInfiniteQuery({
    ...options,
    queryKey: key,
    queryFn: readPage ? ({ pageParam }) => whenOnline(() => readPage(pageParam as Cursor | null)) : skipToken,
    initialPageParam: null as unknown,
    getNextPageParam: (page) => page.next,
  });
  const items = useMemo(() => result.data?.pages.flatMap((page) => page.items) ?? [], [result.data]);
  return {
    items,
    isLoading: result.isLoading,
    error: result.error,
    hasMore: result.hasNextPage,
    loadMore: () => {
      if (result.hasNextPage) void result.fetchNextPage({ cancelRefetch: false });
    },
    isLoadingMore: result.isFetchingNextPage,
    refresh: () => {
      if (readPage) void result.refetch();
    },
    isRefreshing: result.isRefetching,
  };
}
