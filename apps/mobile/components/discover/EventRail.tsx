import type { VenueEvent } from '@banquette/core/events/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { Rail } from './Rail';
import { dotted, eventWhen, ticketOffer } from './words';

const CARD_WIDTH = 160;

interface EventRailProps {
  events: VenueEvent[];
  tonight: string;
  /** On a venue's own page, its name gives way to the price. */
  atVenue?: boolean;
  onEndReached: () => void;
}

export function EventRail({ events, tonight, atVenue, onEndReached }: EventRailProps): ReactElement {
  const photoUri = usePhotoUri();

  function renderCard(event: VenueEvent): ReactElement {
    const when = eventWhen(event, tonight);
    const detail = atVenue ? (ticketOffer(event) ?? event.lineup.join(', ')) : event.venue.name;
    return (
      <Touchable
        label={dotted(event.title, when, detail)}
        onPress={() => router.push(`/event/${event.id}`)}
        className="gap-0.5 rounded-tile"
      >
        <Photo
          uri={photoUri(event.flyerUrl ?? event.venue.photoUrl, 'thumb')}
          className="mb-2 h-[190px] rounded-card"
        />
        <Text variant="detail" tone="accent" numberOfLines={2}>
          {when}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {detail}
        </Text>
      </Touchable>
    );
  }

  return <Rail items={events} cardWidth={CARD_WIDTH} renderCard={renderCard} onEndReached={onEndReached} />;
}
