import { type CodeStatus, codeStatusAt, limits } from '@recycling/contract';

import { Refusal } from '../refusal';
import { codesPerDay, codesPerHour } from './allowances';
import { dayMs, hourMs } from './time';

interface IssuedCode {
  status: CodeStatus;
  createdAt: number;
  expiresAt: number;
}

/** How long until fewer than `most` of the codes lie within the window. */
function waitMs(newestFirst: IssuedCode[], most: number, windowMs: number, now: number): number {
  const blocking = newestFirst[most - 1];
  return blocking ? blocking.createdAt + windowMs - now : 0;
}

/** Refuses one more code past any limit. `recent` holds the household's codes of the last 72 hours, newest first. */
export function requireRoomForCode(recent: IssuedCode[], rateLimitFactor: number, now: number): void {
  const active = recent.filter(({ status, expiresAt }) => codeStatusAt(status, expiresAt, now) === 'active');
  if (active.length >= limits.activeCodes) {
    throw new Refusal('code_limit', `A household has at most ${limits.activeCodes} active codes. Use or cancel one.`);
  }

  // This bounds what showing one bag again and again can earn.
  const daily = codesPerDay(rateLimitFactor);
  const kept = recent.filter(({ status }) => status !== 'cancelled');
  const dailyWait = waitMs(kept, daily, dayMs, now);
  if (dailyWait > 0) throw new Refusal('daily_code_limit', `The limit is ${daily} codes a day.`, dailyWait);

  const hourly = codesPerHour(rateLimitFactor);
  const hourlyWait = waitMs(recent, hourly, hourMs, now);
  if (hourlyWait > 0) throw new Refusal('rate_limited', `The limit is ${hourly} codes an hour.`, hourlyWait);
}
