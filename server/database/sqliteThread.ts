import { Worker } from 'node:worker_threads';

import Sqlite from 'better-sqlite3';

import { sqliteFailure } from './sqliteQueries';

export interface SqliteThread {
  run(sql: string, parameters?: readonly unknown[]): Promise<{ rows: unknown[] }>;
  close(): Promise<void>;
}

type Answer = { rows: unknown[] } | { failure: { message: string; code: string } };

/** A connection on a thread of its own, for work that would keep the event loop: better-sqlite3 blocks its caller. */
export function openSqliteThread(file: string, readonly: boolean): SqliteThread {
  const thread = new Worker(new URL('./sqliteThreadMain.js', import.meta.url), { workerData: { file, readonly } });
  const waiting: ((answer: Answer) => void)[] = [];
  let death: Answer | undefined;
  thread.on('message', (answer: Answer) => waiting.shift()?.(answer));
  thread.on('error', ({ message, code = '' }: Error & { code?: string }) => (death = { failure: { message, code } }));
  const exited = new Promise<void>((resolve) => {
    thread.once('exit', () => {
      death ??= { failure: { message: 'The connection is closed.', code: '' } };
      for (const settle of waiting.splice(0)) settle(death);
      resolve();
    });
  });

  return {
    async run(sql, parameters = []) {
      thread.postMessage({ sql, parameters });
      const answer = death ?? (await new Promise<Answer>((resolve) => waiting.push(resolve)));
      if ('rows' in answer) return answer;
      throw sqliteFailure(new Sqlite.SqliteError(answer.failure.message, answer.failure.code));
    },
    close() {
      thread.postMessage(null);
      return exited;
    },
  };
}
