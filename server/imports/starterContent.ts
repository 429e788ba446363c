import { readFile } from 'node:fs/promises';

import { packagePath } from '../config/paths';
import type { Database } from '../database/database';
import { importRevision } from '../models/imports';

/** Recorded like a kind of import, by the transaction that brings a database's guide up to it. */
const guideEdition = 'starter guide 0.2.0';

/**
 * The transaction that writes each also records that, so it is loaded whole and once: after a crash, beside another
 * server, and whatever the operator deletes later.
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
