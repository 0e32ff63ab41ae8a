import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { BoundInput } from './bound';
import { FormParsed, type Parsed } from './FormParsed';

const WHOLE_NUMBER = /^(\d+|\d{1,3}([, ]\d{3})+)$/;

function parseWhole(typed: string): Parsed<number> {
  const text = typed.normalize('NFKC').trim();
  return WHOLE_NUMBER.test(text)
    ? { value: Number(text.replace(/\D/g, '')) }
    : { problem: 'Enter a whole number.' };
}

export function FormNumber<Values extends FieldValues, Output>(
  field: BoundInput<Values, Output> & { suffix?: string },
): ReactElement {
  return <FormParsed {...field} inputMode="numeric" parse={parseWhole} format={String} />;
}
