import { isFree } from '@banquette/core/floorplan/offers';
import { formatCount, formatDate } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { BookingFloor } from '@/hooks/floorplan/useBookingFloor';

export function FloorStatus({
  floor: { offers, date, reconnecting },
}: {
  floor: BookingFloor;
}): ReactElement {
  const free = offers.filter(isFree).length;
  const isLive = offers.length > 0 && !reconnecting;
  const fit =
    free === 0 ? 'No free table fits' : `${formatCount(free, 'table fits', 'tables fit')} your party`;

  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {isLive && <View className="size-2.5 rounded-pill bg-success" />}
      <Text variant="detail" numberOfLines={1} aria-live="polite" className="shrink">
        {isLive ? `Live · ${fit}` : formatDate(date, 'long')}
      </Text>
    </View>
  );
}
