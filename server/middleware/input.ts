import { type Call, idSchema, type Language, languageOf } from '@recycling/contract';
import express, { type Request, type Response } from 'express';
import * as z from 'zod';

import { Refusal } from '../refusal';

const largestBodyKb = 16;

// Whatever the Content-Type: small firmware often sends none, and no call takes anything but JSON.
const parseJson = express.json({ limit: largestBodyKb * 1024, type: () => true });

function readBody(request: Request, response: Response): Promise<unknown> {
  return new Promise((resolve, reject) => {
    parseJson(request, response, (error?: { status?: number }) => {
      if (!error) resolve(request.body ?? {});
      else if (error.status === 413) reject(new Refusal('too_large', `The limit for a body is ${largestBodyKb} KB.`));
      else reject(new Refusal('bad_request', 'body: must be a JSON object'));
    });
  });
}

function validated<Output>(schema: z.ZodType<Output>, given: unknown, part: string): Output {
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const faults = error.issues.slice(0, 5).map(({ path, message }) => `${path.join('.') || part}: ${message}`);
  throw new Refusal('bad_request', faults.join('; '));
}

const paramsSchema = z.record(z.string(), idSchema);
const idempotencyKeySchema = z.string().min(1).max(255).optional();

function languageAskedFor(request: Request): Language {
  if (!request.headers['accept-language']) return 'en';
  return languageOf(request.acceptsLanguages('en', 'sr', 'bs', 'hr') || undefined);
}

/** The parts of a request that `call` declares, checked against its schemas. */
export async function readInput(call: Call, request: Request, response: Response): Promise<Record<string, unknown>> {
  return {
    params: call.path.includes('{') && validated(paramsSchema, request.params, 'path'),
    query: call.query && validated(call.query, request.query, 'query'),
    body: call.body && validated(call.body, await readBody(request, response), 'body'),
    idempotencyKey:
      call.idempotent && validated(idempotencyKeySchema, request.get('Idempotency-Key'), 'Idempotency-Key'),
    language: languageAskedFor(request),
  };
}
