import type { Reservation } from '@banquette/core/booking/schema';
import { tabOf } from '@banquette/core/orders/tab';
import { formatMoneyExact } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { MinimumProgress } from './MinimumProgress';

/** Each figure says what it means, since the balance due is easily mistaken for the bill. */
export function TabSummary({ reservation }: { reservation: Reservation }): ReactElement {
  const { balanceCents, outstandingCents, settled } = tabOf(reservation);
  const figures = [
    {
      label: 'Balance due',
      cents: balanceCents,
      meaning: balanceCents > 0 ? 'to the minimum' : 'minimum met',
    },
    {
      label: outstandingCents < 0 ? 'To give back' : 'To collect',
      cents: Math.abs(outstandingCents),
      meaning: settled ? 'settled' : 'at the table',
    },
  ];

  return (
    <View className="gap-3">
      <MinimumProgress reservation={reservation} />
      <View className="flex-row flex-wrap gap-3">
        {figures.map(({ label, cents, meaning }) => {
          const amount = formatMoneyExact(cents, reservation.currency);
          return (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${amount}, ${meaning}`}
              className="grow"
            >
              <Text variant="detail">{label}</Text>
              <Text variant="section" tabular>
                {amount}
              </Text>
              <Text variant="caption">{meaning}</Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}
