import type { Reservation } from '@banquette/core/booking/schema';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { tablePaymentSchema } from '@banquette/core/orders/calls';
import { tabOf } from '@banquette/core/orders/tab';
import { formatMoneyExact } from '@banquette/core/shared/money';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FormChips } from '@/components/ui/form/FormChips';
import { FormError } from '@/components/ui/form/FormError';
import { FormMoney } from '@/components/ui/form/FormMoney';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useCall } from '@/hooks/shared/useCall';

const METHODS = [
  { value: 'terminal', label: 'Card terminal' },
  { value: 'cash', label: 'Cash' },
];

interface PaymentFormProps {
  reservation: Reservation;
  outstandingCents: number;
  onDone: () => void;
}

function PaymentForm({ reservation, outstandingCents, onDone }: PaymentFormProps): ReactElement {
  const { control, handleSubmit } = useZodForm(tablePaymentSchema, {
    method: 'terminal',
    amountCents: Math.abs(outstandingCents),
    outstandingCents,
  });
  const settle = useCall('settleTab', {
    onSuccess: () => {
      toast.success('Payment recorded');
      onDone();
    },
  });

  return (
    <>
      <Text tone="muted">Record the money once it has changed hands. The app moves none of it.</Text>
      <FormChips control={control} name="method" label="Method" options={METHODS} />
      <FormMoney
        control={control}
        name="amountCents"
        label="Amount"
        currency={reservation.currency}
        hint="Enter less when the party pays in parts."
      />
      <FormError error={settle.error} />
      <Button
        label="Record payment"
        loading={settle.isPending}
        onPress={handleSubmit((payment) => settle.mutate({ reservationId: reservation.id, ...payment }))}
      />
    </>
  );
}

export function SettleButton({ reservation }: { reservation: Reservation }): ReactElement {
  const [open, setOpen] = useState(false);
  const { outstandingCents } = tabOf(reservation);
  const amount = formatMoneyExact(Math.abs(outstandingCents), reservation.currency);
  const title = `${outstandingCents < 0 ? 'Give back' : 'Settle'} ${amount}`;

  return (
    <>
      <Button label={title} variant="secondary" icon="card-outline" onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        eyebrow={tableTitle(reservation.tableName)}
        title={title}
      >
        {/* The form starts again when another tablet changes what is owed. */}
        <PaymentForm
          key={outstandingCents}
          reservation={reservation}
          outstandingCents={outstandingCents}
          onDone={() => setOpen(false)}
        />
      </Sheet>
    </>
  );
}
