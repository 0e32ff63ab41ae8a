import { specialNightSchema, type SpecialNight } from '@banquette/core/nights/calls';
import { formatDate } from '@banquette/core/shared/format';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/confirm';
import { FormError } from '@/components/ui/form/FormError';
import { FormText } from '@/components/ui/form/FormText';
import { FormTime } from '@/components/ui/form/FormTime';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Sheet } from '@/components/ui/Sheet';
import type { GuardedChange } from '@/hooks/nights/useGuardedChange';

interface SpecialNightSheetProps {
  date: string;
  initial: SpecialNight;
  change: GuardedChange<SpecialNight | null>;
  onClose: () => void;
  /** A sheet to open over this one. */
  children: ReactNode;
}

export function SpecialNightSheet({
  date,
  initial,
  change,
  onClose,
  children,
}: SpecialNightSheetProps): ReactElement {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useZodForm(specialNightSchema, initial);

  async function close(): Promise<void> {
    if (isDirty && !(await confirmDiscard())) return;
    change.reset();
    onClose();
  }

  return (
    <Sheet open onClose={close} eyebrow={formatDate(date, 'long')} title="Special hours">
      <FormText control={control} name="name" label="Name" placeholder="New Year’s Eve" hint="Optional." />
      <View className="flex-row gap-3">
        <FormTime control={control} name="hours.open" label="Opens" className="flex-1" />
        <FormTime control={control} name="hours.close" label="Closes" className="flex-1" />
      </View>
      <FormError error={change.error} />
      <Button
        label="Save hours"
        loading={change.isPending}
        onPress={handleSubmit((night) => change.start(night))}
      />
      {children}
    </Sheet>
  );
}
