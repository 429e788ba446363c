import { create } from 'zustand';

export interface KeyValueStorage {
  read(key: string): string | null;
  write(key: string, value: string): void;
}

interface PrefixRemoval {
  removeByPrefix(prefix: string): void;
}

/** `hasFailed` once a write has failed, as when storage is blocked or full. */
export const useStorageStatus = create(() => ({ hasFailed: false }));

/** A storage that never throws. What it cannot write stays in memory, until the app is closed. */
export function withMemoryFallback(storage: KeyValueStorage & Partial<PrefixRemoval>): KeyValueStorage & PrefixRemoval {
  const unsaved = new Map<string, string>();
  return {
    read(key) {
      try {
        return unsaved.get(key) ?? storage.read(key);
      } catch {
        return null;
      }
    },
    write(key, value) {
      try {
        storage.write(key, value);
        unsaved.delete(key);
      } catch {
        unsaved.set(key, value);
        useStorageStatus.setState({ hasFailed: true });
      }
    },
    removeByPrefix(prefix) {
      for (const key of unsaved.keys()) if (key.startsWith(prefix)) unsaved.delete(key);
      try {
        storage.removeByPrefix?.(prefix);
      } catch {
        useStorageStatus.setState({ hasFailed: true });
      }
    },
  };
}
