import { isOutcomeUnknown } from '@recycling/contract';
import * as z from 'zod';

import { readStored, writeStored } from '@/device/storedJson';

interface Outbox {
  /** Stores the item, and tries it at once. Resolves to whether the server has accepted it. */
  add: (item: string) => Promise<boolean>;
  /** Tries to send every stored item. */
  flush: () => Promise<void>;
  list: () => string[];
  /** Returns whether the item was still unsent. */
  remove: (item: string) => boolean;
  /** Resolves once the attempts that are under way have ended. */
  settled: () => Promise<unknown>;
}

const outboxSchema = z.array(z.string());

/**
 * A queue for background writes that are safe to repeat. Each is stored until the server has accepted or rejected it.
 */
export function createOutbox(
  storage: Parameters<typeof readStored>[0],
  currentKey: () => string,
  deliver: (item: string) => Promise<unknown>,
): Outbox {
  const stored = (key: string): string[] => readStored(storage, key, outboxSchema) ?? [];
  let underWay: Promise<unknown> = Promise.resolve();

  function remove(item: string, key = currentKey()): boolean {
    const left = new Set(stored(key));
    const wasThere = left.delete(item);
    if (wasThere) writeStored(storage, key, [...left]);
    return wasThere;
  }

  async function sendItem(key: string, item: string): Promise<boolean> {
    try {
      await deliver(item);
      remove(item, key);
      return true;
    } catch (error) {
      if (!isOutcomeUnknown(error)) remove(item, key);
      return false;
    }
  }

  function attempt(key: string, item: string): Promise<boolean> {
    const sending = sendItem(key, item);
    underWay = underWay.then(() => sending);
    return sending;
  }

  return {
    remove,
    settled: () => underWay,
    list: () => stored(currentKey()),
    add(item) {
      const key = currentKey();
      writeStored(storage, key, [...new Set(stored(key)).add(item)]);
      return attempt(key, item);
    },
    async flush() {
      const key = currentKey();
      await Promise.all(stored(key).map((item) => attempt(key, item)));
    },
  };
}
