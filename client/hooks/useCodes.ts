import { useFocusEffect } from '@react-navigation/native';
import type { CodeStatus, DisposalCode, Receipt } from '@recycling/contract';
import { useCallback, useEffect, useMemo, useRef } from 'react';

import { type CodePhase, isScannable, isUnread, phaseOf } from '@/rules/codePhase';
import { statusOf } from '@/rules/countdown';
import { dropOpenCodes, newestOf, oldestFirst } from '@/services/codeCache';
import { historyQuery, openCodesQuery } from '@/services/codes';
import { isSetAside, useTrip } from '@/store/trip';

import { type ApiListQuery, type ApiQuery, useApiInfiniteQuery, useApiQuery } from './useApiQuery';
import { useServerClock } from './useServerClock';

const none: DisposalCode[] = [];

/** The phase of each code, which follows the clock with or without a signal. */
export function usePhases(codes: DisposalCode[]): CodePhase[] {
  const setAsideAt = useTrip((trip) => trip.setAsideAt);
  const phases = useServerClock((now) => codes.map((code) => phaseOf(code, code.id in setAsideAt, now)).join());
  return useMemo(() => (phases ? (phases.split(',') as CodePhase[]) : []), [phases]);
}

/** The codes that can be shown to a bin, oldest first. */
export function useActiveCodes(): ApiQuery<DisposalCode[]> {
  const read = useApiQuery(openCodesQuery);
  const { data: codes } = read;
  const phases = usePhases(codes ?? none);
  return { ...read, data: useMemo(() => codes?.filter((_code, index) => isScannable(phases[index])), [codes, phases]) };
}

/**
 * `waiting` is the codes whose bag may be in a bin: set aside, or out of time after a passed check or while the server
 * cannot be asked. `ended` is those that were set aside and have ended with no points, until the user has opened them.
 */
export function useAwaitedCodes(): Record<'waiting' | 'ended', DisposalCode[]> {
  const { data: codes = none, failure } = useApiQuery(openCodesQuery);
  const phases = usePhases(codes);
  const inPhase = (isWanted: (phase: CodePhase | undefined, code: DisposalCode) => boolean): DisposalCode[] =>
    codes.filter((code, index) => isWanted(phases[index], code));
  return {
    waiting: inPhase(
      (phase, code) => phase === 'waiting' || (phase === 'unknown' && (failure !== undefined || !isUnread(code))),
    ),
    ended: inPhase((phase, { id }) => isSetAside(id) && (phase === 'expired' || phase === 'cancelled')),
  };
}

/** The codes that count towards the household's limit, set aside or not. */
export function useUnendedCodes(): DisposalCode[] {
  const { data: codes = none } = useApiQuery(openCodesQuery);
  return useWithStatus(codes, 'active');
}

function useWithStatus(codes: DisposalCode[], status: CodeStatus | undefined): DisposalCode[] {
  const matches = useServerClock((now) => status && codes.map((code) => +(statusOf(code, now) === status)).join(''));
  return useMemo(() => (matches ? codes.filter((_code, index) => matches[index] === '1') : codes), [codes, matches]);
}

/** While the server cannot be asked, this is every code that the phone has. */
export function useCodeHistory(status: CodeStatus | undefined): ApiListQuery<DisposalCode> {
  const read = useApiInfiniteQuery(historyQuery(status));
  const unfiltered = useApiInfiniteQuery({ ...historyQuery(undefined), enabled: false }).data;
  const open = useApiQuery(openCodesQuery).data;
  const trip = useTrip((state) => state.codes);
  const isCutOff = read.failure !== undefined;

  const known = useMemo(() => {
    if (!isCutOff) return read.data ?? none;
    const byId = new Map(
      [unfiltered, read.data, trip, open].flatMap((codes = []) => codes.map((code) => [code.id, code])),
    );
    return [...byId.values()].map(newestOf).sort(oldestFirst).reverse();
  }, [isCutOff, open, read.data, trip, unfiltered]);
  const codes = useWithStatus(known, status);
  return { ...read, data: codes.length > 0 ? codes : read.data && codes };
}

/** Confirmations that came while their code was not on the screen. They count as seen once this screen is left. */
export function useUnseenReceipts(): Receipt[] {
  const { data: codes } = useApiQuery(openCodesQuery);
  const receipts = useMemo(() => codes?.flatMap((code) => code.receipt ?? []) ?? [], [codes]);
  const shown = useRef(receipts);
  useEffect(() => {
    shown.current = receipts;
  });
  useFocusEffect(useCallback(() => () => dropOpenCodes(shown.current.map(({ codeId }) => codeId)), []));
  return receipts;
}
