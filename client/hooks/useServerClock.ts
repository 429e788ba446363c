import { useSyncExternalStore } from 'react';

import { serverNow } from '@/store/serverClock';

function everySecond(tick: () => void): () => void {
  const timer = setInterval(tick, 1000);
  return () => clearInterval(timer);
}

/** A value that depends on the server's time. The component renders again only when the value changes. */
export function useServerClock<Value extends string | number | boolean | undefined>(
  valueAt: (now: number) => Value,
): Value {
  return useSyncExternalStore(everySecond, () => valueAt(serverNow()));
}
