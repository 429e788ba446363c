import { withMemoryFallback } from './memoryFallback';

// The web admin shares this origin's storage.
const withPrefix = (key: string): string => `app/${key}`;

export const cacheStorage = withMemoryFallback({
  read: (key) => localStorage.getItem(withPrefix(key)),
  write: (key, value) => localStorage.setItem(withPrefix(key), value),
  removeByPrefix(prefix) {
    for (const key of Object.keys(localStorage)) if (key.startsWith(withPrefix(prefix))) localStorage.removeItem(key);
  },
});
