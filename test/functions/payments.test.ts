import { paymentSchema } from '@banquette/core/payments/schema';
import { beforeEach, expect, test } from 'vitest';
import { aHold, aPerson, aVenue, readDoc, refusalOf, setClock, START, sweep } from '../support';
import { serverWith } from '../support/in-process';

beforeEach(() => setClock(START));

async function aCheckout(table = {}) {
  const hold = await aHold(await aVenue({ tables: [table] }));
  const { paymentId } = await hold.host.call('startPayment', { reservationId: hold.id });
  const payment = async () => paymentSchema.parse(await readDoc(`payments/${paymentId}`));
  return {
    hold,
    paymentId,
    payment,
    confirm: async (methodToken) =>
      (await hold.host.call('confirmPayment', { paymentId, methodToken })).status,
    status: async () => (await readDoc(`reservations/${hold.id}`)).status,
    intent: async () => readDoc(`devLedger/${(await payment()).providerRef}`),
  };
}

test('a decline keeps the hold, and the next card gets a new intent', async () => {
  const { confirm, status, payment, intent } = await aCheckout();
  expect([await confirm('test_declined'), await status()]).toEqual(['failed', 'held']);
  expect([await confirm('test_ok'), await status()]).toEqual(['succeeded', 'confirmed']);
  expect(await payment()).toMatchObject({ status: 'succeeded', attempt: 1 });
  expect(await intent()).toMatchObject({ status: 'succeeded', amountCents: 10_000, currency: 'USD' });
});

test.each(['test_timeout', 'test_charged_then_timeout'])(
  'after %s the retry reuses the intent',
  async (token) => {
    const { confirm, status, payment } = await aCheckout();
    expect([await confirm(token), await status()]).toEqual(['pending', 'held']);
    const { providerRef } = await payment();
    expect([await confirm('test_ok'), await confirm('test_ok'), await status()]).toEqual([
      'succeeded',
      'succeeded',
      'confirmed',
    ]);
    expect(await payment()).toMatchObject({ providerRef, attempt: 0 });
  },
);

test('the bank can ask for approval first', async () => {
  const { confirm, status } = await aCheckout();
  expect([await confirm('test_requires_action'), await status()]).toEqual(['requires_action', 'held']);
  await sweep();
  expect([await confirm('test_action_done'), await status()]).toEqual(['succeeded', 'confirmed']);
});

test('the sweep learns an unknown outcome from the provider', async () => {
  const [charged, uncharged] = [await aCheckout(), await aCheckout()];
  await charged.confirm('test_charged_then_timeout');
  await uncharged.confirm('test_timeout');
  await sweep();
  expect([await charged.status(), await uncharged.status()]).toEqual(['confirmed', 'held']);

  await setClock(uncharged.hold.holdExpiresAt);
  await sweep();
  expect(await uncharged.payment()).toMatchObject({ status: 'failed', dueAt: null });
});

test('no charge starts on a dead hold', async () => {
  const { hold, confirm, payment } = await aCheckout();
  await setClock(hold.holdExpiresAt);
  expect(await refusalOf(confirm('test_ok'))).toBe('hold-expired');
  expect(await refusalOf(hold.host.call('startPayment', { reservationId: hold.id }))).toBe('hold-expired');
  expect(await payment()).toMatchObject({ status: 'failed', paidAt: null, providerRef: null });
});

test('money for a released hold goes back at once', async () => {
  const { hold, confirm, intent } = await aCheckout();
  await confirm('test_charged_then_timeout');
  await hold.host.call('releaseHold', { reservationId: hold.id });
  expect((await intent()).refunds).toMatchObject([{ amountCents: 10_000, status: 'succeeded' }]);
  expect(await confirm('test_ok')).toBe('refunded');
});

test('a refund that fails shows as pending until the sweep gets it through', async () => {
  const { hold, confirm, payment, intent } = await aCheckout();
  await confirm('test_refund_fails_once');
  await hold.host.call('cancelReservation', { reservationId: hold.id });
  expect(await payment()).toMatchObject({
    status: 'succeeded',
    refundingCents: 10_000,
    refunds: [{ status: 'pending' }],
  });
  await sweep();
  await sweep();
  expect(await payment()).toMatchObject({ status: 'refunded', refundingCents: 0, refundedCents: 10_000 });
  expect((await intent()).refunds.map(({ status }) => status)).toEqual(['failed', 'succeeded']);
});

test('a zero deposit confirms with no provider', async () => {
  const { confirm, status, payment } = await aCheckout({ depositCents: 0 });
  expect([await status(), await confirm('test_declined')]).toEqual(['confirmed', 'succeeded']);
  expect(await payment()).toMatchObject({ amountCents: 0, providerRef: null });
});

test("nobody pays for, or through, someone else's hold", async () => {
  const [{ hold, paymentId }, stranger] = [await aCheckout(), await aPerson()];
  expect(await refusalOf(stranger.call('startPayment', { reservationId: hold.id }))).toBe('not-allowed');
  expect(await refusalOf(stranger.call('confirmPayment', { paymentId, methodToken: 'test_ok' }))).toBe(
    'not-found',
  );
});

test('with no vendors handed in, paying and signing in say so', async () => {
  const hold = await aHold(await aVenue());
  const { call } = serverWith({ clock: { now: () => START }, mail: null, sms: null, payments: null });
  expect(await refusalOf(call(hold.host.uid, 'startPayment', { reservationId: hold.id }))).toBe(
    'payments-not-configured',
  );
  expect(await refusalOf(call(null, 'requestCode', { contact: 'door@example.com' }))).toBe(
    'delivery-not-configured',
  );
});
