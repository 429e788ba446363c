import * as z from 'zod';

import { type Call, pageSchema, pageQuerySchema } from '../call';
import { categorySchema } from '../fields';
import { limits } from '../limits';
import { codeStatusSchema, disposalCodeSchema } from '../records';

const issuing = {
  method: 'post',
  access: 'member',
  idempotent: true,
  status: 201,
  errors: ['code_limit', 'codes_paused', 'weekly_code_limit', 'household_limit', 'rate_limited'],
} as const;

export const codeCalls = {
  issueCode: {
    ...issuing,
    summary: 'Issue a one-time code for a category',
    path: '/codes',
    body: z.object({ category: categorySchema }),
    reply: disposalCodeSchema,
  },
  issueCodes: {
    ...issuing,
    summary: 'Issue a code for each bag of a trip: all of them, with one `createdAt`, or none',
    path: '/codes/batch',
    body: z.object({ categories: z.array(categorySchema).min(1).max(limits.activeCodes) }),
    reply: z.object({ items: z.array(disposalCodeSchema) }),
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
  markCode: {
    summary: "Set or clear a code's marks. A closed code ignores them",
    method: 'patch',
    path: '/codes/{id}',
    access: 'member',
    body: z
      .object({
        bagIn: z.boolean().optional().describe('`false` also clears `passedAt`, so that the code is ready again.'),
        printed: z.boolean().optional(),
      })
      .refine(({ bagIn, printed }) => (bagIn ?? printed) !== undefined, 'must have bagIn or printed'),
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
    errors: ['code_used', 'code_expired', 'bag_is_in'],
  },
} as const satisfies Record<string, Call>;
