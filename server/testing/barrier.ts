import { sql } from 'kysely';
import { expect } from 'vitest';

import type { Database } from '../database/database';
import { postgresUrl } from './temporaryDatabase';

const countWaiting = sql<{ waiting: number }>`
  select count(*) as waiting from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/**
 * Lets the calls of `start` read, but holds back their writes until `rivals` of them are waiting. So those that take
 * no lock of their own have all decided on the same stale rows. SQLite runs one write at a time, and needs no gate.
 */
export async function behindBarrier<Result>(
  database: Database,
  rivals: number,
  start: () => Promise<Result>,
): Promise<Result> {
  if (!postgresUrl) return start();

  const { race } = await database.write(async (tx) => {
    // These also stop every new row that refers to a household or a code.
    for (const table of ['households', 'codes'] as const) await tx.selectFrom(table).select('id').forUpdate().execute();
    const started = start();
    const waiting = async (): Promise<unknown> =>
      (await database.report((db) => countWaiting.execute(db))).rows[0]?.waiting;
    await expect
      .poll(waiting, { interval: 5, timeout: 8000 })
      .toBeGreaterThanOrEqual(rivals)
      // Not an AssertionError, which would pass for a lost race.
      .catch((cause: unknown) => Promise.reject(new Error('The rivals did not reach the gate.', { cause })));
    return { race: started };
  });
  return race;
}
