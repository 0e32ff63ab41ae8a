import { settingsSchema } from '@banquette/core/venues/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormNumber } from '@/components/ui/form/FormNumber';
import { FormPercent } from '@/components/ui/form/FormPercent';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Text } from '@/components/ui/Text';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { SettingsForm, type PartProps } from './SettingsForm';

const schema = settingsSchema.pick({
  bookingWindowDays: true,
  cancelHours: true,
  servicePercent: true,
  taxPercent: true,
});

export function TermsForm(part: PartProps): ReactElement {
  const form = useZodForm(schema, useOpsVenue().venue);
  const { control } = form;
  return (
    <SettingsForm form={form} name="booking terms" {...part}>
      <Text tone="muted">
        Changes apply to new bookings. Those already made keep the terms they agreed to.
      </Text>
      <FormNumber
        control={control}
        name="bookingWindowDays"
        label="Booking window"
        suffix="days"
        hint="How far ahead guests can book. 0 is tonight only."
      />
      <FormNumber
        control={control}
        name="cancelHours"
        label="Cancellation notice"
        suffix="hours"
        hint="Guests who cancel at least this long before they arrive get their deposit back."
      />
      <View className="gap-1.5">
        <View className="flex-row gap-4">
          <FormPercent control={control} name="servicePercent" label="Service" className="flex-1" />
          <FormPercent control={control} name="taxPercent" label="Tax" className="flex-1" />
        </View>
        <Text variant="caption" className="px-1">
          Each is taken on the orders or the minimum spend, whichever is more.
        </Text>
      </View>
    </SettingsForm>
  );
}
