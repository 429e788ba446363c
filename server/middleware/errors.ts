import { errorStatuses } from '@recycling/contract';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { DatabaseUnavailable } from '../database/database';
import { ApiError } from '../lib/apiError';

export interface ErrorReply {
  status: number;
  headers: Record<string, string>;
  body: { error: string; message: string; limit?: number };
}

function toApiError(error: unknown, log: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailable) {
    log.error(error.message);
    return new ApiError('unavailable', 'The service cannot reach its database or disk. Try again.', 5000);
  }
  // Express marks what it could not read, such as a broken percent sign in a path.
  const { status = 500, stack } = error as { status?: number; stack?: string };
  if (status === 404) return new ApiError('not_found', 'No such file.');
  if (status < 500) return new ApiError('bad_request', 'The request cannot be read.');
  // The stack alone: a database error's other fields quote the row, token and all.
  log.error({ stack }, 'A call failed');
  return new ApiError('internal', 'The server failed. Try again.');
}

export function errorReply(error: unknown, log: Logger): ErrorReply {
  const { code, message, retryAfterMs, limit } = toApiError(error, log);
  return {
    status: errorStatuses[code],
    headers: retryAfterMs === undefined ? {} : { 'Retry-After': String(Math.max(1, Math.ceil(retryAfterMs / 1000))) },
    body: { error: code, message, limit },
  };
}

export function errorHandler(log: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, headers, body } = errorReply(error, log);
    // A download that has begun can only be aborted, so that it is not mistaken for a complete file.
    if (response.headersSent) response.destroy();
    else response.status(status).set(headers).json(body);
  };
}
