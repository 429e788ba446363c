// JavaScript, because Node starts a thread from a file as it stands, in the tests too.
import { parentPort, workerData } from 'node:worker_threads';

import Sqlite from 'better-sqlite3';

const connection = new Sqlite(workerData, { readonly: true });
connection.exec('begin');

parentPort?.on('message', (/** @type {{ sql: string, parameters: unknown[] } | null} */ query) => {
  if (query) {
    parentPort?.postMessage(connection.prepare(query.sql).all(query.parameters));
  } else {
    connection.close();
    parentPort?.close();
  }
});
