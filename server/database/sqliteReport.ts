import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { Queries } from './database';
import { queriesOver } from './sqliteQueries';

/** better-sqlite3 blocks the thread that calls it, so a long read gets a thread of its own. */
export async function sqliteReport<Result>(
  file: string,
  work: (snapshot: Queries) => Promise<Result>,
): Promise<Result> {
  const thread = new Worker(new URL('./sqliteReportThread.js', import.meta.url), { workerData: file });
  const exited = new Promise((resolve) => thread.once('exit', resolve));
  const failed = once(thread, 'error').then(([error]) => Promise.reject(error as Error));
  failed.catch(() => undefined);
  let latest: Promise<unknown> = Promise.resolve();

  const snapshot = queriesOver((sql, parameters) => {
    const answer = latest.then(async () => {
      thread.postMessage({ sql, parameters });
      const [rows] = (await (thread.threadId < 0 ? failed : once(thread, 'message'))) as [unknown[]];
      return { rows };
    });
    latest = answer;
    return answer;
  });

  try {
    return await work(snapshot);
  } finally {
    thread.postMessage(null);
    await exited;
  }
}
