import * as z from 'zod';

import { type Call, pageSchema, pageQuerySchema } from '../call';
import { categorySchema, idSchema, timeSchema, typedCodeSchema } from '../fields';
import { limits } from '../limits';
import { disposalCodeSchema, scanResultSchema } from '../records';
import { managedBinSchema } from './records';
import { daySchema } from './report';

export const binHistoryDays = 14;

const loggedResultSchema = z.enum([...scanResultSchema.options, 'unknown_token']);

export const codeDigitsSchema = typedCodeSchema.regex(
  new RegExp(`^\\d{${limits.referenceDigits},${limits.tokenDigits}}$`),
  `must be the first ${limits.referenceDigits} or more digits under the QR code`,
);

const scanSearchSchema = z.object({
  binId: idSchema.nullable(),
  result: loggedResultSchema.nullable(),
  digits: codeDigitsSchema.nullable(),
  day: daySchema.optional(),
  cursor: pageQuerySchema.shape.cursor,
});
export type ScanSearch = z.infer<typeof scanSearchSchema>;

const bagOutcomeSchema = z.enum(['counted', 'dismissed', 'taken_back']);
export type BagOutcome = z.infer<typeof bagOutcomeSchema>;

export const loggedScanSchema = z.object({
  id: z.string(),
  at: timeSchema,
  binId: z.string(),
  binName: z.string(),
  kind: z.enum(['check', 'disposal']),
  result: loggedResultSchema,
  outcome: bagOutcomeSchema.nullable().describe('What staff have done with the bag since.'),
  category: categorySchema.nullable(),
  household: z.string().nullable(),
  householdId: z.string().nullable(),
  bagAt: timeSchema.nullable().describe('When the bag went in, which a late report puts before `at`.'),
  weightGrams: z.int().nullable(),
});
export type LoggedScan = z.infer<typeof loggedScanSchema>;

const foundCodeSchema = disposalCodeSchema
  .pick({ id: true, householdId: true, category: true, status: true, createdAt: true, expiresAt: true })
  .extend({ household: z.string() });

const binDaySchema = z.object({ day: daySchema, bags: z.int(), refused: z.int() });
export type BinDay = z.infer<typeof binDaySchema>;

export const scanLogCalls = {
  searchScans: {
    summary: "The scan log, newest first. It is a POST, to keep a code's digits out of URLs",
    method: 'post',
    path: '/admin/api/scan-searches',
    access: 'operator',
    body: scanSearchSchema,
    status: 200,
    reply: pageSchema(loggedScanSchema).extend({
      codes: z.array(foundCodeSchema).describe('Those with these digits.'),
    }),
  },
  readBin: {
    summary: 'A bin, with its counted bags and refused scans on each recent day',
    method: 'get',
    path: '/admin/api/bins/{id}',
    access: 'operator',
    status: 200,
    reply: managedBinSchema.extend({ days: z.array(binDaySchema).describe('Oldest first, ending with today.') }),
  },
} as const satisfies Record<string, Call>;
