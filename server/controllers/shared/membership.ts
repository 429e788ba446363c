import type { Context } from '../../context';
import type { Announce, HouseholdEvent, Queries } from '../../database/database';
import type { HouseholdRow, UserRow } from '../../database/tables';
import { foldIntoDeletedTotals } from '../../models/deletedTotals';
import { eraseHousehold, lockHousehold } from '../../models/households';
import { eraseOrphanedAttempts } from '../../models/quizAttempts';
import { changeUser, findUser, lockUser, membersOf } from '../../models/users';
import { found, Refusal } from '../../refusal';
import { type Callers, householdRequired, signInRequired } from './callers';

export function householdChanged(householdId: string): HouseholdEvent {
  return { kind: 'event', householdId, name: 'householdChanged', argument: {} };
}

export function pointsChanged(householdId: string, points: number): HouseholdEvent {
  return { kind: 'event', householdId, name: 'pointsChanged', argument: { points } };
}

export function requireNotPaused({ codesPausedAt }: HouseholdRow): void {
  if (codesPausedAt !== null)
    throw new Refusal('codes_paused', 'The city has paused new codes and rewards for this household.');
}

/** One transaction that holds the caller's user row. */
export function writeAsUser<Result>(
  { database }: Context,
  caller: Callers['user'],
  work: (tx: Queries, user: UserRow, announce: Announce) => Promise<Result>,
): Promise<Result> {
  return database.write(async (tx, announce) => {
    const user = await lockUser(tx, caller.user.id);
    if (!user) throw signInRequired();
    return work(tx, user, announce);
  });
}

/** One transaction that holds the caller's household, and in which the caller is still a member of it. */
export function writeAsMember<Result>(
  { database }: Context,
  caller: Callers['member'],
  work: (tx: Queries, household: HouseholdRow, announce: Announce) => Promise<Result>,
): Promise<Result> {
  return database.write(async (tx, announce) => {
    const household = await lockHousehold(tx, { id: caller.householdId });
    const user = await findUser(tx, { id: caller.user.id });
    if (!household || user?.householdId !== household.id) throw householdRequired();
    return work(tx, household, announce);
  });
}

export async function requireMember(tx: Queries, householdId: string, userId: string): Promise<void> {
  const members = await membersOf(tx, { householdId });
  found(
    members.find(({ id }) => id === userId),
    'member',
  );
}

export async function dissolveHousehold(tx: Queries, householdId: string, announce: Announce): Promise<void> {
  announce(householdChanged(householdId));
  for (const { id } of await membersOf(tx, { householdId })) {
    await changeUser(tx, id, { departure: 'deleted' });
    announce({ kind: 'membership', userId: id, householdId: null });
  }
  await foldIntoDeletedTotals(tx, householdId);
  await eraseHousehold(tx, householdId);
  await eraseOrphanedAttempts(tx);
}
