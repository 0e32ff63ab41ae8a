import { formatDate } from '@banquette/core/shared/format';
import { useState, type ReactElement } from 'react';
import { DateSheet, type DateChoice } from './DateSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export function DateField({ value, onChange, min, max, ...field }: FieldProps & DateChoice): ReactElement {
  const [open, setOpen] = useState(false);
  const text = value ? formatDate(value, 'withYear') : undefined;
  return (
    <PickerField
      {...field}
      text={text}
      placeholder="Choose a date"
      icon="calendar-outline"
      onPress={() => setOpen(true)}
    >
      <DateSheet
        open={open}
        onClose={() => setOpen(false)}
        title={field.label}
        value={value}
        onChange={onChange}
        min={min}
        max={max}
      />
    </PickerField>
  );
}
