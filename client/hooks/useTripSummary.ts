import type { DisposalCode, Receipt } from '@recycling/contract';
import { useEffect, useMemo } from 'react';

import { isScannable } from '@/rules/codePhase';
import { dropOpenCodes } from '@/services/codeCache';
import { openCodesQuery } from '@/services/codes';
import { refreshHousehold } from '@/services/queryClient';
import { endTrip } from '@/services/trips';
import { useTrip } from '@/store/trip';

import { usePhases } from './useCodes';
import { useApiQuery } from './useApiQuery';
import { useWatching } from './useWatching';

interface TripSummary {
  codes: DisposalCode[];
  receipts: Receipt[];
  isWaiting: boolean;
}

/** Keeps the trip's codes current. Their receipts count as seen, so Home does not tell of them again. */
export function useTripSummary(): TripSummary {
  const codes = useTrip((trip) => trip.codes);
  const phases = usePhases(codes);
  const receipts = useMemo(
    () => codes.flatMap(({ receipt }) => (receipt && !receipt.takenBack ? receipt : [])),
    [codes],
  );
  const { refetchInterval } = useWatching();
  useApiQuery({ ...openCodesQuery, refetchInterval: receipts.length < codes.length && refetchInterval });

  const confirmedIds = receipts.map(({ codeId }) => codeId).join();
  useEffect(() => {
    if (!confirmedIds) return;
    dropOpenCodes(confirmedIds.split(','));
    // Without the hub, nothing else brings the new balance.
    refreshHousehold();
  }, [confirmedIds]);

  // From then on its codes are like any others in the history.
  const isOver = phases.every((phase) => phase !== 'waiting' && phase !== 'unknown' && !isScannable(phase));
  useEffect(() => (isOver ? endTrip : undefined), [isOver]);

  return { codes, receipts, isWaiting: phases.includes('waiting') };
}
