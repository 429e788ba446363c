import type { CodeStatus } from './records';

/** A code is good up to and including its expiry. Times are milliseconds on the server's clock. */
export function codeStatusAt(stored: CodeStatus, expiresAt: number, now: number): CodeStatus {
  return stored === 'active' && now > expiresAt ? 'expired' : stored;
}
