import { type calls, limits } from '@recycling/contract';

import type { Context } from '../lib/context';
import type { Publish, Queries } from '../database/database';
import type { HouseholdRow, UserRow } from '../database/tables';
import { addHousehold, changeHousehold, findHousehold, findJoinCode, lockHousehold } from '../models/households';
import { changeUser, listMembers } from '../models/users';
import { ApiError, orNotFound } from '../lib/apiError';
import { wrongJoinCodeLimits } from '../rules/rateLimits';
import { initialTotals } from '../rules/newHousehold';
import { newId } from '../lib/secrets';
import { refundRateLimits, consumeRateLimits } from './shared/rateLimits';
import type { Callers } from './shared/callers';
import type { Controller, RecordController } from './shared/controller';
import { replaceSeenCodes, unusedJoinCode } from './shared/joinCodes';
import { hasOwnedPausedHousehold } from './shared/mailboxes';
import {
  dissolveHousehold,
  handOver,
  householdChanged,
  requireMember,
  writeAsMember,
  writeAsUser,
} from './shared/membership';
import { householdView } from './shared/views';

function requireNoHousehold(user: UserRow): void {
  if (user.householdId !== null) throw new ApiError('already_in_household', 'Leave your household first.');
}

function requireOwner(household: HouseholdRow, caller: Callers['member']): void {
  if (household.ownerId !== caller.user.id) throw new ApiError('owner_only', "Only the household's owner may do this.");
}

async function moveUser(tx: Queries, userId: string, householdId: string | null, publish: Publish): Promise<void> {
  await changeUser(tx, userId, { householdId, departure: null });
  publish({ kind: 'membership', userId, householdId });
}

/** A transaction on the household that the path names, which must be the caller's. */
function manage<Result>(
  context: Context,
  { caller, params }: { caller: Callers['member']; params: { id: string } },
  work: (tx: Queries, household: HouseholdRow, publish: Publish) => Promise<Result>,
): Promise<Result> {
  return writeAsMember(context, caller, (tx, household, publish) => {
    if (params.id !== household.id) throw new ApiError('not_found', 'No such household.');
    return work(tx, household, publish);
  });
}

export const createHousehold: Controller<'createHousehold'> = (context, { caller, body }) =>
  writeAsUser(context, caller, async (tx, user, publish) => {
    requireNoHousehold(user);
    const now = context.clock();
    const household: HouseholdRow = {
      id: newId(),
      name: body.name,
      joinCode: await unusedJoinCode(tx),
      ownerId: user.id,
      ...initialTotals,
      ...((await hasOwnedPausedHousehold(tx, user.email, now)) && { codesPausedAt: now, startedPaused: 1 }),
      createdAt: now,
    };
    await addHousehold(tx, household);
    await moveUser(tx, user.id, household.id, publish);
    return householdView(context, tx, household);
  });

export const joinHousehold: Controller<'joinHousehold'> = async (context, { caller, body }) => {
  const rateLimits = wrongJoinCodeLimits(caller.user.id, context.settings.rateLimitFactor);
  const joined = await writeAsUser(context, caller, async (tx, user, publish) => {
    requireNoHousehold(user);
    await consumeRateLimits(tx, rateLimits, context.clock());
    const match = await findJoinCode(tx, { joinCode: body.code });
    const household = match && (await lockHousehold(tx, match));
    // Returned rather than thrown, so that the failed attempt is committed. The code may have changed during the wait.
    if (household?.joinCode !== body.code) return undefined;

    await refundRateLimits(tx, rateLimits);
    if ((await listMembers(tx, { householdId: household.id })).length >= limits.members) {
      throw new ApiError('household_full', `A household has at most ${limits.members} members.`);
    }
    await moveUser(tx, user.id, household.id, publish);
    publish(householdChanged(household.id));
    return householdView(context, tx, household);
  });
  if (!joined) throw new ApiError('not_found', 'No household with that code');
  return joined;
};

export const regenerateJoinCode: RecordController<typeof calls.regenerateJoinCode> = {
  keyScope: () => 'household code',
  async create(_context, _request, { tx, household, publish }) {
    await changeHousehold(tx, household.id, { joinCode: await unusedJoinCode(tx) });
    publish(householdChanged(household.id));
    return household.id;
  },
  // The caller is checked here, so that a retry is checked too. An error rolls the change back.
  async load(context, { caller, params }, db, id) {
    const household = orNotFound(params.id === id ? await findHousehold(db, { id }) : undefined, 'household');
    requireOwner(household, caller);
    return householdView(context, db, household);
  },
};

export const transferHousehold: Controller<'transferHousehold'> = (context, request) =>
  manage(context, request, async (tx, household, publish) => {
    // A retry comes from someone who is no longer the owner, and must still succeed.
    if (household.ownerId === request.body.userId) return householdView(context, tx, household);
    requireOwner(household, request.caller);
    publish(householdChanged(household.id));
    return householdView(context, tx, await handOver(tx, household, request.body.userId, context.clock()));
  });

export const removeMember: Controller<'removeMember'> = (context, request) =>
  manage(context, request, async (tx, household, publish) => {
    const { userId } = request.params;
    if (userId !== request.caller.user.id) {
      requireOwner(household, request.caller);
      await requireMember(tx, household.id, userId);
    } else if (userId === household.ownerId) {
      throw new ApiError('owner_cannot_leave', 'Hand the household over, or delete it.');
    }
    // In this order, so that their app hears of the change and drops the household's data.
    await replaceSeenCodes(tx, household.id, publish);
    await moveUser(tx, userId, null, publish);
    await changeUser(tx, userId, { departure: userId === request.caller.user.id ? 'left' : 'removed' });
  });

export const deleteHousehold: Controller<'deleteHousehold'> = (context, request) =>
  manage(context, request, (tx, household, publish) => {
    requireOwner(household, request.caller);
    return dissolveHousehold(tx, household, publish, context.clock());
  });
