import { calls } from '@recycling/contract';

import { openMailbox } from '../../dev/mailbox';
import { startServerProcess } from '../../server/testing/commandLine';
import { check, expect, test } from './office';

test('the dashboard and the report show households and points', async ({ city, office }) => {
  const { screen } = office;
  const ana = await city.owner();
  await ana.dispose(await city.bin());
  await screen.page.reload();
  await expect(screen.text('Households hold 10 unspent points. All the rewards in stock cost 5,150.')).toBeVisible();
  await expect(screen.page.getByRole('alert')).toHaveCount(0);

  await office.open('Report');
  await screen.tap('Last 12 months');
  const months = screen.page.getByRole('table', { name: 'By month' }).getByRole('row');
  await expect(months).toHaveCount(13);
  await expect(months.last().getByRole('cell')).toHaveText([/^\w+ \d{4}$/, '1', '1', '1', '0.0']);
  await check(office, 'the report');
  const [download] = await Promise.all([screen.page.waitForEvent('download'), screen.tap('Download vouchers used')]);
  expect(download.suggestedFilename()).toMatch(/^vouchers-used-.*\.xlsx$/);
});

test('the dashboard says that mail fails, and stops once it works again', async ({ city, office }) => {
  const { page } = office.screen;
  let isRefusing = true;
  const refusal = Object.assign(new Error('5.7.1 Sender address rejected'), { responseCode: 554 });
  const mailbox = await openMailbox({ onRcptTo: (_to, _session, done) => done(isRefusing ? refusal : undefined) });
  await city.stop();
  const env = { ...city.env, PORT: new URL(city.url).port, SMTP_URL: mailbox.smtpUrl, MAIL_FROM: 'city@example.org' };
  const server = await startServerProcess(['serve'], { ...env, BACKUP_DIR: 'off' });
  const askForPasscode = () => city.visitor.attempt(calls.requestPasscode, { body: { email: 'ana@example.org' } });

  try {
    await askForPasscode();
    await page.reload();
    await expect(page.getByRole('alert')).toHaveText(/^Mail cannot be sent.*recycling-rewards doctor/);
    await check(office, 'the dashboard');

    isRefusing = false;
    await askForPasscode();
    await page.reload();
    await expect(page.getByText('Bags this week')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  } finally {
    await Promise.all([server.stop(), mailbox.close()]);
  }
});
