import { useState, type ReactElement } from 'react';
import type { Option } from '../types';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { PickerSheet } from './PickerSheet';

interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  placeholder?: string;
  disabled?: boolean;
}

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...field
}: SelectProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;
  return (
    <PickerField
      {...field}
      text={text}
      placeholder={placeholder}
      icon="chevron-down"
      onPress={() => setOpen(true)}
    >
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </PickerField>
  );
}
