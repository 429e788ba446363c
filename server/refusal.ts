import type { ErrorWord } from '@recycling/contract';

/** An answer that the caller is meant to get. Thrown inside a transaction, it undoes that transaction. */
export class Refusal extends Error {
  constructor(
    readonly word: ErrorWord,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

export function found<Found>(record: Found | undefined, what: string): Found {
  if (record === undefined) throw new Refusal('not_found', `No such ${what}.`);
  return record;
}

/** For `Idempotency-Replay: only`. */
export const notDone = (): Refusal => new Refusal('not_done', 'No request with this key has succeeded.');
