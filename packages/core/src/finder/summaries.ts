import { slotState } from '../booking/availability';
import type { Slot } from '../booking/schema';
import { priceOn } from '../booking/terms';
import type { Price, Table } from '../floorplan/schema';
import { sumOf } from '../shared/money';

/** Tables that differ only in their name and place. */
export interface TableKind extends Price, Pick<Table, 'zone' | 'capacity' | 'weekdayPrices' | 'datePrices'> {
  tables: Pick<Table, 'id' | 'name'>[];
}

/** `venues/{id}/summaries/room`: a published venue's tables, in one read. */
export interface RoomSummary {
  kinds: TableKind[];
  floorplanVersion: number;
  /** How many entries the venue has in the table index. */
  indexed: number;
  countedAt: number;
}

/** `venues/{id}/summaries/{date}`: a night's slots, in one read. It can be a minute behind them. */
export interface NightSummary {
  taken: Slot[];
  countedAt: number;
}

/** The free tables of one kind, at their price for the night. */
export type FreeKind = Price & Pick<TableKind, 'zone' | 'capacity' | 'tables'>;

export interface TablesLeft {
  count: number;
  /** The lowest minimum spend among them. */
  fromCents: number | null;
}

export function kindsOf(tables: Table[]): TableKind[] {
  const kinds = new Map<string, TableKind>();
  for (const {
    id,
    name,
    active,
    zone,
    capacity,
    minSpendCents,
    depositCents,
    weekdayPrices,
    datePrices,
  } of tables) {
    if (!active) continue;
    const terms = { zone, capacity, minSpendCents, depositCents, weekdayPrices, datePrices };
    const key = JSON.stringify(terms);
    kinds.set(key, { ...terms, tables: [...(kinds.get(key)?.tables ?? []), { id, name }] });
  }
  return [...kinds.values()];
}

/** Cheapest first, and among equals the smallest. */
export function freeKinds(kinds: TableKind[], slots: Slot[], date: string, now: number): FreeKind[] {
  const taken = new Set(
    slots.filter((slot) => slotState(slot, now) !== 'available').map((slot) => slot.tableId),
  );
  return kinds
    .map((kind) => ({
      zone: kind.zone,
      capacity: kind.capacity,
      ...priceOn(kind, date),
      tables: kind.tables.filter(({ id }) => !taken.has(id)),
    }))
    .filter(({ tables }) => tables.length > 0)
    .sort((a, b) => a.minSpendCents - b.minSpendCents || a.capacity - b.capacity);
}

export function tablesLeft(free: FreeKind[]): TablesLeft {
  return { count: sumOf(free, ({ tables }) => tables.length), fromCents: free[0]?.minSpendCents ?? null };
}
