import { errorStatuses } from '@recycling/contract';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { DatabaseUnavailable } from '../database/database';
import { Refusal } from '../refusal';

export interface ErrorReply {
  status: number;
  headers: Record<string, string>;
  body: { error: string; message: string };
}

function refusalFor(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) {
    log.error(error.message);
    return new Refusal('unavailable', 'The service cannot reach its database or disk. Try again.', 5000);
  }
  // Express marks what it could not read, such as a broken percent sign in a path.
  const { status = 500, stack } = error as { status?: number; stack?: string };
  if (status === 404) return new Refusal('not_found', 'No such file.');
  if (status < 500) return new Refusal('bad_request', 'The request cannot be read.');
  // The stack alone: a database error's other fields quote the row, token and all.
  log.error({ stack }, 'A call failed');
  return new Refusal('internal', 'The server failed. Try again.');
}

export function errorReply(error: unknown, log: Logger): ErrorReply {
  const { word, message, retryAfterMs } = refusalFor(error, log);
  return {
    status: errorStatuses[word],
    headers: retryAfterMs === undefined ? {} : { 'Retry-After': String(Math.max(1, Math.ceil(retryAfterMs / 1000))) },
    body: { error: word, message },
  };
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, headers, body } = errorReply(error, log);
    // A download that has begun can only be broken off, so that nobody takes it for whole.
    if (response.headersSent) response.destroy();
    else response.status(status).set(headers).json(body);
  };
}
