import * as z from 'zod';

import { timeSchema } from './fields';
import { pointsPerDisposal, spendingFactor } from './limits';
import { orUnknown } from './unknownEnums';

export const rewardSchema = z
  .object({
    id: z.string(),
    partnerId: z.string(),
    partner: z.string().describe("The partner's name."),
    partnerCategory: z.string().default('').describe('Its kind of business as the city typed it, such as "bakery".'),
    partnerAddress: z.string().default('').describe('Where to take a voucher. Empty if the city has given none.'),
    title: z.string().describe('In the language of Accept-Language.'),
    cost: z.int(),
    stock: z.int(),
    validDays: z.int(),
    perHousehold: z.int().nullish().describe('The most that one household can buy in any 30 days. Null for no limit.'),
    availableAt: timeSchema
      .nullable()
      .default(null)
      .describe('When `perHousehold` lets this household buy it again. Null if it is not at that limit.'),
    active: z.boolean(),
    version: z.string().optional().describe('Changes with the partner, title, cost or days.'),
  })
  .meta({ id: 'Reward' });
export type Reward = z.infer<typeof rewardSchema>;

export const voucherCodeLength = 10;

/** What a voucher's QR code opens. The code follows the `#`, so it reaches no server's log. */
export const deskPath = (code: string): string => `/admin/desk#${code}`;

/** In two halves, for reading out. The desk ignores the space. */
export const groupVoucherCode = (code: string): string =>
  `${code.slice(0, voucherCodeLength / 2)} ${code.slice(voucherCodeLength / 2)}`;

export const voucherStatusSchema = z.enum(['issued', 'used', 'expired']);
export type VoucherStatus = z.infer<typeof voucherStatusSchema>;

export const voucherSchema = z
  .object({
    id: z.string(),
    rewardId: z.string(),
    householdId: z.string(),
    redeemedBy: z.string().nullable().describe('Null once that account is deleted.'),
    code: z.string(),
    status: orUnknown(voucherStatusSchema),
    issuedAt: timeSchema,
    expiresAt: timeSchema,
    usedAt: timeSchema.nullable(),
    ...rewardSchema.pick({ title: true, partner: true, partnerAddress: true, cost: true }).shape,
  })
  .meta({ id: 'Voucher', description: 'It keeps the title, partner and cost that it was bought at.' });
export type Voucher = z.infer<typeof voucherSchema>;

/** A voucher is valid up to and including its expiry. Times are milliseconds on the server's clock. */
export function voucherStatusAt(isUsed: boolean, expiresAt: number, now: number): VoucherStatus {
  if (isUsed) return 'used';
  return now > expiresAt ? 'expired' : 'issued';
}

/** How many more bags a household must bring before it may spend `cost`. A streak bonus can make it fewer. */
export function bagsMissing(cost: number, household: { spendable?: number; overspent?: number }): number {
  const { spendable = cost, overspent = 0 } = household;
  return Math.ceil(Math.max(cost - spendable + overspent, 0) / (spendingFactor * pointsPerDisposal));
}
