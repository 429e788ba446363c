import { errorSchema } from './errors';

interface Details {
  message?: string;
  /** Left out when no reply came from the server, or it could not be read. */
  status?: number;
  retryAfterSeconds?: number;
  limit?: number;
}

/** A failed call, as the app and the admin see it. `code` is the server's error code, or `no_answer`. */
export class ApiError extends Error {
  readonly status: number | undefined;
  readonly retryAfterSeconds: number | undefined;
  readonly limit: number | undefined;
  /** The field that failed validation, which the server's message names first. */
  readonly field: string | undefined;
  /** For an idempotent write whose outcome is unknown: asks the server whether it succeeded, and changes nothing. */
  wasDone?: () => Promise<boolean>;

  constructor(
    readonly code: string,
    { message = code, status, retryAfterSeconds, limit }: Details = {},
  ) {
    super(message);
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
    this.limit = limit;
    this.field = /^(\w+): /.exec(message)?.[1];
  }
}

/** An error page from a proxy or a Wi-Fi portal counts as `no_answer`. */
export function toApiError(reply: { status: number; data: unknown; headers: Record<string, unknown> }): ApiError {
  const body = errorSchema.safeParse(reply.data).data;
  if (!body) return new ApiError('no_answer');
  const retryAfterSeconds = Number(reply.headers['retry-after']) || undefined;
  return new ApiError(body.error, { ...body, status: reply.status, retryAfterSeconds });
}

export const hasErrorCode = (error: unknown, ...codes: string[]): boolean =>
  error instanceof ApiError && codes.includes(error.code);

/**
 * The write, or an earlier attempt, may have succeeded, so its idempotency key must be kept. An expired session and a
 * rate limit are rejected before the key is looked up, so they say nothing about an earlier attempt.
 */
export function isOutcomeUnknown(error: unknown): boolean {
  if (!(error instanceof ApiError)) return Boolean(error);
  return error.status === undefined || error.status >= 500 || hasErrorCode(error, 'unauthorized', 'rate_limited');
}
