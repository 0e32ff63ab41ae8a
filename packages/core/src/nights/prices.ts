import { priceOn } from '../booking/terms';
import type { Price, Table } from '../floorplan/schema';
import { formatDate, WEEKDAYS } from '../shared/format';
import { formatMoney } from '../shared/money';
import { withDate } from './special';

/** A date, or a weekday with 0 for Sunday. */
export type When = string | number;

/** "Saturdays", "Thu 31 Dec" */
export function formatWhen(when: When): string {
  return typeof when === 'number' ? `${WEEKDAYS[when]}s` : formatDate(when);
}

export function formatPrice({ minSpendCents, depositCents }: Price, currency: string): string {
  return `${formatMoney(minSpendCents, currency)} minimum, ${formatMoney(depositCents, currency)} deposit`;
}

export function isSamePrice(a: Price | undefined, b: Price | undefined): boolean {
  return a?.minSpendCents === b?.minSpendCents && a?.depositCents === b?.depositCents;
}

/** The price that has been set for just this date or weekday. */
export function ownPrice(table: Table, when: When): Price | undefined {
  return typeof when === 'number' ? table.weekdayPrices[when] : table.datePrices[when];
}

/** The price that applies without one of its own. */
export function usualPrice(table: Table, when: When): Price {
  if (typeof when === 'number')
    return { minSpendCents: table.minSpendCents, depositCents: table.depositCents };
  return priceOn({ ...table, datePrices: {} }, when);
}

export function withOwnPrice(table: Table, when: When, price: Price | undefined, today: string): Table {
  if (typeof when === 'string')
    return { ...table, datePrices: withDate(table.datePrices, when, price, today) };
  const { [when]: _replaced, ...others } = table.weekdayPrices;
  return { ...table, weekdayPrices: price ? { ...others, [when]: price } : others };
}
