import { calls } from '@recycling/contract';

import { importBins } from './binMap';
import { importText } from './offers';
import { expect, test } from './phone';

const rows = Array.from({ length: 120 }, (_, index) => index + 1);

/** Scrolls the list that shows, as a thumb does, until `last` is drawn. */
async function scrollTo(phone, last) {
  await phone.page.mouse.move(200, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(last).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 120_000 });
}

const rewardsFile = (lines) => ['id,partner,title,cost,stock,validDays', ...lines].join('\n');

test('120 rewards, episodes and bins can each be read to the end', async ({ city, phone }) => {
  test.slow();
  const quiz = { questions: [{ prompt: 'Where?', options: ['Here', 'There'], correctIndex: 0 }] };
  const episodes = rows.map((n) => ({
    title: `Episode ${n}`,
    durationMin: 1,
    slides: [{ text: 'Tip', imageUrl: '' }],
    quiz,
  }));
  await importText(city, 'rewards', 'all.csv', rewardsFile(rows.map((n) => `x${n},Shop,Offer ${n},5,9,30`)));
  await importText(city, 'episodes', 'all.json', JSON.stringify(episodes));
  await importBins(
    city,
    rows.map((n) => [`Island ${n}`, n / 1000, 0]),
  );
  await phone.openAs(await city.owner());

  await phone.openTab('Rewards');
  await scrollTo(phone, phone.text('Offer 120'));
  await phone.openTab('Learn');
  await scrollTo(phone, phone.text('Episode 120'));
  await phone.openTab('Bin map');
  await phone.tap('List');
  await scrollTo(phone, phone.text('Island 120'));
});

test('behind 120 bags and 120 expired vouchers, the good one is first and the history is whole', async ({
  city,
  phone,
}) => {
  test.slow();
  await importText(
    city,
    'rewards',
    'two.csv',
    rewardsFile(['good,Shop,A coat,2,9,900', 'brief,Shop,A mint,1,200,1', 'old,Shop,A bun,1,9,1']),
  );
  const [ana, bin] = [await city.owner(), await city.bin()];
  await ana.dispose(bin, 'glass');
  await ana.call(calls.redeemReward, { params: { id: 'good' } });
  await ana.call(calls.redeemReward, { params: { id: 'old' } });
  // One member alone would pass the limit of writes a minute.
  const members = [ana, await city.memberWith(ana), await city.memberWith(ana)];
  for (const n of rows) {
    await members[n % 3].dispose(bin, 'paper');
    await members[n % 3].call(calls.redeemReward, { params: { id: 'brief' } });
    if (n % 10 === 0) await city.advanceHours(7 * 24);
  }
  const { points, lifetimePoints } = await ana.household();
  expect(lifetimePoints - 123).toBe(points);
  await phone.openAs(ana);
  await phone.tap(/^Codes history/);
  await scrollTo(phone, phone.button(/^Glass.*Used/s));
  await phone.tap('Back');
  await phone.openTab('Rewards');

  await phone.tap('My vouchers 1 ready to use');
  await expect(phone.button(/^A (coat|mint)/).first()).toContainText(/A coat.*Issued/s);
  await scrollTo(phone, phone.button(/^A bun/));
  await phone.tap('Back', /Points history$/);
  await expect(phone.text(`${lifetimePoints.toLocaleString('en')} points earned in all`)).toBeVisible();
  await expect(phone.text(/^Centar \(made up\)\s/).first()).toBeVisible();
  await scrollTo(phone, phone.text('Glass'));
  await phone.page.getByRole('radio', { name: 'Spent' }).click();
  await scrollTo(phone, phone.text('−2'));
});
