import * as z from 'zod';

import { type Call, pageSchema, pageQuerySchema } from '../call';
import { orUnknown } from '../unknownEnums';
import { achievementsSchema, bandSchema, ledgerSideSchema, pointEntrySchema } from '../records';

export const progressCalls = {
  listPoints: {
    summary: "The household's point entries, newest first",
    method: 'get',
    path: '/points',
    access: 'member',
    query: pageQuerySchema.extend({ side: ledgerSideSchema.optional() }),
    status: 200,
    reply: pageSchema(pointEntrySchema),
  },
  readBand: {
    summary: "The household's band, and nothing of any other household",
    method: 'get',
    path: '/progress',
    access: 'member',
    status: 200,
    reply: z.object({ band: orUnknown(bandSchema) }),
  },
  readAchievements: {
    summary: 'Disposals by week, and every badge',
    method: 'get',
    path: '/achievements',
    access: 'member',
    status: 200,
    reply: achievementsSchema,
  },
} as const satisfies Record<string, Call>;
