import { mkdirSync, realpathSync, existsSync } from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';

/**
 * Makes this process the only server on a SQLite file, and returns a function that releases the lock. A second server
 * would miss the first one's hub messages. It is an OS lock on a file beside the database, so it ends with the process.
 */
export function lockForServing(file: string): () => void {
  mkdirSync(dirname(file), { recursive: true });
  const lock = new Sqlite(`${existsSync(file) ? realpathSync(file) : file}-serving`, { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin immediate');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new Error(`Another server is using ${file}. Stop it first: several servers need PostgreSQL.`, {
      cause: error,
    });
  }
  return () => lock.close();
}
