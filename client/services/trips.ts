import type { Category, DisposalCode } from '@recycling/contract';

import { serverNow } from '@/store/serverClock';
import { useTrip } from '@/store/trip';

import { cacheCode, clearSetAside, newestOf } from './codeCache';

/** `bags` is all that was asked for, of which a limit or a lost signal may have left some without a code. */
export function startTrip(codes: DisposalCode[], bags: Category[]): void {
  if (bags.length > 1) useTrip.setState({ lastBags: bags });
  if (codes.length > 1) useTrip.setState({ codes: codes.map(newestOf) });
}

export const endTrip = (): void => useTrip.setState({ codes: [] });

/** The resident says that the bag is in. The server is not told: only a bin's word earns points. */
export function setAside(code: DisposalCode): void {
  useTrip.setState(({ setAsideAt }) => ({ setAsideAt: { ...setAsideAt, [code.id]: serverNow() } }));
  cacheCode(code);
}

export function undoSetAside(code: DisposalCode): void {
  clearSetAside([code.id]);
  cacheCode(code);
}
