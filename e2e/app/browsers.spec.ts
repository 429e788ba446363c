import { calls, invitationPath } from '@recycling/contract';

import { guardedApis } from '../../scripts/guardedApis';
import { expect, test } from './phone';

const blocked = "{ get() { throw new DOMException('Access is denied', 'SecurityError'); } }";

for (const [name, script] of Object.entries({
  blocked: `for (const name of ['localStorage', 'sessionStorage']) Object.defineProperty(window, name, ${blocked});
    Object.defineProperty(navigator, 'serviceWorker', ${blocked});`,
  missing:
    "for (const name of ['localStorage', 'sessionStorage']) Object.defineProperty(window, name, { value: null })",
  full: "Storage.prototype.setItem = () => { throw new DOMException('Full', 'QuotaExceededError'); }",
})) {
  test(`${name} storage stops neither a sign-in nor a code, nor the voucher desk`, async ({ city, phone }) => {
    const { page } = phone;
    await page.addInitScript(script);
    await phone.openAs(await city.owner());
    await expect(phone.text(/nothing will be kept for offline use/)).toBeVisible();
    await phone.tap('New code', /^Glass/);
    await (await city.bin()).confirm(await phone.scan());
    await expect(phone.text('+10 points').first()).toBeVisible();

    await page.goto('/admin/');
    await page.getByLabel('E-mail').fill('operator@example.org');
    await page.keyboard.press('Enter');
    await expect(page.getByLabel('Passcode')).toBeVisible();
  });
}

test('the app works without the APIs that the browser check lets it name', async ({ city, phone }) => {
  await phone.page.addInitScript((apis) => {
    for (const api of apis) {
      const [owner, member] = api.replace(/^navigator/, 'Navigator').split('.');
      if (!member) delete window[owner];
      else if (window[owner]) [window[owner], window[owner].prototype].forEach((holder) => delete holder?.[member]);
    }
  }, guardedApis);
  await phone.openAs(await city.owner());
  await phone.openTab('Bin map');
  await expect(phone.button('List')).toBeVisible();
  await phone.openTab('Home');
  await phone.tap('New code', /^Glass/);
  await (await city.bin()).confirm(await phone.scan());
  await expect(phone.text('+10 points').first()).toBeVisible();
});

for (const path of ['/app/', '/admin/']) {
  test(`an older browser gets one sentence at ${path}`, async ({ browser, city }) => {
    const page = await browser.newPage();
    await page.addInitScript('delete Object.hasOwn');
    await page.goto(city.url + path);
    await expect(page.getByRole('alert')).toContainText('This browser is too old');
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await page.close();
  });
}

test('a first visit that loses its scripts offers "Try again"', async ({ phone }) => {
  const { page } = phone;
  await page.route('**/*.js', (route) => route.abort());
  await phone.launch();
  await page.unrouteAll();
  await page.getByRole('link', { name: 'Try again' }).click();
  await expect(phone.field('E-mail')).toBeVisible();
});

test('"Try again" keeps the code of an invitation, however often the main script is lost', async ({ city, phone }) => {
  const { page } = phone;
  const { joinCode } = await (await city.owner()).household();
  const tryAgain = () =>
    Promise.all([page.waitForEvent('load'), page.getByRole('link', { name: 'Try again' }).click()]);
  await page.route('**/index-*.js', (route) => route.abort());
  await page.goto(city.url + invitationPath(joinCode));
  await tryAgain();
  await page.unrouteAll();
  await tryAgain();
  await phone.signIn('marko@example.org');
  await expect(phone.field('Household code')).toHaveValue(joinCode);
});

test('a phone that was signed out while its hub was down is wiped at first contact', async ({ city, phone }) => {
  const ana = await city.owner();
  const code = await ana.issue('glass');
  const hub = await phone.controlHub();
  await phone.openAs(ana);
  await phone.page.route('**/account', (route) => route.abort());
  await Promise.all([phone.page.waitForEvent('requestfailed'), hub.cut()]);

  await ana.call(calls.signOutOthers);
  await phone.page.unrouteAll();

  await expect(phone.text(/^This phone was signed out/)).toBeVisible({ timeout: 30_000 });
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(code.token);
});

test.describe('on an iPhone', () => {
  test.use({ userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 15_8 like Mac OS X) Version/15.6 Mobile Safari/604.1' });

  test('Sign in says to install the app first, until it is installed', async ({ phone }) => {
    await phone.launch();
    await expect(phone.text(/Add to Home Screen/)).toBeVisible();
    await phone.page.addInitScript('navigator.standalone = true');
    await phone.launch();
    await expect(phone.field('E-mail')).toBeVisible();
    await expect(phone.text(/Add to Home Screen/)).toHaveCount(0);
  });
});
