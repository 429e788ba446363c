import type { DisposalCode } from '@recycling/contract';

import { type CodePhase, isScannable, isUnread } from '@/rules/codePhase';
import { useTrip } from '@/store/trip';

import { useActiveCodes, usePhases } from './useCodes';

export interface CodeOrder {
  /** The shown code was made with others, and `codes` is those. Otherwise it is the household's active codes. */
  isTrip: boolean;
  codes: DisposalCode[];
  phases: CodePhase[];
  index: number;
  /** The other codes that can still be scanned, from the one after this round to the one before it. */
  others: DisposalCode[];
  /** The code to offer for the next bag. */
  next: DisposalCode | undefined;
}

export function useCodeOrder(shownId: string): CodeOrder {
  const trip = useTrip((state) => state.codes);
  const active = useActiveCodes().data ?? [];
  const isTrip = trip.some(({ id }) => id === shownId);
  const codes = isTrip ? trip : active;
  const phases = usePhases(codes);
  const index = codes.findIndex(({ id }) => id === shownId);
  const scannable = (isOnSide: (at: number) => boolean): DisposalCode[] =>
    codes.filter((_code, at) => isOnSide(at) && isScannable(phases[at]));
  const others = [...scannable((at) => at > index), ...scannable((at) => at < index)];
  return { isTrip, codes, phases, index, others, next: others.find(isUnread) };
}
