import * as z from 'zod';

import { type Call, listOf, pageQuerySchema } from '../call';
import { categorySchema, idSchema, timeSchema, typedCodeSchema } from '../fields';
import { limits } from '../limits';
import { disposalCodeSchema, scanResultSchema } from '../records';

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
