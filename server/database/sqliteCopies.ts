import { createReadStream, existsSync, mkdirSync, renameSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';

import { pendingMigrations, schemaVersion } from '../migrations/migrate';
import { DatabaseCorrupt } from './database';
import { queriesOver } from './sqliteQueries';
import { openSqliteThread } from './sqliteThread';

const flushEveryMs = 20;

/** Copies rows rather than pages, so that the copy holds no deleted data. */
async function writeCopy(source: string, copy: string): Promise<void> {
  const thread = openSqliteThread(source, true);
  try {
    const version = await schemaVersion(queriesOver(thread.run));
    if (version === 0) throw new Error('it is not a database of recycling-rewards.');
    pendingMigrations(version);

    mkdirSync(dirname(copy), { recursive: true });
    const written = await open(copy, 'w', 0o600);
    const copying = thread.run('vacuum into ?', [copy]);
    try {
      // Flushes as it goes: gigabytes flushed at the end would delay the server's commits on the same disk.
      while (!(await Promise.race([copying, sleep(flushEveryMs)]))) await written.datasync();
      await written.sync();
    } finally {
      await written.close();
    }
  } finally {
    await thread.close();
  }
}

/**
 * Writes a consistent, self-contained and checked copy of `source`, which may be in use, beside `target`, and hands its
 * path to `place`. Whatever fails, no partial copy is left.
 */
export async function withCopy<Result>(
  source: string,
  target: string,
  place: (copy: string) => Result | Promise<Result>,
  applicationId = 0,
): Promise<Result> {
  if (!existsSync(source)) throw new Error(`There is no database at ${source}.`);
  const copy = `${target}.${process.pid}.unfinished`;
  const damaged = (): Error => new Error(`${source} is damaged, so it was not copied. Go back to an earlier backup.`);
  try {
    await writeCopy(source, copy).catch((error: Error) => {
      throw error instanceof DatabaseCorrupt ? damaged() : new Error(`Cannot copy ${source}: ${error.message}`);
    });
    await runOnThread(copy, `pragma application_id = ${applicationId}`);
    if (!(await passesIntegrityCheck(copy))) throw damaged();
    return await place(copy);
  } finally {
    for (const file of [copy, `${copy}-journal`]) await rm(file, { force: true });
  }
}

/** On a thread, since it reads every page. */
export async function passesIntegrityCheck(file: string): Promise<boolean> {
  const [verdict] = await runOnThread(file, 'pragma quick_check(1)').catch(() => []);
  return (verdict as { quick_check: string } | undefined)?.quick_check === 'ok';
}

async function runOnThread(file: string, statement: string): Promise<unknown[]> {
  const thread = openSqliteThread(file, false);
  return (await thread.run(statement).finally(thread.close)).rows;
}

/** The number that `withCopy` put into a file's header, or nothing if the file is no SQLite database. */
export async function readApplicationId(file: string): Promise<number | undefined> {
  const header = await buffer(createReadStream(file, { end: 71 }));
  return header.length === 72 && header.includes('SQLite format 3') ? header.readUInt32BE(68) : undefined;
}

/** Every open connection to a WAL database holds a lock that blocks an exclusive one. */
export function isInUse(file: string): boolean {
  const connection = new Sqlite(file, { timeout: 0 });
  try {
    connection.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return false;
  } catch (error) {
    // A database too damaged to open must not block its own restore.
    return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
  } finally {
    connection.close();
  }
}

/** Moves the write-ahead log too, which would otherwise be replayed into the database that takes its place. */
export function moveDatabase(from: string, to: string): void {
  for (const suffix of ['', '-wal', '-shm'].filter((ending) => existsSync(from + ending))) {
    renameSync(from + suffix, to + suffix);
  }
}
