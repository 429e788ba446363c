import { calls } from '@recycling/contract';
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
