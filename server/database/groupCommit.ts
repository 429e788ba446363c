import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

import type Sqlite from 'better-sqlite3';

import { DatabaseUnavailable, type HubMessage, type Write } from './database';
import { queriesOver, statementRunner } from './sqliteQueries';

/** Limits how long one commit blocks the event loop. */
const maxGroup = 64;
const lockWaitMs = 10_000;
const lockPollMs = 2;

interface Job {
  work: Write<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

export interface GroupCommit {
  write<Result>(work: Write<Result>): Promise<Result>;
  idle(): Promise<void>;
}

/**
 * Writes that arrive together share a commit, and so one flush to disk. Each has its own savepoint. No caller gets a
 * result, not even an error, until the commit is durable.
 */
export function groupCommit(connection: Sqlite.Database, publish: (message: HubMessage) => void): GroupCommit {
  const run = statementRunner(connection);
  const tx = queriesOver(run);
  const waiting: Job[] = [];
  let draining: Promise<void> | undefined;

  // SQLite's own wait for another process's lock would block the event loop.
  async function begin(): Promise<void> {
    const deadline = performance.now() + lockWaitMs;
    for (;;) {
      try {
        run('begin immediate');
        return;
      } catch (error) {
        const isLocked = error instanceof DatabaseUnavailable && error.message.includes('locked');
        if (!isLocked || performance.now() > deadline) throw error;
        await sleep(lockPollMs);
      }
    }
  }

  /** Returns what to do once the commit is durable. */
  async function attempt(job: Job): Promise<() => void> {
    const messages: HubMessage[] = [];
    run('savepoint job');
    try {
      const result = await job.work(tx, (message) => messages.push(message));
      run('release job');
      return () => {
        messages.forEach(publish);
        job.resolve(result);
      };
    } catch (error) {
      // On a full disk SQLite may have rolled back the whole group already.
      if (!connection.inTransaction) throw error;
      run('rollback to job');
      run('release job');
      return () => job.reject(error);
    }
  }

  async function commit(group: Job[]): Promise<(() => void)[]> {
    try {
      await begin();
      const outcomes = [];
      for (const job of group) outcomes.push(await attempt(job));
      run('commit');
      return outcomes;
    } catch (error) {
      if (connection.inTransaction) run('rollback');
      return group.map((job) => () => job.reject(error));
    }
  }

  /** Waits for as long as each turn of the event loop brings more writes. A lone write waits one turn. */
  async function gather(): Promise<void> {
    for (let seen = 0; seen < waiting.length && seen < maxGroup; await nextTurn()) seen = waiting.length;
  }

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      await gather();
      for (const settle of await commit(waiting.splice(0, maxGroup))) settle();
    }
    draining = undefined;
  }

  return {
    write: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    idle: async () => draining,
  };
}
