import { Socket } from 'node:net';

import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

import { type CorruptionMonitor, DatabaseCorrupt, DatabaseUnavailable } from './database';
import { statementName } from './prepared';

/** Connection lost, resources exhausted, shutting down, a system fault, or a standby that takes no writes. */
const transientError = /^(08|53|57|58|25006|25P03)/;

function postgresFailure(error: unknown): unknown {
  if (error instanceof pg.DatabaseError && /^XX00[12]$/.test(error.code ?? '')) return new DatabaseCorrupt(error);
  const isOurs = error instanceof pg.DatabaseError && !transientError.test(error.code ?? '');
  return isOurs ? error : new DatabaseUnavailable(error as Error);
}

const types = new pg.TypeOverrides();
// Times, counts and sums all fit a JavaScript number.
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Each connection's socket is in `sockets` while it is open. */
export function connectionOptions(url: string, sockets: Set<Socket>): pg.ClientConfig {
  function stream(): Socket {
    const socket = new Socket();
    sockets.add(socket);
    return socket.once('close', () => sockets.delete(socket));
  }
  return { connectionString: url, types, connectionTimeoutMillis: 5000, keepAlive: true, stream };
}

/** A pool that keeps the plans of prepared queries, and tells an outage from a fault in a query. */
export function postgresPool(options: pg.PoolConfig, damage: CorruptionMonitor): PostgresPool {
  const pool = new pg.Pool(options);
  // A dropped connection also fails the query that uses it. Without a listener, these events would crash the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  return {
    async connect() {
      const client = await pool.connect().catch((error: unknown) => Promise.reject(postgresFailure(error)));
      let outage: DatabaseUnavailable | undefined;
      const query = async (text: string, values: unknown[]): Promise<pg.QueryResult> => {
        if (outage) throw outage;
        try {
          return await client.query({ name: statementName(text), text, values });
        } catch (error) {
          const failure = postgresFailure(error);
          if (failure instanceof DatabaseUnavailable) outage = failure;
          return damage.rethrow(failure);
        }
      };
      // Releasing a connection with an error closes it, which rolls back its transaction.
      return { query, release: () => client.release(outage) } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
