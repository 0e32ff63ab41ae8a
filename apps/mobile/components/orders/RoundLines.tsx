import type { Reservation } from '@banquette/core/booking/schema';
import { MAX_QUANTITY } from '@banquette/core/orders/schema';
import { formatMoneyExact } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { putInRound, useRound } from '@/store/rounds';

/** The round that has not been sent yet. */
export function RoundLines({ reservation }: { reservation: Reservation }): ReactElement | null {
  const round = useRound(reservation.id);
  if (!round) return null;

  return (
    <Card glass className="gap-2 rounded-input p-3">
      <Text variant="eyebrow">This round</Text>
      {round.items.map((item) => (
        <View key={item.menuItemId} className="min-h-11 flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="label">{item.name}</Text>
            <Text variant="caption" tabular>
              {formatMoneyExact(item.qty * item.priceCents, reservation.currency)}
            </Text>
          </View>
          {round.state === 'open' ? (
            <Stepper
              label={item.name}
              value={item.qty}
              min={0}
              max={MAX_QUANTITY}
              onChange={(qty) => putInRound(reservation.id, { ...item, qty })}
            />
          ) : (
            <Text variant="label">× {item.qty}</Text>
          )}
        </View>
      ))}
    </Card>
  );
}
