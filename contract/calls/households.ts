import * as z from 'zod';

import type { Call } from '../call';
import { householdNameSchema, idSchema, joinCodeSchema } from '../fields';
import { householdSchema } from '../records';

export const householdCalls = {
  createHousehold: {
    summary: 'Create a household and own it',
    method: 'post',
    path: '/households',
    access: 'user',
    body: z.object({ name: householdNameSchema }),
    status: 201,
    reply: householdSchema,
    errors: ['already_in_household'],
    doneIf: ['already_in_household'],
  },
  joinHousehold: {
    summary: 'Join a household by its code',
    method: 'post',
    path: '/households/join',
    access: 'user',
    body: z.object({ code: joinCodeSchema }),
    status: 200,
    reply: householdSchema,
    errors: ['not_found', 'household_full', 'already_in_household', 'rate_limited'],
    doneIf: ['already_in_household'],
  },
  regenerateJoinCode: {
    summary: 'Replace the household code',
    method: 'post',
    path: '/households/{id}/regenerate-code',
    access: 'member',
    idempotent: true,
    status: 200,
    reply: householdSchema,
    errors: ['owner_only'],
  },
  transferHousehold: {
    summary: 'Hand the household over to another member',
    method: 'post',
    path: '/households/{id}/transfer',
    access: 'member',
    body: z.object({ userId: idSchema }),
    status: 200,
    reply: householdSchema,
    errors: ['owner_only'],
  },
  removeMember: {
    summary: "Remove a member, or leave by giving one's own id",
    method: 'delete',
    path: '/households/{id}/members/{userId}',
    access: 'member',
    status: 204,
    errors: ['owner_only', 'owner_cannot_leave'],
    doneIf: ['not_found', 'no_household'],
  },
  deleteHousehold: {
    summary: 'Delete the household and its records',
    method: 'delete',
    path: '/households/{id}',
    access: 'member',
    status: 204,
    errors: ['owner_only'],
    doneIf: ['no_household'],
  },
} as const satisfies Record<string, Call>;
