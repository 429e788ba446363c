import { CompiledQuery } from 'kysely';

import type { Queries } from '../database/database';
import type { Tables } from '../database/tables';
import { isPostgres } from '../migrations/statements';

// These statements are written as text: the query builder takes longer over many values than the database does.

/** Rows in one statement or page: few enough to block the event loop for only a few milliseconds. */
export const batchSize = 250;

export type RowPatch<Row> = Partial<Row> & { id: string };

/** A bin, reward, episode or guide entry, as a form or a file gives it. */
export interface CityRecord<Fields> {
  id: string;
  sortOrder: number;
  fields: Fields;
}

/** What is left out stays as it is. */
export interface RecordChange<Fields> {
  id: string;
  sortOrder?: number;
  fields: Partial<Fields>;
}

/** Runs one statement for all rows that give the same columns. `statement` gets their quoted names and placeholders. */
async function runForRows(
  tx: Queries,
  rows: object[],
  statement: (columns: string[], values: string) => string,
): Promise<void> {
  const groups = new Map<string, unknown[][]>();
  for (const row of rows) {
    const given = Object.entries(row).filter(([, value]) => value !== undefined);
    const columns = given.map(([name]) => `"${name}"`).join();
    const group = groups.get(columns) ?? [];
    groups.set(columns, group);
    group.push(given.map(([, value]) => value));
  }
  const isNumbered = isPostgres(tx);
  for (const [columns, group] of groups) {
    let number = 0;
    const values = group.map((row) => `(${row.map(() => (isNumbered ? `$${++number}` : '?')).join()})`).join();
    await tx.executeQuery(CompiledQuery.raw(statement(columns.split(','), values), group.flat()));
  }
}

export function insertRows<Table extends keyof Tables>(
  tx: Queries,
  table: Table,
  rows: Tables[Table][],
  onConflict = '',
): Promise<void> {
  return runForRows(tx, rows, (columns, values) => `insert into ${table} (${columns}) values ${values} ${onConflict}`);
}

/** Sets the columns that each patch names: to its value, or to the SQL that `formulas` has for that column. */
export function patchRows<Table extends keyof Tables>(
  tx: Queries,
  table: Table,
  patches: RowPatch<Tables[Table]>[],
  formulas: Record<string, string> = {},
): Promise<void> {
  return runForRows(tx, patches, (columns, values) => {
    const settings = columns
      .filter((column) => column !== '"id"')
      .map((column) => `${column} = ${formulas[column.slice(1, -1)] ?? `patch.${column}`}`);
    // PostgreSQL treats parameters as text, unless a row of typed nulls gives each column's type.
    const types = columns.map((column) => `(select ${column} from ${table} where false)`);
    // Without the "in", SQLite reads the whole table for every batch.
    return `
      with patch (${columns}) as (values (${types}), ${values})
      update ${table} set ${settings} from patch where ${table}.id in (select id from patch) and ${table}.id = patch.id`;
  });
}
