import * as z from 'zod';

import { readStored, writeStored } from '@/device/storedJson';
import { cacheStorage } from '@/device/cacheStorage';

// A Date header has whole seconds and spends time on the way, so a smaller difference is noise.
const noiseMs = 2000;

let aheadMs = readStored(cacheStorage, 'clock', z.number()) ?? 0;

/** The server's time in milliseconds, however wrong the phone's clock is. */
export const serverNow = (): number => Date.now() + aheadMs;

export function syncServerClock(dateHeader: string): void {
  const measured = Date.parse(dateHeader) + 500 - Date.now();
  if (Math.abs(measured - aheadMs) > noiseMs) {
    aheadMs = measured;
    writeStored(cacheStorage, 'clock', aheadMs);
  }
}
