import { writeFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';
import { chromium, type FrameLocator, type Locator, type Page } from '@playwright/test';

import { findChromium, quietChromium } from './testing/chromium';
import { expect, test } from './testing/fixtures';

test.use({ viewport: { width: 1280, height: 860 } });

const reply = (page: Page): Locator => page.getByRole('status', { name: "The bin's reply" });

/** From a fresh demo to a QR code, using nothing but the page. */
async function showCode(page: Page, category: RegExp): Promise<FrameLocator> {
  await page.goto('/demo');
  const phone = page.frameLocator('#phone');
  await phone.getByLabel('E-mail').fill('demo@example.org');
  await phone.getByRole('button', { name: 'Send passcode' }).click();
  await phone.getByLabel('Passcode', { exact: true }).fill(await page.locator('#letters strong').innerText());
  await phone.getByRole('button', { name: 'Sign in' }).click();
  await phone.getByLabel('Household name').fill('Kovač home');
  await phone.getByRole('button', { name: 'Create household' }).click();
  await phone.getByRole('button', { name: 'New code' }).click();
  await phone.getByRole('button', { name: category }).click();
  await expect(phone.getByRole('button', { name: 'Cancel code' })).toBeVisible();
  return phone;
}

test('the demo page runs the main job: the wrong bin, no bag, then the points', async ({ page }) => {
  const phone = await showCode(page, /^Plastic/);
  const scan = page.getByRole('button', { name: 'Scan the phone on this page' });

  await page.locator('#bin').selectOption('b3');
  await scan.click();
  await expect(reply(page)).toContainText('category_mismatch');

  await page.locator('#bin').selectOption('b1');
  await page.getByLabel('A bag goes in').uncheck();
  await scan.click();
  await expect(reply(page)).toContainText('no points');

  await page.getByLabel('A bag goes in').check();
  await scan.click();
  await expect(reply(page)).toContainText('POST /bin/disposals → 200 {"result":"ok"}');
  await expect(phone.getByText('+10 points').first()).toBeVisible();
  expect((await new AxeBuilder({ page }).exclude('#phone').analyze()).violations).toEqual([]);
});

test('the stand-in bin reads a picture, a camera and a hand scanner', async ({ page, city }, testInfo) => {
  await showCode(page, /^Glass/);
  const picture = await page.locator('#phone').screenshot({ type: 'jpeg', quality: 90 });

  await page.getByLabel('Scan a picture').setInputFiles({ name: 'qr.jpg', mimeType: 'image/jpeg', buffer: picture });
  await expect(reply(page)).toContainText('points are credited');

  await page.getByLabel('Token').fill('12345');
  await page.keyboard.press('Enter');
  await expect(reply(page)).toContainText('unknown_token');

  const film = testInfo.outputPath('camera.mjpeg');
  await writeFile(film, picture);
  const camera = [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-video-capture=${film}`,
  ];
  const browser = await chromium.launch({ executablePath: findChromium(), args: [...quietChromium, ...camera] });
  try {
    const filming = await browser.newPage();
    await filming.goto(`${city.url}/demo`);
    await expect(filming.locator('#bin')).toHaveValue('b1');
    await filming.getByRole('button', { name: 'Scan with the camera' }).click();
    await expect(reply(filming)).toContainText('already_used');
  } finally {
    await browser.close();
  }
});

test('a full bin stays shut, and a double click is one showing', async ({ page }) => {
  const phone = await showCode(page, /^Paper/);
  const scan = page.getByRole('button', { name: 'Scan the phone on this page' });
  const showings = [];
  page.on('request', (request) => request.url().endsWith('/showings') && showings.push(request));

  await page.locator('#bin').selectOption(await page.locator('option', { hasText: 'Raškovac' }).getAttribute('value'));
  await scan.click();
  await expect(reply(page)).toContainText('marked full');

  await page.locator('#bin').selectOption('b1');
  await scan.dblclick();
  await expect(phone.getByText('+10 points').first()).toBeVisible();
  await expect(reply(page)).toContainText('points are credited');
  expect(showings).toHaveLength(2);
});

test('the clock expires the code on the phone', async ({ page }) => {
  const phone = await showCode(page, /^Paper/);
  await page.getByRole('button', { name: '+1 week' }).click();
  await expect(phone.getByRole('button', { name: 'Cancel code' })).toBeHidden();
  await expect(phone.getByText(/expired/i).first()).toBeVisible();
});

test('a bag waits in a bin with no connection, outlasts its code, and then counts', async ({ page }) => {
  const phone = await showCode(page, /^Plastic/);
  const connection = page.getByRole('switch', { name: 'The bin has a connection' });
  const held = page.getByRole('list', { name: 'Bags that wait in the bin' }).getByRole('listitem');

  await connection.uncheck();
  await page.getByRole('button', { name: 'Scan the phone on this page' }).click();
  await expect(reply(page)).toContainText('reports it when its connection is back');
  await expect(held).toHaveText([/plastic · Centar/]);
  await page.getByRole('button', { name: '+1 week' }).click();
  await expect(phone.getByRole('button', { name: 'Cancel code' })).toBeHidden();
  await expect(phone.getByText('+10 points')).toHaveCount(0);

  await connection.check();

  await expect(phone.getByText('+10 points').first()).toBeVisible();
  await expect(held).toHaveCount(0);
});
