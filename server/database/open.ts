import { existsSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { isFilePath } from '../config/settings';
import { createFolder, giveToFolderOwner } from '../lib/disk';
import { migrate, pendingMigrations, schemaVersion } from '../migrations/migrate';
import type { Database } from './database';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export class DatabaseMissing extends Error {}

export const isPostgresUrl = (url: string): boolean => /^postgres(ql)?:\/\//.test(url);

/** Names a database in a message, without its password. */
export function describeDatabase(url: string): string {
  if (!isPostgresUrl(url)) return resolve(url);
  const { host, pathname } = new URL(url);
  return `postgres://${host}${pathname}`;
}

async function open(url: string, prepare: (database: Database) => Promise<void>): Promise<Database> {
  if (!isPostgresUrl(url) && !isFilePath(url)) {
    throw new Error('DATABASE_URL must be a file path or begin with postgres://');
  }
  let database: Database | undefined;
  try {
    database = isPostgresUrl(url) ? openPostgres(url) : await openSqlite(resolve(url));
    await prepare(database);
    return database;
  } catch (error) {
    await database?.close();
    if (error instanceof DatabaseMissing) throw error;
    throw new Error(`Cannot open ${describeDatabase(url)}: ${(error as Error).message}`, { cause: error });
  }
}

/** Creates or migrates the database as needed, lets `fill` seed it, and reports progress through `tell`. */
export function openOrCreateDatabase(
  url: string,
  tell: (message: string) => void,
  fill?: (database: Database) => Promise<void>,
): Promise<Database> {
  if (isFilePath(url) && !existsSync(url)) {
    tell(`Creating a new database at ${describeDatabase(url)}`);
    createFolder(dirname(url));
    // It holds addresses and live tokens, so other accounts on this machine may not read it.
    writeFileSync(url, '', { flag: 'a', mode: 0o600 });
    giveToFolderOwner(url);
  }
  return open(url, async (database) => {
    if (isPostgresUrl(url) && (await schemaVersion(database.read)) === 0)
      tell(`Creating a new database at ${describeDatabase(url)}`);
    const done = await migrate(database, tell);
    await fill?.(database);
    tell(
      `${{ created: 'Created', migrated: 'Migrated', unchanged: 'Using' }[done]} the database ${describeDatabase(url)}`,
    );
  });
}

/** Throws `DatabaseMissing` rather than create one, so that a command run in the wrong folder cannot seem to succeed. */
export async function openExistingDatabase(url: string): Promise<Database> {
  const missing = (): Error =>
    new DatabaseMissing(`There is no database at ${describeDatabase(url)}. Check DATABASE_URL and the current folder.`);
  if (!isPostgresUrl(url) && !existsSync(url)) throw missing();

  return open(url, async ({ read }) => {
    const version = await schemaVersion(read);
    if (version === 0) throw missing();
    if (pendingMigrations(version).length > 0) {
      throw new Error('it is from an older version. Start "recycling-rewards serve" once to migrate it.');
    }
  });
}
