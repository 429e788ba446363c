import type { Queries } from '../database/database';

export async function probeDatabase(db: Queries): Promise<void> {
  await db.selectFrom('revisions').select('name').limit(1).execute();
}

const mailFailure = 'mail failure';

export async function readMailFailure(db: Queries): Promise<string | null> {
  const row = await db.selectFrom('revisions').select('value').where('name', '=', mailFailure).executeTakeFirst();
  return row?.value || null;
}

export async function saveMailFailure(tx: Queries, failure: string | null): Promise<void> {
  const value = failure ?? '';
  await tx
    .insertInto('revisions')
    .values({ name: mailFailure, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
