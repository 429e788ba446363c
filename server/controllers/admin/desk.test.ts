import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { expect, test } from 'vitest';

import { dayMs } from '../../rules/time';
import { listenToHub } from '../../testing/hubListener';
import { signInOperator, signInPartner } from '../../testing/staff';
import { TestCity } from '../../testing/testCity';

async function soldVoucher() {
  const city = await TestCity.start();
  const [operator, cashier, owner] = [await signInOperator(city), await signInPartner(city), await city.owner()];
  const terms = { partnerId: cashier.id, title: 'A loaf', cost: 10, stock: 5, validDays: 2 };
  const reward = await operator.call(adminCalls.addReward, { body: terms });
  await owner.dispose(await city.bin());
  const voucher = await owner.call(calls.redeemReward, { params: reward });
  return { city, operator, cashier, owner, terms, reward, voucher, request: { body: { code: voucher.code } } };
}

test('a partner sees what a voucher is for, however it is typed, and nothing of the household', async () => {
  const { cashier, voucher } = await soldVoucher();
  const code = ` ${voucher.code.slice(0, 5)}-${voucher.code.slice(5).toLowerCase()} `;
  expect((await cashier.attempt(adminCalls.lookUpVoucher, { body: { code } })).body).toEqual({
    code: voucher.code,
    title: 'A loaf',
    partner: 'Bakery',
    status: 'issued',
    expiresAt: voucher.expiresAt,
    usedAt: null,
  });
});

test("another partner's voucher looks like none at all", async () => {
  const { city, cashier, request } = await soldVoucher();
  const rival = await signInPartner(city);
  for (const call of [adminCalls.lookUpVoucher, adminCalls.markVoucherUsed]) {
    const [theirs, none] = [await rival.attempt(call, request), await rival.attempt(call, { body: { code: 'NONE' } })];
    expect([theirs.status, theirs.body]).toEqual([404, none.body]);
  }
  expect((await cashier.call(adminCalls.lookUpVoucher, request)).status).toBe('issued');
});

test('of many marks at once one counts, and the household hears of it', async () => {
  const { operator, cashier, owner, request } = await soldVoucher();
  const { events } = await listenToHub(owner);
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, n) => (n % 2 ? cashier : operator).attempt(adminCalls.markVoucherUsed, request)),
  );
  expect(answers.map(({ body }) => body.error ?? body.status).sort()).toEqual([
    'used',
    ...Array(19).fill('voucher_used'),
  ]);
  await expect.poll(() => events).toEqual([['householdChanged', {}]]);
  expect((await owner.call(calls.listVouchers)).items[0].status).toBe('used');
});

test('a voucher outlives its reward and partner, up to and including its expiry', async () => {
  const { city, operator, cashier, owner, reward, request } = await soldVoucher();
  await operator.call(adminCalls.retirePartner, { params: cashier, body: { retired: true } });
  expect((await owner.call(calls.listRewards)).items).toEqual([]);
  await operator.call(adminCalls.retireReward, { params: reward, body: { retired: true } });

  city.now += 2 * dayMs + 1;
  expect((await cashier.attempt(adminCalls.markVoucherUsed, request)).body.error).toBe('voucher_expired');
  city.now -= 1;
  expect((await cashier.call(adminCalls.markVoucherUsed, request)).status).toBe('used');
});

test("saving a reward's form brings back no stock that was redeemed while it was open", async () => {
  const { operator, terms, reward } = await soldVoucher();
  async function stockAfterTyping(stock) {
    await operator.call(adminCalls.changeReward, { params: reward, body: { ...terms, stock, stockShown: 5 } });
    return (await operator.call(adminCalls.listAllRewards)).items[0].stock;
  }
  expect(await stockAfterTyping(5)).toBe(4);
  expect(await stockAfterTyping(0)).toBe(0);
  expect(await stockAfterTyping(8)).toBe(3);
});
