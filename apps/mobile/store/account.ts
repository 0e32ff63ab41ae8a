import * as z from 'zod';
import { create } from 'zustand';
import { readStored, store } from '@/lib/storage';

const STORAGE_KEY = 'banquette:account';

const accountSchema = z.object({
  userId: z.string().nullable(),
  /** A visitor who chose "Look around first" is not sent back to the welcome screen. */
  lookingAround: z.boolean(),
});

/** Who uses this device. Kept apart from Firebase Auth, which can take a minute to start on a bad signal. */
export const useAccount = create<z.infer<typeof accountSchema>>(() => ({
  userId: null,
  lookingAround: false,
}));

useAccount.subscribe((account) => void store(STORAGE_KEY, account));

const changeHandlers = new Set<(userId: string | null) => void>();

/** Runs `handler` whenever someone signs in or out, before any screen renders for them. */
export function onAccountChange(handler: (userId: string | null) => void): () => void {
  changeHandlers.add(handler);
  return () => void changeHandlers.delete(handler);
}

export async function restoreAccount(): Promise<void> {
  const saved = await readStored(STORAGE_KEY, accountSchema);
  if (saved) useAccount.setState(saved);
}

export function setAccount(userId: string | null): void {
  if (userId === useAccount.getState().userId) return;
  changeHandlers.forEach((handler) => handler(userId));
  useAccount.setState({ userId, lookingAround: false });
}

export function lookAround(): void {
  useAccount.setState({ lookingAround: true });
}
