import type { Queries } from '../database/database';
import { prepared, preparedOne } from '../database/prepared';
import type { BinRow } from '../database/tables';
import { newId } from '../secrets';
import { insertRows } from './batches';

export const findBinByKey = preparedOne((db, { keyHash }: { keyHash: string }) =>
  db.selectFrom('bins').select(['id', 'name', 'categories', 'status', 'lastSeenAt']).where('keyHash', '=', keyHash),
);

export function binsInService(db: Queries): Promise<BinRow[]> {
  return db.selectFrom('bins').selectAll().where('retiredAt', 'is', null).orderBy('sortOrder').orderBy('id').execute();
}

export async function addBins(tx: Queries, bins: BinRow[]): Promise<void> {
  await insertRows(tx, 'bins', bins);
  await reviseBinList(tx);
}

/** Returns false if there is no such bin in service. */
export async function saveBinKey(tx: Queries, id: string, keyHash: string): Promise<boolean> {
  const { numUpdatedRows } = await tx
    .updateTable('bins')
    .set({ keyHash })
    .where('id', '=', id)
    .where('retiredAt', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export const saveLastSeen = prepared((db, { id, lastSeenAt }: { id: string; lastSeenAt: number }) =>
  db.updateTable('bins').set({ lastSeenAt }).where('id', '=', id),
);

export async function saveBinStatus(tx: Queries, id: string, status: BinRow['status'], now: number): Promise<void> {
  await tx.updateTable('bins').set({ status, updatedAt: now }).where('id', '=', id).execute();
  await reviseBinList(tx);
}

/** Every write that changes what `GET /bins` shows must call this, or phones keep the old list. */
export async function reviseBinList(tx: Queries): Promise<void> {
  await tx.updateTable('revisions').set({ value: newId() }).where('name', '=', 'bins').execute();
}

/** The list changes by a write, or by one more bin falling silent. */
export const binListVersion = preparedOne((db, { silentSince }: { silentSince: number }) =>
  db
    .selectFrom('revisions')
    .select([
      'value as revision',
      db
        .selectFrom('bins')
        .select((eb) => eb.fn.max('lastSeenAt').as('latest'))
        .where('lastSeenAt', '<=', silentSince)
        .as('latestSilent'),
    ])
    .where('name', '=', 'bins'),
);
