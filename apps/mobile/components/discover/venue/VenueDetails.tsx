import { tonightIn } from '@banquette/core/discover/city-night';
import { hoursOn } from '@banquette/core/nights/night';
import { formatCount, formatHours } from '@banquette/core/shared/format';
import type { Venue } from '@banquette/core/venues/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { VenueMenu } from '@/components/menu/VenueMenu';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useEventsAt } from '@/hooks/discover/useUpcomingEvents';
import { useNow } from '@/hooks/shared/useNow';
import { EventRail } from '../EventRail';
import { dotted, starred } from '../words';
import { HouseFacts } from './HouseFacts';
import { NextNights } from './NextNights';
import { Whereabouts } from './Whereabouts';

/** All of a venue's page below its photos, as siblings for the parent to space. A preview offers no booking. */
export function VenueDetails({ venue, preview }: { venue: Venue; preview?: boolean }): ReactElement {
  const tonight = tonightIn(venue.timeZone, useNow());
  const events = useEventsAt(venue);
  const hours = hoursOn(venue, tonight);

  return (
    <>
      <View className="gap-3">
        <View className="flex-row flex-wrap gap-x-3 gap-y-1">
          <Text variant="label">
            {dotted(starred(venue), venue.ratingCount > 0 && formatCount(venue.ratingCount, 'review'))}
          </Text>
          <Text variant="label" tone={hours ? 'success' : 'muted'}>
            {hours ? `Tonight ${formatHours(hours)}` : 'Closed tonight'}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          {[...new Set(venue.genres)].map((genre) => (
            <Tag key={genre} tone="accent" label={genre} />
          ))}
          {venue.minimumAge > 0 && <Tag label={`${venue.minimumAge}+`} />}
        </View>
        {!!venue.description && <Text tone="muted">{venue.description}</Text>}
      </View>
      <HouseFacts venue={venue} />
      {!preview && <NextNights venue={venue} tonight={tonight} />}
      {events.error && events.error.reason !== 'offline' && (
        <Banner message="Events did not load." action={{ label: 'Try again', onPress: events.refresh }} />
      )}
      {events.items.length > 0 && (
        <Section title="Upcoming events">
          <EventRail atVenue events={events.items} tonight={tonight} onEndReached={events.loadMore} />
        </Section>
      )}
      <VenueMenu venue={venue} />
      <Whereabouts venue={venue} />
    </>
  );
}
