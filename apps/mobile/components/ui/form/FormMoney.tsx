import { moneyInputText, parseMoney } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { BoundInput } from './bound';
import { FormParsed, type Parsed } from './FormParsed';

/** Holds an amount in the currency's minor unit. */
export function FormMoney<Values extends FieldValues, Output>({
  currency,
  ...field
}: BoundInput<Values, Output> & { currency: string }): ReactElement {
  function parse(text: string): Parsed<number> {
    const money = parseMoney(text, currency);
    return money.ok ? { value: money.cents } : { problem: money.message };
  }

  return (
    <FormParsed
      {...field}
      inputMode="decimal"
      suffix={currency}
      parse={parse}
      format={(cents) => moneyInputText(cents, currency)}
    />
  );
}
