import type * as z from 'zod';

import type { vault } from './vault';

type Place = typeof vault;

/** Undefined when nothing is kept, or what is kept is damaged or has another shape. */
export function readKept<Value>(place: Place, key: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    const text = place.read(key);
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** A full disk costs the offline copy, and never the action that made it. */
export function keep(place: Place, key: string, value: unknown): void {
  try {
    place.write(key, JSON.stringify(value));
  } catch (error) {
    console.warn(`Could not keep ${key}`, error);
  }
}
