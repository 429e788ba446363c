import type * as z from 'zod';

import type { secureStorage } from './secureStorage';

type Storage = typeof secureStorage;

/** Undefined when nothing is kept, or what is kept is damaged or has another shape. */
export function readStored<Value>(storage: Storage, key: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    const text = storage.read(key);
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** A full disk costs the offline copy, and never the action that made it. */
export function writeStored(storage: Storage, key: string, value: unknown): void {
  try {
    storage.write(key, JSON.stringify(value));
  } catch (error) {
    console.warn(`Could not store ${key}`, error);
  }
}
