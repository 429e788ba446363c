import { calls, categories, categoryNamedBy } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';

import { decodeQr } from '../testing/qr';
import { check, expect, test } from './office';

async function scanCard(page) {
  await expect(page.getByRole('figure')).toHaveCount(4);
  const tokens = [];
  for (const figure of await page.getByRole('figure').all()) tokens.push(await decodeQr(await figure.screenshot()));
  expect(tokens.map(categoryNamedBy)).toEqual(categories);
  return tokens;
}

test("a fitter tests a bin with the printed card, which clears a resident's report", async ({ city, office }) => {
  const { screen } = office;
  const bin = await city.bin();
  const health = { batteryPercent: 12, firmware: '2.1.0', fault: 'Flap jammed' };
  await bin.call(calls.reportHeartbeat, { body: { binId: bin.id, status: 'online', ...health } });
  await (await city.owner()).call(calls.reportBinProblem, { params: bin });
  await office.open('Bins');
  await expect(office.row('Centar')).toContainText('Never tested');
  await screen.page.getByRole('link', { name: 'Crew sheet' }).click();
  await expect(office.row('Centar')).toContainText(/2\.1\.0.*Flap jammed.*12% left.*did not work: 1/);
  await screen.page.getByRole('link', { name: /^Centar/ }).click();
  await expect(screen.page.getByRole('definition')).toHaveText(['12%', '2.1.0', 'Flap jammed', 'Never tested', '1']);
  await check(office, "A bin's health");

  await office.open('Bins');
  await screen.tap('Service card', 'Make a new card');
  await expect(screen.button('Print')).toBeVisible();
  await check(office, 'Service card');
  await screen.page.setViewportSize({ width: 794, height: 1123 });
  await screen.page.emulateMedia({ media: 'print' });
  await expect(screen.page.getByRole('table')).toBeHidden();
  const [plastic] = await scanCard(screen.page);
  expect((await bin.confirm(plastic)).body.result).toBe('ok');

  await screen.page.emulateMedia({ media: 'screen' });
  await screen.page.reload();
  await expect(office.row('Centar')).not.toContainText('Never tested');
  expect((await (await office.caller()).call(adminCalls.readBin, { params: bin })).problemReports).toBe(0);
});

test("the demo's service card works at a bin", async ({ city, page }) => {
  await page.goto(`${city.url}/demo/card.html`);
  await page.getByRole('button', { name: 'Make a new card' }).click();
  const [plastic] = await scanCard(page);
  expect((await (await city.bin()).check(plastic)).body).toEqual({ result: 'ok', category: 'plastic' });
});

test('a key that is shown once can be copied, and Enter leaves it on the screen', async ({ office }) => {
  const { screen } = office;
  await screen.page.context().grantPermissions(['clipboard-read']);
  await office.open('Bins');
  await screen.tap(/^New key for Centar/, 'Make key');
  await screen.field('Bin key').press('Enter');
  await screen.tap('Copy');
  await expect(screen.button('Copied')).toBeVisible();
  await expect(screen.field('Bin key')).toHaveValue(await screen.page.evaluate(() => navigator.clipboard.readText()));
});
