import { sql } from 'kysely';

import { isPostgres, type Migration } from './statements';

type Schema = Parameters<Migration>[0];

export interface CheckChange {
  /** PostgreSQL calls an unnamed check `<table>_<column>_check`, or `<table>_check` if it reads several columns. */
  postgresName: string;
  /** The condition as the table was created with it, to the letter. */
  was: string;
  becomes: string;
}

/** The steps of "Making Other Kinds Of Table Schema Changes" in SQLite's manual. `changeSchema` does the outer ones. */
async function rebuild(db: Schema, table: string, changes: CheckChange[]): Promise<void> {
  const { rows: parts } = await sql<{ type: string; sql: string }>`
    select type, sql from sqlite_master where tbl_name = ${table} and sql is not null`.execute(db);
  const created = parts.find(({ type }) => type === 'table')?.sql ?? '';
  let definition = created.slice(created.indexOf('('));
  for (const { was, becomes } of changes) {
    if (!definition.includes(`check (${was})`)) throw new Error(`${table} has no check (${was})`);
    definition = definition.replace(`check (${was})`, () => `check (${becomes})`);
  }
  const steps = [
    `create table rebuilt ${definition}`,
    `insert into rebuilt select * from ${table}`,
    `drop table ${table}`,
    `alter table rebuilt rename to ${table}`,
    ...parts.filter(({ type }) => type !== 'table').map((part) => part.sql),
  ];
  for (const step of steps) await sql.raw(step).execute(db);
}

/** Changes a table's checks and keeps its rows, its indexes and the rows that refer to it. */
export async function changeChecks(db: Schema, table: string, changes: CheckChange[]): Promise<void> {
  if (!isPostgres(db)) return rebuild(db, table, changes);
  const swaps = changes.map(
    ({ postgresName, becomes }) =>
      `drop constraint "${postgresName}", add constraint "${postgresName}" check (${becomes})`,
  );
  await sql.raw(`alter table ${table} ${swaps.join(', ')}`).execute(db);
}
