import { formatRating } from '@banquette/core/reviews/rating';
import { formatCount } from '@banquette/core/shared/format';
import type { RankingRow } from '@banquette/core/social/calls';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';

interface RankingCardProps {
  row: RankingRow;
  place: number;
  among: 'friends' | 'city';
}

export function RankingCard({ row: { venue, people }, place, among }: RankingCardProps): ReactElement {
  const uri = usePhotoUri();
  const title = `${place}. ${venue.name}`;
  const crowd = `${formatCount(people, among === 'friends' ? 'friend' : 'guest')} this week`;
  const rating = `${venue.ratingCount > 0 ? '★ ' : ''}${formatRating(venue)}`;
  return (
    <Card
      label={`${title}, ${crowd}`}
      onPress={() => router.push(`/venue/${venue.id}`)}
      className="w-[252px] flex-row items-center gap-3 p-2"
    >
      <Photo uri={uri(venue.photos[0], 'thumb')} className="h-[68px] w-[68px] rounded-input" />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="detail" numberOfLines={1}>
          {[venue.area, rating].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="detail" tone="accent">
          {crowd}
        </Text>
      </View>
    </Card>
  );
}
