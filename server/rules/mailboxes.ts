import { limits } from '@recycling/contract';

import { ApiError } from '../lib/apiError';
import { lifetimes } from './lifetimes';

/** The mailbox that receives an address's mail. `email` is in lower case. */
export function toMailbox(email: string): string {
  const [local = '', domain] = email.split('@');
  const name = local.replace(/\+.*/, '');
  const isGmail = domain === 'gmail.com' || domain === 'googlemail.com';
  return isGmail ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}

export const householdsPerMailbox = (rateLimitFactor: number): number =>
  Math.ceil(limits.householdsPerMailbox * rateLimitFactor);

/**
 * Throws if the mailbox is at its limit of households. `lastCodeTimes` holds the time of its latest code for each other
 * household, newest first.
 */
export function requireRoomForHousehold(lastCodeTimes: number[], rateLimitFactor: number, now: number): void {
  const max = householdsPerMailbox(rateLimitFactor);
  const blocking = lastCodeTimes[max - 1];
  if (blocking === undefined) return;
  throw new ApiError(
    'household_limit',
    `One mailbox makes codes for at most ${max} households in any ${limits.mailboxDays} days.`,
    blocking + lifetimes.mailboxRecord - now,
  );
}
