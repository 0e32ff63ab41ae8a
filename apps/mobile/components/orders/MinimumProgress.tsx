import type { Reservation } from '@banquette/core/booking/schema';
import { formatMoney } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

interface MinimumProgressProps {
  reservation: Reservation;
  /** For the end of a row. */
  compact?: boolean;
}

/** The running total, and a bar toward the minimum spend. */
export function MinimumProgress({ reservation, compact }: MinimumProgressProps): ReactElement {
  const { ordersCents, minSpendCents, currency, tableName } = reservation;
  const met = ordersCents >= minSpendCents;
  return (
    <View className={compact ? 'min-w-20 max-w-[34%] gap-1 wide:min-w-[116px]' : 'gap-1.5'}>
      <Text variant="detail" tabular className={compact ? 'text-right text-[12px]' : undefined}>
        {formatMoney(ordersCents, currency)} / {formatMoney(minSpendCents, currency)}
      </Text>
      <ProgressBar
        label={`Orders toward the minimum at ${tableName}`}
        value={met ? 1 : ordersCents / minSpendCents}
        tone={met ? 'success' : 'accent'}
      />
    </View>
  );
}
