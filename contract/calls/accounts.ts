import * as z from 'zod';

import type { Call } from '../call';
import { emailSchema } from '../emailAddress';
import { displayNameSchema, idSchema, timeSchema, typedCodeSchema } from '../fields';
import { accountSchema, userSchema } from '../records';

const records = z.record(z.string(), z.unknown());

export const accountCalls = {
  requestPasscode: {
    summary: 'Mail a one-time passcode, in the language of Accept-Language',
    method: 'post',
    path: '/auth/otp',
    access: 'anyone',
    body: z.object({ email: emailSchema }),
    status: 202,
    errors: ['bad_address', 'rate_limited', 'mail_unavailable'],
  },
  signIn: {
    summary: 'Trade a passcode for a sign-in token',
    method: 'post',
    path: '/auth/verify',
    access: 'anyone',
    body: z.object({ email: emailSchema, passcode: typedCodeSchema }),
    idempotent: true,
    status: 200,
    reply: z.object({ token: z.string(), user: userSchema }),
    errors: ['invalid_passcode', 'rate_limited'],
  },
  signOut: {
    summary: 'End this sign-in',
    method: 'post',
    path: '/auth/sign-out',
    access: 'user',
    status: 204,
    doneIf: ['unauthorized'],
  },
  signOutOthers: {
    summary: "End the user's other sign-ins, and replace the codes of the household and its unused vouchers",
    method: 'post',
    path: '/auth/sign-out-others',
    access: 'user',
    status: 204,
  },
  readAccount: {
    summary: 'The user and their household',
    method: 'get',
    path: '/account',
    access: 'user',
    status: 200,
    reply: accountSchema,
  },
  exportAccount: {
    summary: "All that is kept about the user and their household, without others' addresses or any live code",
    method: 'get',
    path: '/account/export',
    access: 'user',
    status: 200,
    reply: z.object({ exportedAt: timeSchema, user: records, household: records.nullable() }),
    errors: ['rate_limited'],
  },
  renameUser: {
    summary: 'Change the name that other members see',
    method: 'patch',
    path: '/account',
    access: 'user',
    body: z.object({ displayName: displayNameSchema }),
    status: 200,
    reply: userSchema,
  },
  deleteAccount: {
    summary: 'Delete the user, and the household of an owner',
    method: 'delete',
    path: '/account',
    access: 'user',
    query: z.object({
      deleteHousehold: z.stringbool().default(false),
      heir: idSchema.optional().describe('The member who takes the household over, in the same transaction.'),
    }),
    status: 204,
    errors: ['owner_has_members', 'not_found'],
    doneIf: ['unauthorized'],
  },
} as const satisfies Record<string, Call>;
