import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useVenueCard, type VenueCardProps } from './useVenueCard';

export function VenueCard(props: VenueCardProps): ReactElement | null {
  const card = useVenueCard(props);
  if (!card) return null;
  return (
    <Card label={card.label} onPress={card.open} className="overflow-hidden p-0">
      <Photo scrim uri={card.photo} className="min-h-[208px] justify-between p-4 pb-3">
        <View className="items-end">{card.rating && <Tag tone="photo" label={card.rating} />}</View>
        <View className="gap-0.5">
          <Text variant="heading" numberOfLines={2}>
            {props.listing.name}
          </Text>
          <Text variant="detail" tone="default" numberOfLines={1} className="opacity-80">
            {card.place}
          </Text>
        </View>
      </Photo>
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-2">
        <Text variant="detail" tone={card.tables?.tone}>
          {card.tables?.label}
        </Text>
        {card.from && (
          <Text variant="detail">
            from{' '}
            <Text variant="label" tabular>
              {card.from}
            </Text>
          </Text>
        )}
      </View>
    </Card>
  );
}
