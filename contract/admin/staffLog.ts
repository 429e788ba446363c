import * as z from 'zod';

import { type Call, pageSchema, pageQuerySchema } from '../call';
import { idSchema, timeSchema, typedLine } from '../fields';

export const noteSchema = typedLine(1, 500).describe(
  'Why. It stays in the staff log for 90 days, and no resident reads it.',
);

const staffActionSchema = z.enum([
  'bag_counted',
  'bag_dismissed',
  'bag_taken_back',
  'bags_taken_back',
  'voucher_reopened',
  'paused',
  'resumed',
  'owner_changed',
  'address_changed',
  'address_changed_unmailed',
  'sign_ins_ended',
  'account_erased',
  'household_erased',
]);
export type StaffAction = z.infer<typeof staffActionSchema>;

const loggedActionSchema = z.object({
  id: z.string(),
  at: timeSchema,
  operator: z.string(),
  action: staffActionSchema,
  note: z.string().describe('Emptied after 90 days, or when the household or one of its members is erased.'),
  subject: z.string().nullable().describe('The name of the member, voucher or bin that it concerns.'),
  householdId: z.string().nullable(),
  household: z.string().nullable(),
});
export type LoggedAction = z.infer<typeof loggedActionSchema>;

export const staffLogCalls = {
  listStaffActions: {
    summary: 'What staff did to households, newest first',
    method: 'get',
    path: '/admin/api/staff-actions',
    access: 'operator',
    query: pageQuerySchema.extend({ householdId: idSchema.optional() }),
    status: 200,
    reply: pageSchema(loggedActionSchema),
  },
} as const satisfies Record<string, Call>;
