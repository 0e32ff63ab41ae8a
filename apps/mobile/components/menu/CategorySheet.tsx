import { categoryInputSchema } from '@banquette/core/menu/calls';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FormText } from '@/components/ui/form/FormText';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Sheet } from '@/components/ui/Sheet';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCall } from '@/hooks/shared/useCall';

interface CategorySheetProps {
  /** The category to rename. Without it, one is added. */
  was?: string;
  onSaved: (name: string) => void;
  onClose: () => void;
}

export function CategorySheet({ was, onSaved, onClose }: CategorySheetProps): ReactElement {
  const { venue } = useOpsVenue();
  const { control, handleSubmit } = useZodForm(categoryInputSchema, { name: was ?? '' });
  const save = useCall('saveMenuCategory', {
    onSuccess: (_, { name }) => {
      onSaved(name);
      onClose();
    },
  });
  const submit = handleSubmit(({ name }) => save.mutate({ venueId: venue.id, name, was }));

  return (
    <Sheet open onClose={onClose} title={was ? 'Rename category' : 'New category'}>
      <FormText
        control={control}
        name="name"
        label="Category name"
        placeholder="Champagne"
        error={save.error?.message}
        onSubmitEditing={() => void submit()}
      />
      <Button label="Save category" loading={save.isPending} onPress={submit} />
    </Sheet>
  );
}
