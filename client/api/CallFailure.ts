/** A call that did not succeed. */
export class CallFailure extends Error {
  /** On a keyed write whose outcome is not known: asks the server whether it went through, and changes nothing. */
  wasDone?: () => Promise<boolean>;

  constructor(
    /** The server's error word; `unreachable` when no answer came, and `internal` when it made no sense. */
    readonly word: string,
    /** The server said no, so nothing was changed. Otherwise the call may have gone through. */
    readonly isRefusal = false,
    readonly retryAfterSeconds?: number,
  ) {
    super(word);
  }
}

export const failedWith = (error: unknown, word: string): boolean =>
  error instanceof CallFailure && error.word === word;
