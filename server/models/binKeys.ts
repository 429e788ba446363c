import type { Queries } from '../database/database';
import { preparedOne } from '../database/prepared';
import type { BinRow } from '../database/tables';
import { insertRows, patchRows } from './batches';
import { bumpBinListVersion } from './bins';

export type KeyHolder = Pick<BinRow, 'id' | 'name' | 'address' | 'keyHash'>;

/** Those of these bins that are in service, locked until the transaction ends. */
export function lockBins(tx: Queries, ids: string[]): Promise<KeyHolder[]> {
  return tx
    .updateTable('bins')
    .set((eb) => ({ keyHash: eb.ref('keyHash') }))
    .where('id', 'in', ids)
    .where('retiredAt', 'is', null)
    .returning(['id', 'name', 'address', 'keyHash'])
    .execute();
}

export async function keylessBinIds(db: Queries): Promise<string[]> {
  const keyless = db.selectFrom('bins').select('id').where('retiredAt', 'is', null).where('keyHash', 'is', null);
  return (await keyless.orderBy('sortOrder').execute()).map(({ id }) => id);
}

/** Keeps the hashes of revoked keys, to identify the bin when one is tried. */
export function rememberKeys(tx: Queries, bins: KeyHolder[]): Promise<void> {
  const ending = bins.flatMap(({ id, keyHash }) => (keyHash === null ? [] : [{ keyHash, binId: id }]));
  return insertRows(tx, 'replaced_bin_keys', ending);
}

export async function saveBinKeys(tx: Queries, bins: (KeyHolder & { newKeyHash: string })[]): Promise<void> {
  await rememberKeys(tx, bins);
  await patchRows(
    tx,
    'bins',
    bins.map(({ id, newKeyHash }) => ({ id, keyHash: newKeyHash, isKeyUnused: 1 })),
  );
  if (bins.some(({ keyHash }) => keyHash === null)) await bumpBinListVersion(tx);
}

export const findBinByReplacedKey = preparedOne((db, { keyHash }: { keyHash: string }) =>
  db
    .selectFrom('replaced_bin_keys')
    .innerJoin('bins', 'bins.id', 'binId')
    .select(['id', 'isKeyUnused', 'bins.keyHash', 'keyRefusedAt', 'oldKeyTriedAt'])
    .where('replaced_bin_keys.keyHash', '=', keyHash),
);

export async function markKeyUsed(tx: Queries, keyHash: string): Promise<void> {
  await tx.updateTable('bins').set({ isKeyUnused: 0, keyRefusedAt: null }).where('keyHash', '=', keyHash).execute();
}
