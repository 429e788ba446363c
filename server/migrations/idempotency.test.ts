import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { openPostgres } from '../database/postgres';
import { openSqlite } from '../database/sqlite';
import { encrypt } from '../lib/encryption';
import { digest } from '../lib/secrets';
import { Caller } from '../testing/caller';
import { placeReleasedCity, readRecording } from '../testing/releasedCity';
import { TestCity } from '../testing/testCity';
import { postgresUrl, type TemporaryDatabase } from '../testing/temporaryDatabase';
import { mergeIdempotencyKeys } from './idempotency';
import { pendingMigrations, schemaVersion } from './migrate';

const { now, tokens } = await readRecording(postgresUrl ? 'postgres' : 'sqlite');

test("keys that 0.2.0 stored still work, and a resident's matches any body", async () => {
  const body = { name: 'Klas', category: '', emails: [] };
  let code;
  async function fill({ url }: TemporaryDatabase) {
    await placeReleasedCity(url);
    const released = postgresUrl ? openPostgres(url) : await openSqlite(url);
    await released.changeSchema(async (db) => {
      const [version, pending] = [await schemaVersion(db), pendingMigrations(await schemaVersion(db))];
      const earlier = pending.slice(0, pending.indexOf(mergeIdempotencyKeys));
      for (const migration of earlier) await migration(db);
      await sql`insert into schema_versions values (${version + earlier.length})`.execute(db);

      const signedIn = (table, who) => db.selectFrom(table).selectAll().where('tokenHash', '=', digest(tokens[who]));
      const { userId } = await signedIn('sign_ins', 'ana').executeTakeFirst();
      code = await db.selectFrom('codes').selectAll().where('createdBy', '=', userId).executeTakeFirst();
      const keyHash = digest(code.householdId, userId, 'code', 'k');
      await sql`insert into idempotency_keys values (${keyHash}, ${code.householdId}, ${code.id}, ${now})`.execute(db);

      const { email } = await signedIn('staff_sign_ins', 'operator').executeTakeFirst();
      const secret = JSON.stringify([email, 'post', '/admin/api/partners', false, 'k']);
      const requestHash = digest(secret, JSON.stringify([adminCalls.addPartner.body.parse(body)]));
      const reply = encrypt('{"id":"first"}', secret);
      await sql`insert into staff_writes values (${digest(secret)}, ${requestHash}, ${reply}, ${now})`.execute(db);
    });
    await released.close();
  }
  const city = await TestCity.start({}, { fill, now });
  const [ana, operator] = [tokens.ana, tokens.operator].map((token) => new Caller(() => city.url, token));

  for (const category of ['glass', 'metal'] as const) {
    expect((await ana.call(calls.issueCode, { body: { category }, idempotencyKey: 'k' })).id).toBe(code.id);
  }
  expect(await operator.call(adminCalls.addPartner, { body, idempotencyKey: 'k' })).toEqual({ id: 'first' });
});
