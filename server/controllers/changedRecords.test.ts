import { calls } from '@recycling/contract';
import { describe, expect, test } from 'vitest';

import { dayMs } from '../rules/time';
import { titleColumns } from '../rules/titles';
import { addEpisode, addReward, rightAnswers } from '../testing/offers';
import { TestCity } from '../testing/testCity';

const change = (city: TestCity, table, values) =>
  city.context.database.write((tx) => tx.updateTable(table).set(values).execute());

describe('a reward', () => {
  test.each([{ title: 'Half a loaf' }, { validDays: 1 }, { titles: '{"sr":"Pola"}' }])(
    'is not bought after %j changed, until it has been read again',
    async (terms) => {
      const city = await TestCity.start();
      const ana = await city.owner();
      await ana.dispose(await city.bin());
      const params = { id: await addReward(city, { cost: 5 }) };
      const read = async () => ({ version: (await ana.call(calls.listRewards)).items[0].version });
      const seen = await read();
      await change(city, 'rewards', terms);

      const { status, body } = await ana.attempt(calls.redeemReward, { params, query: seen });

      expect([status, body.error, (await ana.household()).points]).toEqual([409, 'reward_changed', 10]);
      const query = await read();
      // A purchase moves the stock, which is no change of terms.
      for (let times = 0; times < 2; times++) await ana.call(calls.redeemReward, { params, query });
    },
  );

  test("has a title in each language, which its voucher and entry keep, and its partner's address of today", async () => {
    const city = await TestCity.start();
    const ana = await city.owner();
    const local = ana.withHeaders({ 'Accept-Language': 'sr' });
    await ana.dispose(await city.bin());
    const id = await addReward(city, { cost: 5, ...titleColumns({ en: 'A bun', sr: 'Kifla' }) });
    expect((await local.call(calls.listRewards)).items[0].title).toBe('Kifla');
    expect((await ana.call(calls.redeemReward, { params: { id } })).title).toBe('A bun');

    await change(city, 'rewards', titleColumns('Something else'));
    await change(city, 'partners', { address: 'Kozarska 1' });

    expect((await local.call(calls.listVouchers)).items).toMatchObject([
      { title: 'Kifla', partnerAddress: 'Kozarska 1' },
    ]);
    expect((await local.call(calls.listPoints, { query: { side: 'spent' } })).items).toMatchObject([
      { reward: 'Kifla' },
    ]);
  });
});

test('a reordered quiz refuses old answers, and a repeat of a scored attempt teaches nothing false', async () => {
  const city = await TestCity.start();
  const ana = await city.owner();
  const params = { id: await addEpisode(city) };
  const { version } = await ana.call(calls.readQuiz, { params });
  const request = { params, body: { answers: rightAnswers, version } };
  await ana.call(calls.attemptQuiz, { ...request, idempotencyKey: 'lost' });
  const { questions } = await city.context.database.read
    .selectFrom('episodes')
    .select('questions')
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow();
  await change(city, 'episodes', { questions: JSON.stringify(JSON.parse(questions).reverse()) });

  const { status, body } = await ana.attempt(calls.attemptQuiz, request);

  expect([status, body.error]).toEqual([409, 'quiz_changed']);
  expect(await ana.call(calls.attemptQuiz, { ...request, idempotencyKey: 'lost' })).toMatchObject({
    pointsAwarded: 5,
    correctIndexes: [],
  });
  const fresh = { answers: [...rightAnswers].reverse(), version: (await ana.call(calls.readQuiz, { params })).version };
  expect((await ana.call(calls.attemptQuiz, { params, body: fresh })).score).toBe(5);
});

describe('deleting an account with an heir', () => {
  test('hands over and deletes', async () => {
    const city = await TestCity.start();
    const ana = await city.owner();
    const marko = await city.memberWith(ana);

    await ana.call(calls.deleteAccount, { query: { heir: marko.user.id } });

    expect(await marko.household()).toMatchObject({ ownerId: marko.user.id, members: [{ role: 'owner' }] });
    expect((await ana.attempt(calls.readAccount)).status).toBe(401);
  });

  test('does nothing if the heir has left, though the owner is now alone', async () => {
    const city = await TestCity.start();
    const ana = await city.owner();
    const marko = await city.memberWith(ana);
    const { id } = await ana.household();
    await marko.call(calls.removeMember, { params: { id, userId: marko.user.id } });

    expect((await ana.attempt(calls.deleteAccount, { query: { heir: marko.user.id } })).status).toBe(404);
    expect((await ana.attempt(calls.deleteAccount, { query: { heir: ana.user.id } })).status).toBe(400);
    expect((await ana.household()).ownerId).toBe(ana.user.id);
  });
});

test('the account says how its household was lost, until it has another', async () => {
  const city = await TestCity.start();
  const ana = await city.owner();
  const [leaver, removed, last] = [await city.memberWith(ana), await city.memberWith(ana), await city.memberWith(ana)];
  const { id } = await ana.household();
  await leaver.call(calls.removeMember, { params: { id, userId: leaver.user.id } });
  await ana.call(calls.removeMember, { params: { id, userId: removed.user.id } });
  await ana.call(calls.deleteHousehold, { params: { id } });
  await ana.call(calls.createHousehold, { body: { name: 'Afresh' } });

  const accounts = await Promise.all([leaver, removed, last, ana].map((who) => who.call(calls.readAccount)));

  expect(accounts.map(({ departure }) => departure)).toEqual(['left', 'removed', 'deleted', undefined]);
});

test('the server filters points and vouchers on every page, and says what each entry was for', async () => {
  const city = await TestCity.start();
  const [ana, bin] = [await city.owner(), await city.bin()];
  const params = { id: await addReward(city, { cost: 1, validDays: 1 }) };
  await ana.dispose(bin, 'glass');
  const [used, expired] = [
    await ana.call(calls.redeemReward, { params }),
    await ana.call(calls.redeemReward, { params }),
  ];
  await city.context.database.write((tx) =>
    tx.updateTable('vouchers').set({ usedAt: city.now }).where('id', '=', used.id).execute(),
  );
  city.now += 1;
  await ana.call(calls.attemptQuiz, { params: { id: await addEpisode(city) }, body: { answers: rightAnswers } });
  const issued = await ana.call(calls.redeemReward, { params });
  city.now += dayMs;

  async function all(call, query, cursor?: string) {
    const { items, nextCursor } = await ana.call(call, { query: { ...query, limit: 1, cursor } });
    return nextCursor ? [...items, ...(await all(call, query, nextCursor))] : items;
  }
  const ids = async (status) => (await all(calls.listVouchers, { status })).map(({ id }) => id);

  expect(await Promise.all(['issued', 'used', 'expired', 'ended'].map(ids))).toEqual([
    [issued.id],
    [used.id],
    [expired.id],
    [expired.id, used.id],
  ]);
  expect(await all(calls.listPoints, { side: 'spent' })).toMatchObject(Array(3).fill({ delta: -1, reward: 'A loaf' }));
  expect(await all(calls.listPoints, { side: 'earned' })).toMatchObject([
    { delta: 5, episode: 'Glass' },
    { delta: 10, category: 'glass', binName: 'Bin 1' },
  ]);
});
