import { REFUND_CAUSES } from '@banquette/core/notifications/wording';
import type { Payment } from '@banquette/core/payments/schema';
import { formatDate } from '@banquette/core/shared/format';
import { formatMoneyExact } from '@banquette/core/shared/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { LineItem } from '@/components/ui/LineItem';
import { Text } from '@/components/ui/Text';

const PURPOSES: Record<Payment['purpose'], { icon: IconName; label: string }> = {
  deposit: { icon: 'wine-outline', label: 'Deposit' },
  tickets: { icon: 'ticket-outline', label: 'Tickets' },
  share: { icon: 'people-outline', label: 'Your share' },
};

export function PaymentCard({ payment }: { payment: Payment }): ReactNode {
  const { venueName, date, amountCents, currency, refunds } = payment;
  const { icon, label } = PURPOSES[payment.purpose];
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="label" className="shrink">
              {venueName}
            </Text>
            <Text variant="strong" tabular>
              {formatMoneyExact(amountCents, currency)}
            </Text>
          </View>
          <Text variant="caption">
            {label} · {formatDate(date, 'withYear')}
          </Text>
        </View>
      </View>
      {refunds.length > 0 && <Divider />}
      {refunds.map((refund) => (
        <LineItem
          key={refund.id}
          label={refund.status === 'succeeded' ? 'Refunded' : 'Refund pending'}
          hint={REFUND_CAUSES[refund.cause]}
          value={formatMoneyExact(refund.amountCents, currency)}
          tone={refund.status === 'succeeded' ? 'success' : 'warning'}
        />
      ))}
    </Card>
  );
}
