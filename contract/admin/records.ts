import * as z from 'zod';

import { fillSchema } from '../binFill';
import { type Call, pageSchema } from '../call';
import {
  binFieldsSchema,
  episodeFieldsSchema,
  givenIdSchema,
  guideFieldsSchema,
  partnerFieldsSchema,
  rewardFieldsSchema,
} from '../content';
import { emailSchema } from '../emailAddress';
import { byCategory, idSchema, timeSchema } from '../fields';
import { binSchema, guideEntrySchema } from '../records';
import { rewardSchema } from '../rewards';

// The records that operators edit. Their lists are not paged, and include retired records.

const versioned = { id: z.string(), version: z.string().describe('Changes whenever staff or an import edit it.') };
const managed = { ...versioned, retired: z.boolean() };
const versionSeen = {
  version: z.string().max(100).optional().describe('As it was read. If that is no longer current, nothing is changed.'),
};

export const maxKeysAtOnce = 1000;

export const managedBinSchema = binSchema
  .extend({
    ...managed,
    hasKey: z.boolean(),
    isSilent: z.boolean(),
    lastSeenAt: timeSchema.nullable(),
    fill: fillSchema,
    batteryPercent: z.number().nullable(),
    firmware: z.string().nullable(),
    fault: z.string().nullable(),
    testedAt: timeSchema.nullable().describe('When it last confirmed a service code.'),
    problemReports: z.int().describe('Households that said it did not work, since its latest counted bag or test.'),
    keyRefusedAt: timeSchema
      .nullable()
      .describe('When a replaced key was last tried, unless the new one has been used since.'),
  })
  .meta({ id: 'ManagedBin' });
export type ManagedBin = z.infer<typeof managedBinSchema>;

export const serviceCodeDays = 30;

export const serviceCodesSchema = z.object({ expiresAt: timeSchema, tokens: z.object(byCategory(() => z.string())) });
export type ServiceCodes = z.infer<typeof serviceCodesSchema>;

const partnerFormSchema = partnerFieldsSchema.extend({
  emails: z.array(emailSchema).max(50, 'must be at most 50').describe('Who may sign in at the voucher desk.'),
});
const managedPartnerSchema = partnerFormSchema.extend(managed);
export type ManagedPartner = z.infer<typeof managedPartnerSchema>;

const managedRewardSchema = rewardSchema
  .omit({ active: true, version: true, partnerAddress: true, partnerCategory: true, availableAt: true })
  .extend({
    ...managed,
    titles: rewardFieldsSchema.shape.title.describe('The title as it was given: one text, or one for each language.'),
    partnerRetired: z.boolean(),
  });
export type ManagedReward = z.infer<typeof managedRewardSchema>;

const managedEpisodeSchema = episodeFieldsSchema.extend(managed);
export type ManagedEpisode = z.infer<typeof managedEpisodeSchema>;

const managedGuideEntrySchema = guideEntrySchema.extend(versioned);
export type ManagedGuideEntry = z.infer<typeof managedGuideEntrySchema>;

const listing = { method: 'get', access: 'operator', status: 200 } as const;
const writing = { access: 'operator', idempotent: true } as const;
const adding = { ...writing, method: 'post', status: 201, reply: z.object({ id: z.string() }) } as const;
const changing = { ...writing, method: 'put', status: 204 } as const;
const editing = { ...changing, errors: ['record_changed'] } as const;
const retiring = { ...changing, body: z.object({ retired: z.boolean() }) } as const;
const wholeEpisode = { body: episodeFieldsSchema, maxBodyKb: 1024 } as const;

export const recordCalls = {
  listAllBins: { ...listing, summary: 'All bins', path: '/admin/api/bins', reply: pageSchema(managedBinSchema) },
  addBin: {
    ...adding,
    summary: 'Add a bin',
    path: '/admin/api/bins',
    body: binFieldsSchema.extend({ id: givenIdSchema.optional() }),
    errors: ['id_taken'],
  },
  changeBin: {
    ...editing,
    summary: 'Change a bin. Without a status, it keeps the one that it has',
    path: '/admin/api/bins/{id}',
    body: binFieldsSchema.partial({ status: true }).extend(versionSeen),
  },
  retireBin: {
    ...retiring,
    summary: 'Retire a bin and end its key, or bring it back',
    path: '/admin/api/bins/{id}/retired',
  },
  makeBinKey: {
    ...adding,
    summary: "Make a bin's key, and end its old one",
    path: '/admin/api/bins/{id}/keys',
    reply: z.object({ key: z.string() }),
  },
  makeBinKeys: {
    ...adding,
    summary: 'Make a key for each of these bins, and end their old ones',
    path: '/admin/api/bin-keys',
    body: z.object({
      binIds: z.array(idSchema).min(1).max(maxKeysAtOnce),
      keyless: z.boolean().optional().describe('Refuse if any of them has a key.'),
    }),
    errors: ['record_changed'],
    maxBodyKb: 128,
    reply: pageSchema(binSchema.pick({ id: true, name: true, address: true }).extend({ key: z.string() })),
  },
  makeServiceCodes: {
    ...adding,
    summary: 'Make the four codes that test any bin and earn nothing, and end the last set',
    path: '/admin/api/service-codes',
    reply: serviceCodesSchema,
  },

  listPartners: {
    ...listing,
    summary: 'All partners',
    path: '/admin/api/partners',
    reply: pageSchema(managedPartnerSchema),
  },
  addPartner: {
    ...adding,
    summary: 'Add a partner',
    path: '/admin/api/partners',
    body: partnerFormSchema,
    errors: ['name_taken'],
  },
  changePartner: {
    ...editing,
    summary: 'Change a partner',
    path: '/admin/api/partners/{id}',
    body: partnerFormSchema.extend(versionSeen),
    errors: [...editing.errors, 'name_taken'],
  },
  retirePartner: {
    ...retiring,
    summary: 'Retire a partner, or bring it back',
    path: '/admin/api/partners/{id}/retired',
  },

  listAllRewards: {
    ...listing,
    summary: 'All rewards',
    path: '/admin/api/rewards',
    reply: pageSchema(managedRewardSchema),
  },
  addReward: { ...adding, summary: 'Add a reward', path: '/admin/api/rewards', body: rewardFieldsSchema },
  changeReward: {
    ...editing,
    summary: 'Change a reward. Its stock moves by the difference between stock and stockShown',
    path: '/admin/api/rewards/{id}',
    body: rewardFieldsSchema.extend({ ...versionSeen, stockShown: rewardFieldsSchema.shape.stock }),
  },
  retireReward: { ...retiring, summary: 'Retire a reward, or bring it back', path: '/admin/api/rewards/{id}/retired' },

  listAllEpisodes: {
    ...listing,
    summary: 'All episodes, with their quizzes and answers',
    path: '/admin/api/episodes',
    reply: pageSchema(managedEpisodeSchema),
  },
  addEpisode: { ...adding, ...wholeEpisode, summary: 'Add an episode', path: '/admin/api/episodes' },
  changeEpisode: {
    ...editing,
    ...wholeEpisode,
    body: episodeFieldsSchema.extend(versionSeen),
    summary: 'Change an episode',
    path: '/admin/api/episodes/{id}',
  },
  retireEpisode: {
    ...retiring,
    summary: 'Retire an episode, or bring it back',
    path: '/admin/api/episodes/{id}/retired',
  },

  listGuideEntries: {
    ...listing,
    summary: 'The guide',
    path: '/admin/api/guide',
    reply: pageSchema(managedGuideEntrySchema),
  },
  addGuideEntry: { ...adding, summary: 'Add a guide entry', path: '/admin/api/guide', body: guideFieldsSchema },
  changeGuideEntry: {
    ...editing,
    summary: 'Change a guide entry',
    path: '/admin/api/guide/{id}',
    body: guideFieldsSchema.extend(versionSeen),
  },
  deleteGuideEntry: { ...changing, summary: 'Delete a guide entry', method: 'delete', path: '/admin/api/guide/{id}' },
} as const satisfies Record<string, Call>;
