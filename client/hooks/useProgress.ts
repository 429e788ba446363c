import type { Achievements, PointEntry } from '@recycling/contract';

import { achievementsQuery, type LedgerSide, pointsQuery } from '@/services/progressService';

import { type ListRead, type Read, usePagedRead, useRead } from './useRead';

export const useAchievements = (): Read<Achievements> => useRead(achievementsQuery);
export const usePointEntries = (side: LedgerSide): ListRead<PointEntry> => usePagedRead(pointsQuery(side));
