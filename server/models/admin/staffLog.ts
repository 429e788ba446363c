import type { Page, PageQuery } from '@recycling/contract';
import { sql } from 'kysely';

import type { Queries } from '../../database/database';
import type { StaffActionRow, UserRow } from '../../database/tables';
import { newId } from '../../lib/secrets';
import { readPage } from '../paging';

/** What was done, and to whom or what. */
export type StaffActionInput = Pick<StaffActionRow, 'action'> & Partial<Pick<StaffActionRow, 'userId' | 'subjectId'>>;

export async function logStaffAction(
  tx: Queries,
  action: StaffActionInput & Pick<StaffActionRow, 'householdId' | 'at' | 'operator' | 'note'>,
): Promise<void> {
  await tx
    .insertInto('staff_actions')
    .values({ id: newId(), ...action })
    .execute();
}

/**
 * Empties the notes that may name someone who is being erased: those on their household, those on any other in whose
 * log they appear, and any that holds their address. Who did what, and when, stays.
 */
export async function eraseStaffNotes(tx: Queries, { id, email, householdId, createdAt }: UserRow): Promise<void> {
  const notes = tx.updateTable('staff_actions').set({ note: '' });
  const loggedIn = tx.selectFrom('staff_actions').select('householdId').where('userId', '=', id);
  // Otherwise joining with a new account and deleting it would wipe the staff's earlier notes about a cheat.
  const sinceSignUp = notes.where('at', '>=', createdAt);
  await sinceSignUp.where('householdId', '=', householdId ?? '').execute();
  await sinceSignUp.where('householdId', 'in', loggedIn).execute();
  // Must match the condition of the index of notes with addresses exactly.
  await notes.where(sql<boolean>`note like '%@%' and replace(lower(note), ${email}, '') <> lower(note)`).execute();
}

/** Keeps who did what and when, and the bin of a take-back, for a household that is about to be deleted. */
export async function unlinkStaffActions(tx: Queries, householdId: string): Promise<void> {
  const binOnly = sql<string | null>`case when action = 'bags_taken_back' then "subjectId" end`;
  await tx
    .updateTable('staff_actions')
    .set({ householdId: null, userId: null, subjectId: binOnly, note: '' })
    .where('householdId', '=', householdId)
    .execute();
}

type NamedAction = StaffActionRow & { household: string | null; subject: string | null };

export function pageOfStaffActions(
  db: Queries,
  { householdId, ...page }: PageQuery & { householdId?: string },
): Promise<Page<NamedAction>> {
  const actions = db
    .selectFrom('staff_actions')
    .leftJoin('households', 'households.id', 'staff_actions.householdId')
    .leftJoin('users', 'users.id', 'staff_actions.userId')
    .leftJoin('vouchers', 'vouchers.id', 'subjectId')
    .leftJoin('bins', 'bins.id', 'subjectId')
    .selectAll('staff_actions')
    .select('households.name as household')
    .select((eb) => eb.fn.coalesce('users.displayName', 'vouchers.title', 'bins.name').as('subject'));
  const chosen = householdId ? actions.where('staff_actions.householdId', '=', householdId) : actions;
  return readPage(chosen, 'staff_actions', 'at', page);
}
