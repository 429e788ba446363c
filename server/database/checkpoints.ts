import { realpathSync, statSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import type Sqlite from 'better-sqlite3';

import { openSqliteThread, type SqliteThread } from './sqliteThread';

const checkpoint = 'pragma wal_checkpoint(passive)';
/** Many, so that a page that is written again and again is copied once. */
const writesPerCheckpoint = 3000;
const maxGapMs = 60_000;
const maxPasses = 8;
const fewPages = 300;
/** Truncating a file by 256 MB blocks the server for half a second. */
const bytesPerCut = 8 * 2 ** 20;
const maxMisses = 6;
const cutPauseMs = 20;

export interface Checkpoints {
  countWrite(): void;
  /** Empties the write-ahead log. SQLite truncates it only at a commit, so `commit` must make one. */
  emptyLog(commit: () => Promise<unknown>): Promise<void>;
  close(): Promise<void>;
}

/**
 * Checkpoints the write-ahead log on another thread. Throughput is the same, but once a long read has let the log grow
 * to 100 MB, SQLite's own checkpoint blocks the server for 480 ms, and this one for 25.
 */
export function backgroundCheckpoints(writer: Sqlite.Database, file: string): Checkpoints {
  writer.pragma('wal_autocheckpoint = 0');
  let thread: SqliteThread | undefined;
  let running: Promise<void> | undefined;
  let writes = 0;
  let lastEndedAt = performance.now();

  /** Each pass copies what was written during the one before. */
  async function catchUp(): Promise<void> {
    thread ??= openSqliteThread(file, false);
    let copied = 0;
    for (let pass = 1; pass <= maxPasses; pass += 1) {
      const [{ log, checkpointed }] = (await thread.run(checkpoint)).rows as [{ log: number; checkpointed: number }];
      // A long read still needs the rest of the log, or another process is copying it.
      if (log < 0 || log - checkpointed > fewPages) return;
      if (checkpointed - copied < fewPages) break;
      copied = checkpointed;
    }
    // The log restarts only after a complete checkpoint, which under steady writes only the writer can achieve.
    if (!writer.inTransaction) writer.exec(checkpoint);
  }

  async function closeThread(): Promise<void> {
    await thread?.close();
    thread = undefined;
  }

  // A failure loses nothing, and the next try starts afresh. A full disk is reported by the writes that meet it.
  const copyLog = (): Promise<void> =>
    (running ??= catchUp()
      .catch(closeThread)
      .finally(() => {
        running = undefined;
        writes = 0;
        lastEndedAt = performance.now();
      }));

  const logBytes = (): number => statSync(`${realpathSync(file)}-wal`, { throwIfNoEntry: false })?.size ?? 0;

  return {
    countWrite() {
      writes += 1;
      if (writes >= writesPerCheckpoint || performance.now() - lastEndedAt > maxGapMs) void copyLog();
    },
    async emptyLog(commit) {
      for (let misses = 0; misses < maxMisses && logBytes() > 0; await sleep(cutPauseMs * 2 ** misses)) {
        await copyLog();
        const bytes = logBytes();
        if (bytes > bytesPerCut) {
          writer.pragma(`journal_size_limit = ${bytes - bytesPerCut}`);
          await commit().finally(() => writer.pragma('journal_size_limit = -1'));
        } else if (!writer.inTransaction) {
          writer.pragma('wal_checkpoint(truncate)');
          if (logBytes() === 0) return;
        }
        misses = logBytes() < bytes ? 0 : misses + 1;
      }
    },
    async close() {
      await running;
      await closeThread();
    },
  };
}
