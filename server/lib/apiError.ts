import type { ErrorCode } from '@recycling/contract';

/** An error that is sent to the caller. Thrown inside a transaction, it rolls that transaction back. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
    readonly limit?: number,
  ) {
    super(message);
  }
}

export function orNotFound<Found>(record: Found | undefined, what: string): Found {
  if (record === undefined) throw new ApiError('not_found', `No such ${what}.`);
  return record;
}

/** For `Idempotency-Replay: only`. */
export const notDone = (): ApiError => new ApiError('not_done', 'No request with this key has succeeded.');
