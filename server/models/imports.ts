import type { Queries } from '../database/database';
import type { ImportedRecordRow } from '../database/tables';
import { newId } from '../lib/secrets';
import { batchSize, insertRows } from './batches';

/** It changes with every import of that kind, and is undefined before the first. */
export async function importRevision(db: Queries, kind: string): Promise<string | undefined> {
  return (await db.selectFrom('imports').select('revision').where('kind', '=', kind).executeTakeFirst())?.revision;
}

/** Takes the import lock. Returns false if another import has committed since `revision` was read. */
export async function claimImport(tx: Queries, kind: string, revision: string | undefined): Promise<boolean> {
  const next = { revision: newId() };
  const claimed = await tx
    .insertInto('imports')
    .values({ kind, ...next })
    .onConflict((conflict) =>
      conflict
        .column('kind')
        .doUpdateSet(next)
        .where('imports.revision', '=', revision ?? ''),
    )
    .returning('kind')
    .execute();
  return claimed.length > 0;
}

export function importedRecordsAfter(db: Queries, kind: string, id: string): Promise<ImportedRecordRow[]> {
  const page = db.selectFrom('imported_records').selectAll().where('kind', '=', kind).where('id', '>', id);
  return page.orderBy('id').limit(batchSize).execute();
}

export function saveImportedRecords(tx: Queries, records: ImportedRecordRow[]): Promise<void> {
  const replace = 'on conflict (kind, id) do update set identity = excluded.identity, stated = excluded.stated';
  return insertRows(tx, 'imported_records', records, replace);
}
