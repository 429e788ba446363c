import { existsSync, renameSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { loadSettings } from '../config/settingsFile';
import { isPostgresUrl } from '../database/open';
import { isInUse, moveDatabase, withCopy } from '../database/sqliteCopies';
import { reviewRestoredAccess } from '../database/restoredAccess';
import { createFolder, giveToFolderOwner } from '../lib/disk';
import { tell } from './terminal';

function databaseFile(postgresTool: string): string {
  const { databaseUrl } = loadSettings();
  if (isPostgresUrl(databaseUrl)) throw new Error(`This command is for SQLite. With PostgreSQL, use ${postgresTool}.`);
  return resolve(databaseUrl);
}

export async function backup(file: string): Promise<void> {
  const database = databaseFile('pg_dump');
  const target = resolve(file);
  if (existsSync(target)) throw new Error(`${target} exists already. Give the backup a new name.`);
  await withCopy(database, target, (copy) => renameSync(copy, target));
  tell(`Backed up ${database} to ${target}`);
}

export async function restore(file: string, { force }: { force?: boolean }): Promise<void> {
  const database = databaseFile('pg_restore');
  const source = resolve(file);

  function requireFreePlace(): void {
    if (!existsSync(database)) return;
    if (isInUse(database)) throw new Error(`${database} is in use. Stop the server, then restore.`);
    if (!force) throw new Error(`${database} exists already. Add --force to set it aside and restore in its place.`);
  }

  requireFreePlace();
  createFolder(dirname(database));
  const review = await withCopy(source, database, (copy) => {
    // Again, since a server may have started during the copy.
    requireFreePlace();
    const access = reviewRestoredAccess(copy, database);
    const aside = `${database}.replaced-${Date.now()}`;
    if (existsSync(database)) tell(`The earlier database is kept as ${aside}`);
    moveDatabase(database, aside);
    giveToFolderOwner(copy);
    renameSync(copy, database);
    return access;
  });
  tell(`Restored ${source} to ${database}\n${review}`);
}
