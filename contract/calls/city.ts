import * as z from 'zod';

import { type Call, pageSchema } from '../call';
import { failingChecksSchema } from '../checks';
import { cityContactSchema } from '../contact';
import { mapTilesSchema } from '../mapTiles';
import { locales } from '../locales';
import { binSchema, guideEntrySchema } from '../records';

export const cityCalls = {
  readHealth: {
    summary: 'Whether the server can reach its database, and has met no damage in it',
    method: 'get',
    path: '/health',
    access: 'anyone',
    status: 200,
    reply: z.object({ status: z.literal('ok') }),
  },
  readChecks: {
    summary: 'Which of the checks of database, mail, backup and disk are failing',
    method: 'get',
    path: '/health/checks',
    access: 'anyone',
    status: 200,
    reply: z.object({ failing: failingChecksSchema }),
    isUnhealthy: (reply: { failing: string[] }) => reply.failing.length > 0,
  },
  readCity: {
    summary: "The city's centre, time zone, contact and tile server",
    method: 'get',
    path: '/city',
    access: 'anyone',
    status: 200,
    reply: z.object({
      center: z.object({ lat: z.number(), lon: z.number() }),
      timeZone: z.string(),
      contact: cityContactSchema.optional(),
      mapTiles: mapTilesSchema.nullish(),
    }),
  },
  readPrivacy: {
    summary: 'The privacy notice, in the language of the query or else of Accept-Language',
    method: 'get',
    path: '/privacy',
    access: 'anyone',
    query: z.object({ language: z.enum(locales).optional() }),
    status: 200,
    download: ['text/html'],
  },
  listBins: {
    summary: 'Every bin in service. Answers 304 to a current If-None-Match',
    method: 'get',
    path: '/bins',
    access: 'user',
    status: 200,
    reply: pageSchema(binSchema),
  },
  reportBinProblem: {
    summary: 'Tell the city that a bin did not work. It earns nothing',
    method: 'post',
    path: '/bins/{id}/problems',
    access: 'member',
    status: 204,
    errors: ['rate_limited'],
  },
  listGuide: {
    summary: 'The sorting guide, in every language',
    method: 'get',
    path: '/guide',
    access: 'user',
    status: 200,
    reply: pageSchema(guideEntrySchema),
  },
} as const satisfies Record<string, Call>;
