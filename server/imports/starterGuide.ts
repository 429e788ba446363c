import { readFile } from 'node:fs/promises';

import type { GuideFields } from '@recycling/contract';

import { packagePath } from '../config/paths';
import type { Database, Queries } from '../database/database';
import { addGuideEntries, changeGuideEntries } from '../models/guide';
import { claimImport, importRevision } from '../models/imports';
import { type GuideUpgrade, planGuideUpgrade } from '../rules/guideUpgrade';
import { guideIdentity } from '../rules/names';
import { prepareImport } from './engine';
import { shortHash } from './fingerprints';
import type { ImportKind } from './kind';
import { guideKind } from './kinds/guide';
import { loadExisting } from './match';

const kind = guideKind({});

async function readGuide(path: string): Promise<GuideFields[]> {
  const { entries, badRows } = await kind.read(await readFile(packagePath(path)), () => undefined);
  if (badRows[0]) throw new Error(`Line ${badRows[0].line} of ${path} cannot be used.`);
  return entries.map(({ fields }) => fields);
}

async function planUpgrade(db: Queries): Promise<GuideUpgrade> {
  const current = await readGuide('content/guide.csv');
  const known = [...(await loadExisting(db, kind)).values()];
  if (known.length === 0) return { whole: current.map((fields) => ({ id: undefined, fields })), amended: [] };

  const imported = new Map(known.flatMap(({ id, imported }) => (imported ? [[imported.identity, id]] : [])));
  // 0.1.0 stored no edition.
  const release = (await importRevision(db, 'starter guide 0.2.0')) ? '0.2.0' : '0.1.0';
  return planGuideUpgrade({
    earlier: await readGuide(`content/earlier/guide-${release}.csv`),
    current,
    stored: known.flatMap(({ stored }) => stored ?? []),
    findImportedId: (entry) => imported.get(shortHash(guideIdentity(entry))),
  });
}

/** Loads the starter guide, or merges it with the city's earlier one, and stores `edition`. */
export async function loadStarterGuide(database: Database, edition: string): Promise<void> {
  const { whole, amended } = await planUpgrade(database.read);
  async function begin(tx: Queries): Promise<void> {
    if (await claimImport(tx, edition, undefined)) await changeGuideEntries(tx, amended);
  }
  if (whole.length === 0) return database.write(begin);

  // As an import, so that importing a copy of the file later leaves alone what has been edited since.
  const entries = whole.map((entry, index) => ({ ...entry, line: index + 1, omitted: [] }));
  const upgradeKind: ImportKind<GuideFields> = {
    ...kind,
    read: async () => ({ entries, badRows: [], notes: [] }),
    createWriter: async () => ({ begin, add: addGuideEntries, change: changeGuideEntries }),
  };
  await (await prepareImport(upgradeKind, { bytes: new Uint8Array(), options: {} })).apply(database, Date.now());
}
