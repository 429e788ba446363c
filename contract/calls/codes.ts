import * as z from 'zod';

import { type Call, pageSchema, pageQuerySchema } from '../call';
import { categorySchema } from '../fields';
import { codeStatusSchema, disposalCodeSchema } from '../records';

export const codeCalls = {
  issueCode: {
    summary: 'Issue a one-time code for a category',
    method: 'post',
    path: '/codes',
    access: 'member',
    body: z.object({ category: categorySchema }),
    idempotent: true,
    status: 201,
    reply: disposalCodeSchema,
    errors: ['code_limit', 'codes_paused', 'weekly_code_limit', 'rate_limited'],
  },
  listCodes: {
    summary: "The household's codes, newest first",
    method: 'get',
    path: '/codes',
    access: 'member',
    query: pageQuerySchema.extend({ status: codeStatusSchema.optional() }),
    status: 200,
    reply: pageSchema(disposalCodeSchema),
  },
  readCode: {
    summary: 'One code, with its receipt once used',
    method: 'get',
    path: '/codes/{id}',
    access: 'member',
    status: 200,
    reply: disposalCodeSchema,
  },
  cancelCode: {
    summary: 'Cancel an active code',
    method: 'post',
    path: '/codes/{id}/cancel',
    access: 'member',
    status: 200,
    reply: disposalCodeSchema,
    errors: ['code_used', 'code_expired'],
  },
} as const satisfies Record<string, Call>;
