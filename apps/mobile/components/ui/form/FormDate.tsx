import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from './bound';
import { DateField } from './DateField';
import type { DateRange } from './dates';

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...date
}: Bound<Values, Output> & DateRange): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField {...date} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
