import { skipToken, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import {
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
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

type Cursor<Row> = QueryDocumentSnapshot<Row> | null;

async function readPage<Row>(
  rows: Query<Row>,
  after: Cursor<Row>,
  pageSize: number,
): Promise<{ rows: Row[]; next: Cursor<Row> }> {
  // One row beyond the page tells whether another page exists.
  const { docs } = await getDocsFromServer(
    query(rows, ...(after ? [startAfter(after)] : []), limit(pageSize + 1)),
  );
  const page = docs.slice(0, pageSize);
  return { rows: page.map((row) => row.data()), next: docs.length > pageSize ? (page.at(-1) ?? null) : null };
}

/** Reads an ordered query a page at a time. A null `rows` turns the hook off. */
export function usePagedQuery<Row>(
  key: QueryKey,
  rows: Query<Row> | null,
  { pageSize = 20, ...options }: { pageSize?: number; staleTime?: number } = {},
): Paged<Row> {
  const result = useInfiniteQuery({
    ...options,
    queryKey: key,
    queryFn: rows ? ({ pageParam }) => whenOnline(() => readPage(rows, pageParam, pageSize)) : skipToken,
    initialPageParam: null as Cursor<Row>,
    getNextPageParam: (page) => page.next,
  });
  const items = useMemo(() => result.data?.pages.flatMap((page) => page.rows) ?? [], [result.data]);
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
      if (rows) void result.refetch();
    },
    isRefreshing: result.isRefetching,
  };
}
