import * as z from 'zod';

import type { Call } from '../call';
import { failingChecksSchema } from '../checks';
import { byCategory } from '../fields';
import { flagSchema, householdSummarySchema } from './flags';
import { managedBinSchema } from './records';
import { daySchema } from './report';

export const dashboardRules = { weeks: 12, activeWeeks: 4 };

const dashboardSchema = z.object({
  weeks: z
    .array(z.object({ week: z.string(), firstDay: daySchema, ...byCategory(() => z.int()) }))
    .describe('Oldest first, ending with this week.'),
  households: z.object({ all: z.int(), active: z.int() }),
  points: z.object({
    unspent: z.number().describe("The sum of the households' balances."),
    stockCost: z.number().describe('What all the stock of the rewards on offer would cost.'),
  }),
  failingChecks: failingChecksSchema,
  binsInService: z.int(),
  binsInTrouble: z.array(managedBinSchema),
  uncountedBags: z.int(),
  flags: z.array(flagSchema).describe('What has looked wrong in the last 7 days, latest first.'),
  paused: z.array(householdSummarySchema),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const dashboardCalls = {
  readDashboard: {
    summary: "The city's figures",
    method: 'get',
    path: '/admin/api/dashboard',
    access: 'operator',
    status: 200,
    reply: dashboardSchema,
  },
} as const satisfies Record<string, Call>;
