import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountdownRing } from '@/components/payments/CountdownRing';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Booking } from '@/hooks/booking/useBookings';
import { listingOf } from './listing';
import { TicketFrame } from './TicketFrame';

const RESUME = 'Resume checkout';

export function UpcomingCard({ booking }: { booking: Booking }): ReactElement {
  const { what, detail, path, ...heading } = listingOf(booking);
  const held = booking.status === 'held';
  return (
    <Touchable
      label={[heading.title, heading.eyebrow, what, held ? RESUME : heading.tag.label].join(', ')}
      onPress={() => router.push(path)}
      className="rounded-card"
    >
      <TicketFrame {...heading}>
        <View className="flex-row items-center gap-3 px-5 py-3.5">
          <View className="flex-1 gap-0.5">
            <Text variant="strong">{what}</Text>
            <Text variant="detail" tone={held ? 'accent' : 'muted'}>
              {held ? RESUME : detail}
            </Text>
          </View>
          {held ? (
            <CountdownRing expiresAt={booking.holdExpiresAt ?? 0} />
          ) : (
            <IconTile icon="qr-code-outline" tone="muted" />
          )}
        </View>
      </TicketFrame>
    </Touchable>
  );
}
