import type { Queries } from '../database/database';
import type { GuideRow } from '../database/tables';
import { batchSize, patchRows, type RowPatch } from './batches';

export function guideEntries(db: Queries): Promise<GuideRow[]> {
  return db.selectFrom('guide_entries').selectAll().orderBy('sortOrder').orderBy('id').execute();
}

export function guideEntriesAfter(db: Queries, id: string): Promise<GuideRow[]> {
  return db.selectFrom('guide_entries').selectAll().where('id', '>', id).orderBy('id').limit(batchSize).execute();
}

export async function addGuideEntries(tx: Queries, entries: GuideRow[]): Promise<void> {
  await tx.insertInto('guide_entries').values(entries).execute();
}

export function patchGuideEntries(tx: Queries, patches: RowPatch<GuideRow>[]): Promise<void> {
  return patchRows(tx, 'guide_entries', patches);
}
