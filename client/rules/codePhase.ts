import { type CodeStatus, type DisposalCode, type LastScan, limits, type Receipt } from '@recycling/contract';
import { addDays } from 'date-fns/addDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { statusOf } from './countdown';

/**
 * A code's status, as far as this phone can tell.
 * - `checked`: a bin has just opened for it.
 * - `waiting`: the resident says that the bag is in, and no bin has confirmed it.
 * - `unknown`: its time is up, but a bin may have the bag.
 * - `counted`: it had ended, and the city counted its bag.
 */
export type CodePhase = CodeStatus | 'checked' | 'waiting' | 'unknown' | 'counted';

export type Rejection = LastScan & { result: Exclude<LastScan['result'], 'ok'> };

const checkLastsMinutes = 10;

export const refusalOf = ({ lastScan }: DisposalCode): Rejection | undefined =>
  lastScan && lastScan.result !== 'ok' ? (lastScan as Rejection) : undefined;

/** The last bin to see this code let it pass, so the bag may be in. */
export const passedScanOf = ({ lastScan }: DisposalCode): LastScan | undefined =>
  lastScan?.result === 'ok' ? lastScan : undefined;

/** No bin has let it pass, so it can be offered for a bag, printed and reminded of. */
export const isUnread = (code: DisposalCode): boolean => !passedScanOf(code);

/** A bin that was cut off can report a bag long after the code's expiry, unless the server has closed the code. */
export const mayStillCount = (code: DisposalCode, now: number): boolean =>
  !code.receipt &&
  code.status !== 'cancelled' &&
  code.lastScan?.result !== 'expired' &&
  now <= addDays(code.expiresAt, limits.lateReportDays).getTime();

export function phaseOf(code: DisposalCode, isSetAside: boolean, now: number): CodePhase {
  const status = statusOf(code, now);
  if (code.receipt) return status === 'used' ? 'used' : 'counted';
  // However long ago its time ran out, only the server knows how a code ended.
  if (code.status !== 'active' && !mayStillCount(code, now)) return status;
  if (isSetAside) return 'waiting';

  const check = passedScanOf(code);
  if (status === 'active') {
    return check && differenceInMinutes(now, check.at) < checkLastsMinutes ? 'checked' : 'active';
  }
  return check || code.status === 'active' ? 'unknown' : status;
}

export const isScannable = (phase: CodePhase | undefined): boolean => phase === 'active' || phase === 'checked';

/** All that a bag added to the balance. */
export const pointsOf = ({ pointsAwarded, streakBonus }: Receipt): number => pointsAwarded + streakBonus;
