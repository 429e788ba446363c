import { sql } from 'kysely';

import { prepared, preparedOne } from '../database/prepared';

export interface WindowAt {
  key: string;
  now: number;
  /** A window that ends after this was opened by a clock that ran ahead, and counts as over. */
  latestEnd: number;
}

export const findOpenWindow = preparedOne((db, { key, now, latestEnd }: WindowAt) =>
  db
    .selectFrom('rate_windows')
    .select(['hits', 'endsAt'])
    .where('key', '=', key)
    .where('endsAt', '>', now)
    .where('endsAt', '<=', latestEnd),
);

/** Counts a hit and keeps the row locked, so that callers on any server are counted one after another. */
export const addHit = preparedOne((db, { key, now, latestEnd, endsAt }: WindowAt & { endsAt: number }) => {
  const isOver = sql`rate_windows."endsAt" <= ${now} or rate_windows."endsAt" > ${latestEnd} or rate_windows.hits = 0`;
  return db
    .insertInto('rate_windows')
    .values({ key, hits: 1, endsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        hits: sql`case when ${isOver} then 1 else rate_windows.hits + 1 end`,
        endsAt: sql`case when ${isOver} then excluded."endsAt" else rate_windows."endsAt" end`,
      }),
    )
    .returning(['hits', 'endsAt']);
});

export const takeHitBack = prepared((db, { key }: { key: string }) =>
  db
    .updateTable('rate_windows')
    .set((eb) => ({ hits: eb('hits', '-', 1) }))
    .where('key', '=', key)
    .where('hits', '>', 0),
);
