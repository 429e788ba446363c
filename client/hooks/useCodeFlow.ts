import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';

import { holdFullBrightness } from '@/device/brightness';
import { vibrateFor } from '@/device/haptics';
import { type CodeFlow, type FlowAction, reduceCodeFlow, startFlow, visitCodes } from '@/rules/codeFlow';
import { type Code, findRejection, isSameTrip, isScannable } from '@/rules/codes';
import { codeQuery, markAsSeen } from '@/services/codes';
import { useConnection } from '@/store/connection';
import { serverNow } from '@/store/serverClock';
import { useShownCode } from '@/store/shownCode';

import { type ApiQuery, useApiQuery } from './useApiQuery';
import { useCodes, useIsWatched } from './useCodes';

const tickMs = 500;
const pollMs = 2500;

interface CodeView {
  flow: CodeFlow;
  dispatch: (action: FlowAction) => void;
  /** The codes that were chosen, or else the first code's trip. */
  codes: Code[];
  shown: ApiQuery<Code>;
  hasSignal: boolean;
}

/** Vibrates when a bin scans the code on the screen. */
function useHaptics(code: Code | undefined): void {
  const id = code?.id;
  const rejection = code && findRejection(code);
  const answer = rejection ? `${rejection.binId} ${rejection.result}` : code?.receipt && 'ok';
  const lastId = useRef<string>(undefined);
  useEffect(() => {
    if (answer && lastId.current === id) vibrateFor(answer === 'ok' ? 'success' : 'refusal');
    lastId.current = id;
  }, [id, answer]);
}

/** Feeds the code screen's reducer with the codes, the clock and the connection state, and runs its side effects. */
export function useCodeFlow(codeId: string, chosenIds: string[] | undefined): CodeView {
  const household = useCodes();
  const { hasSignal } = household;
  const isWatched = useIsWatched();
  const isLive = useConnection((connection) => connection.isLive);
  const codes = useMemo(() => {
    const find = (id: string): Code | undefined => household.codes.find((code) => code.id === id);
    const first = find(codeId);
    return (
      chosenIds?.flatMap((id) => find(id) ?? []) ?? household.codes.filter((code) => first && isSameTrip(code, first))
    );
  }, [household.codes, codeId, chosenIds]);

  const [flow, setFlow] = useState(() => startFlow(codeId, serverNow()));
  const recent = codes.find(({ id }) => id === flow.shownId);
  const bags = flow.step === 'summary' ? visitCodes(flow, codes) : recent ? [recent] : [];
  const awaited = bags.find((code) => code.isWaiting || isScannable(code));
  // Deferred, so that the QR is drawn before the first request.
  const mustPoll = useDeferredValue(isWatched && awaited !== undefined && !(isLive && hasSignal), false);
  const single = useApiQuery({
    ...codeQuery(awaited?.id ?? flow.shownId),
    enabled: mustPoll || !recent,
    refetchInterval: mustPoll && pollMs,
  });
  const code = recent ?? single.data;

  const dispatch = useCallback(
    (action: FlowAction) => {
      const event = { action, codes, hasSignal, now: serverNow() };
      setFlow((before) => reduceCodeFlow(before, event));
    },
    [codes, hasSignal],
  );
  useEffect(() => {
    if (!isWatched) return;
    const tick = (): void => dispatch({ type: 'tick' });
    const timer = setInterval(tick, tickMs);
    tick();
    return () => clearInterval(timer);
  }, [dispatch, isWatched]);
  usePreventRemove(flow.mustAsk, ({ data }) => dispatch({ type: 'leave', to: { exit: data.action } }));

  const newsIds = bags.flatMap(({ id, isNews }) => (isNews && isWatched ? id : [])).join();
  useEffect(() => markAsSeen(newsIds.split(',')), [newsIds]);

  useEffect(() => {
    if (!isWatched) return;
    useShownCode.setState({ id: flow.shownId });
    return () => useShownCode.setState({ id: undefined });
  }, [flow.shownId, isWatched]);

  const showsQr = isWatched && flow.step !== 'summary' && code !== undefined && isScannable(code);
  useEffect(() => (showsQr ? holdFullBrightness() : undefined), [showsQr]);
  useHaptics(code);

  return { flow, dispatch, codes, shown: { ...single, data: code }, hasSignal };
}
