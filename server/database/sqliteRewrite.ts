import { openSqliteThread } from './sqliteThread';

/**
 * Writes the rows of these tables anew, in one transaction. `secure_delete` wipes a deleted row, but not the copies
 * that SQLite left behind when it moved the row between pages: about one address in a thousand stays that way.
 */
export async function rewriteSqliteTables(file: string, tables: readonly string[]): Promise<void> {
  const thread = openSqliteThread(file, false);
  const settings = ['foreign_keys = off', 'secure_delete = on', 'synchronous = full', 'temp_store = memory'];
  const rewrites = tables.flatMap((table) => [
    `create temp table kept as select * from ${table}`,
    `delete from ${table}`,
    `insert into ${table} select * from kept`,
    'drop table kept',
  ]);
  try {
    for (const sql of [...settings.map((setting) => `pragma ${setting}`), 'begin immediate', ...rewrites, 'commit']) {
      await thread.run(sql);
    }
  } finally {
    await thread.close();
  }
}
