import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { cx } from '../cx';
import { SwitchRow } from '../SwitchRow';
import type { Bound } from './bound';

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
}: Bound<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      label={label}
      hint={hint}
      value={!!field.value}
      onChange={field.onChange}
      className={cx('rounded-input border border-hairline bg-glass', className)}
    />
  );
}
