import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function PlaceBadge({ place }: { place: number | null }): ReactElement {
  return (
    <View className="min-h-10 min-w-10 items-center justify-center rounded-tile bg-accent/15 px-1.5">
      {place === null ? (
        <Icon name="hourglass-outline" tone="accent" />
      ) : (
        <Text variant="section" tone="accent" tabular>
          {place}
        </Text>
      )}
    </View>
  );
}
