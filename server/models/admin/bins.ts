import type { BinFields } from '@recycling/contract';

import type { Queries } from '../../database/database';
import { joinCategories, splitCategories } from '../../rules/categoryList';
import { batchSize, type CityRecord, patchRows, type RecordChange } from '../batches';
import { addBins, bumpBinListVersion } from '../bins';

/** One page of all bins, retired ones included. */
export async function binRecordsAfter(db: Queries, after: string): Promise<CityRecord<BinFields>[]> {
  const page = db.selectFrom('bins').selectAll().where('id', '>', after).orderBy('id').limit(batchSize);
  return (await page.execute()).map(({ id, sortOrder, name, address, lat, lon, categories, status }) => ({
    id,
    sortOrder,
    fields: { name, address, lat, lon, categories: splitCategories(categories), status },
  }));
}

export function addBinRecords(tx: Queries, bins: CityRecord<BinFields>[], now: number): Promise<void> {
  const rows = bins.map(({ id, sortOrder, fields }) => ({
    id,
    sortOrder,
    ...fields,
    categories: joinCategories(fields.categories),
    updatedAt: now,
  }));
  return addBins(tx, rows);
}

export async function changeBinRecords(tx: Queries, changes: RecordChange<BinFields>[], now: number): Promise<void> {
  const patches = changes.map(({ id, sortOrder, fields }) => ({
    id,
    sortOrder,
    ...fields,
    categories: fields.categories && joinCategories(fields.categories),
    updatedAt: Object.keys(fields).length > 0 ? now : undefined,
  }));
  await patchRows(tx, 'bins', patches);
  await bumpBinListVersion(tx);
}
