import { formatAge } from '@banquette/core/shared/format';
import type { FeedItem } from '@banquette/core/social/calls';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { useNow } from '@/hooks/shared/useNow';

const DEEDS: Record<FeedItem['type'], { verb: string; icon: IconName }> = {
  booked: { verb: 'booked a table at', icon: 'wine' },
  reviewed: { verb: 'reviewed', icon: 'star' },
  bookmarked: { verb: 'bookmarked', icon: 'bookmark' },
};

export function FeedRow({ item: { actor, venue, type, createdAt } }: { item: FeedItem }): ReactElement {
  const uri = usePhotoUri();
  const age = formatAge(createdAt, useNow());
  const { verb, icon } = DEEDS[type];
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <Touchable
        label={`Profile of ${actor.displayName}`}
        onPress={() => router.navigate(`/person/${actor.id}`)}
      >
        <Avatar name={actor.displayName} uri={uri(actor.photoUrl, 'thumb')} />
      </Touchable>
      <Touchable
        label={`${actor.displayName} ${verb} ${venue.name}, ${age}`}
        onPress={() => router.push(`/venue/${venue.id}`)}
        className="flex-1 flex-row items-center gap-3"
      >
        <View className="flex-1 gap-1">
          <Text tone="muted" className="leading-5">
            <Text variant="label">{actor.displayName}</Text> {verb} <Text variant="label">{venue.name}</Text>
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Icon name={icon} size={12} tone="accent" />
            <Text variant="caption">{age}</Text>
          </View>
        </View>
        <Photo uri={uri(venue.photos[0], 'thumb')} className="h-14 w-14 rounded-tile" />
      </Touchable>
    </Card>
  );
}
