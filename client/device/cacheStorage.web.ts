import type { cacheStorage as phoneCacheStorage } from './cacheStorage';

// The web admin shares this origin's storage.
const ours = (key: string): string => `app/${key}`;

export const cacheStorage: typeof phoneCacheStorage = {
  read: (key) => localStorage.getItem(ours(key)),
  write: (key, value) => localStorage.setItem(ours(key), value),
  removeUnder(prefix) {
    for (const key of Object.keys(localStorage)) if (key.startsWith(ours(prefix))) localStorage.removeItem(key);
  },
};
