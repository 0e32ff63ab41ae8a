import { expect, it } from 'vitest';
import { aMember, outcomesOf } from '../support';
import { aSeatedParty, readOrders, readTab } from '../support/tabs';

it('loses nothing and doubles nothing when two tablets order for one table, each order twice', async () => {
  const { venue, mixers, reservationId } = await aSeatedParty();
  const tablets = [await aMember(venue, 'staff'), await aMember(venue, 'staff')];
  const items = [{ menuItemId: mixers.id, qty: 1 }];
  const sends = [...'aabbccdd'].flatMap((requestId) =>
    tablets.map((tablet) => tablet.call('placeOrder', { reservationId, items, requestId })),
  );

  expect(await outcomesOf(sends)).toEqual({ ok: 16 });
  expect(await readOrders(reservationId)).toHaveLength(8);
  expect(await readTab(reservationId)).toMatchObject({ ordersCents: 8 * 2_500 });
});

it('records one payment when two tablets settle one tab', async () => {
  const { venue, reservationId } = await aSeatedParty();
  const payment = { reservationId, method: 'cash', amountCents: 40_000, outstandingCents: 40_000 } as const;
  const tablets = [venue.admin, await aMember(venue, 'staff')];
  expect(await outcomesOf(tablets.map((tablet) => tablet.call('settleTab', payment)))).toEqual({
    ok: 1,
    'tab-changed': 1,
  });
});
