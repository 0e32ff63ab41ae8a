import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { FieldProps } from './Field';

/** What every field takes to bind itself to a react-hook-form form. */
export interface Bound<Values extends FieldValues, Output> extends Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface BoundInput<Values extends FieldValues, Output> extends Bound<Values, Output> {
  /** An empty field means null. */
  nullable?: boolean;
  placeholder?: string;
  onSubmitEditing?: () => void;
}
