import { type CodeStatus, codeStatusAt, type DisposalCode, limits } from '@recycling/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

export const statusOf = (code: DisposalCode, now: number): CodeStatus =>
  codeStatusAt(code.status, Date.parse(code.expiresAt), now);

/** Rounded up, so that a code which still works never reads "0 min". */
export function minutesLeft(code: DisposalCode, now: number): number {
  const minutes = differenceInMinutes(code.expiresAt, now, { roundingMethod: 'ceil' });
  return Math.min(Math.max(minutes, 1), limits.codeLifetimeHours * 60);
}
