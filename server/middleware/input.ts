import { type Call, idSchema, type Locale, matchLocale } from '@recycling/contract';
import express, { type Request, type Response } from 'express';
import * as z from 'zod';

import { ApiError } from '../lib/apiError';

const usualBodyKb = 16;

type BodyReader = (request: Request, response: Response) => Promise<unknown>;

function bodyReader({ uploadMb, maxBodyKb = usualBodyKb }: Call): BodyReader {
  const limit = uploadMb ? `${uploadMb} MB` : `${maxBodyKb} KB`;
  // Whatever the Content-Type: small firmware often sends none, and each call takes one kind of body.
  const parse = (uploadMb ? express.raw : express.json)({ limit, type: () => true });
  return (request, response) =>
    new Promise((resolve, reject) => {
      parse(request, response, (error?: { status?: number }) => {
        if (!error) resolve(request.body ?? (uploadMb ? Buffer.alloc(0) : {}));
        else if (error.status === 413) reject(new ApiError('too_large', `The limit for a body is ${limit}.`));
        else reject(new ApiError('bad_request', `body: must be ${uploadMb ? 'a file' : 'a JSON object'}`));
      });
    });
}

function validated<Output>(schema: z.ZodType<Output>, given: unknown, part: string): Output {
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const faults = error.issues.slice(0, 5).map(({ path, message }) => `${path.join('.') || part}: ${message}`);
  throw new ApiError('bad_request', faults.join('; '));
}

const paramsSchema = z.record(z.string(), idSchema);
const idempotencyKeySchema = z.string().min(1).max(255).optional();

function readIdempotencyHeaders(call: Call, request: Request): { idempotencyKey?: string; replayOnly: boolean } {
  const idempotencyKey =
    call.idempotent && validated(idempotencyKeySchema, request.get('Idempotency-Key'), 'Idempotency-Key');
  const replay = request.get('Idempotency-Replay');
  if (replay !== undefined && (replay.toLowerCase() !== 'only' || !idempotencyKey)) {
    throw new ApiError('bad_request', 'Idempotency-Replay: must be "only", with a key that this call honours');
  }
  return { idempotencyKey, replayOnly: replay !== undefined };
}

const localeAskedFor = (request: Request): Locale =>
  request.headers['accept-language'] ? matchLocale(...request.acceptsLanguages()) : matchLocale();

/** Reads the parts of a request that `call` declares, checked against its schemas. */
export function inputReader(call: Call): (request: Request, response: Response) => Promise<Record<string, unknown>> {
  const readBody = bodyReader(call);
  return async (request, response) => ({
    params: call.path.includes('{') && validated(paramsSchema, request.params, 'path'),
    query: call.query && validated(call.query, request.query, 'query'),
    body: call.body
      ? validated(call.body, await readBody(request, response), 'body')
      : call.uploadMb && (await readBody(request, response)),
    ...readIdempotencyHeaders(call, request),
    language: localeAskedFor(request),
  });
}
