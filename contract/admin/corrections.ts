import * as z from 'zod';

import { type Call, pageSchema, pageQuerySchema } from '../call';
import { categorySchema, idSchema, timeSchema } from '../fields';
import { daySchema } from './report';
import { noteSchema } from './staffLog';

/** Counting a whole bin's bags leaves out the cancelled codes of a household that has had more of them than this. */
export const usualCancelledBags = 3;

export const uncountedResults = ['expired', 'category_mismatch'] as const;

const uncountedBagSchema = z.object({
  id: z.string().describe("The code's id."),
  at: timeSchema.describe("The bag's time."),
  binId: z.string(),
  binName: z.string(),
  category: categorySchema,
  weightGrams: z.int().nullable(),
  result: z.enum(uncountedResults).describe('What the bin was told.'),
  status: z.enum(['expired', 'cancelled']).describe("The code's."),
  householdId: z.string(),
  householdName: z.string(),
  householdBags: z.int().describe('How many such bags the household has had, with this one and the settled ones.'),
});
export type UncountedBag = z.infer<typeof uncountedBagSchema>;

const momentSchema = z.union([z.iso.datetime({ offset: true }), daySchema], 'must be a time or a day');
const spanSchema = z.object({
  binId: idSchema,
  from: momentSchema,
  to: momentSchema.describe('Included, like `from`. A day stands for all of it.'),
});
export type BinSpan = z.infer<typeof spanSchema>;

const takeBackSchema = spanSchema
  .partial()
  .extend({ codeId: idSchema.optional(), note: noteSchema })
  .refine(
    ({ codeId, binId, from, to }) => [binId, from, to].every((part) => (part === undefined) === (codeId !== undefined)),
    'must have either codeId, or binId, from and to',
  );

const settling = { method: 'post', access: 'operator', body: z.object({ note: noteSchema }) } as const;

export const correctionCalls = {
  listUncountedBags: {
    summary: 'Bags that a bin reported on an expired or cancelled code, newest report first',
    method: 'get',
    path: '/admin/api/uncounted-bags',
    access: 'operator',
    query: pageQuerySchema.extend({ binId: idSchema.optional(), householdId: idSchema.optional() }),
    status: 200,
    reply: pageSchema(uncountedBagSchema),
  },
  countBag: {
    ...settling,
    summary: 'Give an uncounted or dismissed bag what it would have earned, once',
    path: '/admin/api/uncounted-bags/{id}/count',
    idempotent: true,
    status: 204,
  },
  dismissBag: {
    ...settling,
    summary: 'Take an uncounted bag off the list, with no points',
    path: '/admin/api/uncounted-bags/{id}/dismiss',
    idempotent: true,
    status: 204,
    errors: ['code_used'],
  },
  countBinBags: {
    ...settling,
    summary: "Count a bin's uncounted bags",
    path: '/admin/api/bins/{id}/counts',
    idempotent: true,
    status: 200,
    reply: z.object({
      bags: z.int(),
      left: z.int().describe('Cancelled codes of households that have had many, which are settled one by one.'),
    }),
  },
  previewTakeBack: {
    summary: "What taking back a bin's span of time would touch",
    method: 'post',
    path: '/admin/api/take-back-previews',
    access: 'operator',
    body: spanSchema,
    status: 200,
    reply: z.object({ bags: z.int(), households: z.int() }),
  },
  takeBack: {
    ...settling,
    summary: 'Take back one bag, or all that went into a bin or that it reported in a span of time',
    path: '/admin/api/take-backs',
    body: takeBackSchema,
    idempotent: true,
    status: 200,
    reply: z.object({ bags: z.int(), points: z.int().describe('As far as the balances went.') }),
  },
} as const satisfies Record<string, Call>;
