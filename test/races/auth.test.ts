import { expect, it } from 'vitest';
import { aVisitor, lastCode, outcomesOf, uniqueId } from '../support';

async function sendAtOnce(codeToSend: (rightCode: string) => string) {
  const visitor = aVisitor();
  const contact = `${uniqueId('guest')}@example.com`;
  await visitor.call('requestCode', { contact });
  const code = codeToSend(await lastCode(contact));
  return outcomesOf(
    Array.from({ length: 12 }, () => visitor.call('verifyCode', { contact, code, displayName: 'Jo' })),
  );
}

it('counts every one of the wrong codes that are sent at once', async () => {
  const outcomes = await sendAtOnce((code) => (code === '000000' ? '000001' : '000000'));
  expect(outcomes).toEqual({ 'invalid-code': 5, 'locked-out': 7 });
});

it('accepts a right code once, however many times it is sent at once', async () => {
  expect(await sendAtOnce((code) => code)).toEqual({ ok: 1, 'invalid-code': 11 });
});
