import { closeSync, existsSync, fdatasyncSync, mkdirSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';

import { pendingMigrations, schemaVersion } from '../migrations/migrate';
import { queriesOver, statementRunner } from './sqliteQueries';

const pagesPerStep = 500;

/** Opens a database of ours for reading, at one moment in time. */
async function openSnapshot(file: string): Promise<Sqlite.Database> {
  if (!existsSync(file)) throw new Error(`There is no database at ${file}.`);
  let connection: Sqlite.Database | undefined;
  try {
    connection = new Sqlite(file, { readonly: true }).exec('begin');
    const version = await schemaVersion(queriesOver(statementRunner(connection)));
    if (version === 0) throw new Error('it is not a database of recycling-rewards.');
    pendingMigrations(version);
    return connection;
  } catch (error) {
    connection?.close();
    throw new Error(`Cannot read ${file}: ${(error as Error).message}`, { cause: error });
  }
}

/**
 * Writes a consistent, self-contained copy of `source`, which may be in use, beside `target`, and hands its path to
 * `place`. Whatever fails, no partial copy is left.
 */
export async function withCopy(source: string, target: string, place: (copy: string) => void): Promise<void> {
  const snapshot = await openSnapshot(source);
  const copy = `${target}.${process.pid}.unfinished`;
  try {
    mkdirSync(dirname(target), { recursive: true });
    const descriptor = openSync(copy, 'w', 0o600);
    const flushStep = (): number => {
      // Little by little: gigabytes flushed at the end would hold up the server's commits on the same disk.
      fdatasyncSync(descriptor);
      return pagesPerStep;
    };
    await snapshot.backup(copy, { progress: flushStep }).finally(() => closeSync(descriptor));

    const written = new Sqlite(copy);
    written.pragma('journal_mode = delete');
    written.close();
    place(copy);
  } finally {
    snapshot.close();
    rmSync(copy, { force: true });
  }
}

export function isSound(file: string): boolean {
  const connection = new Sqlite(file, { readonly: true });
  try {
    return connection.pragma('quick_check(1)', { simple: true }) === 'ok';
  } catch {
    return false;
  } finally {
    connection.close();
  }
}

/** Every open connection to a WAL database holds a lock that an exclusive one cannot pass. */
export function isInUse(file: string): boolean {
  const connection = new Sqlite(file, { timeout: 0 });
  try {
    connection.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return false;
  } catch (error) {
    // A database too damaged to open is the very thing that a restore is for.
    return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
  } finally {
    connection.close();
  }
}

/** With its log, which would otherwise be replayed into whatever takes its place. */
export function moveDatabase(from: string, to: string): void {
  for (const suffix of ['', '-wal', '-shm'].filter((ending) => existsSync(from + ending))) {
    renameSync(from + suffix, to + suffix);
  }
}
