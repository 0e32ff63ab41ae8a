import { nearestFirst } from '@banquette/core/discover/geo';
import { findCity, type City } from '@banquette/core/shared/cities';
import { useRead } from '@/hooks/shared/useRead';
import { useDb } from '@/hooks/shared/useServices';
import { directorySample } from '@/lib/api/discover';
import { readAll } from '@/lib/api/refs';
import { DISCOVER } from './useRefresh';

/** Somewhere that has venues, to offer a person whose own city has none. */
export function useListedCity(own: City): City | undefined {
  const db = useDb();
  const { data = [] } = useRead([DISCOVER, 'elsewhere'], () => readAll(directorySample(db)));
  const cities = data.flatMap(({ city }) => findCity(city) ?? []);
  return nearestFirst(cities, own).find(({ slug }) => slug !== own.slug);
}
