import * as z from 'zod';

import { type Call, pageSchema, pageQuerySchema } from '../call';
import { idSchema } from '../fields';
import { rewardSchema, voucherSchema, voucherStatusSchema } from '../rewards';

export const rewardCalls = {
  listRewards: {
    summary: 'The rewards on offer, newest first',
    method: 'get',
    path: '/rewards',
    access: 'user',
    query: pageQuerySchema,
    status: 200,
    reply: pageSchema(rewardSchema),
  },
  redeemReward: {
    summary: 'Spend points on a reward',
    method: 'post',
    path: '/rewards/{id}/redeem',
    access: 'member',
    query: z.object({
      cost: z.coerce.number().int().optional().describe('The cost that the user agreed to.'),
      version: idSchema.optional().describe('The version of the reward that the user saw.'),
    }),
    idempotent: true,
    status: 201,
    reply: voucherSchema,
    errors: [
      'codes_paused',
      'out_of_stock',
      'cost_changed',
      'reward_changed',
      'reward_limit',
      'insufficient_points',
      'bags_needed',
    ],
  },
  listVouchers: {
    summary: "The household's vouchers, newest first",
    method: 'get',
    path: '/vouchers',
    access: 'member',
    query: pageQuerySchema.extend({
      status: z
        .enum([...voucherStatusSchema.options, 'ended'])
        .optional()
        .describe('`ended` is used or expired.'),
    }),
    status: 200,
    reply: pageSchema(voucherSchema),
  },
} as const satisfies Record<string, Call>;
