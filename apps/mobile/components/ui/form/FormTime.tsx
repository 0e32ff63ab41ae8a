import { formatClock } from '@banquette/core/shared/format';
import { parseTime } from '@banquette/core/shared/times';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { BoundInput } from './bound';
import { FormParsed, type Parsed } from './FormParsed';

function parse(text: string): Parsed<string> {
  const time = parseTime(text);
  return time ? { value: time } : { problem: 'Enter a time like 10 PM or 22:00.' };
}

/** Holds a time of day as "HH:mm". */
export function FormTime<Values extends FieldValues, Output>(
  field: BoundInput<Values, Output>,
): ReactElement {
  return <FormParsed {...field} selectTextOnFocus parse={parse} format={(time) => formatClock(time)} />;
}
