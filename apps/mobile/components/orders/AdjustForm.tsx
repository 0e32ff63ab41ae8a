import { adjustmentSchema } from '@banquette/core/orders/calls';
import type { OrderLine } from '@banquette/core/orders/lines';
import type { Order } from '@banquette/core/orders/schema';
import { formatMoneyExact } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { FormText } from '@/components/ui/form/FormText';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Segments } from '@/components/ui/Segments';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useCall } from '@/hooks/shared/useCall';

const KINDS = {
  void: { value: 'void', label: 'Void', meaning: 'For a mistake. It leaves the tab.' },
  comp: { value: 'comp', label: 'Comp', meaning: 'The party sees it as on the house.' },
} as const;

interface AdjustFormProps {
  order: Order;
  line: OrderLine;
  currency: string;
  onDone: () => void;
}

export function AdjustForm({ order, line, currency, onDone }: AdjustFormProps): ReactElement {
  const { control, handleSubmit, setValue } = useZodForm(adjustmentSchema, {
    kind: 'void',
    qty: 1,
    reason: '',
  });
  const [kind, qty] = useWatch({ control, name: ['kind', 'qty'] });
  const adjust = useCall('adjustOrder', { onSuccess: onDone });
  const target = { reservationId: order.reservationId, orderId: order.id, menuItemId: line.menuItemId };

  return (
    <>
      <Segments
        label="Void or comp"
        options={Object.values(KINDS)}
        value={kind}
        onChange={(next) => setValue('kind', next)}
      />
      <Text tone="muted">{KINDS[kind].meaning} It no longer counts toward the minimum.</Text>
      {line.chargedQty > 1 && (
        <Stepper
          label="items"
          value={qty}
          max={line.chargedQty}
          onChange={(next) => setValue('qty', next)}
          format={(count) => `${count} of ${line.chargedQty}`}
        />
      )}
      <FormText control={control} name="reason" label="Reason" hint="Kept in the audit log." />
      <FormError error={adjust.error} />
      <Button
        label={`${KINDS[kind].label} ${formatMoneyExact(qty * line.priceCents, currency)}`}
        loading={adjust.isPending}
        onPress={handleSubmit((adjustment) => adjust.mutate({ ...target, ...adjustment }))}
      />
    </>
  );
}
