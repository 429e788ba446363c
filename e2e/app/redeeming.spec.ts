import { calls, groupVoucherCode } from '@recycling/contract';

import { askForBun, bunStock, offerBun, ownerWith } from './offers';
import { expect, test } from './phone';

async function expectOneVoucher(resident, { points, stock }) {
  expect((await resident.call(calls.listVouchers)).items).toHaveLength(1);
  expect([(await resident.household()).points, await bunStock(resident)]).toEqual([points, stock]);
}

async function openRewards(phone, resident) {
  await phone.openAs(resident);
  await phone.openTab('Rewards');
}

test('a double tap on the confirmation gives one voucher', async ({ city, phone }) => {
  await offerBun(city, 7);
  const ana = await ownerWith(city, 50);
  await openRewards(phone, ana);
  await askForBun(phone);

  // Both land before the button has been drawn as busy.
  await phone.button('Yes, redeem').evaluate((button) => [button.click(), button.click()]);

  await expect(phone.text('Voucher code')).toBeVisible();
  await expectOneVoucher(ana, { points: 30, stock: 6 });
});

test('a tap that lands on the confirmation as it opens spends nothing', async ({ city, phone }) => {
  await offerBun(city, 7);
  const ana = await ownerWith(city, 50);
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.page.clock.install();
  await openRewards(phone, ana);
  await expect(phone.text('A bun')).toBeVisible();
  await phone.page.clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 10_000);
  await askForBun(phone);

  await phone.button('Yes, redeem').click({ force: true });

  await phone.page.clock.resume();
  await phone.tap('Not now');
  await expect(phone.text('50 points to spend')).toBeVisible();
  expect((await ana.call(calls.listVouchers)).items).toEqual([]);
});

for (const { name, points, retry } of [
  {
    name: 'at once, with no points left',
    points: 20,
    retry: (phone) => phone.page.unrouteAll().then(() => phone.tap('Try again')),
  },
  {
    name: 'after backing out, with the outcome still unknown',
    points: 50,
    async retry(phone) {
      await phone.tap('Close');
      await askForBun(phone);
      await phone.button('Yes, redeem').hover();
      await phone.page.unrouteAll({ behavior: 'wait' });
      await phone.tap('Yes, redeem');
    },
  },
]) {
  test(`a lost reply gives one voucher when it is tried again ${name}`, async ({ city, phone }) => {
    await offerBun(city, 7);
    const ana = await ownerWith(city, points);
    await openRewards(phone, ana);
    await phone.page.route('**/redeem?*', async (route) => {
      await route.fetch();
      await route.abort();
    });
    await askForBun(phone);
    await phone.tap('Yes, redeem');
    await expect(phone.text(/^Trying again is safe/)).toBeVisible();
    await expect(phone.text(`${points - 20} points to spend`)).toBeVisible();

    await retry(phone);

    await expect(phone.text('Voucher code')).toBeVisible();
    await expectOneVoucher(ana, { points: points - 20, stock: 6 });
    await phone.tap('Back', /^My vouchers/);
    await expect(phone.button(/^A bun/)).toHaveCount(1);
  });
}

test('of two members who confirm at once with points for one, the other is told why', async ({
  city,
  phone,
  secondPhone,
}) => {
  await offerBun(city, 7);
  const ana = await ownerWith(city, 20);
  await openRewards(phone, ana);
  await openRewards(secondPhone, await city.memberWith(ana));
  const phones = [phone, secondPhone];
  await Promise.all(phones.map(askForBun));

  await Promise.all(phones.map((each) => each.tap('Yes, redeem')));

  const outcomes = phones.map((each) => each.text(/^Voucher code$|no longer has enough points/).textContent());
  expect((await Promise.all(outcomes)).sort()).toEqual([
    'Voucher code',
    'Your household no longer has enough points for this.',
  ]);
  await expectOneVoucher(ana, { points: 0, stock: 6 });
});

test('when another household takes the last one, the dialog and the card say so', async ({ city, phone }) => {
  await offerBun(city, 1);
  const ana = await ownerWith(city, 20);
  await openRewards(phone, ana);
  await askForBun(phone);
  await (await ownerWith(city, 20)).call(calls.redeemReward, { params: { id: 'bun' } });

  await phone.tap('Yes, redeem');

  await expect(phone.page.getByRole('alert')).toContainText('Out of stock');
  await expect(phone.button('Yes, redeem')).toHaveCount(0);
  await phone.tap('Not now');
  const button = phone.page.getByRole('group', { name: 'A bun' }).getByRole('button');
  await expect(button).toHaveText('Out of stock');
  await expect(button).toBeDisabled();
  expect((await ana.household()).points).toBe(20);
});

test("another member's voucher shows after a start with no signal, and expires on the server's clock", async ({
  city,
  phone,
}) => {
  await offerBun(city);
  const ana = await ownerWith(city, 20);
  const marko = await city.memberWith(ana);
  const dayMs = 86_400_000;
  await phone.page.clock.install({ time: Date.now() + 40 * dayMs });
  await phone.openAs(ana);
  const { code } = await marko.call(calls.redeemReward, { params: { id: 'bun' } });
  await phone.page.waitForFunction((kept) => JSON.stringify(localStorage).includes(kept), code);
  await phone.loseSignal();
  await city.stop();

  await phone.launch();
  await phone.openTab('Rewards');
  await phone.tap(/^My vouchers/, /^A bun/);

  await expect(phone.text(groupVoucherCode(code))).toBeVisible();
  await expect(phone.text(/^Valid until/)).toBeVisible();
  // The fake clock jumps at most 24 days at a time.
  for (const days of [15, 14.9]) await phone.page.clock.fastForward(days * dayMs);
  await expect(phone.text(/^Valid until/)).toBeVisible();
  await phone.page.clock.fastForward(0.2 * dayMs);
  await expect(phone.text(/^Expired on/)).toBeVisible();
});

test('a voucher that is bought while the first list is on its way still shows', async ({ city, phone }) => {
  await offerBun(city);
  const ana = await ownerWith(city, 20);
  const marko = await city.memberWith(ana);
  let isBought = false;
  const held = [];
  await phone.page.route(/\/vouchers(\?|$)/, async (route) => {
    if (isBought) return route.continue();
    held.push({ route, response: await route.fetch() });
  });
  await phone.openAs(ana);
  await expect.poll(() => held.length).toBeGreaterThan(0);

  isBought = true;
  const { code } = await marko.call(calls.redeemReward, { params: { id: 'bun' } });
  await expect(phone.button(/^Household balance 0 points/)).toBeVisible();
  for (const { route, response } of held) await route.fulfill({ response });

  await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).toContain(code);
});

test('a voucher on the screen takes its new code when a member is removed', async ({ city, phone }) => {
  await offerBun(city);
  const ana = await ownerWith(city, 20);
  const marko = await city.memberWith(ana);
  const { code, householdId } = await ana.call(calls.redeemReward, { params: { id: 'bun' } });
  await openRewards(phone, ana);
  await phone.tap(/^My vouchers/, /^A bun/);
  await expect(phone.text(groupVoucherCode(code))).toBeVisible();

  await ana.call(calls.removeMember, { params: { id: householdId, userId: marko.user.id } });

  await expect(phone.text(groupVoucherCode(code))).toHaveCount(0);
  await expect(phone.text(groupVoucherCode((await ana.call(calls.listVouchers)).items[0].code))).toBeVisible();
});
