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

export async function endSignIn(tx: Queries, tokenHash: string): Promise<void> {
  await tx.deleteFrom('sign_ins').where('tokenHash', '=', tokenHash).execute();
}
