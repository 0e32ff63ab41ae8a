import { onlineManager } from '@tanstack/react-query';
import { FunctionsError } from 'firebase/functions';
import { afterEach, expect, test, vi } from 'vitest';
import { createCaller, type Transport } from './client';

const hold = { tableId: 'ember_d1', date: '2027-01-16', partySize: 4 };

function setUp() {
  let count = 0;
  const send = vi.fn<Transport['send']>().mockResolvedValue({});
  const call = createCaller({ send, newRequestId: () => `id-${++count}` });
  const sentIds = () => send.mock.calls.map(([, body]) => Reflect.get(body, 'requestId'));
  return { call, send, sentIds };
}

afterEach(() => {
  onlineManager.setOnline(true);
  vi.useRealTimers();
});

test('undefined fields are left out, and a request id is added', async () => {
  const { call, send } = setUp();
  await call('holdTable', { ...hold, arriveTime: undefined, requestId: undefined });
  expect(send.mock.calls).toStrictEqual([['holdTable', { ...hold, requestId: 'id-1' }]]);
});

test('a retry of an unknown outcome keeps its id, and the next wish gets a new one', async () => {
  const { call, send, sentIds } = setUp();
  send.mockRejectedValueOnce(new FunctionsError('internal'));
  await expect(call('holdTable', hold)).rejects.toMatchObject({
    reason: 'unreachable',
    outcomeUnknown: true,
  });
  await call('holdTable', hold);
  await call('holdTable', hold);
  expect(sentIds()).toEqual(['id-1', 'id-1', 'id-2']);
});

test('the same input much later is no retry', async () => {
  const { call, send, sentIds } = setUp();
  vi.useFakeTimers();
  send.mockRejectedValueOnce(new FunctionsError('deadline-exceeded'));
  await expect(call('holdTable', hold)).rejects.toThrow('could not reach');
  vi.advanceTimersByTime(11 * 60_000);
  await call('holdTable', hold);
  expect(sentIds()).toEqual(['id-1', 'id-2']);
});

test('a double tap shares one id, another input does not, and the caller’s own id wins', async () => {
  const { call, sentIds } = setUp();
  const inputs = [hold, hold, { ...hold, partySize: 2 }, { ...hold, requestId: 'mine' }];
  await Promise.all(inputs.map((input) => call('holdTable', input)));
  expect(sentIds()).toEqual(['id-1', 'id-1', 'id-2', 'mine']);
});

test('a refusal becomes its sentence, or the server’s more exact one', async () => {
  const { call, send } = setUp();
  const invalid = { reason: 'invalid-input', field: 'date', message: 'Give the date as YYYY-MM-DD.' };
  send.mockRejectedValueOnce(new FunctionsError('failed-precondition', '', { reason: 'table-unavailable' }));
  send.mockRejectedValueOnce(new FunctionsError('invalid-argument', '', invalid));
  await expect(call('holdTable', hold)).rejects.toThrow('That table has just been taken.');
  await expect(call('holdTable', hold)).rejects.toMatchObject(invalid);
});

test('nothing is sent while offline', async () => {
  const { call, send } = setUp();
  onlineManager.setOnline(false);
  await expect(call('holdTable', hold)).rejects.toThrow("You're offline");
  expect(send).not.toHaveBeenCalled();
});
