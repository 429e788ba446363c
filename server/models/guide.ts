import type { Queries } from '../database/database';
import type { GuideRow } from '../database/tables';
import { batchSize, insertRows, patchRows, type RowPatch } from './batches';

export function guideEntries(db: Queries): Promise<GuideRow[]> {
  return db.selectFrom('guide_entries').selectAll().orderBy('sortOrder').orderBy('id').execute();
}

export function guideEntriesAfter(db: Queries, id: string): Promise<GuideRow[]> {
  return db.selectFrom('guide_entries').selectAll().where('id', '>', id).orderBy('id').limit(batchSize).execute();
}

export function addGuideEntries(tx: Queries, entries: GuideRow[]): Promise<void> {
  return insertRows(tx, 'guide_entries', entries);
}

export function patchGuideEntries(tx: Queries, patches: RowPatch<GuideRow>[]): Promise<void> {
  return patchRows(tx, 'guide_entries', patches);
}
