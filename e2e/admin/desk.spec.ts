import { calls, deskPath } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';

import { check, expect, test as base } from './office';

const accepted = 'Accepted. Hand over the reward.';

const test = base.extend({
  /** The code of a voucher, with the desk open on a phone. */
  code: async ({ city, office }, use) => {
    const admin = await office.caller();
    const partner = await admin.call(adminCalls.addPartner, { body: { name: 'Klas', category: '', emails: [] } });
    const body = { partnerId: partner.id, title: 'Kifla', cost: 10, stock: 1, validDays: 7 };
    const params = await admin.call(adminCalls.addReward, { body });
    const ana = await city.owner();
    await ana.dispose(await city.bin());
    await office.open('Voucher desk');
    await office.screen.page.setViewportSize({ width: 320, height: 640 });
    await use((await ana.call(calls.redeemReward, { params })).code);
  },
});

async function lookUp(office, code) {
  await office.fill({ 'Voucher code': code });
  await office.screen.tap('Look up');
  return office.screen.page.getByRole('status');
}

test('a use whose reply is lost is accepted, and the next look at the voucher says that it is used', async ({
  office,
  code,
}) => {
  const verdict = await lookUp(office, code);
  await office.loseReplies(/desk\/uses/);
  await office.screen.tap('Mark as used');
  await expect(verdict).toHaveText(accepted);
  await office.screen.tap('Next voucher');
  await expect(await lookUp(office, code)).toHaveText('Already used');
});

test('with every reply lost the desk claims nothing, and finds out even after a reload', async ({ office, code }) => {
  const verdict = await lookUp(office, code);
  await office.loseReplies(/desk\/uses/, 3);
  await office.screen.tap('Mark as used');
  await expect(verdict).toContainText('Not known yet');
  await check(office, 'Not known yet');
  await office.screen.page.reload();
  await expect(await lookUp(office, code)).toContainText('Not known yet');
  await office.screen.tap('Mark as used');
  await expect(verdict).toHaveText(accepted);
});

for (const isReloaded of [true, false]) {
  test(`days after lost replies, the ${isReloaded ? 'reloaded' : 'waiting'} desk says when it was used`, async ({
    city,
    office,
    code,
  }) => {
    const verdict = await lookUp(office, code);
    await office.loseReplies(/desk\/uses/, 3);
    await office.screen.tap('Mark as used');
    await expect(verdict).toContainText('Not known yet');
    await city.advanceHours(5 * 24);

    if (isReloaded) await office.screen.page.reload().then(() => lookUp(office, code));
    else await office.screen.tap('Mark as used');

    await expect(verdict).toHaveText('Already used');
    await expect(office.screen.text(/^Used on/)).toBeVisible();
    await expect(office.screen.button('Mark as used')).toBeDisabled();
  });
}

test("a voucher's QR code opens the desk with it looked up, after signing in, and uses nothing", async ({
  city,
  office,
  secondPhone,
}) => {
  const admin = await office.caller();
  const partner = await admin.call(adminCalls.addPartner, {
    body: { name: 'Klas', category: '', emails: ['till@example.org'] },
  });
  const params = await admin.call(adminCalls.addReward, {
    body: { partnerId: partner.id, title: 'Kifla', cost: 10, stock: 1, validDays: 7 },
  });
  const ana = await city.owner();
  await ana.dispose(await city.bin());
  const { code } = await ana.call(calls.redeemReward, { params });
  await secondPhone.page.setViewportSize({ width: 320, height: 480 });
  await secondPhone.launchSignedIn(ana);
  await secondPhone.openTab('Rewards');
  await secondPhone.tap(/^My vouchers/, /^Kifla/);
  const link = await secondPhone.scan();
  expect(link).toBe(city.url + deskPath(code));

  const till = office.screen;
  const verdict = till.page.getByRole('status');
  await till.tap('Sign out');
  await till.page.goto(link);
  await till.signIn('till@example.org');
  await expect(verdict).toHaveText('Valid');
  await till.tap('Mark as used');
  await expect(verdict).toHaveText(accepted);
  await expect(secondPhone.qr).toHaveCount(0);

  await till.page.goto(link);
  await expect(verdict).toHaveText('Already used');
  await till.tap('Next voucher');
  await expect(await lookUp(office, link)).toHaveText('Already used');
});

test('two taps at once are accepted', async ({ office, code }) => {
  const verdict = await lookUp(office, code);
  await expect(verdict).toHaveText('Valid');
  const statuses = [];
  office.screen.page.on('response', (reply) => reply.url().endsWith('/uses') && statuses.push(reply.status()));
  await office.screen.button('Mark as used').evaluate((button) => [button.click(), button.click()]);
  await expect.poll(() => statuses).toEqual([200, 200]);
  await expect(verdict).toHaveText(accepted);
});

test('the verdict changes in a browser that has replaced the texts to translate them', async ({ office, code }) => {
  const verdict = await lookUp(office, code);
  await expect(verdict).toHaveText('Valid');
  await office.screen.page.evaluate(() => {
    for (const node of [...document.querySelectorAll('main *')].flatMap(({ childNodes }) => [...childNodes])) {
      if (node instanceof Text)
        node.replaceWith(Object.assign(document.createElement('font'), { textContent: node.data }));
    }
  });
  await office.screen.tap('Mark as used');
  await expect(verdict).toHaveText(accepted);
  await expect(office.screen.text(/^Used on/)).toBeVisible();
  await office.screen.tap('Next voucher');
  await expect(office.screen.field('Voucher code')).toBeVisible();
});

test('the desk works in Cyrillic, with a code typed in it, and shows no Latin word but names and codes', async ({
  office,
  code,
}) => {
  const { screen } = office;
  const latinWords = async () =>
    (await screen.page.getByRole('main').innerText()).match(/[A-Za-z]\w*|\w+[A-Za-z]\w*/g) ?? [];
  await screen.tap('Ћирилица');
  await office.fill({ 'Код ваучера': '2' });
  await screen.tap('Провјери');
  await expect(screen.page.getByRole('alert')).toContainText('Ниједан ваш ваучер');
  expect(await latinWords()).toEqual([]);

  await office.fill({
    'Код ваучера': code.replace(/[ABCEHJKMPTX]/g, (letter) => 'АВСЕНЈКМРТХ'['ABCEHJKMPTX'.indexOf(letter)]),
  });
  await screen.tap('Провјери', 'Означи као искориштен');
  await expect(screen.page.getByRole('status')).toHaveText('Прихваћено. Уручите награду.');
  expect(await latinWords()).toEqual(['Kifla', 'Klas', code]);
  await check(office, 'Cyrillic');
});
