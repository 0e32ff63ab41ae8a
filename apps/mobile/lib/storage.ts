import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

// Device storage only ever holds copies and conveniences, so a full or damaged store is not an error.

/** Null when nothing is stored, or when what is stored no longer fits the schema. */
export async function readStored<Value>(key: string, schema: ZodType<Value>): Promise<Value | null> {
  try {
    const text = await AsyncStorage.getItem(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export async function store(key: string, value: unknown): Promise<void> {
  await AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => undefined);
}

export async function readAllStored(prefix: string): Promise<{ key: string; text: string }[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return Promise.all(
    keys.map(async (key) => ({ key, text: (await AsyncStorage.getItem(key).catch(() => null)) ?? '' })),
  );
}

export async function removeStored(matches: (key: string) => boolean): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.filter(matches).map((key) => AsyncStorage.removeItem(key)));
}
