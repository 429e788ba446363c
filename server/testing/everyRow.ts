import { sql } from 'kysely';

import type { Database } from '../database/database';

/** The whole database as text, to show that something is nowhere in it. */
export async function everyRow({ read }: Database): Promise<string> {
  const tables = await read.introspection.getTables();
  const contents = tables.map(async ({ name }) => (await sql`select * from ${sql.table(name)}`.execute(read)).rows);
  return JSON.stringify(await Promise.all(contents));
}
