import { readFile } from 'node:fs/promises';

import { packagePath } from '../config/paths';
import type { Database } from '../database/database';
import { importRevision } from '../models/imports';

const starterFiles = [
  ['guide', 'content/guide.csv'],
  ['episodes', 'content/episodes.json'],
] as const;

/**
 * Each file is the first import of its kind. The transaction that writes it also records that, so it is loaded whole
 * and once: after a crash, beside another server, and whatever the operator deletes later.
 */
export async function loadStarterContent(database: Database): Promise<void> {
  for (const [kind, path] of starterFiles) {
    if (await importRevision(database.read, kind)) continue;
    const { importers } = await import('./importers');
    const file = await importers[kind]({ bytes: await readFile(packagePath(path)), options: {} });
    await file.applyIfFirst(database, Date.now());
  }
}
