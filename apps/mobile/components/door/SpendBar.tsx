import type { Reservation } from '@banquette/core/booking/schema';
import { formatMoney } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

export function SpendBar({ booking }: { booking: Reservation }): ReactElement {
  const { ordersCents, minSpendCents, currency, tableName } = booking;
  const reached = ordersCents >= minSpendCents;
  return (
    <View className="min-w-20 max-w-[34%] gap-1 wide:min-w-[116px]">
      <Text variant="detail" tabular className="text-right text-[12px]">
        {formatMoney(ordersCents, currency)} / {formatMoney(minSpendCents, currency)}
      </Text>
      <ProgressBar
        label={`Orders toward the minimum at ${tableName}`}
        value={reached ? 1 : ordersCents / minSpendCents}
        tone={reached ? 'success' : 'accent'}
      />
    </View>
  );
}
