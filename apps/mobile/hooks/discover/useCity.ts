import { tonightIn } from '@banquette/core/discover/city-night';
import { cityAt, distanceKm, formatDistance, isInCity, type Position } from '@banquette/core/discover/geo';
import { DEFAULT_CITY, findCity, type City } from '@banquette/core/shared/cities';
import { useMemo } from 'react';
import { useNow } from '@/hooks/shared/useNow';
import { useSession } from '@/hooks/shared/useSession';
import { useChosenCity } from '@/store/chosenCity';
import { useLocation } from './useLocation';

export interface BrowsedCity {
  city: City;
  /** False while the profile that may name another city is on its way. */
  isKnown: boolean;
  isChosen: boolean;
  /** Null follows the device again. */
  choose: (slug: string | null) => void;
  tonight: string;
  /** The device's position, when that is in the city. */
  here: Position | null;
  distanceTo: (place: Position) => string | null;
}

/** The city that was picked, else the one that the device is in, else the home city. */
export function useCity(): BrowsedCity {
  const { profile, isLoading } = useSession();
  const { position } = useLocation();
  const choice = useChosenCity();
  const now = useNow();

  const homeCity = profile?.homeCity ?? null;
  const chosen = choice.homeCity === homeCity ? findCity(choice.slug ?? '') : undefined;
  const around = useMemo(() => position && cityAt(position), [position]);
  const city = chosen ?? around ?? findCity(homeCity ?? '') ?? (findCity(DEFAULT_CITY) as City);
  const here = position && isInCity(position, city) ? position : null;
  return {
    city,
    isKnown: !isLoading,
    isChosen: chosen !== undefined,
    choose: (slug) => useChosenCity.setState({ slug, homeCity }),
    tonight: tonightIn(city.timeZone, now),
    here,
    distanceTo: (place) => here && formatDistance(distanceKm(here, place), city.country),
  };
}
