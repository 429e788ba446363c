import { useFocusEffect } from '@react-navigation/native';
import type { DisposalCode, Receipt } from '@recycling/contract';
import { useCallback, useEffect, useMemo, useRef } from 'react';

import { statusOf } from '@/rules/countdown';
import { dropOpenCodes } from '@/services/codeCache';
import { openCodesQuery } from '@/services/codeService';

import { type Read, useRead } from './useRead';
import { useServerClock } from './useServerClock';

/** Oldest first. A code leaves the list when its time is up, with or without a signal. */
export function useActiveCodes(): Read<DisposalCode[]> {
  const read = useRead(openCodesQuery);
  const { data: codes } = read;
  const statuses = useServerClock((now) => codes?.map((code) => statusOf(code, now)).join());
  const data = useMemo(
    () => codes?.filter((_code, index) => statuses?.split(',')[index] === 'active'),
    [codes, statuses],
  );
  return { ...read, data };
}

/** Confirmations that came while their code was not on the screen. They count as seen once this screen is left. */
export function useUnseenReceipts(): Receipt[] {
  const { data: codes } = useRead(openCodesQuery);
  const receipts = useMemo(() => codes?.flatMap((code) => code.receipt ?? []) ?? [], [codes]);
  const shown = useRef(receipts);
  useEffect(() => {
    shown.current = receipts;
  });
  useFocusEffect(useCallback(() => () => dropOpenCodes(shown.current.map(({ codeId }) => codeId)), []));
  return receipts;
}
