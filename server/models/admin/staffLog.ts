import type { Page, PageQuery } from '@recycling/contract';

import type { Queries } from '../../database/database';
import type { StaffActionRow } from '../../database/tables';
import { newId } from '../../secrets';
import { readPage } from '../paging';

/** What was done, and to whom or what. */
export type Deed = Pick<StaffActionRow, 'action'> & Partial<Pick<StaffActionRow, 'userId' | 'subjectId'>>;

export async function logStaffAction(
  tx: Queries,
  action: Deed & Pick<StaffActionRow, 'householdId' | 'at' | 'operator' | 'note'>,
): Promise<void> {
  await tx
    .insertInto('staff_actions')
    .values({ id: newId(), ...action })
    .execute();
}

/** For the erasure of a member, whom any note may name. Who did what, and when, stays. */
export async function eraseStaffNotes(tx: Queries, householdId: string): Promise<void> {
  await tx
    .updateTable('staff_actions')
    .set({ note: '' })
    .where('householdId', '=', householdId)
    .where('note', '<>', '')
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
