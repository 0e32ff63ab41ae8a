import type { FoundTable, Wish } from '@banquette/core/finder/calls';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { formatMoney } from '@banquette/core/shared/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dotted, starred } from '@/components/discover/words';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/components/ui/useLargeText';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';

interface FoundTableCardProps {
  found: FoundTable;
  wish: Wish;
  distance: string | null;
}

export function FoundTableCard({ found, wish, distance }: FoundTableCardProps): ReactElement {
  const photoUri = usePhotoUri();
  const largeText = useLargeText();
  const { venue, table } = found;
  const each = formatMoney(found.eachCents, venue.currency);
  const terms = [
    `Seats ${table.capacity}`,
    `${formatMoney(found.minSpendCents, venue.currency)} minimum`,
    found.depositCents > 0 ? `${formatMoney(found.depositCents, venue.currency)} deposit` : 'No deposit',
  ];
  const params = { venueId: venue.id, date: wish.date, party: wish.partySize, table: table.id };

  return (
    <Card
      label={[venue.name, tableTitle(table.name), table.zone, `${each} each, all-in`, ...terms].join(', ')}
      onPress={() => router.push({ pathname: '/book/[venueId]', params })}
      className="gap-3 p-3"
    >
      <View className="flex-row items-center gap-3">
        {!largeText && <Photo uri={photoUri(venue.photos[0], 'thumb')} className="h-16 w-16 rounded-input" />}
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {venue.name}
          </Text>
          <Text variant="detail" tone="default" numberOfLines={1}>
            {dotted(tableTitle(table.name), table.zone)}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {dotted(distance ?? venue.area, starred(venue))}
          </Text>
        </View>
        <View className="items-end pr-1">
          <Text variant="section" tabular>
            {each}
          </Text>
          <Text variant="caption">each</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {terms.map((term) => (
          <Tag key={term} label={term} />
        ))}
      </View>
    </Card>
  );
}
