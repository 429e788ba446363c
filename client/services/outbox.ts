import { isOutcomeUnknown } from '@recycling/contract';
import * as z from 'zod';

import { readStored, writeStored } from '@/device/storedJson';

interface Outbox {
  /** Stores the item, and tries it at once. */
  add: (item: string) => void;
  /** Tries all that is stored. */
  flush: () => Promise<void>;
}

const outboxSchema = z.array(z.string());

/** For writes that nobody waits for, and that do no harm twice. Each is stored until the server has accepted or refused it. */
export function createOutbox(
  storage: Parameters<typeof readStored>[0],
  currentKey: () => string,
  deliver: (item: string) => Promise<unknown>,
): Outbox {
  const stored = (key: string): string[] => readStored(storage, key, outboxSchema) ?? [];

  async function attempt(key: string, item: string): Promise<void> {
    try {
      await deliver(item);
    } catch (error) {
      if (isOutcomeUnknown(error)) return;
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
      const key = currentKey();
      writeStored(storage, key, [...new Set(stored(key)).add(item)]);
      attempt(key, item);
    },
    async flush() {
      const key = currentKey();
      await Promise.all(stored(key).map((item) => attempt(key, item)));
    },
  };
}
