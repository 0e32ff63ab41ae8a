import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../types';
import type { Bound } from './bound';
import { Select } from './Select';

interface Choices {
  options: readonly Option<string | number>[];
  placeholder?: string;
  disabled?: boolean;
}

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...select
}: Bound<Values, Output> & Choices): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select {...select} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
