import type { Queries } from '../database/database';
import { preparedOne } from '../database/prepared';
import type { Tables } from '../database/tables';

export async function addSignIn(tx: Queries, signIn: Tables['sign_ins']): Promise<void> {
  await tx.insertInto('sign_ins').values(signIn).execute();
}

export const findSignIn = preparedOne((db, { tokenHash, usedSince }: { tokenHash: string; usedSince: number }) =>
  db
    .selectFrom('sign_ins')
    .innerJoin('users', 'users.id', 'sign_ins.userId')
    .selectAll('users')
    .select('sign_ins.lastUsedAt')
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>=', usedSince),
);

export async function touchSignIn(tx: Queries, tokenHash: string, now: number): Promise<void> {
  await tx.updateTable('sign_ins').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash).execute();
}

/** Returns false if it had ended already. */
export async function endSignIn(tx: Queries, tokenHash: string): Promise<boolean> {
  const { numDeletedRows } = await tx.deleteFrom('sign_ins').where('tokenHash', '=', tokenHash).executeTakeFirst();
  return numDeletedRows > 0;
}

export function endOtherSignIns(tx: Queries, userId: string, kept: string): Promise<{ tokenHash: string }[]> {
  const others = tx.deleteFrom('sign_ins').where('userId', '=', userId).where('tokenHash', '<>', kept);
  return others.returning('tokenHash').execute();
}
