import { NO_FILTERS } from '@banquette/core/discover/filters';
import { distanceKm, formatDistance, type Position } from '@banquette/core/discover/geo';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { BrowsedCity } from '@/hooks/discover/useCity';
import { useListings } from '@/hooks/discover/useListings';
import { NoVenues } from '../NoVenues';
import { VenueRow } from '../VenueRow';

export function NearestList({
  browsed,
  header,
}: {
  browsed: BrowsedCity;
  header: ReactElement;
}): ReactElement {
  const { city, here } = browsed;
  const venues = useListings(browsed, NO_FILTERS);
  const distanceTo = (place: Position): string =>
    formatDistance(distanceKm(here ?? city, place), city.country);
  return (
    <Screen scroll={false} header={header}>
      <PagedList
        tab
        query={venues}
        header={
          venues.count > 0 && <Text variant="caption">By distance from {here ? 'you' : 'the centre'}</Text>
        }
        renderItem={(listing) => <VenueRow listing={listing} date={null} distanceTo={distanceTo} />}
        empty={<NoVenues browsed={browsed} />}
      />
    </Screen>
  );
}
