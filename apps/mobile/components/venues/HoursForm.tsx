import { WEEKDAYS } from '@banquette/core/shared/format';
import { settingsSchema } from '@banquette/core/venues/settings';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormTime } from '@/components/ui/form/FormTime';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { SettingsForm, type PartProps } from './SettingsForm';

const schema = settingsSchema.pick({ hours: true });
const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;
const USUAL_NIGHT = { open: '22:00', close: '04:00' };

export function HoursForm(part: PartProps): ReactElement {
  const form = useZodForm(schema, { hours: useOpsVenue().venue.hours });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'hours' });
  const indexOf = (weekday: number): number => fields.findIndex(({ day }) => day === weekday);
  const closedDays = FROM_MONDAY.filter((day) => indexOf(day) < 0);

  /** A night that is switched on starts from the hours last entered. */
  function openOn(days: number[]): void {
    const { open, close } = form.getValues('hours').at(-1) ?? USUAL_NIGHT;
    append(
      days.map((day) => ({ day, open, close })),
      { shouldFocus: false },
    );
  }

  return (
    <SettingsForm form={form} name="hours" {...part}>
      <Text tone="muted">
        A night belongs to the day it opens. Friday, 10 PM to 4 AM, ends on Saturday morning.
      </Text>
      <View className="gap-2">
        {FROM_MONDAY.map((day) => {
          const index = indexOf(day);
          const name = WEEKDAYS[day];
          return (
            <View key={day} className="flex-row flex-wrap items-start gap-x-2">
              <View className="min-h-14 flex-row items-center gap-3">
                <Switch
                  label={`Open on ${name}`}
                  value={index >= 0}
                  onChange={(on) => (on ? openOn([day]) : remove(index))}
                />
                <Text variant="label" className="min-w-10">
                  {name.slice(0, 3)}
                </Text>
              </View>
              {index < 0 ? (
                <Text tone="muted" className="self-center px-4">
                  Closed
                </Text>
              ) : (
                <View key={fields[index]?.id} className="shrink grow basis-56 flex-row gap-2">
                  <FormTime
                    control={control}
                    name={`hours.${index}.open`}
                    label={`${name} opens`}
                    hideLabel
                    className="flex-1"
                  />
                  <FormTime
                    control={control}
                    name={`hours.${index}.close`}
                    label={`${name} closes`}
                    hideLabel
                    className="flex-1"
                  />
                </View>
              )}
            </View>
          );
        })}
      </View>
      {closedDays.length > 1 && (
        <Button
          label="Open every night"
          variant="secondary"
          size="small"
          className="self-start"
          onPress={() => openOn(closedDays)}
        />
      )}
    </SettingsForm>
  );
}
