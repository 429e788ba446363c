import * as z from 'zod';

import { categorySchema, languageSchema, timeSchema } from './fields';
import { orUnknown } from './unknownEnums';

const roleSchema = orUnknown(z.enum(['owner', 'member']));

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    householdId: z.string().nullable(),
    role: roleSchema,
    createdAt: timeSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

const memberSchema = userSchema.pick({ id: true, displayName: true, role: true });
export type Member = z.infer<typeof memberSchema>;

export const householdSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    joinCode: z.string(),
    ownerId: z.string(),
    points: z.int(),
    lifetimePoints: z.int(),
    spendable: z.int().optional().describe('Twice what its bags have earned, less what it has spent, from 0 up.'),
    overspent: z.int().optional().describe('How far below 0 that is, as after a take-back.'),
    paused: z.boolean().default(false).describe('Whether the city has paused its new codes and rewards.'),
    currentStreakWeeks: z.int(),
    bestStreakWeeks: z.int(),
    lastActiveWeek: z.string().nullable().describe('An ISO week such as 2027-W01; null while no bag counts.'),
    takenBackAt: timeSchema.nullish().describe('When the city last took one of its bags back.'),
    createdAt: timeSchema,
    members: z.array(memberSchema),
  })
  .meta({ id: 'Household' });
export type Household = z.infer<typeof householdSchema>;

const departureSchema = z.enum(['left', 'removed', 'deleted']);
export type Departure = z.infer<typeof departureSchema>;

export const accountSchema = z.object({
  user: userSchema,
  household: householdSchema.nullable(),
  departure: departureSchema.optional().describe('How the user lost their last household, while they have no other.'),
});
export type Account = z.infer<typeof accountSchema>;

const badgeSchema = z
  .object({ id: z.string(), name: z.string(), rule: z.string(), icon: z.string() })
  .meta({ id: 'Badge' });
export type Badge = z.infer<typeof badgeSchema>;

export const receiptSchema = z
  .object({
    codeId: z.string(),
    category: categorySchema,
    binId: z.string(),
    binName: z.string(),
    usedAt: timeSchema,
    weightGrams: z.int().nullable(),
    pointsAwarded: z.int(),
    streakBonus: z.int(),
    badges: z.array(badgeSchema).describe('The badges that this disposal unlocked.'),
    takenBack: z.literal(true).optional().describe('The city has taken this bag back.'),
  })
  .meta({ id: 'Receipt' });
export type Receipt = z.infer<typeof receiptSchema>;

export const rejectionSchema = z.enum(['already_used', 'expired', 'category_mismatch']);
export const scanResultSchema = z.enum(['ok', ...rejectionSchema.options]);
export type ScanResult = z.infer<typeof scanResultSchema>;

const lastScanSchema = z
  .object({
    kind: z.enum(['check', 'disposal']),
    result: scanResultSchema,
    binId: z.string(),
    binName: z.string(),
    at: timeSchema.describe("For a disposal, the bag's time."),
  })
  .meta({ id: 'LastScan' });
export type LastScan = z.infer<typeof lastScanSchema>;

export const codeStatuses = ['active', 'used', 'expired', 'cancelled'] as const;
export const codeStatusSchema = z.enum(codeStatuses);
export type CodeStatus = z.infer<typeof codeStatusSchema>;

export const disposalCodeSchema = z
  .object({
    id: z.string(),
    householdId: z.string(),
    createdBy: z.string().nullable().describe('Null once that account is deleted.'),
    category: categorySchema,
    token: z.string(),
    status: codeStatusSchema,
    createdAt: timeSchema,
    expiresAt: timeSchema,
    usedAt: timeSchema.nullable(),
    binId: z.string().nullable(),
    lastScan: lastScanSchema.nullable().default(null),
    passedAt: timeSchema.nullable().default(null).describe('When a bin last passed a check. A later refusal keeps it.'),
    bagIn: z.boolean().default(false).describe('A member says that its bag is in a bin.'),
    printed: z.boolean().default(false).describe('A member has put it on paper.'),
    receipt: receiptSchema.optional(),
  })
  .meta({ id: 'DisposalCode' });
export type DisposalCode = z.infer<typeof disposalCodeSchema>;

export const binStatuses = ['online', 'full', 'offline'] as const;
export const binStatusSchema = z.enum(binStatuses);
export type BinStatus = z.infer<typeof binStatusSchema>;

export const binSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    address: z.string(),
    lat: z.number(),
    lon: z.number(),
    categories: z.array(categorySchema),
    fullCategories: z.array(categorySchema).default([]),
    status: binStatusSchema,
    updatedAt: timeSchema,
  })
  .meta({ id: 'Bin' });
export type Bin = z.infer<typeof binSchema>;

const pointReasonSchema = z.enum(['disposal', 'quiz', 'streak', 'redeem', 'correction']);
export type PointReason = z.infer<typeof pointReasonSchema>;

export const pointEntrySchema = z
  .object({
    id: z.string(),
    householdId: z.string(),
    delta: z.int(),
    reason: orUnknown(pointReasonSchema),
    refId: z.string().describe("The bag's code (for a correction too), the quiz attempt, the ISO week or the voucher."),
    at: timeSchema,
    category: categorySchema.optional().describe('Of the bag.'),
    binName: z.string().optional(),
    reward: z.string().optional().describe('Its title, in the language of Accept-Language.'),
    episode: z.string().optional().describe("The title of the quiz's episode, in that language too."),
  })
  .meta({ id: 'PointEntry' });
export type PointEntry = z.infer<typeof pointEntrySchema>;

export const ledgerSideSchema = z.enum(['earned', 'spent']).describe('Purchases are spent, and all else is earned.');
export type LedgerSide = z.infer<typeof ledgerSideSchema>;

export const bandSchema = z.enum(['getting_started', 'on_par', 'leading']);
export type Band = z.infer<typeof bandSchema>;

export const achievementsSchema = z.object({
  weeks: z
    .array(z.object({ week: z.string(), disposals: z.int() }))
    .describe('The last 12 ISO weeks, newest first, empty ones included.'),
  badges: z.array(badgeSchema.extend({ earnedAt: timeSchema.nullable() })),
});
export type Achievements = z.infer<typeof achievementsSchema>;

export const guideEntrySchema = z
  .object({
    item: z.string(),
    aliases: z.array(z.string()),
    category: categorySchema.nullable().describe('Null means "not for these bins".'),
    note: z.string(),
    language: languageSchema,
    key: z.string().optional().describe('Entries that share one are the same item in different languages.'),
  })
  .meta({ id: 'GuideEntry' });
export type GuideEntry = z.infer<typeof guideEntrySchema>;
