import type * as z from 'zod';

import type { KeyValueStorage } from './memoryFallback';

/** Undefined when nothing is kept, or what is kept is damaged or has another shape. */
export function readStored<Value>(storage: KeyValueStorage, key: string, schema: z.ZodType<Value>): Value | undefined {
  const text = storage.read(key);
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function writeStored(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.write(key, JSON.stringify(value));
}
