import * as z from 'zod';

import { type Call, listOf, pageQuerySchema } from '../call';
import { byCategory, categorySchema, idSchema, timeSchema, typedCodeSchema } from '../fields';
import { limits } from '../limits';
import { disposalCodeSchema, scanResultSchema } from '../records';
import { managedBinSchema } from './records';

export const dashboardRules = { weeks: 12, activeWeeks: 4, watchedDays: 7, usualDisposals: 20, mostWatched: 100 };

const dashboardSchema = z.object({
  weeks: z
    .array(z.object({ week: z.string(), ...byCategory(() => z.int()) }))
    .describe('Oldest first, ending with this week.'),
  households: z.object({ all: z.int(), active: z.int() }),
  binsInService: z.int(),
  binsInTrouble: z.array(managedBinSchema),
  watched: z
    .array(z.object({ id: z.string(), name: z.string(), disposals: z.int(), pausedAt: timeSchema.nullable() }))
    .describe('Households with unusually many disposals, and those whose new codes are paused.'),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const fewestSearchDigits = limits.referenceDigits;
const loggedResultSchema = z.enum([...scanResultSchema.options, 'unknown_token']);

const scanSearchSchema = z.object({
  binId: idSchema.nullable(),
  result: loggedResultSchema.nullable(),
  digits: typedCodeSchema
    .regex(
      new RegExp(`^\\d{${fewestSearchDigits},${limits.tokenDigits}}$`),
      `must be the first ${fewestSearchDigits} or more digits under the QR code`,
    )
    .nullable(),
  cursor: pageQuerySchema.shape.cursor,
});
export type ScanSearch = z.infer<typeof scanSearchSchema>;

const loggedScanSchema = z.object({
  id: z.string(),
  at: timeSchema,
  binId: z.string(),
  binName: z.string(),
  kind: z.enum(['check', 'disposal']),
  result: loggedResultSchema,
  category: categorySchema.nullable(),
  household: z.string().nullable(),
});
export type LoggedScan = z.infer<typeof loggedScanSchema>;

const foundCodeSchema = disposalCodeSchema
  .pick({ id: true, category: true, status: true, createdAt: true, expiresAt: true })
  .extend({ household: z.string() });

export const oversightCalls = {
  readDashboard: {
    summary: "The city's figures",
    method: 'get',
    path: '/admin/api/dashboard',
    access: 'operator',
    status: 200,
    reply: dashboardSchema,
  },
  pauseHousehold: {
    summary: "Pause or resume a household's new codes",
    method: 'put',
    path: '/admin/api/households/{id}/paused',
    access: 'operator',
    body: z.object({ paused: z.boolean() }),
    status: 204,
  },
  searchScans: {
    summary: "The scan log, newest first. It is a POST, to keep a code's digits out of URLs",
    method: 'post',
    path: '/admin/api/scan-searches',
    access: 'operator',
    body: scanSearchSchema,
    status: 200,
    reply: listOf(loggedScanSchema).extend({ codes: z.array(foundCodeSchema).describe('Those with these digits.') }),
  },
} as const satisfies Record<string, Call>;
