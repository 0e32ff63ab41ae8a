import type { Reservation } from '@banquette/core/booking/schema';
import { linesOf, type OrderLine } from '@banquette/core/orders/lines';
import type { Order } from '@banquette/core/orders/schema';
import { formatTime } from '@banquette/core/shared/format';
import { formatMoneyExact } from '@banquette/core/shared/money';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { LineItem } from '@/components/ui/LineItem';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useOrders } from '@/hooks/orders/useOrders';
import { AdjustForm } from './AdjustForm';

function adjustmentsOf({ voidedQty, compedQty }: OrderLine): string {
  return [voidedQty > 0 && `${voidedQty} voided`, compedQty > 0 && `${compedQty} comped`]
    .filter(Boolean)
    .join(', ');
}

/** A table's rounds. A manager can void or comp any line. */
export function SentOrders({ reservation }: { reservation: Reservation }): ReactElement {
  const { currency, venue } = reservation;
  const { can } = useOpsVenue();
  const orders = useOrders(reservation.id);
  const [adjusting, setAdjusting] = useState<{ order: Order; line: OrderLine } | null>(null);

  return (
    <>
      <QueryView
        query={orders}
        quiet
        skeleton={<SkeletonRows count={2} />}
        empty={<Text tone="muted">Nothing sent yet. Tap the menu to add items.</Text>}
      >
        {(rounds) =>
          rounds.map((order) => (
            <View key={order.id}>
              <Text variant="eyebrow" tone="muted">
                Sent {formatTime(order.createdAt, venue.timeZone)}
              </Text>
              {linesOf(order).map((line) => (
                <View key={line.menuItemId} className="flex-row items-center">
                  <LineItem
                    label={`${line.qty} × ${line.name}`}
                    hint={adjustmentsOf(line)}
                    value={formatMoneyExact(line.chargedCents, currency)}
                    className="flex-1 gap-2 py-1"
                  />
                  {can('adjust') && (
                    <IconButton
                      icon="ellipsis-vertical"
                      label={`Void or comp ${line.name}`}
                      variant="plain"
                      tone="muted"
                      disabled={line.chargedQty === 0}
                      onPress={() => setAdjusting({ order, line })}
                      className="-mr-4"
                    />
                  )}
                </View>
              ))}
            </View>
          ))
        }
      </QueryView>
      {adjusting && (
        <Sheet open onClose={() => setAdjusting(null)} eyebrow="Void or comp" title={adjusting.line.name}>
          <AdjustForm {...adjusting} currency={currency} onDone={() => setAdjusting(null)} />
        </Sheet>
      )}
    </>
  );
}
