import { type BinStatus, type Category, type Fill, fullFromPercent } from '@recycling/contract';

import { splitCategories } from './categoryList';
import { minuteMs } from './time';

/** How long a bin may be silent before it counts as offline, given when it announced its next heartbeat. */
export const allowedSilenceMs = (nextInSeconds?: number | null): number =>
  Math.max(30 * minuteMs, Math.round((nextInSeconds ?? 0) * 1000) + 15 * minuteMs);

interface Contact {
  lastSeenAt: number | null;
  silentAfterMs: number;
}

export const isSilent = ({ lastSeenAt, silentAfterMs }: Contact, now: number): boolean =>
  lastSeenAt !== null && lastSeenAt + silentAfterMs <= now;

interface BinState extends Contact {
  status: BinStatus;
  categories: string;
  fill: string;
  keyHash: string | null;
}

export function listFullCategories({ categories, fill }: Pick<BinState, 'categories' | 'fill'>): Category[] {
  const percents = JSON.parse(fill) as Fill;
  return splitCategories(categories).filter((category) => (percents[category] ?? 0) >= fullFromPercent);
}

/** A bin with no key can confirm nothing, so nobody should be sent there. */
export function binStatusAt(bin: BinState, now: number): BinStatus {
  if (bin.keyHash === null || isSilent(bin, now)) return 'offline';
  const isFull = listFullCategories(bin).length === splitCategories(bin.categories).length;
  return bin.status === 'online' && isFull ? 'full' : bin.status;
}
