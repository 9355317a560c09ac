import type { z } from 'zod';

/** The part of AsyncStorage that the app uses. `multiSet` and `multiRemove` are not atomic. */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

/** Returns null if `json` is null, malformed, or doesn't match `schema`. */
export function parseStoredValue<Value>(
  schema: z.ZodType<Value>,
  json: string | null,
): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

// AsyncStorage throws on an empty list.

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}

export async function readEntries(storage: KeyValueStorage, keys: string[]) {
  return keys.length > 0 ? storage.multiGet(keys) : [];
}
