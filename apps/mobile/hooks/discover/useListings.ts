import { listingsIn, type Listing } from '@banquette/core/discover/directory';
import { matchingListings, mostUsed, type Filters } from '@banquette/core/discover/filters';
import { nearestFirst } from '@banquette/core/discover/geo';
import { useMemo, useState } from 'react';
import { useLiveQuery } from '@/hooks/shared/useLive';
import type { Paged } from '@/hooks/shared/usePages';
import { useDb } from '@/hooks/shared/useServices';
import { directoryOfCity } from '@/lib/api/discover';
import type { BrowsedCity } from './useCity';
import { useRefresh } from './useRefresh';

const PAGE_SIZE = 24;

export interface Listings extends Paged<Listing> {
  /** Every published venue of the city, whatever the filters. */
  all: Listing[];
  count: number;
  genres: string[];
  areas: string[];
}

/** A city's published venues that pass the filters: nearest to the device first, or else to the centre. */
export function useListings(
  { city, isKnown, here }: BrowsedCity,
  { text, date, genre, area }: Filters,
): Listings {
  const db = useDb();
  const directory = useLiveQuery(['directory', city.slug], isKnown ? directoryOfCity(db, city.slug) : null);
  const { refresh, isRefreshing } = useRefresh();
  const [shown, setShown] = useState(PAGE_SIZE);

  const inCity = useMemo(() => {
    const all = nearestFirst(listingsIn(directory.data ?? []), here ?? city);
    return {
      all,
      genres: mostUsed(all.flatMap((each) => each.genres)),
      areas: mostUsed(all.map((each) => each.area)),
    };
  }, [directory.data, here, city]);
  const matching = useMemo(
    () => matchingListings(inCity.all, { text, date, genre, area }),
    [inCity, text, date, genre, area],
  );
  const items = useMemo(() => matching.slice(0, shown), [matching, shown]);

  return {
    ...inCity,
    items,
    count: matching.length,
    isLoading: !isKnown || directory.isLoading,
    error: directory.error,
    hasMore: matching.length > shown,
    loadMore: () => setShown(shown + PAGE_SIZE),
    isLoadingMore: false,
    refresh: () => {
      if (!directory.isLive) directory.retry();
      refresh();
    },
    isRefreshing,
  };
}
