import type { Context } from '../../lib/context';
import type { Publish, HouseholdEvent, Queries } from '../../database/database';
import type { HouseholdRow, UserRow } from '../../database/tables';
import { unlinkStaffActions } from '../../models/admin/staffLog';
import { foldIntoDeletedTotals } from '../../models/deletedTotals';
import { changeHousehold, eraseHousehold, lockHousehold } from '../../models/households';
import { eraseOrphanedAttempts } from '../../models/quizAttempts';
import { changeUser, findUser, lockUser, listMembers } from '../../models/users';
import { orNotFound, ApiError } from '../../lib/apiError';
import { type Callers, householdRequired, signInRequired } from './callers';
import { rememberPausedOwner } from './mailboxes';

export function householdChanged(householdId: string): HouseholdEvent {
  return { kind: 'event', householdId, name: 'householdChanged', argument: {} };
}

export function pointsChanged(householdId: string, points: number): HouseholdEvent {
  return { kind: 'event', householdId, name: 'pointsChanged', argument: { points } };
}

export function requireNotPaused({ codesPausedAt }: HouseholdRow): void {
  if (codesPausedAt !== null)
    throw new ApiError('codes_paused', 'The city has paused new codes and rewards for this household.');
}

/** Runs a transaction that locks the caller's user row. */
export function writeAsUser<Result>(
  { database }: Context,
  caller: Callers['user'],
  work: (tx: Queries, user: UserRow, publish: Publish) => Promise<Result>,
): Promise<Result> {
  return database.write(async (tx, publish) => {
    const user = await lockUser(tx, caller.user.id);
    if (!user) throw signInRequired();
    return work(tx, user, publish);
  });
}

/** Runs a transaction that locks the caller's household, and checks that the caller is still a member. */
export function writeAsMember<Result>(
  { database }: Context,
  caller: Callers['member'],
  work: (tx: Queries, household: HouseholdRow, publish: Publish) => Promise<Result>,
): Promise<Result> {
  return database.write(async (tx, publish) => {
    const household = await lockHousehold(tx, { id: caller.householdId });
    const user = await findUser(tx, { id: caller.user.id });
    if (!household || user?.householdId !== household.id) throw householdRequired();
    return work(tx, household, publish);
  });
}

export async function requireMember(tx: Queries, householdId: string, userId: string): Promise<void> {
  const members = await listMembers(tx, { householdId });
  orNotFound(
    members.find(({ id }) => id === userId),
    'member',
  );
}

/** Makes another member the owner. */
export async function handOver(
  tx: Queries,
  household: HouseholdRow,
  ownerId: string,
  now: number,
): Promise<HouseholdRow> {
  await requireMember(tx, household.id, ownerId);
  await rememberPausedOwner(tx, household, now);
  return changeHousehold(tx, household.id, { ownerId });
}

export async function dissolveHousehold(
  tx: Queries,
  household: HouseholdRow,
  publish: Publish,
  now: number,
): Promise<void> {
  const householdId = household.id;
  await rememberPausedOwner(tx, household, now);
  publish(householdChanged(householdId));
  for (const { id } of await listMembers(tx, { householdId })) {
    await changeUser(tx, id, { departure: 'deleted' });
    publish({ kind: 'membership', userId: id, householdId: null });
  }
  await foldIntoDeletedTotals(tx, householdId);
  await unlinkStaffActions(tx, householdId);
  await eraseHousehold(tx, householdId);
  await eraseOrphanedAttempts(tx);
}
