import { nightsIn, periodBefore } from '@banquette/core/analytics/range';
import { reportOf } from '@banquette/core/analytics/report';
import { catchUpNights } from '../kernel/effects';
import type { Handler } from '../kernel/feature';
import { nightTotals } from './nightTotals';

export const getAnalytics: Handler<'getAnalytics'> = async ({ venueId, ...range }, call) => {
  await catchUpNights(call, venueId);
  const { docs } = await nightTotals(venueId)
    .where('date', '>=', periodBefore(range).from)
    .where('date', '<=', range.to)
    .limit(2 * nightsIn(range))
    .get();
  const totals = docs.map((doc) => doc.data());
  return reportOf(range, totals);
};
