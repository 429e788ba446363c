import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import type { Clock } from '../server/lib/context';

export interface MovableClock {
  now: Clock;
  advance(ms: number): void;
}

/** The offset is stored in `file`, so that a restart does not take the demo back in time. */
export function movableClock(file: string): MovableClock {
  let aheadMs = existsSync(file) ? Number(readFileSync(file, 'utf8')) : 0;
  return {
    now: () => Date.now() + aheadMs,
    advance(ms) {
      aheadMs += ms;
      writeFileSync(file, String(aheadMs));
    },
  };
}
