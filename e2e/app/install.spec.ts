import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';

import sharp from 'sharp';

import { expect, type Phone, test } from './phone';

async function installFacts({ page }: Phone) {
  const browser = await page.context().newCDPSession(page);
  const { url, data, errors } = await browser.send('Page.getAppManifest');
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  // A test's window is a private one, which no site can install from.
  const faults = [...errors, ...installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')];
  return { url, faults, ...JSON.parse(data ?? '{}') };
}

test('the web app installs, under a name and a title that follow the language', async ({ phone }) => {
  const { page } = phone;
  await phone.launch();
  for (const [choice, name, lang] of [
    [/^Српски/, 'Награде за рециклажу', 'sr-Cyrl'],
    [/^Srpski/, 'Nagrade za reciklažu', 'sr-Latn'],
    [/^English/, 'Recycling Rewards', 'en'],
  ] as const) {
    await page.getByRole('radio', { name: choice }).click();
    await expect(page).toHaveTitle(name);
    await expect(page.locator('html')).toHaveAttribute('lang', lang);
    await expect.poll(() => installFacts(phone)).toMatchObject({ name, lang, display: 'standalone', faults: [] });
  }

  const { url, icons } = await installFacts(phone);
  expect(icons.map(({ purpose }: { purpose: string }) => purpose)).toContain('maskable');
  for (const { src, sizes } of icons) {
    const { width, height } = await sharp(await (await page.request.get(new URL(src, url).href)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test("the logo shows before any of the app's code has come", async ({ phone }) => {
  const { page } = phone;
  const held: (() => Promise<void>)[] = [];
  await page.route('**/index-*.js', (route) => void held.push(() => route.continue()));
  const launching = phone.launch();
  await expect(page.locator('#splash svg')).toBeInViewport();

  await expect.poll(() => held.length).toBe(1);
  await held[0]?.();
  await launching;
  await expect(phone.field('E-mail')).toBeVisible();
  await expect(page.locator('#splash')).toHaveCount(0);
});

test('a first visit takes at most 340 kB up to Sign in, and 535 with all that is kept for offline use', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.launch();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const { beforeSignIn, cached } = await page.evaluate(async () => ({
    beforeSignIn: [
      location.href,
      ...[...document.querySelectorAll('script[defer], link[rel=preload]')].map((tag) => tag.src ?? tag.href),
    ],
    cached: (await (await caches.open('app-shell')).keys()).map(({ url }) => url),
  }));

  async function bytes(urls: string[]): Promise<number> {
    let sum = 0;
    for (const url of urls) {
      const [reply] = await once(get(url, { headers: { 'Accept-Encoding': 'br' } }), 'response');
      sum += (await buffer(reply)).length;
    }
    return sum;
  }
  expect(await bytes(beforeSignIn)).toBeLessThan(340_000);
  expect(await bytes(cached)).toBeLessThan(535_000);
});
