import * as z from 'zod';

import type { Call } from '../call';
import { categorySchema } from '../fields';

export const daySchema = z.iso.date('must be a date such as 2027-01-31').describe("A day in the city's time zone.");

/** Compares two days, or two times. A range with an open end is never backwards. */
export const isBackwards = <End extends string | number>(from?: End | null, to?: End | null): boolean =>
  Boolean(from && to && to < from);

const bags = { bags: z.int(), weightGrams: z.int() };
const vouchers = { vouchersIssued: z.int(), vouchersUsed: z.int() };

const reportSchema = z.object({
  ...bags,
  ...vouchers,
  months: z
    .array(
      z.object({
        month: z.string().describe('Such as 2027-03.'),
        ...bags,
        activeHouseholds: z.int().describe('Those with a bag on any day of the month. Deleted ones are left out.'),
        newHouseholds: z.int().describe('Those of them whose first bag was in this month.'),
      }),
    )
    .describe('Oldest first. A range that is open, or over ten years long, is cut to its first and last bags.'),
  byCategory: z.array(z.object({ category: categorySchema, ...bags })),
  byBin: z.array(z.object({ binId: z.string(), name: z.string(), ...bags })).describe('Busiest first.'),
  byPartner: z.array(z.object({ partnerId: z.string(), name: z.string(), ...vouchers })).describe('Busiest first.'),
  deleted: z
    .object({ ...bags, ...vouchers })
    .describe("Deleted households' share of the figures above, which the exports lack."),
});
export type Report = z.infer<typeof reportSchema>;

export const reportCalls = {
  readReport: {
    summary: 'Bags and vouchers on a range of days, both ends included',
    method: 'get',
    path: '/admin/api/report',
    access: 'operator',
    query: z.object({ from: daySchema.optional(), to: daySchema.optional() }),
    status: 200,
    reply: reportSchema,
  },
} as const satisfies Record<string, Call>;
