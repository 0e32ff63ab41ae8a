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

export function withOwnPrice(table: Table, when: When, price: Price | null, today: string): Table {
  if (typeof when === 'string')
    return { ...table, datePrices: withDate(table.datePrices, when, price, today) };
  const { [when]: _replaced, ...others } = table.weekdayPrices;
  return { ...table, weekdayPrices: price ? { ...others, [when]: price } : others };
}

const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** Lines for the audit log, on base and weekday prices or on those of `date`. Like changes share a line. */
export function describePriceChanges(
  before: Table[],
  after: Table[],
  currency: string,
  date?: string,
): string[] {
  const stored = new Map(before.map((table) => [table.id, table]));
  const lines = new Map<string, { verb: string; names: string[]; change: string }>();
  const note = (verb: string, { name }: Table, change: string): void => {
    const key = `${verb} ${change}`;
    lines.set(key, { verb, change, names: [...(lines.get(key)?.names ?? []), name] });
  };
  const show = (price: Price | undefined): string =>
    price ? formatPrice(price, currency) : 'the usual price';

  for (const table of after) {
    const old = stored.get(table.id);
    stored.delete(table.id);
    if (!old) note('Added', table, `at ${show(table)}`);
    else if (!isSamePrice(old, table)) note('Repriced', table, `from ${show(old)} to ${show(table)}`);

    for (const when of date ? [date] : WEEK) {
      const [was, is] = [old && ownPrice(old, when), ownPrice(table, when)];
      if (!isSamePrice(was, is))
        note('Repriced', table, `on ${formatWhen(when)} from ${show(was)} to ${show(is)}`);
    }
  }
  for (const table of stored.values()) note('Removed', table, 'from the floorplan');
  return [...lines.values()].map(({ verb, names, change }) => `${verb} ${names.join(', ')} ${change}`);
}
