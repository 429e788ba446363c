import type { GuideFields } from '@recycling/contract';

import type { Queries } from '../database/database';
import type { GuideRow } from '../database/tables';
import { batchSize, type CityRecord, insertRows, patchRows, type RecordChange } from './batches';

export function guideEntries(db: Queries): Promise<GuideRow[]> {
  return db.selectFrom('guide_entries').selectAll().orderBy('sortOrder').orderBy('id').execute();
}

export async function guideRecordsAfter(db: Queries, after: string): Promise<CityRecord<GuideFields>[]> {
  const page = db.selectFrom('guide_entries').selectAll().where('id', '>', after).orderBy('id').limit(batchSize);
  return (await page.execute()).map(({ id, sortOrder, ...row }) => ({
    id,
    sortOrder,
    fields: { ...row, aliases: JSON.parse(row.aliases) as string[] },
  }));
}

export function addGuideEntries(tx: Queries, entries: CityRecord<GuideFields>[]): Promise<void> {
  const rows = entries.map(({ id, sortOrder, fields }) => ({
    id,
    sortOrder,
    ...fields,
    aliases: JSON.stringify(fields.aliases),
    key: fields.key ?? '',
  }));
  return insertRows(tx, 'guide_entries', rows);
}

export function changeGuideEntries(tx: Queries, changes: RecordChange<GuideFields>[]): Promise<void> {
  const patches = changes.map(({ id, sortOrder, fields }) => ({
    id,
    sortOrder,
    ...fields,
    aliases: fields.aliases && JSON.stringify(fields.aliases),
  }));
  return patchRows(tx, 'guide_entries', patches);
}
