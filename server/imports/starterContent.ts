import { readFile } from 'node:fs/promises';

import { packagePath } from '../config/paths';
import type { Database } from '../database/database';
import { importRevision } from '../models/imports';

/** Stored as an import revision, by the transaction that upgrades a database's guide to this edition. */
const guideEdition = 'starter guide 0.3.0';

/**
 * The guide and the episodes are each marked as loaded by the transaction that writes them. So each is loaded whole and
 * only once, even after a crash, beside another server, or when the operator later deletes it.
 */
export async function loadStarterContent(database: Database): Promise<void> {
  if (!(await importRevision(database.read, guideEdition))) {
    await (await import('./starterGuide')).loadStarterGuide(database, guideEdition);
  }
  if (!(await importRevision(database.read, 'episodes'))) {
    const { importers } = await import('./importers');
    const file = await importers.episodes({ bytes: await readFile(packagePath('content/episodes.json')), options: {} });
    await file.applyIfFirst(database, Date.now());
  }
}
