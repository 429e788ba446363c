import * as z from 'zod';

import { timeSchema } from '../fields';

export const flagRules = {
  days: 7,
  /** A bag under this weighs next to nothing. The schema's index of light bags has the same number. */
  lightGrams: 50,
  lightBags: 3,
  /**
   * A household is flagged above this share of the weekly code limit, so staying just under the limit is noticed too.
   */
  limitShare: 0.8,
  crowdHouseholds: 4,
  crowdMinutes: 10,
  deletedBags: 20,
  mostOfAKind: 100,
} as const;

const idAndNameSchema = z.object({ id: z.string(), name: z.string() });
export const householdSummarySchema = idAndNameSchema.extend({
  createdAt: timeSchema,
  pausedAt: timeSchema.nullable(),
});
export type HouseholdSummary = z.infer<typeof householdSummarySchema>;

const flag = z.object({ id: z.string(), at: timeSchema.describe('When it last happened.') });

export const flagSchema = z.discriminatedUnion('kind', [
  flag.extend({
    kind: z.literal('light_bags'),
    household: householdSummarySchema,
    bin: idAndNameSchema.describe('Where the latest one went in.'),
    bags: z.int(),
    heaviestGrams: z.int(),
    usualGrams: z.int().describe("The average of that bin's other bags."),
  }),
  flag.extend({ kind: z.literal('weekly_limit'), household: householdSummarySchema, bags: z.int(), limit: z.int() }),
  flag.extend({
    kind: z.literal('new_households'),
    bin: idAndNameSchema,
    since: timeSchema,
    count: z.int(),
    households: z.array(householdSummarySchema).describe('The first 20 of those that brought their first bag.'),
  }),
  flag.extend({
    kind: z.literal('deleted_households'),
    bin: idAndNameSchema,
    bags: z.int().describe('Bags of households that have been deleted since. Of `at`, only the day is known.'),
  }),
  flag.extend({
    kind: z.literal('replaced_key'),
    bin: idAndNameSchema.describe('It uses its new key, yet an old one was tried.'),
  }),
]);
export type Flag = z.infer<typeof flagSchema>;
