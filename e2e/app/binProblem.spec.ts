import { adminCalls } from '@recycling/contract/admin';

import { signInStaff } from '../../server/testing/staff';
import { expect, test } from './phone';
import { phoneSizes, screenCheck } from './screenCheck';

async function reportedBins(city) {
  const operator = await signInStaff(city, 'operator@example.org');
  return async () =>
    (await operator.call(adminCalls.listAllBins)).items.filter((bin) => bin.problemReports > 0).map(({ name }) => name);
}

test('a dead bin is reported from Code view with no signal, and the city hears of it after a restart', async ({
  city,
  phone,
}) => {
  const [ana, reported] = [await city.owner(), await reportedBins(city)];
  const check = await screenCheck(phone, phoneSizes[0]);
  const dialog = phone.page.getByRole('dialog');
  await phone.openAs(ana);
  await phone.tap('Code for glass');
  await expect(phone.qr).toBeVisible();
  await phone.loseSignal();

  await phone.tap("This bin didn't work");
  await phone.field('Search address').fill('centar');
  await check(phone.text('Which bin was it?'));
  await dialog.getByRole('button', { name: /^Centar/ }).click();
  await check(phone.text(/Your report is saved/));
  await expect(dialog).toContainText('earns no points');
  await expect(dialog.getByRole('button', { name: /made up/ })).not.toContainText('Centar');
  expect(await reported()).toEqual([]);

  await phone.page.reload();
  await expect(phone.button('New code')).toBeVisible();
  await phone.regainSignal();
  await expect.poll(reported).toEqual(['Centar (made up)']);
  expect((await ana.household()).points).toBe(0);
});

test("a bin's card reports it in one tap", async ({ city, phone }) => {
  const reported = await reportedBins(city);
  const check = await screenCheck(phone, phoneSizes[1]);
  await phone.openAs(await city.owner());
  await phone.openTab('Bin map');
  await phone.field('Search address').fill('centar');

  await phone.page
    .getByRole('group', { name: /^Centar/ })
    .getByRole('button', { name: "This bin didn't work" })
    .click();

  await check(phone.text(/The city has your report/));
  expect(await reported()).toEqual(['Centar (made up)']);
});
