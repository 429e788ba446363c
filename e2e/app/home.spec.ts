import { calls, groupVoucherCode } from '@recycling/contract';

import { offerBun, ownerWith } from './offers';
import { expect, test } from './phone';

const hourMs = 3_600_000;

test("Home asks for this week's bag, and its row for that bag includes the bonus", async ({ city, phone }) => {
  const ana = await city.owner();
  const bin = await city.bin();
  await ana.dispose(bin);
  await city.advanceHours(7 * 24);
  const { token } = await ana.issue('glass');
  await phone.openAs(ana);
  await expect(phone.text(/^Bring a bag (by Sunday|today) to keep your streak/)).toBeVisible();

  await bin.confirm(token);

  await expect(phone.text('30 points')).toBeVisible();
  await expect(phone.button(/^\+20 points/)).toContainText('With a streak bonus of 10');
  await expect(phone.text(/^Bring a bag/)).toHaveCount(0);
  await phone.tap(/^\+20 points/);
  await expect(phone.text('+20 points')).toBeVisible();
});

test('with no signal, the streak and the Active filter follow the clock, and history has what the phone has', async ({
  city,
  phone,
}) => {
  const ana = await city.owner();
  await ana.dispose(await city.bin());
  await ana.issue('glass');
  await phone.page.clock.install();
  await phone.openAs(ana);
  await phone.tap(/^Household balance/);
  await expect(phone.text('1 week')).toBeVisible();
  await phone.tap('Back');
  await phone.loseSignal();
  await phone.tap('Codes history');
  await phone.page.getByRole('radio', { name: 'Active' }).click();
  await expect(phone.button(/^Glass.*Active$/)).toBeVisible();

  await phone.page.clock.fastForward(73 * hourMs);
  await expect(phone.button(/^Glass/)).toHaveCount(0);
  await phone.page.getByRole('radio', { name: 'Expired' }).click();
  await expect(phone.button(/^Glass.*Expired$/)).toBeVisible();

  await phone.tap('Back');
  await expect(phone.text('1 week streak')).toBeVisible();
  await phone.page.clock.fastForward(14 * 24 * hourMs);
  await expect(phone.text('0 week streak')).toBeVisible();
  await phone.tap(/^Household balance/);
  await expect(phone.text('0 weeks')).toBeVisible();
});

test('a code runs out in the open history', async ({ city, phone }) => {
  const ana = await city.owner();
  await ana.issue('glass');
  await phone.page.clock.install();
  await phone.openAs(ana);
  await phone.tap('Codes history');
  await expect(phone.button(/^Glass.*Active$/)).toBeVisible();

  await city.advanceHours(73);
  await phone.page.clock.fastForward(73 * hourMs);

  await expect(phone.button(/^Glass Ran out: .*Expired$/)).toBeVisible();
});

test('each row of the history says what its time is', async ({ city, phone }) => {
  const ana = await city.owner();
  await ana.issue('paper');
  await city.advanceHours(73);
  await ana.dispose(await city.bin(), 'glass');
  await ana.call(calls.cancelCode, { params: { id: (await ana.issue('metal')).id } });
  await phone.openAs(ana);

  await phone.tap('Codes history');

  await expect(phone.button(/^(Metal|Glass|Paper)/)).toHaveText([/^MetalMade: /, /^GlassBag in: /, /^PaperRan out: /]);
});

test('a household of one is offered the way to invite family', async ({ city, phone }) => {
  const ana = await city.owner();
  await phone.openAs(ana);
  await phone.tap(/^Invite your family/);
  await expect(phone.text((await ana.household()).joinCode)).toBeVisible();
  await phone.tap('Back');

  await city.memberWith(ana);

  await expect(phone.button(/^Invite your family/)).toHaveCount(0);
});

test('the streak waits on Home and Progress while a bag of the missing week waits for its bin', async ({
  city,
  phone,
}) => {
  const ana = await city.owner();
  const bin = await city.bin();
  await ana.dispose(bin);
  await city.advanceHours(7 * 24);
  const { id, token } = await ana.issue('glass');
  await ana.call(calls.markCode, { params: { id }, body: { bagIn: true } });
  await city.advanceHours(7 * 24);
  await phone.openAs(ana);
  await expect(phone.text('Streak waiting')).toBeVisible();
  await phone.tap(/^Household balance/);
  await expect(phone.page.getByRole('heading', { name: 'Weekly streak' })).toBeVisible();
  await expect(phone.text('Streak waiting')).toBeVisible();

  await bin.confirm(token, { secondsAgo: 7 * 24 * 3600 });

  await expect(phone.text('2 weeks')).toBeVisible();
});

test('Home points to a voucher that is about to expire', async ({ city, phone }) => {
  await offerBun(city);
  const ana = await ownerWith(city, 20);
  const { code, expiresAt, issuedAt } = await ana.call(calls.redeemReward, { params: { id: 'bun' } });
  await phone.openAs(ana);
  await expect(phone.button(/^Use your voucher soon/)).toHaveCount(0);

  await city.advanceHours((Date.parse(expiresAt) - Date.parse(issuedAt)) / hourMs - 24);
  await phone.launch();
  await phone.tap(/^Use your voucher soon: A bun/);

  await expect(phone.text(groupVoucherCode(code))).toBeVisible();
});
