import { slotState, type TableState } from '../booking/availability';
import type { Slot } from '../booking/schema';
import { priceOn } from '../booking/terms';
import { distanceBetween } from './geometry';
import type { Price, Table } from './schema';

/** A table as one party sees it on one night. */
export interface Offer extends Price {
  table: Table;
  state: TableState | 'too-small';
}

export function offersOn(
  tables: Table[],
  slots: Slot[],
  { date, partySize }: { date: string; partySize: number },
  now: number,
): Offer[] {
  const slotByTable = new Map(slots.map((slot) => [slot.tableId, slot]));
  return tables
    .filter((table) => table.active)
    .map((table) => {
      const state = slotState(slotByTable.get(table.id), now);
      const tooSmall = state === 'available' && table.capacity < partySize;
      return { table, ...priceOn(table, date), state: tooSmall ? 'too-small' : state };
    });
}

export function isFree(offer: Offer): boolean {
  return offer.state === 'available';
}

/** From 0 for equal amounts to 1. */
function gap(a: number, b: number): number {
  return a === b ? 0 : Math.abs(a - b) / Math.max(a, b);
}

function freeByCost(offers: Offer[], costOf: (offer: Offer) => number): Offer[] {
  return offers.filter(isFree).sort((a, b) => costOf(a) - costOf(b) || a.minSpendCents - b.minSpendCents);
}

/** Being in another zone weighs as much as a minimum that is this far off. */
const OTHER_ZONE = 0.3;
const PER_CELL_AWAY = 0.001;

/** The free tables most like one that was lost: by minimum, zone and size, then by nearness. */
export function similarOffers(lost: Offer, offers: Offer[]): Offer[] {
  return freeByCost(
    offers.filter(({ table }) => table.id !== lost.table.id),
    ({ table, minSpendCents }) =>
      gap(minSpendCents, lost.minSpendCents) +
      (table.zone === lost.table.zone ? 0 : OTHER_ZONE) +
      gap(table.capacity, lost.table.capacity) / 2 +
      distanceBetween(table, lost.table) * PER_CELL_AWAY,
  ).slice(0, 3);
}

export interface Taste {
  zone: string | null;
  minimumEachCents: number | null;
}

/** The free table with the fewest spare seats that is nearest to the guest's usual zone and spend. */
export function bestFit(offers: Offer[], partySize: number, taste: Taste): Offer | undefined {
  return freeByCost(
    offers,
    ({ table, minSpendCents }) =>
      gap(table.capacity, partySize) / 2 +
      (taste.zone === null || table.zone === taste.zone ? 0 : OTHER_ZONE) +
      (taste.minimumEachCents === null ? 0 : gap(minSpendCents / partySize, taste.minimumEachCents)),
  )[0];
}
