import { mkdirSync, realpathSync, existsSync } from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';

/**
 * Makes this process the only server on a SQLite file, and returns what ends that. A second one would not hear the
 * first one's signals. The lock is the system's own, on a file beside the database, so it dies with the process.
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
