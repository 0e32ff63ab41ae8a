import { priceSchema, type Price, type Table } from '@banquette/core/floorplan/schema';
import { formatWhen, ownPrice, usualPrice, type When } from '@banquette/core/nights/prices';
import type { ReactElement } from 'react';
import { PriceFields } from '@/components/floorplan/PriceFields';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/confirm';
import { FormError } from '@/components/ui/form/FormError';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCall } from '@/hooks/shared/useCall';

/** One table, or a whole zone. */
export interface Pricing {
  title: string;
  tables: Table[];
}

export function PriceSheet({
  title,
  tables,
  when,
  onClose,
}: Pricing & { when: When; onClose: () => void }): ReactElement {
  const { id: venueId, currency } = useOpsVenue().venue;
  const [current = {}] = tables.map((table) => ownPrice(table, when) ?? usualPrice(table, when));
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useZodForm(priceSchema, current);
  const save = useCall('savePrices', {
    onSuccess: () => {
      toast.success(`Prices saved for ${formatWhen(when)}`);
      onClose();
    },
  });

  function setPrice(price: Price | null): void {
    save.mutate({ venueId, when, prices: Object.fromEntries(tables.map(({ id }) => [id, price])) });
  }

  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet open onClose={close} eyebrow={formatWhen(when)} title={title}>
      <PriceFields control={control} currency={currency} />
      <Text variant="caption">
        {tables.length > 1 && `This prices all ${tables.length} tables. `}
        Bookings already made keep the price that they agreed.
      </Text>
      <FormError error={save.error} />
      <Button label="Save prices" loading={save.isPending} onPress={handleSubmit(setPrice)} />
      {tables.some((table) => ownPrice(table, when)) && (
        <Button
          label="Back to usual prices"
          variant="secondary"
          disabled={save.isPending}
          onPress={() => setPrice(null)}
        />
      )}
    </Sheet>
  );
}
