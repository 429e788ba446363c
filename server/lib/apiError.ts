import type { ErrorCode } from '@recycling/contract';

/** An answer that the caller is meant to get. Thrown inside a transaction, it undoes that transaction. */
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
