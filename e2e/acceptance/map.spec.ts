import { binsInSight, mapOf } from '../app/binMap';
import { expect, test } from '../app/phone';

test('check 11: Map without permission', async ({ city, phone }) => {
  // Granting nothing denies everything.
  await phone.page.context().grantPermissions([]);
  await phone.openAs(await city.owner());
  expect(
    await phone.page.evaluate(async () => (await navigator.permissions.query({ name: 'geolocation' })).state),
  ).toBe('denied');

  await phone.openTab('Bin map');

  await expect(phone.text(/^Location is off/)).toBeVisible();
  await expect.poll(() => binsInSight(phone)).toBe(12);

  // The sample bin Centar stands on the city's centre, which zooming keeps in the middle.
  await phone.tap('Zoom in');
  await expect(async () => {
    await phone.tap('Zoom in');
    await expect(phone.button(/^Centar/)).toBeVisible({ timeout: 2000 });
  }).toPass();
  const [map, centar] = [await mapOf(phone).boundingBox(), await phone.button(/^Centar/).boundingBox()];
  expect(Math.abs(centar.x + centar.width / 2 - (map.x + map.width / 2))).toBeLessThan(8);
  expect(Math.abs(centar.y + centar.height / 2 - (map.y + map.height / 2))).toBeLessThan(8);
});
