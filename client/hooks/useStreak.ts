import { useMemo } from 'react';

import { cityWeek, type Streak, streakAt, type StreakFacts } from '@/rules/streak';
import { accountQuery } from '@/services/accounts';
import { cityQuery } from '@/services/city';

import { useApiQuery } from './useApiQuery';
import { useCodes } from './useCodes';
import { useServerClock } from './useServerClock';

const useTimeZone = (): string | undefined => useApiQuery(cityQuery).data?.timeZone;

export function useCityWeek(): number {
  const timeZone = useTimeZone();
  return useServerClock((now) => cityWeek(now, timeZone));
}

export function useStreakFacts(): StreakFacts {
  const { currentStreakWeeks = 0, lastActiveWeek = null } = useApiQuery(accountQuery).data?.household ?? {};
  const timeZone = useTimeZone();
  const { codes } = useCodes();
  return useMemo(
    () => ({ currentStreakWeeks, lastActiveWeek, timeZone, waiting: codes.filter(({ isWaiting }) => isWaiting) }),
    [codes, currentStreakWeeks, lastActiveWeek, timeZone],
  );
}

/** The streak that every screen shows. It follows the clock, even offline. */
export function useStreak(): Streak {
  const facts = useStreakFacts();
  return {
    weeks: useServerClock((now) => streakAt(now, facts).weeks),
    state: useServerClock((now) => streakAt(now, facts).state),
  };
}
