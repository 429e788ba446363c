// JavaScript, because Node starts a thread from a file as it stands, in the tests too.
import { parentPort, workerData } from 'node:worker_threads';

import Sqlite from 'better-sqlite3';

const connection = new Sqlite(workerData.file, { readonly: workerData.readonly, fileMustExist: true });

parentPort?.on('message', (/** @type {{ sql: string, parameters: unknown[] } | null} */ query) => {
  if (!query) {
    connection.close();
    parentPort?.close();
    return;
  }
  try {
    const statement = connection.prepare(query.sql);
    if (!statement.reader) statement.run(query.parameters);
    parentPort?.postMessage({ rows: statement.reader ? statement.all(query.parameters) : [] });
  } catch (error) {
    // In parts, because SQLite's error class does not survive the trip.
    const { message, code } = /** @type {{ message: string, code: string }} */ (error);
    parentPort?.postMessage({ failure: { message, code } });
  }
});
