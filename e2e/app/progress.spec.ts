import { calls } from '@recycling/contract';

import { offerBun, ownerWith } from './offers';
import { expect, test } from './phone';

test('Progress and the points history show a two-week streak, and again after a start with no signal', async ({
  city,
  phone,
}) => {
  await offerBun(city);
  // Noon on a Wednesday is far from the turn of a week, wherever the city's clocks stand.
  const nextWednesdayNoon = new Date().setUTCHours(24 * (10 - new Date().getUTCDay()) + 12, 0, 0, 0);
  await city.advanceHours((nextWednesdayNoon - Date.now()) / 3_600_000);
  const ana = await ownerWith(city, 20);
  await city.advanceHours(7 * 24);
  await ana.dispose(await city.bin());
  await ana.call(calls.redeemReward, { params: { id: 'bun' } });
  await phone.openAs(ana);

  async function expectProgress() {
    await phone.tap(/^On par/);
    const weeks = phone.page.getByRole('img', { name: /disposals?$/ });
    await expect(weeks).toHaveCount(12);
    await expect(weeks.nth(10)).toHaveAccessibleName(/^Week of \d+ \w+: 2 disposals$/);
    await expect(weeks.nth(11)).toHaveAccessibleName('This week: 1 disposal');
    await expect(phone.text('Best streak: 2 weeks')).toBeVisible();
    await expect(phone.text('1 of 4')).toBeVisible();
    await phone.tap(/^Points history/);
    await expect(phone.text('40 points earned in all')).toBeVisible();
    await expect(phone.text('+10')).toHaveCount(4);
    await expect(phone.text('Streak bonus')).toBeVisible();
    await phone.page.getByRole('radio', { name: 'Spent' }).click();
    await expect(phone.text(/^[+−]\d+$/)).toHaveText(['−20']);
  }

  await expectProgress();
  await phone.loseSignal();
  await city.stop();
  await phone.launch();
  await expectProgress();
});
