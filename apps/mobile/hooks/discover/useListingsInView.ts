import { listingsIn, type DirectoryPage, type Listing } from '@banquette/core/discover/directory';
import { cellsCovering, type MapArea } from '@banquette/core/discover/geo';
import { useMemo, useState } from 'react';
import { useLiveQuery, type Live } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { directoryInCells, MAX_DIRECTORY_PAGES } from '@/lib/api/discover';

export interface ListingsInView extends Pick<Live<unknown>, 'isLoading' | 'error' | 'retry'> {
  listings: Listing[];
  /** The area holds more than one query reads. */
  isPartial: boolean;
}

/** The published venues in the geohash cells that a map shows. Moving within those cells reads nothing. */
export function useListingsInView(area: MapArea): ListingsInView {
  const db = useDb();
  const cells = cellsCovering(area);
  const { data, isLoading, error, retry } = useLiveQuery(['directory', cells], directoryInCells(db, cells));
  // The old pins stay while the next cells load.
  const [pages, setPages] = useState<DirectoryPage[]>([]);
  if (data && data !== pages) setPages(data);
  const listings = useMemo(() => listingsIn(pages), [pages]);
  return { listings, isPartial: pages.length === MAX_DIRECTORY_PAGES, isLoading, error, retry };
}
