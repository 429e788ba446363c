import type { Database } from './database';
import { queriesOver } from './sqliteQueries';
import { openSqliteThread, type SqliteThread } from './sqliteThread';

/** Runs each long read on a thread of its own. One is kept for the next, since starting it takes about 60 ms. */
export function sqliteReports(file: string): Pick<Database, 'report' | 'close'> {
  let spare: SqliteThread | undefined;
  let isClosed = false;

  return {
    async report(work) {
      const thread = spare ?? openSqliteThread(file, true);
      spare = undefined;
      let isKept = false;
      try {
        await thread.run('begin');
        const result = await work(queriesOver(thread.run));
        await thread.run('rollback');
        isKept = !spare && !isClosed;
        if (isKept) spare = thread;
        return result;
      } finally {
        if (!isKept) await thread.close();
      }
    },
    async close() {
      isClosed = true;
      const thread = spare;
      spare = undefined;
      await thread?.close();
    },
  };
}
