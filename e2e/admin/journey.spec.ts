import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test as base } from '@playwright/test';
import { calls, groupVoucherCode } from '@recycling/contract';
import iconv from 'iconv-lite';

import { openMailbox } from '../../dev/mailbox';
import { runCommand, startServerProcess } from '../../server/testing/commandLine';
import { StandInBin, Town } from '../../server/testing/people';
import { deskSize, inOwnBrowser, Office } from './office';

/** `serve` on a database that did not exist, with a real SMTP server. */
class NewCity extends Town {
  constructor(
    readonly url,
    readonly env,
    private readonly mailbox,
  ) {
    super();
  }

  async latestPasscode(email) {
    return this.mailbox.letters.find(({ to }) => to === email).passcode;
  }
}

const test = base.extend({
  city: async ({ browserName: _ }, use, { outputDir }) => {
    await mkdir(outputDir, { recursive: true });
    const mailbox = await openMailbox();
    const env = {
      DATABASE_URL: join(outputDir, 'city.sqlite'),
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'city@example.org',
    };
    const server = await startServerProcess(['serve'], env);
    await use(new NewCity(server.url, env, mailbox));
    await server.stop('SIGKILL');
    await mailbox.close();
  },
  office: ({ browser, city }, use) => inOwnBrowser(browser, city, (screen) => use(new Office(screen, city))),
  till: ({ browser, city }, use) => inOwnBrowser(browser, city, (screen) => use(new Office(screen, city))),
  phone: ({ browser, city }, use) => inOwnBrowser(browser, city, use),
});

const binList =
  'Šifra;Naziv;Adresa;Širina;Dužina;Vrsta otpada\r\nk1;Pećani;Pećani 12;44,9851;16,7023;staklo, papir\r\n';

test('from an empty database to a used voucher', async ({ city, office, till, phone }) => {
  test.slow();
  const { screen } = office;
  await screen.page.setViewportSize(deskSize);
  expect((await runCommand(['operators', 'add', 'operator@example.org'], city.env)).code).toBe(0);
  await office.signIn('operator@example.org');

  await office.open('Bins');
  await screen.tap('Import');
  await office.chooseFile('File', 'kontejneri.csv', iconv.encode(binList, 'windows-1250'));
  await office.choose({ Letters: 'Latin, saved by Excel as CSV' });
  await screen.tap('Preview');
  await expect(office.dialog).toContainText('1 new, 0 changed');
  await screen.tap('Apply');
  await expect(office.dialog).toContainText('Imported.');
  await office.submit('Close');
  await screen.tap('New key for Pećani', 'Make key');
  const bin = new StandInBin(() => city.url, await screen.field('Bin key').inputValue(), 'k1');
  await office.submit('Close');

  await office.open('Partners');
  await screen.tap('Add partner');
  await office.submit('Save', { Name: 'Pekara', 'Voucher desk addresses': 'till@example.org' });
  await office.open('Rewards');
  await screen.tap('Add reward');
  await office.choose({ Partner: 'Pekara' });
  await office.submit('Save', { 'Title in English': 'A bun', 'Cost in points': '10', Stock: '1.000' });
  await expect(office.row('A bun')).toContainText('1,000');

  const ana = await city.owner('Kovač home');
  await phone.openAs(ana);
  await phone.tap('New code', /^Glass/);
  const token = await phone.scan();
  expect((await bin.confirm(token)).body).toEqual({ result: 'ok' });
  await expect(phone.text('+10 points')).toBeVisible();
  await phone.launch();
  await phone.openTab('Rewards');
  await phone.tap(/^Redeem/, 'Yes, redeem');
  await expect(phone.text('Voucher code')).toBeVisible();
  const [{ code }] = (await ana.call(calls.listVouchers)).items;
  await expect(phone.text(groupVoucherCode(code))).toBeVisible();

  await till.signIn('till@example.org');
  await till.fill({ 'Voucher code': code.toLowerCase() });
  await till.screen.tap('Look up');
  await expect(till.screen.text('A bun')).toBeVisible();
  await till.screen.tap('Mark as used');
  await expect(till.screen.text('Accepted. Hand over the reward.')).toBeVisible();
  await expect(phone.text('Used')).toBeVisible();
  await till.screen.tap('Next voucher');
  await till.fill({ 'Voucher code': code });
  await till.screen.tap('Look up');
  await expect(till.screen.text('Already used')).toBeVisible();
  await expect(till.screen.button('Mark as used')).toBeDisabled();

  await till.screen.page.goto(`${city.url}/admin/bins`);
  await expect(till.screen.page).toHaveURL(/\/admin\/desk$/);
  await expect(till.screen.page.getByRole('navigation')).toBeHidden();

  await office.open('Scan log');
  await office.fill({ Code: token.slice(0, 8) });
  await expect(screen.page.getByRole('table', { name: 'Codes' })).toContainText('Kovač home');
  await expect(office.row('Bag in')).toContainText('Pećani');
  await office.open('Dashboard');
  await expect(screen.page.getByRole('group', { name: 'Bags this week' }).getByRole('strong')).toHaveText('1');
  const [signedOut] = await Promise.all([screen.page.waitForResponse(/sign-out$/), screen.tap('Sign out')]);
  expect(signedOut.status()).toBe(204);
  await expect(screen.field('E-mail')).toBeVisible();
  expect((await runCommand(['audit'], city.env)).code).toBe(0);
});
