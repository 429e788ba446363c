import Sqlite from 'better-sqlite3';
import Tinypool from 'tinypool';

import { sqliteFailure } from './sqliteQueries';

export interface SqliteThread {
  run(sql: string, parameters?: readonly unknown[]): Promise<{ rows: unknown[] }>;
  close(): Promise<void>;
}

type Answer = { rows: unknown[] } | { message: string; code: string };

/** A connection on its own thread, for work that would block the event loop: better-sqlite3 is synchronous. */
export function openSqliteThread(file: string, readonly: boolean): SqliteThread {
  const filename = new URL('./sqliteThreadMain.js', import.meta.url).href;
  const thread = new Tinypool({ filename, minThreads: 1, maxThreads: 1 });

  return {
    async run(sql, parameters = []) {
      const answer: Answer = await thread.run({ file, readonly, sql, parameters });
      if ('rows' in answer) return answer;
      throw sqliteFailure(new Sqlite.SqliteError(answer.message, answer.code));
    },
    close: () => thread.run(null, { name: 'close' }).finally(() => thread.destroy()),
  };
}
