import { sql } from 'kysely';

import type { Queries } from '../database/database';
import type { Tables } from '../database/tables';

/** Rows in one statement or page: few enough that the event loop is held for a few milliseconds. */
export const batchSize = 250;

export type RowPatch<Row> = Partial<Row> & { id: string };

/** Sets the columns that each patch names, with one statement for all patches that name the same ones. */
export async function patchRows<Table extends keyof Tables>(
  tx: Queries,
  table: Table,
  patches: RowPatch<Tables[Table]>[],
): Promise<void> {
  const groups = new Map<string, unknown[][]>();
  for (const patch of patches) {
    const given = Object.entries(patch).filter(([, value]) => value !== undefined);
    const names = given.map(([name]) => name).join();
    const rows = groups.get(names) ?? [];
    groups.set(names, rows);
    rows.push(given.map(([, value]) => value));
  }
  const target = sql.table(table);
  for (const [names, rows] of groups) {
    const columns = names.split(',').map((name) => sql.id(name));
    const settings = names
      .split(',')
      .flatMap((name) => (name === 'id' ? [] : sql`${sql.id(name)} = ${sql.id('patch', name)}`));
    // PostgreSQL takes parameters for text, unless a row of nulls tells it each column's type.
    const types = columns.map((column) => sql`(select ${column} from ${target} where false)`);
    const values = [types, ...rows].map((row) => sql`(${sql.join(row)})`);
    await sql`
      with patch (${sql.join(columns)}) as (values ${sql.join(values)})
      update ${target} set ${sql.join(settings)} from patch where ${target}.id = patch.id
    `.execute(tx);
  }
}
