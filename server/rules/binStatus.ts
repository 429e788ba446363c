import type { BinStatus } from '@recycling/contract';

import { minuteMs } from './time';

/** A bin last heard at or before this time has fallen silent. */
export const silenceCutoff = (now: number): number => now - 30 * minuteMs;

export function isSilent(lastSeenAt: number | null, now: number): boolean {
  return lastSeenAt !== null && lastSeenAt <= silenceCutoff(now);
}

export function binStatusAt(bin: { status: BinStatus; lastSeenAt: number | null }, now: number): BinStatus {
  return isSilent(bin.lastSeenAt, now) ? 'offline' : bin.status;
}
