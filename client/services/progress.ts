import { calls, type LedgerSide, type PointEntry } from '@recycling/contract';

import { send } from '@/api/http';

import { cachedCall, type PagedQuery, pagedQuery } from './cachedQuery';

export const bandQuery = cachedCall(['household', 'band'], calls.readBand, {});

export const achievementsQuery = cachedCall(['household', 'achievements'], calls.readAchievements, {});

export const pointsQuery = (side: LedgerSide): PagedQuery<PointEntry> =>
  pagedQuery(['household', 'points', side], calls.listPoints.reply, (cursor) =>
    send(calls.listPoints, { query: { side, cursor } }),
  );
