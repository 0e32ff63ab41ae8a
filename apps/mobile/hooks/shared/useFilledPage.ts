import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Paged } from './usePages';

const SCREENFUL = 6;

/** For a list that drops rows after reading them: it reads on until each page that is asked for shows some. */
export function useFilledPage<Row>(key: QueryKey, list: Paged<Row>): Paged<Row> {
  const [asked, setAsked] = useState({ of: '', rows: 0 });
  const wanted = asked.of === hashKey(key) ? asked.rows : SCREENFUL;
  const isShort = list.items.length < wanted && list.hasMore && !list.error;
  useEffect(() => {
    if (isShort && !list.isLoadingMore) list.loadMore();
  });
  return {
    ...list,
    isLoading: list.isLoading || (isShort && list.items.length === 0),
    loadMore: () => {
      setAsked({ of: hashKey(key), rows: list.items.length + SCREENFUL });
      list.loadMore();
    },
  };
}
