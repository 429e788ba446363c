import { useEffect, useRef } from 'react';

import { statusOf } from '@/rules/countdown';
import { openCodesQuery } from '@/services/codes';
import { queryClient, refreshHousehold } from '@/services/queryClient';
import { useConnection } from '@/store/connection';

import { useApiQuery } from './useApiQuery';
import { useServerClock } from './useServerClock';
import { useWeekStart } from './useWeek';

const pollEveryMs = 5000;

// A read that hangs is left to time out, or its failure would never show.
const pollHousehold = (): unknown =>
  queryClient.isFetching({ queryKey: openCodesQuery.queryKey }) || refreshHousehold();

/** No hub event marks Monday midnight or a code's expiry, so the household is read again at those times. */
export function useClockRefresh(): void {
  const weekStart = useWeekStart();
  const lastWeekStart = useRef(weekStart);
  useEffect(() => {
    if (lastWeekStart.current !== weekStart) refreshHousehold();
    lastWeekStart.current = weekStart;
  }, [weekStart]);

  const { data: codes } = useApiQuery(openCodesQuery);
  const { isOnline, isForeground } = useConnection();
  const isOverdue = useServerClock((now) => codes?.some((code) => statusOf(code, now) !== code.status));
  useEffect(() => {
    if (!isOverdue || !isForeground) return;
    refreshHousehold();
    // The server's clock may be a moment behind ours.
    const timer = isOnline ? setInterval(pollHousehold, pollEveryMs) : undefined;
    return () => clearInterval(timer);
  }, [isOverdue, isOnline, isForeground]);
}
