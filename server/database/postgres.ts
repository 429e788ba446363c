import type { Socket } from 'node:net';

import { Kysely, PostgresDialect, sql } from 'kysely';
import pRetry from 'p-retry';
import pg from 'pg';

import { CorruptionMonitor, type Database, type Queries, type HubMessage } from './database';
import { connectionOptions, postgresPool } from './postgresPool';
import { receiveHubMessages, sendHubMessages } from './postgresPubSub';

const deadlockDetected = '40P01';
const schemaLock = 7_201_447;

export function openPostgres(url: string): Database {
  const damage = new CorruptionMonitor();
  const sockets = new Set<Socket>();
  const connection = connectionOptions(url, sockets);
  const connect = (options: pg.PoolConfig): Queries =>
    new Kysely({ dialect: new PostgresDialect({ pool: postgresPool({ ...connection, ...options }, damage) }) });
  // The timeouts turn a silent database into a 503, and free the locks of a server that has frozen.
  const quick = connect({ max: 16, query_timeout: 10_000, idle_in_transaction_session_timeout: 30_000 });
  const slow = connect({ max: 4 });
  const closing = new AbortController();

  return {
    read: quick,
    report: (work) => slow.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    write: (work) =>
      pRetry(
        () =>
          quick.transaction().execute(async (tx) => {
            const messages: HubMessage[] = [];
            const result = await work(tx, (message) => messages.push(message));
            await sendHubMessages(tx, messages);
            return result;
          }),
        {
          retries: 3,
          minTimeout: 10,
          shouldRetry: ({ error }) => error instanceof pg.DatabaseError && error.code === deadlockDetected,
        },
      ),
    changeSchema: (work) =>
      slow.transaction().execute(async (tx) => {
        await sql`select pg_advisory_xact_lock(${sql.lit(schemaLock)})`.execute(tx);
        await work(tx);
      }),
    // PostgreSQL cleans up its own files.
    emptyLog: async () => undefined,
    rewriteTables: async () => undefined,
    isCorrupt: () => damage.isCorrupt,
    listen: (listener) => receiveHubMessages(connection, listener, closing.signal),
    async close() {
      closing.abort();
      await Promise.all([quick.destroy(), slow.destroy()]);
      // pg waits for the database to acknowledge a disconnect, which on a dead network would keep the process alive.
      for (const socket of sockets) socket.destroy();
    },
  };
}
