import type { Reservation } from '../booking/schema';
import { fold } from '../shared/text';
import { overlaps, type Box } from './geometry';
import type { Table, TableInput } from './schema';

export function overlapping<Item extends Box>(items: Item[]): Item[] {
  return items.filter((item, index) => items.some((other, at) => at !== index && overlaps(item, other)));
}

/** Staff say names aloud, so "vip 1" and "VIP 1" are the same name. */
export function repeatedNames<Named extends { name: string }>(tables: Named[]): Named[] {
  const names = tables.map((table) => fold(table.name));
  return tables.filter((_, index) => names.some((name, at) => at !== index && name === names[index]));
}

/** The table that a save stores. `source` is the table that it replaces, or the one that it copies. */
export function tableFrom(
  { copyOf: _copyOf, ...input }: TableInput,
  ids: Pick<Table, 'id' | 'venueId'>,
  source: Table | undefined,
): Table {
  return {
    ...input,
    ...ids,
    shape: input.shape ?? source?.shape ?? 'rect',
    active: input.active ?? source?.active ?? true,
    weekdayPrices: input.weekdayPrices ?? source?.weekdayPrices ?? {},
    datePrices: source?.datePrices ?? {},
  };
}

/** Whether a party loses its table when that becomes `table`, or is removed. */
export function isUnseated(
  { partySize }: Pick<Reservation, 'partySize'>,
  table: Pick<Table, 'active' | 'capacity'> | undefined,
): boolean {
  return !table?.active || table.capacity < partySize;
}

/** What a venue says about its tables in lists, which cannot read them all. */
export function summaryOf(tables: Table[]): { tableCount: number; lowestMinimumCents: number | null } {
  const active = tables.filter((table) => table.active);
  const prices = active.flatMap((table) => [table, ...Object.values(table.weekdayPrices)]);
  return {
    tableCount: active.length,
    lowestMinimumCents: prices.length > 0 ? Math.min(...prices.map((price) => price.minSpendCents)) : null,
  };
}

function sortKey(text: string): string {
  return fold(text).replace(/\d+/g, (digits) => digits.padStart(20, '0'));
}

/** By zone, then by name with "T2" before "T10". */
export function inReadingOrder<Named extends Pick<Table, 'zone' | 'name'>>(tables: Named[]): Named[] {
  return tables
    .map((table) => ({ table, key: `${sortKey(table.zone)}\n${sortKey(table.name)}` }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ table }) => table);
}

/** "Table D1", but not "Table Table 4" or "Table Booth 2". */
export function tableTitle(name: string): string {
  return /\b(table|booth|cabana|suite)\b/i.test(name) ? name : `Table ${name}`;
}

export function byZone<Named extends Pick<Table, 'zone' | 'name'>>(tables: Named[]): [string, Named[]][] {
  const zones = new Map<string, Named[]>();
  for (const table of inReadingOrder(tables))
    zones.set(table.zone, [...(zones.get(table.zone) ?? []), table]);
  return [...zones];
}
