import { readFile } from 'node:fs/promises';

import { calls } from '@recycling/contract';

import { operator } from '../admin/office';
import { expect, test } from './phone';
import { phoneSizes, screenCheck } from './screenCheck';

const contact = { OPERATOR_NAME: 'Čistoća', SUPPORT_EMAIL: 'help@example.org', SUPPORT_PHONE: '052 123-456' };

for (const { name, path, email, inside } of [
  { name: 'the app', path: '/app/', email: 'ana@pošta.ba', inside: 'Create household' },
  { name: 'the admin', path: '/admin/', email: operator, inside: 'Sign out' },
]) {
  test(`${name}: the passcode step outlasts a reload, and five wrong passcodes lock nobody out`, async ({
    city,
    phone,
  }) => {
    await phone.page.goto(path);
    await phone.askForPasscode(email);
    await phone.page.reload();

    for (let count = 0; count < 5; count += 1) {
      await city.visitor.attempt(calls.signIn, { body: { email, passcode: 'wrong' } });
    }
    await phone.field('Passcode').fill(await city.latestPasscode(email));
    await phone.tap('Sign in');
    await expect(phone.text(/^Too many wrong passcodes/)).toBeVisible();
    await phone.tap('Resend');
    await expect(phone.text(/^A new (pass)?code is on its way/)).toBeVisible();
    await phone.field('Passcode').fill(await city.latestPasscode(email));
    await phone.tap('Sign in');

    await expect(phone.button(inside)).toBeVisible();
    expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('since');
  });

  test(`${name}: a passcode that one already has signs in, also when the first reply is lost`, async ({
    city,
    phone,
  }) => {
    const passcode = await city.mailPasscode(email);
    await phone.page.goto(path);
    await phone.page.route(/auth\/verify|api\/sign-in/, (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });

    await phone.field('E-mail').fill(email);
    await phone.tap('I already have a passcode');
    await phone.field('Passcode').fill(passcode);
    await phone.tap('Sign in');
    await expect(phone.text(/Check (your|the) connection/)).toBeVisible();
    await phone.tap('Sign in');

    await expect(phone.button(inside)).toBeVisible();
  });
}

test('Sign in gives the contact and the privacy page, on a small phone too', async ({ city, phone }) => {
  await city.stop();
  await city.startAgain(contact);
  const check = await screenCheck(phone, phoneSizes[1]);
  await phone.launch();
  await phone.askForPasscode('ana@example.org');
  await check(phone.text(/Contact: 052 123-456, help@example.org$/));

  const [privacy] = await Promise.all([phone.page.context().waitForEvent('page'), phone.tap('Privacy')]);
  await expect(privacy.getByText('The service is run by Čistoća')).toBeVisible();
  await privacy.getByRole('link', { name: 'Ћирилица' }).click();
  await expect(privacy.getByRole('heading', { name: 'Брисање налога' })).toBeVisible();
});

test('Settings downloads my data, and signs out the other phones', async ({ city, phone }) => {
  const lostPhone = await city.owner('Kovač home');
  await phone.openAs(lostPhone);
  await phone.openTab('Settings');

  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(/^Download my data/)]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    user: { email: lostPhone.user.email },
    household: { name: 'Kovač home' },
  });

  await phone.tap('Sign out other phones', 'Sign them out');
  await expect(phone.text('Your other phones are signed out.')).toBeVisible();
  expect((await lostPhone.attempt(calls.readAccount)).status).toBe(401);
  await phone.page.reload();
  await expect(phone.button('New code')).toBeVisible();
});

test('a mistyped domain gets a hint, before the mail and after it', async ({ city, phone }) => {
  await phone.launch();
  await phone.field('E-mail').fill('ana@hotmial.com');
  await phone.tap('Did you mean hotmail.com?');
  await expect(phone.field('E-mail')).toHaveValue('ana@hotmail.com');

  await phone.askForPasscode('ana@gmial.com');
  await phone.tap('Did you mean gmail.com?');
  await expect(phone.text(/on its way to ana@gmail\.com/)).toBeVisible();
  await phone.field('Passcode').fill(await city.latestPasscode('ana@gmail.com'));
  await phone.tap('Sign in');
  await expect(phone.text('Signed in as ana@gmail.com')).toBeVisible();
});

test('with no household, my data, the contact, the language and my other phones are in reach', async ({
  city,
  phone,
}) => {
  await city.stop();
  await city.startAgain(contact);
  const lostPhone = await city.signIn();
  const check = await screenCheck(phone, phoneSizes[1]);
  await phone.launchSignedIn(await city.signIn(lostPhone.user.email));
  await check(phone.button(/^052 123-456/));
  await expect(phone.button(/^Privacy/)).toBeVisible();

  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(/^Download my data/)]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).user.email).toBe(lostPhone.user.email);
  await phone.tap('Sign out other phones', 'Sign them out');
  await expect(phone.text('Your other phones are signed out.')).toBeVisible();
  expect((await lostPhone.attempt(calls.readAccount)).status).toBe(401);
  await phone.page.getByRole('radio', { name: 'Ћирилица' }).click();
  await expect(phone.button('Направи домаћинство')).toBeVisible();
});
