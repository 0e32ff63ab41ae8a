import { hashKey, type QueryKey } from '@tanstack/react-query';
import { z, type ZodType } from 'zod';
import { serverNow } from '../clock';
import { readStored, removeStored, store } from '../storage';

const PREFIX = 'banquette:copy:';

function storageKey(userId: string, key: QueryKey): string {
  return `${PREFIX}${userId}:${hashKey(key)}`;
}

export async function readCopy<Data>(
  userId: string,
  key: QueryKey,
  schema: ZodType<Data>,
): Promise<{ data: Data; savedAt: number } | null> {
  return readStored(storageKey(userId, key), z.object({ data: schema, savedAt: z.number() }));
}

export function saveCopy(userId: string, key: QueryKey, data: unknown): Promise<void> {
  return store(storageKey(userId, key), { data, savedAt: serverNow() });
}

export function removeCopy(userId: string, key: QueryKey): Promise<void> {
  return removeStored((stored) => stored === storageKey(userId, key));
}

export function removeCopiesOfOthers(userId: string | null): Promise<void> {
  return removeStored((stored) => stored.startsWith(PREFIX) && !stored.startsWith(`${PREFIX}${userId}:`));
}
