import type {
  PushMessage,
  PushService,
  ReceivedPush,
  ScheduledPush,
  WithdrawnPush,
} from '@/lib/services/push';

export interface LocalPush extends PushService {
  /** Everything that `schedule` was asked, in order. */
  calls: (ScheduledPush | WithdrawnPush)[];
  pending(): ScheduledPush[];
  /** Delivers what is due at `now`, as the phone would. */
  deliverDue(now: number): void;
  /** Acts as a tap on a notification. */
  open(message: PushMessage): void;
}

/** A push service that lives in memory and delivers on demand. */
export function createLocalPush(permission: 'granted' | 'denied' = 'granted'): LocalPush {
  const calls: LocalPush['calls'] = [];
  const pending = new Map<string, ScheduledPush>();
  const handlers = new Set<(message: ReceivedPush) => void>();

  function fire({ title, body, path }: PushMessage, opened: boolean): void {
    handlers.forEach((handler) => handler({ title, body, path, opened }));
  }

  return {
    calls,
    register: async () => permission,
    onMessage: (handler) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    schedule: async (notification) => {
      calls.push(notification);
      if (notification.deliverAt === null || permission === 'denied') pending.delete(notification.id);
      else pending.set(notification.id, notification);
    },
    pending: () => [...pending.values()],
    deliverDue: (now) =>
      pending.forEach((notification) => {
        if (notification.deliverAt > now) return;
        pending.delete(notification.id);
        fire(notification, false);
      }),
    open: (message) => fire(message, true),
  };
}
