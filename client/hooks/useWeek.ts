import type { Household } from '@recycling/contract';
import { useMemo } from 'react';

import { type Streak, streakIn, weekStartAt } from '@/rules/streak';
import { cityQuery } from '@/services/cityService';
import { useTrip } from '@/store/trip';

import { useRead } from './useRead';
import { useServerClock } from './useServerClock';

// Dates in a zone are slow to work out, and every zone's weeks begin on a quarter of an hour.
const quarterMs = 15 * 60_000;

export function useWeek(): { weekStart: number; timeZone: string | undefined } {
  const timeZone = useRead(cityQuery).data?.timeZone;
  const quarter = useServerClock((now) => now - (now % quarterMs));
  return useMemo(() => ({ weekStart: weekStartAt(quarter, timeZone), timeZone }), [quarter, timeZone]);
}

/** Follows the clock, with or without a signal. A bag that awaits the bin's word is not asked for again. */
export function useStreak(household: Household | null | undefined): Streak {
  const { weekStart, timeZone } = useWeek();
  const { weeks, needsBag } = useMemo(
    () => (household ? streakIn(weekStart, household, timeZone) : { weeks: 0, needsBag: false }),
    [household, timeZone, weekStart],
  );
  const hasBagWaiting = useTrip(({ setAsideAt }) => Object.values(setAsideAt).some((at) => at >= weekStart));
  return { weeks, needsBag: needsBag && !hasBagWaiting };
}
