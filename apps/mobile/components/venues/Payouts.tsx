import { formatMoneyExact } from '@banquette/core/shared/money';
import { PAYOUT_STATUS_NAMES } from '@banquette/core/venues/payout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { LineItem } from '@/components/ui/LineItem';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { usePayoutStatus, useTakings } from '@/hooks/venues/usePayout';

const MEANINGS = {
  not_started: {
    tone: 'info',
    message: 'Banquette has yet to set up your payouts. You can take bookings meanwhile.',
  },
  pending: {
    tone: 'warning',
    message: 'Banquette is setting up your payouts. You can take bookings meanwhile.',
  },
  active: { tone: 'success', message: 'Your payouts are set up.' },
} as const;

export function Payouts(): ReactElement {
  const { id, currency } = useOpsVenue().venue;
  const { data: status } = usePayoutStatus(id);
  const takings = useTakings(id);

  return (
    <View className="gap-4">
      {status && <Banner title={`Payout status: ${PAYOUT_STATUS_NAMES[status]}`} {...MEANINGS[status]} />}
      <QueryView query={takings} skeleton={<Skeleton className="h-48 rounded-card" />}>
        {({ collectedCents, refundedCents, owedCents }) => (
          <Card glass className="gap-4 p-5">
            <LineItem
              label="Collected"
              hint="Deposits, shares and tickets paid in the app"
              value={formatMoneyExact(collectedCents, currency)}
            />
            <LineItem
              label="Refunded"
              hint="With refunds still on their way"
              value={formatMoneyExact(refundedCents, currency)}
            />
            <Divider />
            <LineItem
              strong
              label="Owed to you"
              hint="To date, before any payouts"
              value={formatMoneyExact(owedCents, currency)}
            />
          </Card>
        )}
      </QueryView>
    </View>
  );
}
