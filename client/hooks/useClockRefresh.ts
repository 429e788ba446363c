import { useEffect, useRef } from 'react';

import { statusOf } from '@/rules/countdown';
import { openCodesQuery } from '@/services/codeService';
import { refreshHousehold } from '@/services/queryClient';
import { useConnection } from '@/store/connection';

import { useRead } from './useRead';
import { useServerClock } from './useServerClock';
import { useWeek } from './useWeek';

const askAgainMs = 5000;

/** No hub event marks Monday midnight or a code's expiry, so the household is read again at those times. */
export function useClockRefresh(): void {
  const { weekStart } = useWeek();
  const lastWeekStart = useRef(weekStart);
  useEffect(() => {
    if (lastWeekStart.current !== weekStart) refreshHousehold();
    lastWeekStart.current = weekStart;
  }, [weekStart]);

  const { data: codes } = useRead(openCodesQuery);
  const { isOnline, isForeground } = useConnection();
  const isOverdue = useServerClock((now) => codes?.some((code) => statusOf(code, now) !== code.status));
  useEffect(() => {
    if (!isOverdue || !isForeground) return;
    refreshHousehold();
    // The server's clock may be a moment behind ours.
    const timer = isOnline ? setInterval(refreshHousehold, askAgainMs) : undefined;
    return () => clearInterval(timer);
  }, [isOverdue, isOnline, isForeground]);
}
