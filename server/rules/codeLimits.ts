import { type CodeStatus, codeStatusAt, latestPlausibleExpiry, limits } from '@recycling/contract';
import { flagRules } from '@recycling/contract/admin';

import { ApiError } from '../lib/apiError';
import { codesPerHour, codesPerWeek } from './rateLimits';
import { dayMs, hourMs } from './time';

interface IssuedCode {
  status: CodeStatus;
  createdAt: number;
  expiresAt: number;
}

interface LimitSettings {
  weeklyCodeLimit: number;
  rateLimitFactor: number;
}

export const codeWindowMs = 7 * dayMs;

export const scaledWeeklyLimit = ({ weeklyCodeLimit, rateLimitFactor }: LimitSettings): number =>
  codesPerWeek(weeklyCodeLimit, rateLimitFactor);

/** How long until fewer than `most` of the codes lie within the window. */
function waitMs(newestFirst: IssuedCode[], most: number, windowMs: number, now: number): number {
  const blocking = newestFirst[most - 1];
  return blocking ? blocking.createdAt + windowMs - now : 0;
}

/**
 * Refuses one more code past any limit, and tells whether it brings the household near the weekly one. `recent` holds
 * its codes since `codeWindowMs` ago, newest first.
 */
export function checkCodeLimits(recent: IssuedCode[], settings: LimitSettings, now: number): { isNearLimit: boolean } {
  const active = recent.filter(({ status, expiresAt }) => codeStatusAt(status, expiresAt, now) === 'active');
  if (active.length >= limits.activeCodes) {
    throw new ApiError('code_limit', `A household has at most ${limits.activeCodes} active codes. Use or cancel one.`);
  }

  // This bounds what showing one bag again and again can earn.
  const weekly = scaledWeeklyLimit(settings);
  // Codes from a clock that ran far ahead block nothing.
  const kept = recent.filter(
    ({ status, expiresAt }) => status !== 'cancelled' && expiresAt <= latestPlausibleExpiry(now),
  );
  const weeklyWait = waitMs(kept, weekly, codeWindowMs, now);
  if (weeklyWait > 0) throw new ApiError('weekly_code_limit', `The limit is ${weekly} codes in 7 days.`, weeklyWait);

  const hourly = codesPerHour(settings.rateLimitFactor);
  const past = recent.filter(({ createdAt }) => createdAt <= now);
  const hourlyWait = waitMs(past, hourly, hourMs, now);
  if (hourlyWait > 0) throw new ApiError('rate_limited', `The limit is ${hourly} codes an hour.`, hourlyWait);

  return { isNearLimit: kept.length + 1 > weekly * flagRules.limitShare };
}
