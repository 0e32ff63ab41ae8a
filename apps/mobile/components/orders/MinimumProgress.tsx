import type { Reservation } from '@banquette/core/booking/schema';
import { formatMoney } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

/** The running total, and a bar toward the minimum spend. */
export function MinimumProgress({ reservation }: { reservation: Reservation }): ReactElement {
  const { ordersCents, minSpendCents, currency } = reservation;
  const met = ordersCents >= minSpendCents;
  return (
    <View className="gap-1.5">
      <Text variant="detail" tabular>
        {formatMoney(ordersCents, currency)} / {formatMoney(minSpendCents, currency)}
      </Text>
      <ProgressBar
        label="Toward the minimum spend"
        value={met ? 1 : ordersCents / minSpendCents}
        tone={met ? 'success' : 'accent'}
      />
    </View>
  );
}
