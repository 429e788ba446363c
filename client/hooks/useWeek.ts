import type { Household } from '@recycling/contract';

import { type Streak, streakIn, weekStartAt } from '@/rules/streak';
import { cityQuery } from '@/services/cityService';
import { useTrip } from '@/store/trip';

import { useRead } from './useRead';
import { useServerClock } from './useServerClock';

export function useWeekStart(): number {
  const timeZone = useRead(cityQuery).data?.timeZone;
  return useServerClock((now) => weekStartAt(now, timeZone));
}

/** Follows the clock, with or without a signal. A bag that awaits the bin's word is not asked for again. */
export function useStreak(household: Household | null | undefined): Streak {
  const weekStart = useWeekStart();
  const timeZone = useRead(cityQuery).data?.timeZone;
  const hasBagWaiting = useTrip(({ setAsideAt }) => Object.values(setAsideAt).some((at) => at >= weekStart));
  if (!household) return { weeks: 0, needsBag: false };
  const { weeks, needsBag } = streakIn(weekStart, household, timeZone);
  return { weeks, needsBag: needsBag && !hasBagWaiting };
}
