import { type CodeStatus, codeStatusAt, type ErrorCode, latestPlausibleExpiry, limits } from '@recycling/contract';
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

const windowEnds = (codes: IssuedCode[], windowMs: number): number[] =>
  codes.map(({ createdAt }) => createdAt + windowMs);

/**
 * Throws if `count` more codes would exceed a limit, with that limit and the wait until all of them fit. Also reports
 * whether they bring the household near the weekly limit. `recent` holds its codes of the last `codeWindowMs`, newest
 * first.
 */
export function checkCodeLimits(
  recent: IssuedCode[],
  count: number,
  settings: LimitSettings,
  now: number,
): { isNearLimit: boolean } {
  /** `freedAt` holds the time at which each code stops counting, latest first. */
  function requireRoom(error: ErrorCode, limit: number, what: string, freedAt: number[]): void {
    const blockedUntil = count > limit ? undefined : (freedAt[limit - count] ?? now);
    if (blockedUntil !== undefined && blockedUntil <= now) return;
    throw new ApiError(error, `The limit is ${limit} ${what}.`, blockedUntil && blockedUntil - now, limit);
  }

  const active = recent.filter(({ status, expiresAt }) => codeStatusAt(status, expiresAt, now) === 'active');
  const expiries = active.map(({ expiresAt }) => expiresAt + 1);
  requireRoom('code_limit', limits.activeCodes, 'active codes for a household', expiries);

  // This bounds what showing one bag again and again can earn.
  const weekly = scaledWeeklyLimit(settings);
  // Codes dated far in the future by a wrong clock do not count.
  const kept = recent.filter(
    ({ status, expiresAt }) => status !== 'cancelled' && expiresAt <= latestPlausibleExpiry(now),
  );
  requireRoom('weekly_code_limit', weekly, 'codes in 7 days', windowEnds(kept, codeWindowMs));

  const past = recent.filter(({ createdAt }) => createdAt <= now);
  requireRoom('rate_limited', codesPerHour(settings.rateLimitFactor), 'codes an hour', windowEnds(past, hourMs));

  return { isNearLimit: kept.length + count > weekly * flagRules.limitShare };
}
