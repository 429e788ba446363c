import * as z from 'zod';

import { type Call, pageSchema, pageQuerySchema } from '../call';
import { categorySchema, idSchema, timeSchema } from '../fields';
import { householdSummarySchema } from './flags';
import { daySchema } from './report';
import { noteSchema } from './staffLog';

/** Crediting all of a bin's bags at once skips the cancelled codes of a household with more of them than this. */
export const usualCancelledBags = 3;

export const uncountedResults = ['expired', 'category_mismatch'] as const;

export const countableAtSchema = timeSchema
  .nullable()
  .describe('When its code expires. Null once the code has ended and the bag can be counted.');

const uncountedBagSchema = z.object({
  id: z.string().describe("The code's id."),
  at: timeSchema.describe("The bag's time."),
  binId: z.string(),
  binName: z.string(),
  category: categorySchema,
  weightGrams: z.int().nullable(),
  result: z.enum(uncountedResults).describe('What the bin was told.'),
  status: z.enum(['active', 'expired', 'cancelled']).describe("The code's."),
  countableAt: countableAtSchema,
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

const previewSchema = z.object({
  asOf: timeSchema,
  bags: z.int(),
  households: z.int(),
  items: z.array(householdSummarySchema.extend({ bags: z.int() })).describe('The households, most bags first.'),
  deletedBags: z.int().describe("Deleted households' bags on the span's whole days, besides `bags`."),
});
export type TakeBackPreview = z.infer<typeof previewSchema>;

/** As many ids as a request's body has room for. */
export const maxHouseholdsPerTakeBack = 300;

const takeBackSchema = spanSchema
  .extend({
    householdIds: z
      .array(idSchema)
      .min(1)
      .max(maxHouseholdsPerTakeBack)
      .describe('Only their bags go. With neither this nor `deletedBags`, every household is meant.'),
    deletedBags: z.int().min(1).describe("The preview's count, to take deleted households' bags out of the report."),
    asOf: z.iso.datetime({ offset: true }).describe("The preview's time. No bag that was credited later is touched."),
    codeId: idSchema,
  })
  .partial()
  .extend({ note: noteSchema })
  .refine(
    ({ codeId, binId, from, to, householdIds, deletedBags, asOf }) =>
      codeId === undefined
        ? [binId, from, to].every((part) => part !== undefined)
        : [binId, from, to, householdIds, deletedBags, asOf].every((part) => part === undefined),
    'must have either codeId alone, or binId, from and to',
  );

const settling = { method: 'post', access: 'operator', body: z.object({ note: noteSchema }) } as const;

export const correctionCalls = {
  listUncountedBags: {
    summary: 'Bags whose report was refused and that have earned nothing, newest report first',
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
    errors: ['code_active', 'record_changed'],
  },
  dismissBag: {
    ...settling,
    summary: 'Take an uncounted bag off the list, with no points',
    path: '/admin/api/uncounted-bags/{id}/dismiss',
    idempotent: true,
    status: 204,
    errors: ['code_used', 'record_changed'],
  },
  countBinBags: {
    ...settling,
    summary: "Count a bin's uncounted bags whose codes have ended",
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
    reply: previewSchema,
  },
  takeBack: {
    ...settling,
    summary: "Take back one bag, or some households' bags that went into a bin or that it reported in a span of time",
    path: '/admin/api/take-backs',
    body: takeBackSchema,
    idempotent: true,
    status: 200,
    reply: z.object({ bags: z.int(), points: z.int().describe('With streak bonuses, as far as the balances went.') }),
    errors: ['record_changed'],
  },
} as const satisfies Record<string, Call>;
