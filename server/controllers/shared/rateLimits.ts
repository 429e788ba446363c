import type { Queries } from '../../database/database';
import { addHit, findOpenWindow, takeHitBack, type WindowAt } from '../../models/rateWindows';
import { ApiError } from '../../lib/apiError';
import type { RateLimit } from '../../rules/rateLimits';
import { clockSlackMs } from '../../rules/lifetimes';
import { digest } from '../../lib/secrets';

// Hashed, because a subject may be an e-mail or network address.
export const rateLimitKey = ({ what, subject }: RateLimit): string => digest(what, ...subject);

const windowAt = (rateLimit: RateLimit, now: number): WindowAt => ({
  key: rateLimitKey(rateLimit),
  now,
  latestEnd: now + rateLimit.windowMs + clockSlackMs,
});

/** The error for the exceeded rate limit with the longest wait. `passedUntil` gives a time for each exceeded one. */
async function longestWaitError(
  rateLimits: RateLimit[],
  now: number,
  passedUntil: (rateLimit: RateLimit) => Promise<number | undefined>,
): Promise<ApiError | undefined> {
  let refusal: ApiError | undefined;
  for (const rateLimit of rateLimits) {
    const waitMs = ((await passedUntil(rateLimit)) ?? now) - now;
    if (waitMs > (refusal?.retryAfterMs ?? 0)) {
      refusal = new ApiError('rate_limited', `The limit is ${rateLimit.max} ${rateLimit.what}.`, waitMs);
    }
  }
  return refusal;
}

/** The error that one more hit would get, if any. It writes nothing, so a flood past a limit costs no commit. */
export const checkRateLimits = (db: Queries, rateLimits: RateLimit[], now: number): Promise<ApiError | undefined> =>
  longestWaitError(rateLimits, now, async (rateLimit) => {
    const window = await findOpenWindow(db, windowAt(rateLimit, now));
    return window && window.hits >= rateLimit.max ? window.endsAt : undefined;
  });

/** Counts one hit against each rate limit, and returns the error if any is exceeded. */
export const countHits = (tx: Queries, rateLimits: RateLimit[], now: number): Promise<ApiError | undefined> =>
  longestWaitError(rateLimits, now, async (rateLimit) => {
    const window = await addHit(tx, { ...windowAt(rateLimit, now), endsAt: now + rateLimit.windowMs });
    return window && window.hits > rateLimit.max ? window.endsAt : undefined;
  });

/** Counts one hit against each rate limit, and throws if any is exceeded. */
export async function consumeRateLimits(tx: Queries, rateLimits: RateLimit[], now: number): Promise<void> {
  const refusal = await countHits(tx, rateLimits, now);
  if (refusal) throw refusal;
}

export async function refundRateLimits(tx: Queries, rateLimits: RateLimit[]): Promise<void> {
  for (const rateLimit of rateLimits) await takeHitBack(tx, { key: rateLimitKey(rateLimit) });
}
