import { limits } from '@recycling/contract';

import { dayMs, hourMs, minuteMs } from './time';

export const lifetimes = {
  passcode: limits.passcodeMinutes * minuteMs,
  /** From its last use. */
  signIn: 180 * dayMs,
  /** From an operator's sign-in, or from a cashier's last use of it. */
  staffSignIn: 7 * dayMs,
  code: limits.codeLifetimeHours * hourMs,
  idempotencyKey: 7 * dayMs,
  mailboxRecord: limits.mailboxDays * dayMs,
  staffNote: 90 * dayMs,
  scanLogRow: 90 * dayMs,
} as const;

/** How far servers' clocks may differ. What is dated further ahead comes from a clock that was wrong. */
export const clockSlackMs = minuteMs;
