import { Kysely, PostgresDialect, sql } from 'kysely';
import pRetry from 'p-retry';
import pg from 'pg';

import { DamageWatch, type Database, type Queries, type Signal } from './database';
import { postgresPool } from './postgresPool';
import { receiveSignals, sendSignals } from './postgresSignals';

const deadlockDetected = '40P01';
const schemaLock = 7_201_447;

export function openPostgres(url: string): Database {
  const damage = new DamageWatch();
  const connect = (options: pg.PoolConfig): Queries =>
    new Kysely({ dialect: new PostgresDialect({ pool: postgresPool(url, options, damage) }) });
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
            const signals: Signal[] = [];
            const result = await work(tx, (signal) => signals.push(signal));
            await sendSignals(tx, signals);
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
    // PostgreSQL's files are its own to clean.
    emptyLog: async () => undefined,
    rewriteTables: async () => undefined,
    hasMetDamage: () => damage.hasMetDamage,
    listen: (listener) => receiveSignals(url, listener, closing.signal),
    async close() {
      closing.abort();
      await Promise.all([quick.destroy(), slow.destroy()]);
    },
  };
}
