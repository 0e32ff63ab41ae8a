import { describe, expect, test, vi } from 'vitest';
import { setReminders } from '@/lib/reminders';
import type { PushMessage, PushService, ReceivedPush } from '@/lib/services/push';
import { createLocalPush } from '../../dev/app/push/local-push';

vi.mock('@react-native-async-storage/async-storage', () => {
  const items = new Map<string, string>();
  return {
    default: {
      getItem: async (key: string) => items.get(key) ?? null,
      setItem: async (key: string, value: string) => void items.set(key, value),
    },
  };
});

/** A push service, with the two things that a phone and its owner do to it. */
type Driven = PushService & { deliverDue(now: number): void; open(message: PushMessage): void };

/** A vendor's adapter is added here, and must pass the same contract. */
const ADAPTERS: Record<string, (permission: 'granted' | 'denied') => Driven> = { local: createLocalPush };

const message = { title: 'Tonight at Gilt', body: 'Table D1', path: '/reservation/gilt_1' };
const at = (id: string, deliverAt: number) => ({ ...message, id, deliverAt });

describe.each(Object.entries(ADAPTERS))('the %s push service', (_name, create) => {
  async function registered(permission: 'granted' | 'denied' = 'granted') {
    const push = create(permission);
    const received: ReceivedPush[] = [];
    const stop = push.onMessage((each) => received.push(each));
    expect(await push.register()).toBe(permission);
    await push.schedule(at('a', 1000));
    return { push, received, stop };
  }

  test('delivers once, and not before its time', async () => {
    const { push, received } = await registered();
    push.deliverDue(999);
    expect(received).toEqual([]);
    push.deliverDue(1000);
    push.deliverDue(2000);
    expect(received).toEqual([{ ...message, opened: false }]);
  });

  test('replaces what is pending under the same id', async () => {
    const { push, received } = await registered();
    await push.schedule({ ...at('a', 2000), body: 'Table D2' });
    push.deliverDue(2000);
    expect(received).toMatchObject([{ body: 'Table D2' }]);
  });

  test('delivers nothing that was withdrawn, and ignores an unknown id', async () => {
    const { push, received } = await registered();
    await push.schedule({ id: 'a', deliverAt: null });
    await push.schedule({ id: 'unknown', deliverAt: null });
    push.deliverDue(2000);
    expect(received).toEqual([]);
  });

  test('neither fails nor delivers without permission', async () => {
    const { push, received } = await registered('denied');
    push.deliverDue(2000);
    expect(received).toEqual([]);
  });

  test('reports a tap, until the handler is removed', async () => {
    const { push, received, stop } = await registered();
    push.open(message);
    stop();
    push.open(message);
    expect(received).toEqual([{ ...message, opened: true }]);
  });
});

describe('setReminders', () => {
  test('withdraws those no longer wanted, even when two changes come at once', async () => {
    const push = createLocalPush();
    await Promise.all([
      setReminders(push, [at('kept', 1), at('cancelled', 2)]),
      setReminders(push, [at('kept', 3)]),
    ]);
    expect(push.pending()).toEqual([at('kept', 3)]);
    expect(push.calls).toContainEqual({ id: 'cancelled', deliverAt: null });
  });

  test('asks for no permission while there is nothing to remind of', async () => {
    const push = createLocalPush();
    const register = vi.spyOn(push, 'register');
    await setReminders(push, []);
    expect(register).not.toHaveBeenCalled();
  });
});
