import { type BinStatus, type Category, type Fill, fullFromPercent } from '@recycling/contract';

import { splitCategories } from './categoryList';
import { minuteMs } from './time';

/** A bin last heard at or before this time has fallen silent. */
export const silenceCutoff = (now: number): number => now - 30 * minuteMs;

export function isSilent(lastSeenAt: number | null, now: number): boolean {
  return lastSeenAt !== null && lastSeenAt <= silenceCutoff(now);
}

interface BinState {
  status: BinStatus;
  categories: string;
  fill: string;
  keyHash: string | null;
  lastSeenAt: number | null;
}

export function listFullCategories({ categories, fill }: Pick<BinState, 'categories' | 'fill'>): Category[] {
  const percents = JSON.parse(fill) as Fill;
  return splitCategories(categories).filter((category) => (percents[category] ?? 0) >= fullFromPercent);
}

/** A bin with no key can confirm nothing, so nobody should be sent there. */
export function binStatusAt(bin: BinState, now: number): BinStatus {
  if (bin.keyHash === null || isSilent(bin.lastSeenAt, now)) return 'offline';
  const isFull = listFullCategories(bin).length === splitCategories(bin.categories).length;
  return bin.status === 'online' && isFull ? 'full' : bin.status;
}
