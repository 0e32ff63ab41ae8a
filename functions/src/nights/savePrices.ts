import { currentDate } from '@banquette/core/nights/night';
import { describePriceChanges, withOwnPrice } from '@banquette/core/nights/prices';
import { datesAhead, MAX_SPECIAL_NIGHTS } from '@banquette/core/nights/special';
import { audit } from '../audit/record';
import { readFloor, writeFloor } from '../floorplan/floor';
import type { Handler } from '../kernel/feature';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';

/** Bookings keep the prices that they agreed to, so none is touched. */
export const savePrices: Handler<'savePrices'> = ({ venueId, when, prices }, call) =>
  transact(call, async (work) => {
    const { venue, floor } = await readFloor(work, venueId);
    const today = currentDate(venue, work.now);
    const date = typeof when === 'string' ? when : undefined;
    if (date && date < today) refuse('date-past');
    if (Object.keys(prices).some((id) => !floor.some((table) => table.id === id))) refuse('not-found');

    const after = floor.map((table) => {
      const price = prices[table.id];
      return price === undefined ? table : withOwnPrice(table, when, price, today);
    });
    if (after.some(({ datePrices }) => datesAhead(datePrices, today).length > MAX_SPECIAL_NIGHTS)) {
      refuse('too-many-special-nights');
    }

    writeFloor(work, venue, floor, after);
    for (const what of describePriceChanges(floor, after, venue.currency, date)) {
      audit(work, venueId, { actorId: call.userId, topic: 'prices', what });
    }
    return {};
  });
