import type { Queries } from '../database/database';
import { prepared, preparedOne } from '../database/prepared';
import type { UserRow } from '../database/tables';
import { noteErasure } from './erasures';

/** Inserts `user` unless the address already has one, and returns the stored user. */
export function findOrAddUser(tx: Queries, user: UserRow): Promise<UserRow> {
  return tx
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: user.email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const findUser = preparedOne((db, { id }: { id: string }) =>
  db.selectFrom('users').selectAll().where('id', '=', id),
);

/** Keeps the user's household from changing until the transaction ends. */
export function lockUser(tx: Queries, id: string): Promise<UserRow | undefined> {
  return tx
    .updateTable('users')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export const listMembers = prepared((db, { householdId }: { householdId: string }) =>
  db.selectFrom('users').select(['id', 'displayName']).where('householdId', '=', householdId).orderBy('id'),
);

export async function changeUser(
  tx: Queries,
  id: string,
  change: Partial<Pick<UserRow, 'displayName' | 'householdId' | 'departure'>>,
): Promise<void> {
  await tx.updateTable('users').set(change).where('id', '=', id).execute();
}

/** Foreign keys end their sessions and clear every reference to them. */
export async function eraseUser(tx: Queries, id: string): Promise<void> {
  await tx.deleteFrom('users').where('id', '=', id).execute();
  await noteErasure(tx);
}
