/** A call that did not succeed. */
export class ApiError extends Error {
  /** On a keyed write whose outcome is not known: asks the server whether it went through, and changes nothing. */
  wasDone?: () => Promise<boolean>;

  constructor(
    /** The server's error code; `unreachable` when no answer came, and `internal` when it made no sense. */
    readonly code: string,
    /** The server said no, so nothing was changed. Otherwise the call may have gone through. */
    readonly isRefusal = false,
    readonly retryAfterSeconds?: number,
  ) {
    super(code);
  }
}

export const hasErrorCode = (error: unknown, code: string): boolean => error instanceof ApiError && error.code === code;
