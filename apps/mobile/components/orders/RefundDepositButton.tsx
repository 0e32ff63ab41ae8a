import type { Reservation } from '@banquette/core/booking/schema';
import { depositRefundSchema } from '@banquette/core/orders/calls';
import { formatMoneyExact } from '@banquette/core/shared/money';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { FormMoney } from '@/components/ui/form/FormMoney';
import { FormText } from '@/components/ui/form/FormText';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCall } from '@/hooks/shared/useCall';

function RefundForm({ reservation, onDone }: { reservation: Reservation; onDone: () => void }): ReactElement {
  const { id: reservationId, currency, depositHeldCents, status } = reservation;
  const { control, handleSubmit } = useZodForm(depositRefundSchema, {
    amountCents: depositHeldCents,
    reason: '',
  });
  const refund = useCall('refundDeposit', {
    onSuccess: (_, { amountCents }) => {
      toast.success(`${formatMoneyExact(amountCents, currency)} is on its way back`);
      onDone();
    },
  });
  const forfeited = status === 'no_show' || status === 'cancelled';

  return (
    <>
      <Text tone="muted">
        It goes back to whoever paid it, and cannot be undone.
        {!forfeited && ' The amount to collect at the table rises by as much.'}
      </Text>
      <FormMoney
        control={control}
        name="amountCents"
        label="Amount"
        currency={currency}
        hint={`Up to ${formatMoneyExact(depositHeldCents, currency)}`}
      />
      <FormText control={control} name="reason" label="Reason" hint="Kept in the audit log." />
      <FormError error={refund.error} />
      <Button
        label="Refund"
        loading={refund.isPending}
        onPress={handleSubmit((values) => refund.mutate({ reservationId, ...values }))}
      />
    </>
  );
}

/** Shown to managers, for as long as the venue holds some of the deposit. */
export function RefundDepositButton({ reservation }: { reservation: Reservation }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const { can } = useOpsVenue();
  if (!can('adjust') || reservation.depositHeldCents === 0) return null;

  return (
    <>
      <Button label="Refund deposit" variant="secondary" size="small" onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title="Refund deposit">
        <RefundForm reservation={reservation} onDone={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
