import { sql } from 'kysely';

import { prepared } from '../database/prepared';

/** Counts a hit and keeps the row locked, so that callers on any server are counted one after another. */
export const addHit = prepared((db, { key, now, endsAt }: { key: string; now: number; endsAt: number }) => {
  const isOver = sql`rate_windows."endsAt" <= ${now} or rate_windows.hits = 0`;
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
