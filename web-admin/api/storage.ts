import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

function ignoreFailure<Result>(action: () => Result): Result | null {
  try {
    return action();
  } catch {
    return null;
  }
}

/** Where storage is blocked or full, a store lasts until the page is reloaded. */
export const browserStorage = <State>(name: 'localStorage' | 'sessionStorage'): PersistStorage<State> | undefined =>
  createJSONStorage(() => ({
    getItem: (key) => ignoreFailure(() => window[name].getItem(key)),
    setItem: (key, value) => ignoreFailure(() => window[name].setItem(key, value)),
    removeItem: (key) => ignoreFailure(() => window[name].removeItem(key)),
  }));
