import { limits } from './limits';
import type { CodeStatus } from './records';

const hourMs = 3_600_000;

/** A code that expires later than this was issued over a day ahead of the clock, so one of the two clocks is wrong. */
export const latestPlausibleExpiry = (now: number): number => now + (limits.codeLifetimeHours + 24) * hourMs;

/** A code is valid up to and including its expiry. Times are milliseconds on the server's clock. */
export function codeStatusAt(stored: CodeStatus, expiresAt: number, now: number): CodeStatus {
  return stored === 'active' && (now > expiresAt || expiresAt > latestPlausibleExpiry(now)) ? 'expired' : stored;
}
