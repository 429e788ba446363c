import type { Queries } from '../../database/database';
import type { UserRow } from '../../database/tables';
import { noteErasure } from '../erasures';

export type ResidentRow = UserRow & { signIns: number };

export function residentsWith(db: Queries, column: 'email' | 'householdId', value: string): Promise<ResidentRow[]> {
  return db
    .selectFrom('users')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('sign_ins')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('userId', '=', 'users.id')
        .$asScalar()
        .as('signIns'),
    )
    .where(column, '=', value)
    .orderBy('id')
    .execute();
}

export async function saveAddress(tx: Queries, id: string, email: string): Promise<void> {
  await tx.updateTable('users').set({ email }).where('id', '=', id).execute();
  await noteErasure(tx);
}

export function findVoucherHolder(db: Queries, id: string): Promise<{ id: string; householdId: string } | undefined> {
  return db.selectFrom('vouchers').select(['id', 'householdId']).where('id', '=', id).executeTakeFirst();
}

export async function endAllSignIns(tx: Queries, userId: string): Promise<void> {
  await tx.deleteFrom('sign_ins').where('userId', '=', userId).execute();
}
