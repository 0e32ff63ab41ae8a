import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import type { Option } from '../types';
import type { Bound } from './bound';
import { Field } from './Field';

type Value = string | number;

interface Choices {
  options: readonly Option<Value>[];
  /** The form then holds an array. */
  multiple?: boolean;
}

export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  options,
  multiple,
  ...frame
}: Bound<Values, Output> & Choices): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const picked: Value[] = multiple ? (field.value ?? []) : [field.value];

  function toggled(value: Value): Value[] {
    return picked.includes(value) ? picked.filter((other) => other !== value) : [...picked, value];
  }

  return (
    <Field {...frame} error={fieldState.error?.message}>
      <ChipRow wrap>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={picked.includes(value)}
            onPress={() => field.onChange(multiple ? toggled(value) : value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
