import type { Settings } from '@banquette/core/venues/settings';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { DisplacedBookings } from '@/components/nights/DisplacedBookings';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { toast } from '@/components/ui/toast';
import { useGuardedChange } from '@/hooks/nights/useGuardedChange';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCaller } from '@/hooks/shared/useCall';

/** What the screen or sheet around a part of the settings wants to hear. */
export interface PartProps {
  onDirtyChange: (dirty: boolean) => void;
  onSaved?: () => void;
}

interface SettingsFormProps<Values extends FieldValues, Output> extends PartProps {
  form: UseFormReturn<Values, unknown, Output>;
  /** As in "Save hours". */
  name: string;
  children: ReactNode;
}

/** Saves one part of the settings, and leaves the others as they are. */
export function SettingsForm<Values extends FieldValues, Output extends Partial<Settings>>({
  form,
  name,
  children,
  onDirtyChange,
  onSaved,
}: SettingsFormProps<Values, Output>): ReactElement {
  const { venue } = useOpsVenue();
  const call = useCaller();
  const { isDirty } = useFormState({ control: form.control });
  const save = useGuardedChange<{ changes: Output; typed: Values }>(
    ({ changes }, refund) => call('updateVenue', { ...changes, venueId: venue.id, refund }),
    ({ typed }) => {
      // What was typed while the save was on its way stays in the form.
      form.reset(typed, { keepValues: true });
      toast.success(`Saved the ${name}`);
      onSaved?.();
    },
  );

  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  const submit = form.handleSubmit((changes) =>
    save.start({ changes, typed: structuredClone(form.getValues()) }),
  );

  return (
    <View className="gap-5">
      {children}
      <FormError error={save.error} />
      <Button label={`Save ${name}`} loading={save.isPending} onPress={submit} />
      {save.blocked && <DisplacedBookings blocked={save.blocked} />}
    </View>
  );
}
