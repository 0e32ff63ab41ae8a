import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { readStored, store } from './storage';

const STORAGE_KEY = 'banquette:clock-offset';

/** How far the server's clock is ahead of this device's, in milliseconds. */
export const clockOffset = createStore<number>(() => 0);

export function serverNow(): number {
  return Date.now() + clockOffset.getState();
}

/** Takes in a server time that was read at some moment between two readings of the device's clock. */
export function learnServerTime(serverTime: number, askedAt: number, answeredAt: number): void {
  const offset = clockOffset.getState();
  const [least, most] = [serverTime - answeredAt, serverTime - askedAt];
  // An offset that the answer does not rule out is kept, so that a slow answer never makes a countdown jump.
  if (offset >= least && offset <= most) return;
  // A cold start delays the question, not the answer, so the truth lies close to this bound.
  clockOffset.setState(least);
  void store(STORAGE_KEY, least);
}

/** Starts from the last known offset, which keeps the time right on a start without signal. */
export async function restoreClock(): Promise<void> {
  clockOffset.setState((await readStored(STORAGE_KEY, z.number())) ?? 0);
}
