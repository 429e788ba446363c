import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import type { ImportOptions } from '@recycling/contract';

import { openCityDatabase } from '../service/cityDatabase';
import { loadSettings } from '../config/settingsFile';
import { DatabaseMissing, openExistingDatabase } from '../database/open';
import type { ImportResult, PendingImport } from '../imports/engine';
import { type ImporterName, importers } from '../imports/importers';
import { maxFileBytes } from '../imports/limits';
import { describeImport, progressBar } from './importOutput';
import { tell, usingDatabase } from './terminal';

export interface ImportFlags extends Omit<ImportOptions, 'columns'> {
  column?: string[];
  apply?: boolean;
  json?: boolean;
}

/** Stops one byte past the size limit, which is enough to reject the file. */
function readBytes(path: string): Promise<Buffer> {
  return buffer(createReadStream(path, { end: maxFileBytes })).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot read ${path}: ${error.code === 'ENOENT' ? 'there is no such file.' : error.message}`);
  });
}

async function preview(file: PendingImport, databaseUrl: string): Promise<ImportResult> {
  try {
    return await usingDatabase(openExistingDatabase(databaseUrl), file.preview);
  } catch (error) {
    if (error instanceof DatabaseMissing) return file.preview(undefined);
    throw error;
  }
}

export async function importFile(kind: ImporterName, path: string, flags: ImportFlags): Promise<void> {
  const { column, apply, json, ...rest } = flags;
  const options = { ...rest, columns: column };
  const settings = loadSettings();
  const bar = progressBar();
  const say = (message: string): void => {
    bar.clear();
    tell(message);
  };

  try {
    const file = await importers[kind]({ bytes: await readBytes(path), options, onProgress: bar.show }, settings);
    const { report, items } = await (apply && !file.isStopped
      ? usingDatabase(openCityDatabase(settings.databaseUrl, say), (database) => file.apply(database, Date.now()))
      : preview(file, settings.databaseUrl));
    const description = describeImport(report, kind !== 'guide');
    if (report.outcome === 'stopped') throw new Error(description);
    bar.clear();
    (json ? tell : console.log)(description);
    if (json) console.log(JSON.stringify({ items: items() }));
  } finally {
    bar.clear();
  }
}
