import { bagsMissing, calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { expect, test } from 'vitest';

import { dayMs } from '../rules/time';
import { addEpisode, addReward, rightAnswers } from '../testing/offers';
import { atOnce, tally } from '../testing/races';
import { signInOperator } from '../testing/staff';
import { TestCity } from '../testing/testCity';

async function start() {
  const city = await TestCity.start();
  const [owner, bin] = [await city.owner(), await city.bin()];
  const redeem = (id: string, resident = owner) => resident.attempt(calls.redeemReward, { params: { id } });
  const buy = async (terms) => {
    const { status, body } = await redeem(await addReward(city, terms));
    return `${status} ${body.error ?? 'bought'}`;
  };
  const passQuizzes = async (count: number) => {
    for (let quiz = 0; quiz < count; quiz += 1) {
      await owner.call(calls.attemptQuiz, { params: { id: await addEpisode(city) }, body: { answers: rightAnswers } });
    }
  };
  return { city, owner, bin, redeem, buy, passQuizzes };
}

test('quiz points buy nothing alone, and count in full beside as many from bags', async () => {
  const { owner, bin, buy, passQuizzes } = await start();
  await passQuizzes(6);
  expect(await owner.household()).toMatchObject({ points: 30, spendable: 0 });
  expect([await buy({ cost: 5, stock: 0 }), await buy({ cost: 35 }), await buy({ cost: 5 })]).toEqual([
    '409 out_of_stock',
    '402 insufficient_points',
    '409 bags_needed',
  ]);
  expect(bagsMissing(21, await owner.household())).toBe(2);

  await owner.dispose(bin);
  expect([await buy({ cost: 21 }), await buy({ cost: 20 }), await buy({ cost: 1 })]).toEqual([
    '409 bags_needed',
    '201 bought',
    '409 bags_needed',
  ]);
  expect(await owner.household()).toMatchObject({ points: 20, spendable: 0 });
});

test('streak bonuses count as earned by bags', async () => {
  const { city, owner, bin } = await start();
  await owner.dispose(bin);
  city.now += 7 * dayMs;
  await owner.dispose(bin);
  expect(await owner.household()).toMatchObject({ points: 30, spendable: 60 });
});

test('after a take-back of what was spent, the missing bags include those that make it good', async () => {
  const { city, owner, bin, buy, passQuizzes } = await start();
  await passQuizzes(4);
  const { id: codeId } = await owner.dispose(bin);
  await buy({ cost: 20 });
  await (await signInOperator(city)).call(adminCalls.takeBack, { body: { codeId, note: 'No bag' } });
  expect(bagsMissing(10, await owner.household())).toBe(2);

  await owner.dispose(bin);
  expect(await buy({ cost: 10 })).toBe('409 bags_needed');
  await owner.dispose(bin);
  expect(await buy({ cost: 10 })).toBe('201 bought');
});

test('redeems at once stop at what the bags allow', async () => {
  const { city, owner, bin, redeem, passQuizzes } = await start();
  await passQuizzes(8);
  await owner.dispose(bin);
  const id = await addReward(city, { cost: 10 });
  expect(tally(await atOnce(12, () => redeem(id)))).toEqual({ 201: 2, bags_needed: 10 });
});

test("a reward's limit holds for a whole household in any 30 days, and takes no stock", async () => {
  const { city, owner, bin, redeem, buy } = await start();
  const [member, neighbour] = [await city.memberWith(owner), await city.owner()];
  await Promise.all([owner.dispose(bin), neighbour.dispose(bin)]);
  const id = await addReward(city, { cost: 1, perHousehold: 2 });

  expect(tally(await atOnce(8, (index) => redeem(id, index % 2 ? owner : member)))).toEqual({
    201: 2,
    reward_limit: 6,
  });
  expect((await owner.call(calls.listRewards)).items).toMatchObject([
    { stock: 98, perHousehold: 2, availableAt: new Date(city.now + 30 * dayMs).toISOString() },
  ]);
  expect((await neighbour.call(calls.listRewards)).items).toMatchObject([{ availableAt: null }]);
  expect([(await redeem(id, neighbour)).status, await buy({ cost: 1 })]).toEqual([201, '201 bought']);
  city.now += 30 * dayMs - 1;
  expect((await redeem(id)).status).toBe(409);
  city.now += 1;
  expect((await owner.call(calls.listRewards)).items.find((reward) => reward.id === id).availableAt).toBeNull();
  expect((await redeem(id)).status).toBe(201);
});

test('a pause stops redeeming until it is lifted', async () => {
  const { city, owner, bin, buy } = await start();
  const { householdId: id } = await owner.dispose(bin);
  const operator = await signInOperator(city);
  const pause = (paused: boolean) =>
    operator.call(adminCalls.pauseHousehold, { params: { id }, body: { paused, note: 'Why' } });

  await pause(true);
  expect((await owner.household()).paused).toBe(true);
  expect(await buy({ cost: 10 })).toBe('403 codes_paused');
  await pause(false);
  expect(await buy({ cost: 10 })).toBe('201 bought');
});
