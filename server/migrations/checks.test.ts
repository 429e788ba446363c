import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { everyRow } from '../testing/everyRow';
import { TestCity } from '../testing/testCity';
import { postgresUrl } from '../testing/temporaryDatabase';
import { changeChecks } from './checks';

const categories = "'plastic', 'paper', 'glass', 'metal'";
const allowTextiles = (db) =>
  changeChecks(db, 'codes', [
    {
      postgresName: 'codes_category_check',
      was: `category in (${categories})`,
      becomes: `category in (${categories}, 'textile')`,
    },
  ]);

async function cityWithABag() {
  const city = await TestCity.start();
  const [owner, bin] = await Promise.all([city.owner(), city.bin()]);
  const code = await owner.dispose(bin);
  const { database } = city.environment;
  const change = (statement) => database.write((tx) => statement.execute(tx));
  return { database, code, change, before: await everyRow(database) };
}

test('a changed check keeps the rows of the table and of those that refer to it', async () => {
  const { database, change, before } = await cityWithABag();

  await database.changeSchema(allowTextiles);

  expect(await everyRow(database)).toBe(before);
  await change(sql`update codes set category = 'textile'`);
  await expect(change(sql`update codes set category = 'wood'`)).rejects.toThrow(/check/i);
});

test('its indexes and keys still hold afterwards', async () => {
  const { database, code, change } = await cityWithABag();

  await database.changeSchema(allowTextiles);

  const sameToken = sql`
    insert into codes (id, "householdId", category, token, status, "createdAt", "expiresAt")
    values ('twin', ${code.householdId}, 'glass', ${code.token}, 'active', 0, 0)`;
  await expect(change(sameToken)).rejects.toThrow(/unique/i);
  await change(sql`delete from codes`);
  expect(await database.read.selectFrom('disposals').selectAll().execute()).toEqual([]);
});

test('a schema change that fails halfway leaves the rows and the old check', async () => {
  const { database, change, before } = await cityWithABag();

  const failing = database.changeSchema(async (db) => {
    await allowTextiles(db);
    throw new Error('halfway');
  });

  await expect(failing).rejects.toThrow('halfway');
  expect(await everyRow(database)).toBe(before);
  await expect(change(sql`update codes set category = 'textile'`)).rejects.toThrow(/check/i);
});

test.skipIf(postgresUrl)('a schema change that would leave a row without its parent is undone', async () => {
  const { database, before } = await cityWithABag();

  const orphaning = database.changeSchema(async (db) => void (await sql`delete from codes`.execute(db)));

  await expect(orphaning).rejects.toThrow(/refers to a missing one of codes/);
  expect(await everyRow(database)).toBe(before);
});
