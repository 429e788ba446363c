import { type Compilable, type CompiledQuery, sql } from 'kysely';

import type { Queries } from './database';

class Placeholder<Args> {
  constructor(readonly name: keyof Args) {}
}

/** Each dialect writes a parameter its own way, which tells them apart. */
const oneParameter = sql.val(0);

const namesBySql = new Map<string, string>();

/** The name under which PostgreSQL may keep this statement's plan, if `prepared` made it. */
export function statementName(sql: string): string | undefined {
  return namesBySql.get(sql);
}

/**
 * A query that is built and compiled once, which saves a quarter of a confirmation's processor time. `build` gets
 * placeholders in place of values, so it may pass them on but not look at them, and every call must give the
 * same keys.
 */
export function prepared<Args extends object, Row>(
  build: (db: Queries, args: Args) => Compilable<Row>,
): (db: Queries, args: Args) => Promise<Row[]> {
  const compiledByDialect = new Map<string, CompiledQuery<Row>>();

  return async (db, args) => {
    const dialect = oneParameter.compile(db).sql;
    let query = compiledByDialect.get(dialect);
    if (!query) {
      const placeholders = Object.keys(args).map((name) => [name, new Placeholder<Args>(name as keyof Args)]);
      query = build(db, Object.fromEntries(placeholders) as Args).compile();
      compiledByDialect.set(dialect, query);
      if (!namesBySql.has(query.sql)) namesBySql.set(query.sql, `q${namesBySql.size}`);
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** Like `prepared`, for a query that finds at most one row. */
export function preparedOne<Args extends object, Row>(
  build: (db: Queries, args: Args) => Compilable<Row>,
): (db: Queries, args: Args) => Promise<Row | undefined> {
  const run = prepared(build);
  return async (db, args) => (await run(db, args))[0];
}
