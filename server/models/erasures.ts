import type { Queries } from '../database/database';
import type { Tables } from '../database/tables';
import { newId } from '../lib/secrets';

/** The tables that hold residents' addresses and names. */
export const personalTables: (keyof Tables)[] = ['users', 'households', 'household_words', 'staff_actions'];

const name = 'erasures';

/** Asks the maintenance job to wipe any trace of a deleted address or name from the database file. */
export async function noteErasure(tx: Queries): Promise<void> {
  const value = newId();
  await tx
    .insertInto('revisions')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

export async function latestErasure(db: Queries): Promise<string | undefined> {
  return (await db.selectFrom('revisions').select('value').where('name', '=', name).executeTakeFirst())?.value;
}

/** Marks the wipe as done, unless another erasure has been recorded since `upTo`. */
export async function settleErasures(tx: Queries, upTo: string): Promise<void> {
  await tx.deleteFrom('revisions').where('name', '=', name).where('value', '=', upTo).execute();
}
