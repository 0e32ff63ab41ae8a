import { memoize } from './memoize';

/** The most that any one price or amount can be, in minor units. */
export const MAX_CENTS = 100_000_000_000;

export type ParsedMoney = { ok: true; cents: number } | { ok: false; message: string };

// From ISO 4217, not from Intl: engines disagree, and a stored amount must mean the same everywhere.
const WITHOUT_MINOR_UNIT = new Set(['CLP', 'ISK', 'JPY', 'KRW', 'PYG', 'RWF', 'UGX', 'VND', 'XAF', 'XOF']);

function decimalsOf(currency: string): number {
  return WITHOUT_MINOR_UNIT.has(currency) ? 0 : 2;
}

/** How many minor units make one of the currency: 100 for dollars, 1 for yen. */
export function centsPerUnit(currency: string): number {
  return 10 ** decimalsOf(currency);
}

function currencyFormat(currency: string, decimals: number): Intl.NumberFormat {
  return new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}

const wholeFormat = memoize((currency) => currencyFormat(currency, 0));
const exactFormat = memoize((currency) => currencyFormat(currency, decimalsOf(currency)));

/** "$1,200.00", for bills and receipts. */
export function formatMoneyExact(cents: number, currency: string): string {
  return exactFormat(currency).format(cents / centsPerUnit(currency));
}

/** "$1,200" when the amount is whole, else "$1,200.50". */
export function formatMoney(cents: number, currency: string): string {
  const units = cents / centsPerUnit(currency);
  return (Number.isInteger(units) ? wholeFormat : exactFormat)(currency).format(units);
}

/** "1200.00": no symbol and no grouping, for spreadsheets. */
export function moneyDecimal(cents: number, currency: string): string {
  return (cents / centsPerUnit(currency)).toFixed(decimalsOf(currency));
}

/** "1200" or "1200.50", to fill an input. `parseMoney` reads it back. */
export function moneyInputText(cents: number, currency: string): string {
  return moneyDecimal(cents, currency).replace(/\.00$/, '');
}

const CURRENCY_SIGN = /[A-Z]{0,2}[$£¥\u0e3f\u20a0-\u20bf]|円/g;
const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;
// Groups are of three, or of two before the last as in India. The decimal mark is not the group mark.
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d{0,2}))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}\.\d{3}$/;

function refuse(message: string): ParsedMoney {
  return { ok: false, message };
}

/** Reads an amount as people type it: "1,250.50", "1.250,50", "$1 250.50" or "19,99". */
export function parseMoney(typed: string, currency: string): ParsedMoney {
  const decimals = decimalsOf(currency);
  const text = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, '')
    .replace(CURRENCY_SIGN, ' ')
    .replace(/\p{Cf}/gu, '')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

  if (text === '') return refuse('Enter an amount.');
  if (/^[-−–]/.test(text)) return refuse('An amount cannot be negative.');
  if (decimals > 0 && THOUSANDS_OR_DECIMALS.test(text)) {
    return refuse(`${text} can be read two ways. Type ${text.replace('.', '')} or ${text.slice(0, -1)}.`);
  }

  const plain = PLAIN_AMOUNT.exec(text);
  const grouped = GROUPED_AMOUNT.exec(text);
  const whole = plain?.[1] ?? grouped?.[1];
  const fraction = plain?.[2] ?? grouped?.[3] ?? '';
  if (whole === undefined || !/\d/.test(text)) {
    return refuse(`Enter an amount like ${decimals > 0 ? '1250 or 1250.50' : '15000'}.`);
  }
  if (decimals === 0 && Number(fraction) > 0) return refuse(`${currency} amounts have no decimals.`);

  const cents = Number(whole.replace(/\D/g, '')) * centsPerUnit(currency) + Number(fraction.padEnd(2, '0'));
  if (cents > MAX_CENTS) return refuse(`The most is ${formatMoney(MAX_CENTS, currency)}.`);
  return { ok: true, cents };
}

const RATE_SCALE = 10_000;

/** A percentage (to four decimals) of an amount, rounded half up. Whole numbers keep it exact. */
export function applyRate(cents: number, percent: number): number {
  const whole = BigInt(100 * RATE_SCALE);
  return Number((BigInt(cents) * BigInt(Math.round(percent * RATE_SCALE)) + whole / BigInt(2)) / whole);
}

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

/** Shares that add up to the amount. The first ones carry the odd cents. */
export function splitEvenly(cents: number, parts: number): number[] {
  const share = Math.floor(cents / parts);
  return Array.from({ length: parts }, (_, index) => share + (index < cents % parts ? 1 : 0));
}

/**
 * Shares in proportion to whole-number weights, adding up to the amount. Odd cents go to the largest
 * remainders, then to the first. With no weight at all, every share is zero.
 */
export function splitInProportion(cents: number, weights: readonly number[]): number[] {
  const total = BigInt(sumOf(weights, (weight) => weight));
  if (!total) return weights.map(() => 0);

  const shares = weights.map((weight, index) => {
    const scaled = BigInt(cents) * BigInt(weight);
    return { index, cents: Number(scaled / total), remainder: Number(scaled % total) };
  });
  const oddCents = cents - sumOf(shares, (share) => share.cents);
  const byRemainder = [...shares].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const share of byRemainder.slice(0, oddCents)) share.cents += 1;
  return shares.map((share) => share.cents);
}
