import { calls, type Page, type PointEntry } from '@recycling/contract';

import { send } from '@/api/http';

import { cachedCall, type PagedQuery, pagedQuery } from './cachedQuery';

export const bandQuery = cachedCall(['household', 'band'], calls.readBand, {});

export const achievementsQuery = cachedCall(['household', 'achievements'], calls.readAchievements, {});

export type LedgerSide = 'earned' | 'spent';

/** The server mixes both sides, so this reads on until a page has an entry of this one. */
async function readLedgerSide(side: LedgerSide, cursor: string | undefined): Promise<Page<PointEntry>> {
  const { items: both, nextCursor } = await send(calls.listPoints, { query: { cursor } });
  const items = both.filter(({ reason }) => (reason === 'redeem') === (side === 'spent'));
  return items.length === 0 && nextCursor !== null ? readLedgerSide(side, nextCursor) : { items, nextCursor };
}

export const pointsQuery = (side: LedgerSide): PagedQuery<PointEntry> =>
  pagedQuery(['household', 'points', side], calls.listPoints.reply, (cursor) => readLedgerSide(side, cursor));
