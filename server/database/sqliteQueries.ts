import Sqlite from 'better-sqlite3';
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import { LRUCache } from 'lru-cache';

import { DatabaseCorrupt, DatabaseUnavailable, type Queries } from './database';
import type { Tables } from './tables';

type RunSql = (sql: string, parameters: readonly unknown[]) => QueryResult<unknown> | Promise<QueryResult<unknown>>;

const doNothing = async (): Promise<void> => undefined;
const refuseTransaction = (): Promise<void> => Promise.reject(new Error('Transactions are begun by Database.write.'));

/** Kysely over one function. Its own SQLite driver prepares each statement anew and queues callers behind a lock. */
export function queriesOver(run: RunSql): Queries {
  const connection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => run(sql, parameters) as QueryResult<Row>,
    streamQuery() {
      throw new Error('Read long results page by page.');
    },
  };
  const driver: Driver = {
    init: doNothing,
    acquireConnection: async () => connection,
    beginTransaction: refuseTransaction,
    commitTransaction: refuseTransaction,
    rollbackTransaction: refuseTransaction,
    releaseConnection: doNothing,
    destroy: doNothing,
  };
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

const transientError = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM|PROTOCOL)/;

export function sqliteFailure(error: unknown): unknown {
  if (!(error instanceof Sqlite.SqliteError)) return error;
  if (/^SQLITE_(CORRUPT|NOTADB)/.test(error.code)) return new DatabaseCorrupt(error);
  return transientError.test(error.code) ? new DatabaseUnavailable(error) : error;
}

export function statementRunner(
  connection: Sqlite.Database,
): (sql: string, parameters?: readonly unknown[]) => QueryResult<unknown> {
  const statements = new LRUCache<string, Sqlite.Statement>({ max: 500, memoMethod: (sql) => connection.prepare(sql) });

  return (sql, parameters = []) => {
    try {
      const statement = statements.memo(sql);
      return statement.reader
        ? { rows: statement.all(parameters) }
        : { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
    } catch (error) {
      throw sqliteFailure(error);
    }
  };
}
