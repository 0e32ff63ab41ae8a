import type { Reminder } from '@banquette/core/notifications/reminders';
import * as z from 'zod';
import type { PushService } from './services/push';
import { readStored, store } from './storage';

// Kept across restarts, so that a booking cancelled while the app was closed loses its reminders at the next start.
const STORAGE_KEY = 'banquette:reminders';

let queue: Promise<unknown> = Promise.resolve();

async function replaceReminders(push: PushService, reminders: Reminder[]): Promise<void> {
  const wanted = reminders.map(({ id }) => id);
  for (const id of (await readStored(STORAGE_KEY, z.array(z.string()))) ?? []) {
    if (!wanted.includes(id)) await push.schedule({ id, deliverAt: null });
  }
  await store(STORAGE_KEY, wanted);
  // Permission is first asked for when there is something to be reminded of.
  if (reminders.length === 0 || (await push.register()) === 'denied') return;
  for (const reminder of reminders) await push.schedule(reminder);
}

/** Leaves exactly these reminders scheduled on the device. Calls take effect in the order they were made. */
export function setReminders(push: PushService, reminders: Reminder[]): Promise<void> {
  const done = queue.then(() => replaceReminders(push, reminders));
  queue = done.catch(() => undefined);
  return done;
}
