import type { Page, PageQuery } from '@recycling/contract';
import { type SelectQueryBuilder, sql } from 'kysely';

/** One page, newest first. The cursor is the last row's time and id, so a page costs the same at any depth. */
export async function readPage<Schema, From extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, From, Row>,
  table: From & string,
  timeColumn: keyof Row & string,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const time = sql.ref(`${table}.${timeColumn}`);
  const id = sql.ref(`${table}.id`);
  const [, lastTime, lastId] = /^(\d+)_(.+)$/.exec(cursor ?? '') ?? [];

  const rows = (await (lastId ? query.where(sql<boolean>`(${time}, ${id}) < (${Number(lastTime)}, ${lastId})`) : query)
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1)
    .execute()) as Row[];

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? `${String(last[timeColumn])}_${last.id}` : null };
}
