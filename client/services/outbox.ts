import * as z from 'zod';

import { readStored, writeStored } from '@/device/storedJson';

import { failureOf } from './failures';

interface Outbox {
  /** Stores the errand, and tries it at once. */
  add: (errand: string) => void;
  /** Tries all that is stored. */
  flush: () => Promise<void>;
}

const errandsSchema = z.array(z.string());

/** For writes that nobody waits for, and that do no harm twice. Each is stored until the server has judged it. */
export function createOutbox(
  storage: Parameters<typeof readStored>[0],
  keyNow: () => string,
  deliver: (errand: string) => Promise<unknown>,
): Outbox {
  const stored = (key: string): string[] => readStored(storage, key, errandsSchema) ?? [];

  async function attempt(key: string, errand: string): Promise<void> {
    try {
      await deliver(errand);
    } catch (error) {
      const { isRefusal, word } = failureOf(error);
      if (!isRefusal || word === 'rate_limited') return;
    }
    const left = stored(key);
    if (left.includes(errand))
      writeStored(
        storage,
        key,
        left.filter((other) => other !== errand),
      );
  }

  return {
    add(errand) {
      const key = keyNow();
      writeStored(storage, key, [...new Set(stored(key)).add(errand)]);
      attempt(key, errand);
    },
    async flush() {
      const key = keyNow();
      await Promise.all(stored(key).map((errand) => attempt(key, errand)));
    },
  };
}
