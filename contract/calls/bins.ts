import * as z from 'zod';

import { reportedFillSchema } from '../binFill';
import { binHealthSchema, nextHeartbeatSchema } from '../binHealth';
import type { Call } from '../call';
import { categorySchema, idSchema, scannedTextSchema } from '../fields';
import { binStatusSchema, scanResultSchema } from '../records';

const scanSchema = z.object({ token: scannedTextSchema, binId: idSchema });

export const binCalls = {
  checkCode: {
    summary: 'Ask which flap a code opens, using nothing up',
    method: 'post',
    path: '/bin/checks',
    access: 'bin',
    body: scanSchema,
    status: 200,
    reply: z.object({ result: scanResultSchema, category: categorySchema }),
    errors: ['unknown_token'],
  },
  confirmDisposal: {
    summary: 'Confirm that the bag is in, which credits the points',
    method: 'post',
    path: '/bin/disposals',
    access: 'bin',
    body: scanSchema.extend({
      category: categorySchema.nullish(),
      weightGrams: z.number().nullish(),
      scanId: idSchema.nullish(),
      secondsAgo: z.number().min(0).nullish().catch(null).describe('How long ago the bag went in.'),
    }),
    status: 200,
    reply: z.object({ result: scanResultSchema, sameScan: z.literal(true).optional() }),
    errors: ['unknown_token'],
  },
  reportHeartbeat: {
    summary: 'Report that the bin is alive, with its status, fill levels and health',
    method: 'post',
    path: '/bin/heartbeats',
    access: 'bin',
    body: z.object({
      binId: idSchema,
      status: binStatusSchema,
      fill: reportedFillSchema,
      nextInSeconds: nextHeartbeatSchema,
      ...binHealthSchema.shape,
    }),
    status: 204,
  },
  readBinSettings: {
    summary: 'What this bin takes, for deciding with no connection',
    method: 'get',
    path: '/bin/settings',
    access: 'bin',
    status: 200,
    reply: z.object({ categories: z.array(categorySchema) }),
  },
} as const satisfies Record<string, Call>;
