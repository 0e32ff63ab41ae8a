import type { menuItemInputSchema } from '@banquette/core/menu/calls';
import type { MenuItem } from '@banquette/core/menu/schema';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { FormError } from '@/components/ui/form/FormError';
import { FormMoney } from '@/components/ui/form/FormMoney';
import { FormSwitch } from '@/components/ui/form/FormSwitch';
import { FormText } from '@/components/ui/form/FormText';
import { toast } from '@/components/ui/toast';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCall } from '@/hooks/shared/useCall';

export type MenuItemValues = z.infer<typeof menuItemInputSchema>;

interface MenuItemFormProps {
  form: UseFormReturn<MenuItemValues, unknown, MenuItemValues>;
  /** Left out for a new one. */
  item?: MenuItem;
  onDone: (category: string) => void;
}

export function MenuItemForm({
  form: { control, handleSubmit },
  item,
  onDone,
}: MenuItemFormProps): ReactElement {
  const { id: venueId, currency } = useOpsVenue().venue;
  const save = useCall('saveMenuItem', {
    onSuccess: (_, { name, category }) => {
      toast.success(`${name} saved`);
      onDone(category);
    },
  });
  const remove = useCall('deleteMenuItem');

  async function askToDelete({ id, name, category }: MenuItem): Promise<void> {
    const message = 'Orders that have it keep its name and price.';
    if (await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', danger: true })) {
      remove.mutate({ venueId, id }, { onSuccess: () => onDone(category) });
    }
  }

  return (
    <>
      <FormText control={control} name="name" label="Name" autoCapitalize="words" />
      <FormMoney control={control} name="priceCents" label="Price" currency={currency} />
      <FormText control={control} name="category" label="Category" hint="A new name adds a category." />
      <FormSwitch control={control} name="available" label="Available" hint="Turn off when you run out." />
      <FormError error={save.error ?? remove.error} />
      <Button
        label="Save item"
        loading={save.isPending}
        onPress={handleSubmit((values) => save.mutate({ ...values, venueId, id: item?.id }))}
      />
      {item && (
        <Button
          label="Delete item"
          variant="danger"
          size="small"
          loading={remove.isPending}
          onPress={() => void askToDelete(item)}
        />
      )}
    </>
  );
}
