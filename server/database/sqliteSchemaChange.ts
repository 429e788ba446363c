import Sqlite from 'better-sqlite3';

import type { Queries } from './database';
import { groupCommit } from './groupCommit';

/**
 * Runs `work` with foreign keys off, and checks them before the commit. With them on, dropping a table to rebuild it
 * deletes the rows that refer to it. The switch does nothing inside a transaction, so this has a connection of its own.
 */
export async function changeSqliteSchema(file: string, work: (db: Queries) => Promise<void>): Promise<void> {
  const connection = new Sqlite(file, { timeout: 0 });
  try {
    connection.pragma('synchronous = full');
    connection.pragma('secure_delete = on');
    connection.pragma('foreign_keys = off');
    // The foreign key check looks up a household and a user for every code. With the default cache, it read 100 GB for
    // a large city.
    connection.pragma('cache_size = -262144');
    await groupCommit(connection, () => undefined).write(async (db) => {
      await work(db);
      const orphan = connection.prepare<[], { table: string; parent: string }>('pragma foreign_key_check').get();
      if (orphan) throw new Error(`a row of ${orphan.table} refers to a missing one of ${orphan.parent}.`);
    });
  } finally {
    connection.close();
  }
}
