import type { Reservation } from '@banquette/core/booking/schema';
import { receiptLines } from '@banquette/core/orders/lines';
import { hasTab, tabOf } from '@banquette/core/orders/tab';
import { formatMoneyExact } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { LineItem } from '@/components/ui/LineItem';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useOrders } from '@/hooks/orders/useOrders';
import { BillLines } from './BillLines';
import { EvenSplit } from './EvenSplit';
import { MinimumProgress } from './MinimumProgress';

function Items({ reservation }: { reservation: Reservation }): ReactElement {
  return (
    <QueryView
      query={useOrders(reservation.id)}
      quiet
      skeleton={<SkeletonRows count={2} />}
      empty={<Text tone="muted">Nothing has been ordered.</Text>}
    >
      {(orders) => (
        <View className="gap-1.5">
          {receiptLines([...orders].reverse()).map(({ key, name, qty, cents, comped }) => (
            <LineItem
              key={key}
              label={`${qty} × ${name}`}
              value={comped ? 'On the house' : formatMoneyExact(cents, reservation.currency)}
              tone={comped ? 'success' : undefined}
            />
          ))}
        </View>
      )}
    </QueryView>
  );
}

/** The party's view of its tab: live while they are seated, and the receipt afterwards. */
export function GuestTab({ reservation }: { reservation: Reservation }): ReactElement | null {
  if (!hasTab(reservation)) return null;
  const { balanceCents, outstandingCents, settled } = tabOf(reservation);
  const live = reservation.status === 'checked_in' && !settled;
  const money = (cents: number): string => formatMoneyExact(cents, reservation.currency);

  return (
    <Section title={live ? 'Your tab' : 'Receipt'}>
      <Card className="gap-4">
        {live && (
          <View className="gap-1">
            <LineItem
              label="Left to the minimum"
              value={money(balanceCents)}
              tone={balanceCents === 0 ? 'success' : undefined}
              strong
            />
            <MinimumProgress reservation={reservation} />
          </View>
        )}
        <Items reservation={reservation} />
        <Divider dashed />
        <BillLines reservation={reservation} />
        {settled ? (
          <Tag label="Paid in full" tone="success" icon="checkmark" />
        ) : (
          <LineItem
            label={outstandingCents < 0 ? 'Owed to you' : 'To pay at the table'}
            value={money(Math.abs(outstandingCents))}
            tone="accent"
            strong
          />
        )}
        {outstandingCents > 0 && reservation.partySize > 1 && (
          <EvenSplit cents={outstandingCents} reservation={reservation} />
        )}
      </Card>
    </Section>
  );
}
