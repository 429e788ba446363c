import Sqlite from 'better-sqlite3';
import pRetry from 'p-retry';

import type { Database, SignalListener } from './database';
import { groupCommit } from './groupCommit';
import { queriesOver, statementRunner } from './sqliteQueries';
import { sqliteReport } from './sqliteReport';

/** SQLite does not wait for the lock when two processes switch a new file to WAL together. */
async function switchToWal(writer: Sqlite.Database): Promise<void> {
  const shouldRetry = ({ error }: { error: Error }): boolean =>
    error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
  try {
    await pRetry(() => writer.pragma('journal_mode = wal'), { minTimeout: 10, maxRetryTime: 10_000, shouldRetry });
  } catch (error) {
    writer.close();
    throw error;
  }
}

export async function openSqlite(file: string): Promise<Database> {
  const writer = new Sqlite(file);
  await switchToWal(writer);
  // A reopened WAL database falls back to NORMAL, which can lose commits in a power cut.
  writer.pragma('synchronous = full');
  writer.pragma('secure_delete = fast');
  writer.pragma('temp_store = memory');
  writer.pragma(`journal_size_limit = ${64 * 1024 * 1024}`);
  writer.pragma('busy_timeout = 0');
  // A connection of their own keeps reads from seeing a group that is not yet durable.
  const reader = new Sqlite(file, { readonly: true });

  const listeners: SignalListener[] = [];
  const commits = groupCommit(writer, (signal) => listeners.forEach((listener) => listener.onSignal(signal)));

  return {
    read: queriesOver(statementRunner(reader)),
    report: (work) => sqliteReport(file, work),
    write: commits.write,
    changeSchema: commits.write,
    async listen(listener) {
      listeners.push(listener);
      listener.onConnected(true);
    },
    async close() {
      await commits.idle();
      reader.close();
      writer.close();
    },
  };
}
