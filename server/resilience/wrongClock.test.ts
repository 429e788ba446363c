import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { expect, test } from 'vitest';

import { pruneOldRows, pruningTime } from '../controllers/maintenance';
import { dayMs, hourMs } from '../rules/time';
import { weighedBag } from '../testing/corrections';
import { addReward } from '../testing/offers';
import { signInOperator } from '../testing/staff';
import { TestCity } from '../testing/testCity';

const email = 'ana@example.com';
const yearMs = 365 * dayMs;

async function maintenance({ context }: TestCity, { atStart = false } = {}) {
  await pruneOldRows(context, new AbortController().signal, await pruningTime(context, !atStart));
}
const scansIn = ({ context }: TestCity) => context.database.read.selectFrom('scans').selectAll().execute();

test.each([
  ['ahead', yearMs],
  ['behind', -yearMs],
])('after three hours with the clock a year %s, nothing is pruned and signing in works', async (_way, errorMs) => {
  const city = await TestCity.start();
  const [owner, bin, operator] = [await city.owner(), await city.bin(), await signInOperator(city)];
  await owner.dispose(bin);
  await maintenance(city);

  city.now += errorMs;
  await maintenance(city, { atStart: true });
  for (let hour = 0; hour < 3; hour += 1) await maintenance(city);
  await owner.attempt(calls.readAccount);
  const operatorMeanwhile = await signInOperator(city);
  for (let count = 0; count < 6; count += 1) {
    await city.visitor.attempt(calls.requestPasscode, { body: { email } });
    await city.visitor.attempt(calls.signIn, { body: { email, passcode: 'wrong' } });
  }
  const passcode = await city.latestPasscode(email);
  city.now -= errorMs;
  await maintenance(city, { atStart: true });

  expect(await scansIn(city)).toHaveLength(1);
  expect((await owner.household()).points).toBe(10);
  expect((await operator.attempt(adminCalls.readStaff)).status).toBe(200);
  expect((await operatorMeanwhile.attempt(adminCalls.readStaff)).status).toBe(401);
  expect((await city.visitor.attempt(calls.signIn, { body: { email, passcode } })).status).toBe(401);
  for (let count = 0; count < 5; count += 1) expect(await city.mailPasscode(email)).toHaveLength(6);
  const refused = await city.visitor.attempt(calls.requestPasscode, { body: { email } });
  expect(refused.headers.get('Retry-After')).toBe('600');
  const body = { email, passcode: await city.latestPasscode(email) };
  expect((await city.visitor.attempt(calls.signIn, { body })).status).toBe(200);
});

test('pruning catches up with a clock that stays where it jumped to', async () => {
  const city = await TestCity.start();
  await (await city.bin()).check('1');
  city.now += 90 * dayMs - hourMs;
  await city.context.database.write((tx) => tx.updateTable('pruning_clock').set({ at: city.now }).execute());
  city.now += 10 * dayMs;

  await maintenance(city, { atStart: true });
  expect(await scansIn(city)).toHaveLength(1);
  await maintenance(city);
  expect(await scansIn(city)).toEqual([]);
});

test('what was dated far ahead weighs on no band, flag or limit of a reward', async () => {
  const city = await TestCity.start();
  const [owner, bin, operator] = [await city.owner(), await city.bin(), await signInOperator(city)];
  const params = { id: await addReward(city, { cost: 10, perHousehold: 1 }) };
  city.now += 100 * dayMs;
  for (const grams of [1500, 1500, 1500, 1, 1, 1]) await weighedBag(owner, bin, grams);
  await owner.call(calls.redeemReward, { params });
  city.now -= 100 * dayMs;

  expect(await owner.call(calls.readBand)).toEqual({ band: 'getting_started' });
  expect((await operator.call(adminCalls.readDashboard)).flags).toEqual([]);
  expect((await owner.attempt(calls.redeemReward, { params })).status).toBe(201);
});
