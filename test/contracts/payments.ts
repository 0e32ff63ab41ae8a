import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { PaymentService } from '../../functions/src/payments/service';

/** What the server relies on from a card processor. `tokens` are the vendor's test cards. */
export function paymentServiceContract(service: PaymentService, tokens: { ok: string; declined: string }) {
  const anIntent = (idempotencyKey: string = randomUUID()) =>
    service.createIntent({ amountCents: 10_000, currency: 'USD', idempotencyKey });
  const charge = async (intent: { providerRef: string }, methodToken: string) =>
    (await service.confirm({ ...intent, methodToken })).status;

  test('one key gives one intent, which is not charged yet', async () => {
    const key = randomUUID();
    const intent = await anIntent(key);
    expect(await anIntent(key)).toEqual(intent);
    expect(await anIntent()).not.toEqual(intent);
    expect(await service.check(intent.providerRef)).toEqual({ status: 'pending' });
  });

  test('a success is final', async () => {
    const intent = await anIntent();
    expect([await charge(intent, tokens.ok), await charge(intent, tokens.declined)]).toEqual([
      'succeeded',
      'succeeded',
    ]);
    expect(await service.cancel(intent.providerRef)).toEqual({ status: 'succeeded' });
  });

  test('a declined or cancelled intent can never be charged', async () => {
    const [declined, cancelled] = [await anIntent(), await anIntent()];
    expect(await charge(declined, tokens.declined)).toBe('failed');
    expect(await service.cancel(cancelled.providerRef)).toEqual({ status: 'failed' });
    expect([await charge(declined, tokens.ok), await charge(cancelled, tokens.ok)]).toEqual([
      'failed',
      'failed',
    ]);
  });

  test('one key gives one refund, and refunds stop at the charge', async () => {
    const intent = await anIntent();
    await charge(intent, tokens.ok);
    const refund = async (amountCents: number, key: string) =>
      (await service.refund({ ...intent, amountCents, idempotencyKey: intent.providerRef + key })).status;
    expect([await refund(6000, 'a'), await refund(6000, 'a'), await refund(4000, 'b')]).not.toContain(
      'failed',
    );
    expect(await refund(1, 'c')).toBe('failed');
  });
}
