import { reasons } from '@banquette/core/contract';
import { hasEnded } from '@banquette/core/events/draft';
import { formatSpan } from '@banquette/core/events/labels';
import type { VenueEvent } from '@banquette/core/events/schema';
import { dateProblem } from '@banquette/core/nights/night';
import { formatDate } from '@banquette/core/shared/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { BarHeader } from '@/components/ui/BarHeader';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { PhotoScreen } from '@/components/ui/PhotoScreen';
import { Poster } from '@/components/ui/Poster';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useEvent } from '@/hooks/events/useEvents';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { useNow } from '@/hooks/shared/useNow';
import { useVenue } from '@/hooks/venues/useVenue';
import { EventFooter } from './EventFooter';

const FLYER_SHARE = 0.45;

function Cell({ icon, title, detail }: { icon: IconName; title: string; detail: string }): ReactElement {
  return (
    <View accessible className="flex-1 gap-0.5 p-4">
      <Icon name={icon} tone="accent" />
      <Text variant="strong" numberOfLines={2} className="mt-1.5">
        {title}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {detail}
      </Text>
    </View>
  );
}

function EventPage({ event }: { event: VenueEvent }): ReactElement {
  const { title, venue, venueId, date, lineup } = event;
  const uri = usePhotoUri();
  const now = useNow();
  const { height } = useWindowDimensions();
  const { data: schedule } = useVenue(venueId);
  const problem = schedule ? dateProblem(schedule, date, now) : null;
  const bookTable =
    problem || hasEnded(event, now) ? null : (): void => router.push(`/book/${venueId}?date=${date}`);

  return (
    <PhotoScreen
      title={title}
      back="/"
      hero={
        <Photo
          uri={uri(event.flyerUrl ?? venue.photoUrl)}
          label={`Flyer for ${title}`}
          style={{ height: height * FLYER_SHARE }}
        />
      }
      footer={<EventFooter event={event} now={now} onBookTable={bookTable} />}
    >
      <Card className="-mt-[46px] flex-row bg-raised p-0">
        <Cell icon="calendar-outline" title={formatDate(date)} detail={formatSpan(event, venue.timeZone)} />
        <View className="my-4 w-px bg-hairline" />
        <Cell icon="location-outline" title={venue.name} detail={event.area || venue.address} />
      </Card>

      <View className="gap-2">
        <Text variant="eyebrow">
          {[`${formatDate(date, 'weekday')} night`, ...event.genres.slice(0, 2)].join(' · ')}
        </Text>
        <Poster role="heading">{title}</Poster>
        {event.description !== '' && <Text tone="muted">{event.description}</Text>}
      </View>

      {lineup.length > 0 && (
        <Section title="Lineup">
          {lineup.map((act, index) => (
            <View key={index} className="flex-row items-center gap-3">
              <Avatar name={act} />
              <Text variant="label" className="flex-1">
                {act}
              </Text>
              {index === 0 && lineup.length > 1 && <Tag label="Headliner" tone="accent" />}
            </View>
          ))}
        </Section>
      )}

      <RowGroup>
        <Row
          leading={<Photo uri={uri(venue.photoUrl, 'thumb')} className="size-10 rounded-tile" />}
          label={venue.name}
          hint={schedule?.minimumAge ? `${venue.address} · ${schedule.minimumAge}+` : venue.address}
          onPress={() => router.push(`/venue/${venueId}`)}
        />
        {bookTable && (
          <Row
            icon="wine-outline"
            label="Book a table for this night"
            hint="Pick it on the live floorplan"
            onPress={bookTable}
          />
        )}
        {problem === 'date-too-far' && <Row icon="wine-outline" label="Tables" hint={reasons[problem]} />}
      </RowGroup>
    </PhotoScreen>
  );
}

export function EventScreen({ eventId }: { eventId: string }): ReactElement {
  const event = useEvent(eventId);
  if (event.data) return <EventPage event={event.data} />;
  return (
    <Screen header={<BarHeader title="Event" />}>
      <QueryView
        query={event}
        skeleton={
          <>
            <Skeleton className="h-72 rounded-hero" />
            <SkeletonRows count={3} />
          </>
        }
        empty={
          <EmptyState
            icon="ticket-outline"
            title="This event is not on"
            message="It was called off, or the link is not right."
            action={{ label: 'See what is on', onPress: () => router.dismissTo('/') }}
          />
        }
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
