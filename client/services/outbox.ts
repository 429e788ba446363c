import * as z from 'zod';

import { readStored, writeStored } from '@/device/storedJson';

import { describeError } from './errors';

interface Outbox {
  /** Stores the errand, and tries it at once. */
  add: (item: string) => void;
  /** Tries all that is stored. */
  flush: () => Promise<void>;
}

const outboxSchema = z.array(z.string());

/** For writes that nobody waits for, and that do no harm twice. Each is stored until the server has judged it. */
export function createOutbox(
  storage: Parameters<typeof readStored>[0],
  keyNow: () => string,
  deliver: (item: string) => Promise<unknown>,
): Outbox {
  const stored = (key: string): string[] => readStored(storage, key, outboxSchema) ?? [];

  async function attempt(key: string, item: string): Promise<void> {
    try {
      await deliver(item);
    } catch (error) {
      const { isRefusal, code } = describeError(error);
      if (!isRefusal || code === 'rate_limited') return;
    }
    const left = stored(key);
    if (left.includes(item))
      writeStored(
        storage,
        key,
        left.filter((other) => other !== item),
      );
  }

  return {
    add(item) {
      const key = keyNow();
      writeStored(storage, key, [...new Set(stored(key)).add(item)]);
      attempt(key, item);
    },
    async flush() {
      const key = keyNow();
      await Promise.all(stored(key).map((item) => attempt(key, item)));
    },
  };
}
