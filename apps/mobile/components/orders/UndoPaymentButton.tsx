import type { Reservation } from '@banquette/core/booking/schema';
import { describeSettlement } from '@banquette/core/orders/tab';
import { formatMoneyExact } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { askReason } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCall } from '@/hooks/shared/useCall';

/** Lets a manager take back the last payment, when it was recorded by mistake. */
export function UndoPaymentButton({ reservation }: { reservation: Reservation }): ReactElement | null {
  const { can } = useOpsVenue();
  const undo = useCall('undoSettlement', { onError: (error) => toast.error(error.message) });
  const last = reservation.settlements.at(-1);
  if (!last || !can('adjust')) return null;

  const ask = async (): Promise<void> => {
    const amount = formatMoneyExact(Math.abs(last.amountCents), reservation.currency);
    const reason = await askReason({
      title: 'Undo this payment?',
      message: `${describeSettlement(last)}, ${amount}. This removes the record and moves no money.`,
      confirmLabel: 'Undo payment',
      danger: true,
    });
    if (reason) undo.mutate({ reservationId: reservation.id, settlementId: last.id, reason });
  };

  return (
    <Button
      label="Undo last payment"
      variant="secondary"
      size="small"
      loading={undo.isPending}
      onPress={() => void ask()}
    />
  );
}
