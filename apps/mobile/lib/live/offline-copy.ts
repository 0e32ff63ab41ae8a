import { hashKey, type QueryKey } from '@tanstack/react-query';
import * as z from 'zod';
import { serverNow } from '../clock';
import { readAllStored, readStored, removeStored, store } from '../storage';

const PREFIX = 'banquette:copy:';
/** A browser stores about five million characters, and Android six. */
const MOST_CHARACTERS = 2_500_000;

function storageKey(userId: string, key: QueryKey): string {
  return `${PREFIX}${userId}:${hashKey(key)}`;
}

export async function readCopy<Data>(
  userId: string,
  key: QueryKey,
  schema: z.ZodType<Data>,
): Promise<{ data: Data; savedAt: number } | null> {
  return readStored(storageKey(userId, key), z.object({ data: schema, savedAt: z.number() }));
}

export function saveCopy(userId: string, key: QueryKey, data: unknown): Promise<void> {
  return store(storageKey(userId, key), { data, savedAt: serverNow() });
}

export function removeCopy(userId: string, key: QueryKey): Promise<void> {
  return removeStored((stored) => stored === storageKey(userId, key));
}

/** Drops the oldest copies, so that a tablet that has worked many nights still has room for tonight's. */
export async function trimCopies(): Promise<void> {
  const savedAt = ({ text }: { text: string }): number => Number(/(\d+)}$/.exec(text.slice(-20))?.[1] ?? 0);
  const newestFirst = (await readAllStored(PREFIX)).sort((a, b) => savedAt(b) - savedAt(a));
  let size = 0;
  const surplus = newestFirst.filter(({ text }) => (size += text.length) > MOST_CHARACTERS);
  await removeStored((stored) => surplus.some(({ key }) => key === stored));
}

export function removeCopiesOfOthers(userId: string | null): Promise<void> {
  return removeStored((stored) => stored.startsWith(PREFIX) && !stored.startsWith(`${PREFIX}${userId}:`));
}
