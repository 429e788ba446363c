import type { Queries } from '../database/database';
import type { BinRow } from '../database/tables';
import { batchSize, patchRows, type RowPatch } from './batches';
import { reviseBinList } from './bins';

/** One page of all bins, retired ones included. */
export function binsAfter(db: Queries, id: string): Promise<BinRow[]> {
  return db.selectFrom('bins').selectAll().where('id', '>', id).orderBy('id').limit(batchSize).execute();
}

export async function patchBins(tx: Queries, patches: RowPatch<BinRow>[]): Promise<void> {
  await patchRows(tx, 'bins', patches);
  await reviseBinList(tx);
}
