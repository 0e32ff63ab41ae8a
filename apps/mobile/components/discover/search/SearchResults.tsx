import type { Filters } from '@banquette/core/discover/filters';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { BrowsedCity } from '@/hooks/discover/useCity';
import type { Listings } from '@/hooks/discover/useListings';
import type { SearchParams } from '@/hooks/discover/useSearch';
import { useCityEvents } from '@/hooks/discover/useUpcomingEvents';
import { VenueRow } from '../VenueRow';
import { EventRow } from './EventRow';

const EVENTS_ABOVE_VENUES = 3;

interface SearchResultsProps {
  browsed: BrowsedCity;
  filters: Filters;
  show: SearchParams['show'];
  venues: Listings;
  empty: ReactElement;
  onShowEvents: () => void;
}

export function SearchResults({
  browsed,
  filters,
  show,
  venues,
  empty,
  onShowEvents,
}: SearchResultsProps): ReactElement {
  const { tonight, distanceTo } = browsed;
  const events = useCityEvents(browsed, filters, venues.all);
  if (show === 'events') {
    return (
      <PagedList
        key={show}
        query={events}
        renderItem={(event) => <EventRow event={event} tonight={tonight} />}
        empty={empty}
      />
    );
  }

  const withEvents = show === 'all' && !venues.error && (events.items.length > 0 || events.error !== null);
  const nothingYet = show === 'all' && events.isLoading ? <SkeletonRows /> : empty;
  return (
    <PagedList
      key={show}
      query={venues}
      header={
        withEvents && (
          <View className="gap-6 pt-2.5">
            <Section title="Events" action={{ label: 'See all', onPress: onShowEvents }}>
              {events.error && (
                <Banner
                  message={events.error.message}
                  action={{ label: 'Try again', onPress: events.refresh }}
                />
              )}
              {events.items.slice(0, EVENTS_ABOVE_VENUES).map((event) => (
                <EventRow key={event.id} event={event} tonight={tonight} />
              ))}
            </Section>
            {venues.count > 0 && <Section title="Venues" detail={String(venues.count)} />}
          </View>
        )
      }
      renderItem={(listing) => <VenueRow listing={listing} date={filters.date} distanceTo={distanceTo} />}
      empty={!withEvents && nothingYet}
    />
  );
}
