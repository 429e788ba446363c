import { useIsFocused } from '@react-navigation/native';
import type { CodeStatus, DisposalCode } from '@recycling/contract';
import { useEffect, useState } from 'react';

import { vibrateFor } from '@/device/haptics';
import { holdScanLight } from '@/device/scanLight';
import { statusOf } from '@/rules/countdown';
import { dropOpenCodes, openCodes } from '@/services/codeCache';
import { codeQuery } from '@/services/codeService';
import { refreshHousehold } from '@/services/queryClient';
import { useConnection } from '@/store/connection';
import { type Refusal, useScans } from '@/store/scans';

import { type Read, useRead } from './useRead';
import { useServerClock } from './useServerClock';

const pollEveryMs = 2500;

interface ShownCode {
  read: Read<DisposalCode>;
  status: CodeStatus | undefined;
  /** Its receipt has not been seen before. */
  isNews: boolean;
  refusal: Refusal | undefined;
}

/** A code while Code view shows it: kept current, with the screen lit for the scanner. */
export function useShownCode(id: string): ShownCode {
  const isFocused = useIsFocused();
  const { isLive, isOnline, isForeground } = useConnection();
  const isWatched = isFocused && isForeground;
  const mustPoll = isWatched && !(isLive && isOnline);

  const read = useRead({
    ...codeQuery(id),
    refetchInterval: ({ state }) => mustPoll && state.data?.status === 'active' && pollEveryMs,
  });
  const status = useServerClock((now) => read.data && statusOf(read.data, now));
  const refusal = useScans((scans) => (scans.refusal?.codeId === id ? scans.refusal : undefined));

  const isOpen = openCodes().some((code) => code.id === id);
  const [openId, setOpenId] = useState<string>();
  if (isOpen && openId !== id) setOpenId(id);
  const isNews = status === 'used' && openId === id;

  useEffect(() => {
    if (!isWatched) return;
    useScans.setState({ shownCodeId: id });
    return () => useScans.setState({ shownCodeId: null });
  }, [id, isWatched]);

  const needsLight = isWatched && status === 'active';
  useEffect(() => (needsLight ? holdScanLight() : undefined), [needsLight]);

  useEffect(() => {
    if (!isNews) return;
    vibrateFor('success');
    dropOpenCodes([id]);
    // Found by polling, so no event has brought the new balance.
    if (!useConnection.getState().isLive) refreshHousehold();
  }, [id, isNews]);

  return { read, status, isNews, refusal };
}
