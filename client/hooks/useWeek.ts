import type { Household } from '@recycling/contract';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { type Streak, streakAt } from '@/rules/streak';
import { useTrip } from '@/store/trip';

import { useAwaitedCodes } from './useCodes';
import { useServerClock } from './useServerClock';

export const useWeekStart = (): number => useServerClock((now) => startOfISOWeek(now).getTime());

/** Follows the clock, with or without a signal. A bag that awaits the bin's word is not asked for again. */
export function useStreak(household: Household | null | undefined): Streak {
  const weekStart = useWeekStart();
  const setAsideAt = useTrip((trip) => trip.setAsideAt);
  const hasBagWaiting = useAwaitedCodes().waiting.some(({ id }) => (setAsideAt[id] ?? 0) >= weekStart);
  const { weeks, needsBag } = household ? streakAt(weekStart, household) : { weeks: 0, needsBag: false };
  return { weeks, needsBag: needsBag && !hasBagWaiting };
}
