import type { Reservation } from '@banquette/core/booking/schema';
import { describe, expect, it } from 'vitest';
import { ordersOf } from '@/lib/api/orders';
import { readAll } from '@/lib/api/refs';
import {
  aBooking,
  adminDb,
  aMember,
  aPerson,
  aVenue,
  readDoc,
  readDocs,
  refusalDetailsOf,
  refusalOf,
  setClock,
  sweep,
} from '../support';
import { aMenuItem, aSeatedParty, readOrders, readTab } from '../support/tabs';

/** A table that has ordered 350.00: one vodka and two mixers. */
async function aTab(options: Parameters<typeof aSeatedParty>[0] = {}) {
  const party = await aSeatedParty(options);
  const { reservationId, vodka, mixers } = party;
  const { admin } = party.venue;
  const request = {
    reservationId,
    requestId: 'first-round',
    items: [
      { menuItemId: vodka.id, qty: 1 },
      { menuItemId: mixers.id, qty: 2 },
    ],
  };
  const figures = await admin.call('placeOrder', request);
  const [order] = await readOrders(reservationId);
  const mixersLine = { reservationId, orderId: order!.id, menuItemId: mixers.id };
  const orderOne = (item: { id: string }) =>
    admin.call('placeOrder', { reservationId, items: [{ menuItemId: item.id, qty: 1 }] });
  return { ...party, admin, request, figures, mixersLine, orderOne };
}

const moneyLog = (venue: { id: string }) =>
  readDocs(adminDb.collection(`venues/${venue.id}/audit`).where('topic', '==', 'money'));

describe('an order', () => {
  it('gives the balance due and the amount to collect, and counts once when it is sent twice', async () => {
    const { admin, figures, request, orderOne, vodka, reservationId } = await aTab();
    expect(figures).toEqual({ ordersCents: 35_000, balanceCents: 15_000, toCollectCents: 40_000 });
    await orderOne(vodka);
    expect(await admin.call('placeOrder', request)).toEqual(figures);
    expect(await readTab(reservationId)).toMatchObject({
      ordersCents: 65_000,
      balanceCents: 0,
      toCollectCents: 55_000,
    });
  });

  it('keeps the agreed rates, and the names and prices at which it was sold', async () => {
    const { venue, admin, mixers, vodka, mixersLine, reservationId } = await aTab({
      servicePercent: 20,
      taxPercent: 8,
    });
    await adminDb.doc(`venues/${venue.id}`).update({ servicePercent: 50 });
    await adminDb
      .doc(`venues/${venue.id}/menuItems/${mixers.id}`)
      .update({ name: 'Sodas', priceCents: 9_900 });
    await adminDb.doc(`venues/${venue.id}/menuItems/${vodka.id}`).delete();

    const figures = await admin.call('adjustOrder', {
      ...mixersLine,
      kind: 'void',
      qty: 1,
      reason: 'Rung twice',
    });
    expect(figures).toEqual({ ordersCents: 32_500, balanceCents: 17_500, toCollectCents: 54_000 });
    expect(await readOrders(reservationId)).toMatchObject([
      { totalCents: 32_500, items: [{ name: 'Vodka' }, { name: 'Mixers' }] },
    ]);
  });

  it('is refused whole for an item that is unavailable or on another menu', async () => {
    const { venue, admin, vodka, orderOne, reservationId } = await aTab();
    const rum = await aMenuItem(venue, 'Rum', 28_000, { available: false });
    const items = [vodka, rum].map(({ id }) => ({ menuItemId: id, qty: 1 }));
    expect(await refusalDetailsOf(admin.call('placeOrder', { reservationId, items }))).toEqual({
      reason: 'item-unavailable',
      message: 'Rum is no longer available.',
    });
    expect(await refusalOf(orderOne(await aMenuItem(await aVenue(), 'Gin', 100)))).toBe('item-unavailable');
    expect(await readOrders(reservationId)).toHaveLength(1);
  });

  it('needs a seated party and a whole quantity', async () => {
    const { venue, admin, vodka, reservationId } = await aTab({ tables: 2 });
    const expected = await aBooking(venue, { table: venue.tables[1] });
    const order = (id: string, qty: number) =>
      admin.call('placeOrder', { reservationId: id, items: [{ menuItemId: vodka.id, qty }] });
    expect(await refusalOf(order(expected.id, 1))).toBe('not-seated');
    for (const qty of [0, -1, 1.5, 100])
      expect(await refusalOf(order(reservationId, qty))).toBe('invalid-input');
  });

  it('is read by the party and the team, and by nobody else', async () => {
    const { venue, booking } = await aTab();
    for (const { db } of [booking.host, await aMember(venue, 'staff')])
      expect(await readAll(ordersOf(db, booking.id))).toHaveLength(1);
    await expect(readAll(ordersOf((await aPerson()).db, booking.id))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

it.each([
  ['void', 'Voided'],
  ['comp', 'Comped'],
] as const)('a %s needs a reason, leaves the minimum to be met, and happens once', async (kind, verb) => {
  const { venue, admin, mixersLine } = await aTab();
  const adjustment = { ...mixersLine, kind, qty: 2, reason: 'Spilled' };
  expect(await refusalOf(admin.call('adjustOrder', { ...adjustment, reason: ' ' }))).toBe('invalid-input');
  for (let tries = 0; tries < 2; tries++) {
    expect(await admin.call('adjustOrder', { ...adjustment, requestId: 'once' })).toEqual({
      ordersCents: 30_000,
      balanceCents: 20_000,
      toCollectCents: 40_000,
    });
  }
  expect(await refusalOf(admin.call('adjustOrder', { ...adjustment, qty: 1 }))).toBe('already-adjusted');
  expect(await moneyLog(venue)).toMatchObject([
    { actorId: admin.uid, what: `${verb} 2 × Mixers ($50.00) at table T1, Sat 16 Jan`, why: 'Spilled' },
  ]);
});

it("a manager's refund of 40.00 reaches the guest once, and adds to the amount to collect", async () => {
  const { venue, admin, booking, reservationId } = await aTab();
  const refund = { reservationId, amountCents: 4_000, reason: 'Table was not ready' };
  await admin.call('refundDeposit', { ...refund, requestId: 'once' });
  await admin.call('refundDeposit', { ...refund, requestId: 'once' });
  expect(await refusalOf(admin.call('refundDeposit', { ...refund, amountCents: 6_001 }))).toBe(
    'refund-too-large',
  );

  expect(await readTab(reservationId)).toMatchObject({ balanceCents: 15_000, toCollectCents: 44_000 });
  expect(await readDoc(`payments/${booking.paymentId}`)).toMatchObject({ refundedCents: 4_000 });
  expect(await moneyLog(venue)).toMatchObject([{ why: 'Table was not ready' }]);
});

describe('settling', () => {
  it('takes a last round and payments in parts after closing', async () => {
    const { venue, orderOne, vodka, reservationId } = await aTab();
    await setClock('2027-01-17T04:10-06:00');
    await sweep();
    await orderOne(vodka);
    const server = await aMember(venue, 'staff');
    await server.call('settleTab', {
      reservationId,
      method: 'cash',
      amountCents: 20_000,
      outstandingCents: 55_000,
    });
    expect(await readTab(reservationId)).toMatchObject({ settled: false, outstandingCents: 35_000 });
    await server.call('settleTab', {
      reservationId,
      method: 'terminal',
      amountCents: 35_000,
      outstandingCents: 35_000,
    });
    expect(await readTab(reservationId)).toMatchObject({ settled: true });
    expect(await readDoc(`reservations/${reservationId}`)).toMatchObject({ status: 'completed' });
  });

  it('collects the same money once, and no more than is outstanding', async () => {
    const { admin, reservationId } = await aTab();
    const payment = { reservationId, method: 'cash', amountCents: 40_000, outstandingCents: 40_000 } as const;
    expect(
      await refusalDetailsOf(admin.call('settleTab', { ...payment, amountCents: 40_001 })),
    ).toMatchObject({ field: 'amountCents' });
    await admin.call('settleTab', { ...payment, requestId: 'once' });
    await admin.call('settleTab', { ...payment, requestId: 'once' });
    expect(await refusalOf(admin.call('settleTab', payment))).toBe('tab-changed');
    expect(await readTab(reservationId)).toMatchObject({ settled: true, outstandingCents: 0 });
  });

  it('opens again for the difference after another round or a void', async () => {
    const { admin, orderOne, vodka, mixersLine, reservationId } = await aTab();
    const settle = (outstandingCents: number) =>
      admin.call('settleTab', {
        reservationId,
        method: 'cash',
        amountCents: Math.abs(outstandingCents),
        outstandingCents,
      });
    await settle(40_000);
    await orderOne(vodka);
    await settle(15_000);
    await admin.call('adjustOrder', { ...mixersLine, kind: 'void', qty: 1, reason: 'Never came' });
    await settle(-2_500);
    expect(await readTab(reservationId)).toMatchObject({ settled: true, toCollectCents: 52_500 });
  });

  it('is undone by a manager, with a reason', async () => {
    const { venue, admin, reservationId } = await aTab();
    await admin.call('settleTab', {
      reservationId,
      method: 'cash',
      amountCents: 40_000,
      outstandingCents: 40_000,
    });
    const { settlements } = await readDoc<Reservation>(`reservations/${reservationId}`);
    await admin.call('undoSettlement', {
      reservationId,
      settlementId: settlements[0]!.id,
      reason: 'Wrong table',
    });
    expect(await readTab(reservationId)).toMatchObject({ settled: false, outstandingCents: 40_000 });
    expect(await moneyLog(venue)).toContainEqual(expect.objectContaining({ why: 'Wrong table' }));
  });
});
