import { calls } from '@recycling/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { auditLedger } from '../controllers/audit';
import { openPostgres } from '../database/postgres';
import { openSqlite } from '../database/sqlite';
import { Caller } from '../testing/caller';
import { placeReleasedCity, readRecording } from '../testing/releasedCity';
import { TestCity } from '../testing/testCity';
import { postgresUrl, type TemporaryDatabase } from '../testing/temporaryDatabase';

const { now, tokens } = await readRecording('0.1.0');

test("an encoded domain of 0.1.0 keeps its account, and deleted members' quiz results go", async () => {
  async function fill({ url }: TemporaryDatabase) {
    await placeReleasedCity('0.1.0', url);
    const released = postgresUrl ? openPostgres(url) : await openSqlite(url);
    await released.write(async (tx) => {
      await sql`update users set email = 'marko@xn--pota-h6a.ba' where email = 'marko@example.org'`.execute(tx);
      await sql`update quiz_attempts set "userId" = null where "householdId" is not null`.execute(tx);
    });
    await released.close();
  }
  const city = await TestCity.start({}, { fill, now });
  const { database } = city.context;

  const { user } = await new Caller(() => city.url, tokens.marko).call(calls.readAccount);
  expect((await city.signIn('marko@pošta.ba')).user.id).toBe(user.id);
  const kept = database.read.selectFrom('quiz_attempts').select(['score', 'total', 'pointsAwarded']).distinct();
  expect(await kept.where('userId', 'is', null).execute()).toEqual([{ score: 0, total: 0, pointsAwarded: 5 }]);
  expect((await auditLedger(database)).flatMap(({ offenders }) => offenders)).toEqual([]);
});
