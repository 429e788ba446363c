import type { DisposalCode } from '@recycling/contract';

import { type CodePhase, isScannable } from '@/rules/codePhase';
import { useTrip } from '@/store/trip';

import { useActiveCodes, usePhases } from './useCodes';

export interface CodeOrder {
  /** The shown code was made with others, and `codes` is those. Otherwise it is the household's active codes. */
  isTrip: boolean;
  codes: DisposalCode[];
  phases: CodePhase[];
  index: number;
  /** The closest codes on either side that can still be scanned, going round at the ends. */
  next: DisposalCode | undefined;
  previous: DisposalCode | undefined;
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
  return { isTrip, codes, phases, index, next: others.at(0), previous: others.at(-1) };
}
