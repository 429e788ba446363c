import { calls, groupVoucherCode } from '@recycling/contract';

import { askForBun, bunStock, offerBun, ownerWith } from '../app/offers';
import { expect, test } from '../app/phone';

test('check 7: Redeem without enough points', async ({ city, phone }) => {
  await offerBun(city);
  const ana = await ownerWith(city, 15);
  await phone.openAs(ana);

  await phone.openTab('Rewards');

  const bun = phone.page.getByRole('group', { name: 'A bun' });
  await expect(bun).toContainText('20 points');
  await expect(bun.getByRole('button')).toHaveText('5 more points');
  await expect(bun.getByRole('button')).toBeDisabled();

  await ana.dispose(await city.bin());
  await expect(bun.getByRole('button', { name: 'Redeem' })).toBeEnabled();
});

test('check 8: Redeem', async ({ city, phone }) => {
  await offerBun(city, 7);
  const ana = await ownerWith(city, 50);
  await phone.openAs(ana);
  await phone.openTab('Rewards');
  const bun = phone.page.getByRole('group', { name: 'A bun' });
  await expect(bun).toContainText('Test bakery');
  await expect(bun).toContainText('7 in stock');

  await askForBun(phone);
  await expect(phone.text('Spend 20 points?')).toBeVisible();
  expect((await ana.household()).points).toBe(50);
  await phone.tap('Yes, redeem');

  await expect(phone.text('Voucher code')).toBeVisible();
  const { items } = await ana.call(calls.listVouchers);
  expect(items).toMatchObject([{ rewardId: 'bun', status: 'issued' }]);
  await expect(phone.text(groupVoucherCode(items[0].code))).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('30 points to spend')).toBeVisible();
  await expect(bun).toContainText('6 in stock');
  expect([(await ana.household()).points, await bunStock(ana)]).toEqual([30, 6]);
  await phone.tap(/^My vouchers/);
  await expect(phone.button(/^A bun/)).toContainText('Issued');
});
