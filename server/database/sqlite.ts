import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import pRetry from 'p-retry';

import { backgroundCheckpoints } from './checkpoints';
import { CorruptionMonitor, type Database, type HubMessageListener } from './database';
import { groupCommit } from './groupCommit';
import { queriesOver, statementRunner } from './sqliteQueries';
import { sqliteReports } from './sqliteReports';
import { rewriteSqliteTables } from './sqliteRewrite';
import { changeSqliteSchema } from './sqliteSchemaChange';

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
  writer.pragma('secure_delete = on');
  writer.pragma('temp_store = memory');
  // 64 MB, so that the households and the upper pages of a large city's indexes stay in memory.
  writer.pragma('cache_size = -65536');
  writer.pragma('busy_timeout = 0');
  const reader = new Sqlite(file, { readonly: true });
  const [onWriter, onReader] = [statementRunner(writer), statementRunner(reader)];

  const damage = new CorruptionMonitor();
  const listeners: HubMessageListener[] = [];
  const checkpoints = backgroundCheckpoints(writer, file);
  const reports = sqliteReports(file);
  const commits = groupCommit(writer, (message) => listeners.forEach((listener) => listener.onMessage(message)));

  return {
    // The writer's cache outlasts commits, but a read must never see a group that is not yet durable.
    read: queriesOver((text, parameters) => {
      try {
        return (writer.inTransaction ? onReader : onWriter)(text, parameters);
      } catch (error) {
        return damage.rethrow(error);
      }
    }),
    report: (work) => reports.report(work).catch(damage.rethrow),
    write(work) {
      checkpoints.countWrite();
      return commits.write(work).catch(damage.rethrow);
    },
    changeSchema: (work) => changeSqliteSchema(file, work),
    emptyLog: () => checkpoints.emptyLog(() => commits.write((tx) => sql`pragma user_version = 0`.execute(tx))),
    rewriteTables: (tables) => rewriteSqliteTables(file, tables).catch(damage.rethrow),
    isCorrupt: () => damage.isCorrupt,
    async listen(listener) {
      listeners.push(listener);
      listener.onConnected(true);
    },
    async close() {
      await commits.idle();
      await Promise.all([reports.close(), checkpoints.close()]);
      reader.close();
      writer.close();
    },
  };
}
