import { weekdayOf } from '../shared/dates';
import { WEEKDAYS } from '../shared/format';
import { nightsIn, shiftBack, splitRange } from './range';
import type { Counts, NightTotals, Range, Share } from './schema';
import { addCounts, addShares, revenueOf } from './totals';

const TOP_ITEMS = 10;

export interface Figures extends Counts {
  revenueCents: number;
  /** Orders for each seated table. */
  averageSpendCents: number;
  /** The share of seated tables whose orders reached their minimum. */
  attainmentPercent: number;
  /** Of the parties that either came or did not. Those still expected are left out. */
  noShowPercent: number;
}

/** A range's figures beside those of the same stretch of the period before. */
export interface Comparison {
  range: Range;
  now: Figures;
  before: Figures;
}

export interface Report extends Comparison {
  series: Comparison[];
  zones: Share[];
  weekdays: Share[];
  topItems: Share[];
}

function ratio(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.round(part / whole);
}

export function figuresOf(nights: readonly Counts[]): Figures {
  const counts = addCounts(nights);
  return {
    ...counts,
    revenueCents: revenueOf(counts),
    averageSpendCents: ratio(counts.ordersCents, counts.seated),
    attainmentPercent: ratio(100 * counts.metMinimum, counts.seated),
    noShowPercent: ratio(100 * counts.noShows, counts.seated + counts.noShows),
  };
}

/** `totals` holds the nights of the range and of the period before it. A night without totals counts as zeros. */
export function reportOf(range: Range, totals: readonly NightTotals[]): Report {
  const within = ({ from, to }: Range): NightTotals[] =>
    totals.filter(({ date }) => from <= date && date <= to);
  const compare = (part: Range): Comparison => ({
    range: part,
    now: figuresOf(within(part)),
    before: figuresOf(within(shiftBack(part, nightsIn(range)))),
  });
  const nights = within(range);
  const weekdays = WEEKDAYS.map((name, day) => {
    const { bookings, revenueCents } = figuresOf(nights.filter(({ date }) => weekdayOf(date) === day));
    return { name, count: bookings, cents: revenueCents };
  });
  return {
    ...compare(range),
    series: splitRange(range).map(compare),
    zones: addShares(nights.flatMap((night) => night.zones)),
    weekdays: addShares(weekdays),
    topItems: addShares(nights.flatMap((night) => night.items)).slice(0, TOP_ITEMS),
  };
}
