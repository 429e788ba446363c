import { idSchema, type Page, type PageQuery } from '@recycling/contract';
import { type SelectQueryBuilder, sql } from 'kysely';

import { ApiError } from '../lib/apiError';

// Encoded, because an imported record's id may hold characters that a URL does not.
export const cursorAfter = (time: unknown, id: string): string =>
  `${String(time)}_${Buffer.from(id).toString('base64url')}`;

export function parseCursor(cursor: string): { time: number; id: string } {
  const [, time, encodedId = ''] = /^(\d+)_(.+)$/.exec(cursor) ?? [];
  const { data: id } = idSchema.safeParse(Buffer.from(encodedId, 'base64url').toString());
  if (id === undefined) throw new ApiError('bad_request', 'cursor: must be the nextCursor of an earlier page');
  return { time: Number(time), id };
}

/** One page, newest first. The cursor is the last row's time and id, so a page costs the same at any depth. */
export async function readPage<Schema, From extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, From, Row>,
  table: From & string,
  timeColumn: keyof Row & string,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const time = sql.ref(`${table}.${timeColumn}`);
  const id = sql.ref(`${table}.id`);
  const after = cursor === undefined ? undefined : parseCursor(cursor);

  const rows = (await (after ? query.where(sql<boolean>`(${time}, ${id}) < (${after.time}, ${after.id})`) : query)
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1)
    .execute()) as Row[];

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? cursorAfter(last[timeColumn], last.id) : null };
}
