import type { DisposalCode } from '@recycling/contract';
import { useEffect, useRef, useState } from 'react';

import { vibrateFor } from '@/device/haptics';
import { holdFullBrightness } from '@/device/brightness';
import { type CodePhase, isScannable, refusalOf } from '@/rules/codePhase';
import { dropOpenCodes, openCodes } from '@/services/codeCache';
import { codeQuery } from '@/services/codes';
import { refreshHousehold } from '@/services/queryClient';
import { useConnection } from '@/store/connection';
import { useScans } from '@/store/scans';

import { usePhases } from './useCodes';
import { type ApiQuery, useApiQuery } from './useApiQuery';
import { useWatching } from './useWatching';

interface ShownCode {
  read: ApiQuery<DisposalCode>;
  phase: CodePhase | undefined;
  /** Its receipt has not been seen before. */
  isNews: boolean;
  /** Its bag went in while its QR was on the screen, which the user is still looking at. */
  hasJustGoneIn: boolean;
}

/** Whether `isTrue` has held at any time since `id` came on the screen. */
function useWasTrue(id: string, isTrue: boolean): boolean {
  const [trueId, setTrueId] = useState<string>();
  if (trueId !== id && (isTrue || trueId !== undefined)) setTrueId(isTrue ? id : undefined);
  return trueId === id;
}

/** A buzz for a refusal that arrives while its code shows, by the hub or by polling. */
function useRefusalBuzz(code: DisposalCode | undefined): void {
  const id = code?.id;
  const refusal = code && refusalOf(code);
  const said = refusal && `${refusal.binId} ${refusal.result}`;
  const lastId = useRef<string>(undefined);
  useEffect(() => {
    if (said && lastId.current === id) vibrateFor('refusal');
    lastId.current = id;
  }, [id, said]);
}

/** A code while Code view shows it: kept current, with the screen lit for the scanner. */
export function useShownCode(id: string): ShownCode {
  const { isWatched, refetchInterval } = useWatching();
  const read = useApiQuery({
    ...codeQuery(id),
    refetchInterval: ({ state }) => !state.data?.receipt && refetchInterval,
  });
  const [phase] = usePhases(read.data ? [read.data] : []);
  const wasOpen = useWasTrue(
    id,
    openCodes().some((code) => code.id === id),
  );
  const wasScannable = useWasTrue(id, isScannable(phase));
  const isNews = wasOpen && read.data?.receipt !== undefined;
  useRefusalBuzz(read.data);

  useEffect(() => {
    if (!isWatched) return;
    useScans.setState({ shownCodeId: id });
    return () => useScans.setState({ shownCodeId: null });
  }, [id, isWatched]);

  const needsLight = isWatched && isScannable(phase);
  useEffect(() => (needsLight ? holdFullBrightness() : undefined), [needsLight]);

  const isOver = isWatched && (isNews || phase === 'expired' || phase === 'cancelled');
  useEffect(() => {
    if (isOver) dropOpenCodes([id]);
  }, [id, isOver]);

  useEffect(() => {
    if (!isNews) return;
    vibrateFor('success');
    // Found by polling, so no event has brought the new balance.
    if (!useConnection.getState().isLive) refreshHousehold();
  }, [id, isNews]);

  return { read, phase, isNews, hasJustGoneIn: isWatched && wasScannable && (phase === 'used' || phase === 'waiting') };
}
