import { calls } from '@recycling/contract';
import { expect, test } from 'vitest';

import type { RewardRow } from '../database/tables';
import type { Answer } from '../testing/caller';
import { listenToHub } from '../testing/hubListener';
import { addReward } from '../testing/offers';
import type { Resident } from '../testing/people';
import { TestCity } from '../testing/testCity';
import { auditLedger } from './audit';

async function shop(points: number, terms: Partial<RewardRow> = {}) {
  const city = await TestCity.start();
  const [bin, id] = [await city.bin(), await addReward(city, terms)];
  const customer = async () => {
    const owner = await city.owner();
    for (let earned = 0; earned < points; earned += 10) await owner.dispose(bin);
    return owner;
  };
  const owner = await customer();
  const redeem = (user: Resident, idempotencyKey?: string) =>
    user.attempt(calls.redeemReward, { params: { id }, idempotencyKey });
  const stock = async () => (await owner.call(calls.listRewards)).items[0].stock;
  return { city, owner, id, customer, redeem, stock };
}

const outcomes = (answers: Answer[]) =>
  answers.map(({ status, body }) => `${status} ${body.error ?? ''}`.trim()).sort();

test('one confirmation sent twice gives one voucher, and leaves lifetime points alone', async () => {
  const { owner, redeem, stock } = await shop(50);
  const hub = await listenToHub(owner);
  const [first, repeat] = await Promise.all([redeem(owner, 'key'), redeem(owner, 'key')]);

  expect(first.body).toMatchObject({ status: 'issued', title: 'A loaf', partner: 'Test bakery', cost: 20 });
  expect(first.body.code).toMatch(/^[2-9A-HJKMNP-Z]{10}$/);
  expect([repeat.status, repeat.body]).toEqual([201, first.body]);
  expect((await owner.call(calls.listVouchers)).items).toEqual([first.body]);
  expect(await owner.household()).toMatchObject({ points: 30, lifetimePoints: 50 });
  expect(await stock()).toBe(99);
  await expect.poll(() => hub.events).toContainEqual(['pointsChanged', { points: 30 }]);
});

test('50 redeems at once by two members, with points for one, give one voucher', async () => {
  const { city, owner, redeem, stock } = await shop(20);
  const member = await city.memberWith(owner);
  const answers = await Promise.all(Array.from({ length: 50 }, (_, index) => redeem(index % 2 ? owner : member)));
  expect(outcomes(answers)).toEqual(['201', ...Array(49).fill('402 insufficient_points')]);
  expect([(await owner.household()).points, await stock()]).toEqual([0, 99]);
});

test('50 redeems at once by ten households, with stock for one, give one voucher', async () => {
  const { city, customer, redeem, stock } = await shop(10, { cost: 10, stock: 1 });
  const owners = await Promise.all(Array.from({ length: 10 }, customer));
  const answers = await Promise.all(Array.from({ length: 50 }, (_, index) => redeem(owners[index % 10])));
  // The winner has no points left either, and hears of the stock first.
  expect(outcomes(answers)).toEqual(['201', ...Array(49).fill('409 out_of_stock')]);
  expect(await stock()).toBe(0);
  expect((await auditLedger(city.context.database)).flatMap(({ offenders }) => offenders)).toEqual([]);
});

test('a voucher keeps its terms when the reward changes and retires, and expires with no refund', async () => {
  const { city, owner, redeem } = await shop(40, { validDays: 2 });
  const { body: voucher } = await redeem(owner);
  const vouchers = async () => (await owner.call(calls.listVouchers)).items;
  await city.context.database.write((tx) =>
    tx.updateTable('rewards').set({ title: 'A roll', cost: 5, retiredAt: 1 }).execute(),
  );

  expect([(await owner.call(calls.listRewards)).items, (await redeem(owner)).status]).toEqual([[], 404]);
  city.setTime('2027-01-08T10:00:00Z');
  expect(await vouchers()).toEqual([voucher]);
  city.now += 1;
  expect(await vouchers()).toEqual([{ ...voucher, status: 'expired' }]);
  expect((await owner.household()).points).toBe(20);
});

test('a cost other than the one agreed to is refused, and takes nothing', async () => {
  const { owner, id, stock } = await shop(30, { cost: 30 });
  const redeemAt = (cost: number) => owner.attempt(calls.redeemReward, { params: { id }, query: { cost } });
  expect(outcomes([await redeemAt(20)])).toEqual(['409 cost_changed']);
  expect([(await owner.household()).points, await stock()]).toEqual([30, 100]);
  expect((await redeemAt(30)).status).toBe(201);
});

test.each(['is removed', 'leaves', 'deletes their account'])(
  'when a member %s, the codes that they have seen are replaced',
  async (how) => {
    const { city, owner, redeem } = await shop(20);
    const member = await city.memberWith(owner);
    const { joinCode } = await member.household();
    const { body: seen } = await redeem(member);
    const params = { id: seen.householdId, userId: member.user.id };
    if (how === 'deletes their account') await member.call(calls.deleteAccount);
    else await (how === 'leaves' ? member : owner).call(calls.removeMember, { params });

    const [voucher] = (await owner.call(calls.listVouchers)).items;
    expect(voucher.id).toBe(seen.id);
    expect(voucher.code).not.toBe(seen.code);
    expect((await owner.household()).joinCode).not.toBe(joinCode);
  },
);

test('rewards page by a cursor that is safe in a URL, whatever their ids', async () => {
  const { city, owner, id } = await shop(0);
  await addReward(city, { id: 'kafa & čaj/1', createdAt: 1 });
  const first = await owner.call(calls.listRewards, { query: { limit: 1 } });
  expect((await owner.fetch(`/rewards?cursor=${first.nextCursor}`)).body).toMatchObject({
    items: [{ id }],
    nextCursor: null,
  });
  expect((await owner.fetch('/rewards?cursor=1_AAAA')).status).toBe(400);
  expect((await owner.attempt(calls.redeemReward, { params: { id: first.items[0].id } })).status).toBe(402);
});
