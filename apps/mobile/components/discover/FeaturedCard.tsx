import type { VenueEvent } from '@banquette/core/events/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeLeft } from '@/components/finder/words';
import { Button } from '@/components/ui/Button';
import { Photo } from '@/components/ui/Photo';
import { Poster } from '@/components/ui/Poster';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useListedVenue } from '@/hooks/discover/useListedVenue';
import { useTablesLeft } from '@/hooks/finder/useTablesLeft';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { dotted, eventWhen, ticketOffer } from './words';

export function FeaturedCard({ event, tonight }: { event: VenueEvent; tonight: string }): ReactElement {
  const photoUri = usePhotoUri();
  const left = useTablesLeft(useListedVenue(event.venueId), event.date);
  const tables = left && left !== 'not-on-sale' && left.count > 0 ? describeLeft(left).label : null;
  const tickets = ticketOffer(event) ?? 'Details';
  const facts = dotted(event.venue.name, eventWhen(event, tonight));
  const open = (): void => router.push(`/event/${event.id}`);

  return (
    <Photo
      scrim
      uri={photoUri(event.flyerUrl ?? event.venue.photoUrl)}
      className="min-h-[350px] grow rounded-hero"
    >
      <Touchable
        label={`Featured: ${event.title}, ${facts}`}
        onPress={open}
        className="grow justify-between gap-10 p-5 pb-3"
      >
        <Tag tone="photo" label="Featured" />
        <View className="gap-1.5">
          <Poster size={26} numberOfLines={4}>
            {event.title}
          </Poster>
          <Text variant="detail" tone="default" numberOfLines={2}>
            {facts}
          </Text>
        </View>
      </Touchable>
      <View className="flex-row flex-wrap justify-between gap-2 px-4 pb-4">
        <Button
          size="small"
          variant="secondary"
          label={tickets}
          accessibilityLabel={`${tickets}: ${event.title}`}
          onPress={open}
          className="px-3.5"
        />
        {tables && (
          <Button
            size="small"
            label={tables}
            accessibilityLabel={`${tables}: book for ${event.title}`}
            onPress={() => router.push(`/book/${event.venueId}?date=${event.date}`)}
            className="px-3.5"
          />
        )}
      </View>
    </Photo>
  );
}
