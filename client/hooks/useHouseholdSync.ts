import { useEffect, useRef } from 'react';

import { binsQuery, cityQuery, guideQuery } from '@/services/city';
import { subscribeToHub } from '@/services/hub';
import { queryClient, refreshHousehold } from '@/services/queryClient';
import { vouchersQuery } from '@/services/rewards';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';

import { useApiInfiniteQuery } from './useApiQuery';
import { useCityWeek } from './useStreak';

/** Runs while the user is in a household: listens to the hub, and prefetches what is needed offline. */
export function useHouseholdSync(): void {
  const token = useSession((state) => state.session?.token);
  useEffect(() => (token ? subscribeToHub(token) : undefined), [token]);
  // Kept active on every screen, so that a voucher bought by another member is cached on this phone too.
  useApiInfiniteQuery(vouchersQuery);

  // No hub event marks the start of a week.
  const week = useCityWeek();
  const lastWeek = useRef(week);
  useEffect(() => {
    if (lastWeek.current !== week) refreshHousehold();
    lastWeek.current = week;
  }, [week]);

  const { isOnline, isLive } = useConnection();
  useEffect(() => {
    if (!isOnline) return;
    queryClient.prefetchQuery(cityQuery);
    queryClient.prefetchQuery(binsQuery);
    queryClient.prefetchQuery(guideQuery);
  }, [isOnline, isLive]);
}
