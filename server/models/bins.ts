import type { Queries } from '../database/database';
import { prepared, preparedOne } from '../database/prepared';
import type { BinRow } from '../database/tables';
import { newId } from '../lib/secrets';
import { insertRows } from './batches';

export const findBinByKey = preparedOne((db, { keyHash }: { keyHash: string }) =>
  db
    .selectFrom('bins')
    .select(['id', 'name', 'categories', 'status', 'fill', 'lastSeenAt', 'keyRefusedAt'])
    .where('keyHash', '=', keyHash),
);

export function binsInService(db: Queries): Promise<BinRow[]> {
  return db.selectFrom('bins').selectAll().where('retiredAt', 'is', null).orderBy('sortOrder').orderBy('id').execute();
}

type NewBin = Omit<BinRow, keyof typeof newBinState>;
const newBinState = { fill: '{}', keyHash: null, keyRefusedAt: null, lastSeenAt: null, retiredAt: null };

export async function addBins(tx: Queries, bins: NewBin[]): Promise<void> {
  await insertRows(
    tx,
    'bins',
    bins.map((bin) => ({ ...newBinState, ...bin })),
  );
  await bumpBinListVersion(tx);
}

export const saveLastSeen = prepared((db, { id, lastSeenAt }: { id: string; lastSeenAt: number }) =>
  db.updateTable('bins').set({ lastSeenAt }).where('id', '=', id),
);

export async function saveBinState(
  tx: Queries,
  id: string,
  state: Partial<Pick<BinRow, 'status' | 'fill' | 'keyRefusedAt' | 'updatedAt'>>,
): Promise<void> {
  await tx.updateTable('bins').set(state).where('id', '=', id).execute();
}

/** Every write that changes what `GET /bins` shows must call this, or phones keep the old list. */
export async function bumpBinListVersion(tx: Queries): Promise<void> {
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
