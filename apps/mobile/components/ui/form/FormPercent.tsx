import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { BoundInput } from './bound';
import { FormParsed, type Parsed } from './FormParsed';

function parsePercent(typed: string): Parsed<number> {
  const text = typed.normalize('NFKC').replace('%', '').replace(',', '.').trim();
  return /^(\d+\.?|\d*\.\d{1,3})$/.test(text)
    ? { value: Number(text) }
    : { problem: 'Enter a rate like 20 or 8.875.' };
}

export function FormPercent<Values extends FieldValues, Output>(
  field: BoundInput<Values, Output>,
): ReactElement {
  return <FormParsed {...field} inputMode="decimal" suffix="%" parse={parsePercent} format={String} />;
}
