import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { BoundInput } from './bound';
import { TextField, type TextFieldProps } from './TextField';

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  nullable,
  ...input
}: BoundInput<Values, Output> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => onChange(nullable && text === '' ? null : text)}
      onBlur={onBlur}
      {...input}
      error={fieldState.error?.message ?? input.error}
    />
  );
}
