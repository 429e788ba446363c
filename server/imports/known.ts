import type { Queries } from '../database/database';
import { importedRecordsAfter } from '../models/imports';
import type { ImportKind, Stored } from './kind';
import { eachStored } from './turns';

/** A record that is stored now, or that an import once wrote, or both. */
export interface Known<Fields> {
  id: string;
  stored?: Stored<Fields>;
  /** As the last file that held it had it: its identity's digest, and its stated fields' fingerprints as JSON. */
  imported?: { identity: string; stated: string };
}

export async function loadKnown<Fields extends object>(
  db: Queries,
  kind: ImportKind<Fields>,
): Promise<Map<string, Known<Fields>>> {
  const known = new Map<string, Known<Fields>>();
  await eachStored(
    (after) => kind.storedAfter(db, after),
    (stored) => known.set(stored.id, { id: stored.id, stored }),
  );
  await eachStored(
    (after) => importedRecordsAfter(db, kind.name, after),
    ({ id, identity, stated }) => known.set(id, { id, stored: known.get(id)?.stored, imported: { identity, stated } }),
  );
  return known;
}
