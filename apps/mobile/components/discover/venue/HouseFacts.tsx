import { weeklyHours } from '@banquette/core/discover/weekly-hours';
import type { Venue } from '@banquette/core/venues/schema';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

function FactTile({
  icon,
  title,
  children,
}: {
  icon: IconName;
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card className="shrink grow basis-36 gap-2">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={16} tone="accent" />
        <Text role="heading" aria-level={2} variant="eyebrow" tone="muted" className="shrink">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

export function HouseFacts({ venue }: { venue: Venue }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      <FactTile icon="time-outline" title="Hours">
        {weeklyHours(venue.hours).map(({ nights, hours }) => (
          <View key={nights}>
            <Text variant="label">{hours}</Text>
            <Text variant="caption">{nights}</Text>
          </View>
        ))}
        {venue.hours.length === 0 && <Text variant="label">No regular nights</Text>}
      </FactTile>
      <FactTile icon="shirt-outline" title="Dress code">
        <Text variant="label">{venue.dressCode || 'None'}</Text>
      </FactTile>
    </View>
  );
}
