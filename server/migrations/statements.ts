import { type Kysely, PostgresAdapter, sql } from 'kysely';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- A migration must not follow today's table types.
export type Migration = (db: Kysely<any>) => Promise<void>;

export const isPostgres = (db: Parameters<Migration>[0]): boolean =>
  db.getExecutor().adapter instanceof PostgresAdapter;

/**
 * Runs schema statements in the SQL that both databases share. `[clustered]` after a table stores its rows in
 * primary key order on SQLite, which saves an index and a page write.
 */
export async function runStatements(db: Parameters<Migration>[0], statements: string): Promise<void> {
  const clustered = isPostgres(db) ? '' : 'without rowid';
  for (const statement of statements.split(';').filter((text) => text.trim())) {
    await sql.raw(statement.replace('[clustered]', clustered)).execute(db);
  }
}
