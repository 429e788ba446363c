import { readFile } from 'node:fs/promises';

import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import sharp from 'sharp';

import { signInStaff } from '../../server/testing/staff';
import { check, expect, Office, operator, test } from './office';

test('every page and form meets WCAG 2.2 AA, with a busy household paused on the way', async ({ city, office }) => {
  test.slow();
  const { screen } = office;
  const [ana, bin] = [await city.owner('<b>Kovač</b>'), await city.bin()];
  for (let count = 0; count < 21; count += 1) {
    if (count === 10) await city.advanceHours(48);
    await ana.dispose(bin, ['plastic', 'paper', 'glass', 'metal'][count % 4]);
  }
  await bin.check('hello');
  await screen.page.reload();
  await office.row('At or near the weekly limit').getByRole('link').click();
  await screen.tap('Pause');
  await office.submit('Pause', { Note: 'Too many bags' });
  await office.open('Dashboard');
  await expect(office.row('At or near the weekly limit')).toContainText(/<b>Kovač<\/b>.*Paused/);
  await expect(ana.issue()).rejects.toThrow('codes_paused');

  const forms = { Bins: 'bin', Partners: 'partner', Rewards: 'reward', Episodes: 'episode', 'Sorting guide': 'item' };
  for (const name of ['Dashboard', 'Households', 'Scan log', 'Voucher desk', ...Object.keys(forms), 'Report']) {
    await office.open(name);
    await check(office, name);
    if (!forms[name]) continue;
    await screen.tap(`Add ${forms[name]}`, 'Save');
    await expect(office.dialog.getByRole('alert')).toHaveText('Not saved. Correct the marked fields.');
    await check(office, `${name} form`);
    await office.submit('Cancel');
  }

  await screen.page.getByLabel(/CSV/).check();
  // The clock has moved on, perhaps into another month.
  await screen.tap('Last 12 months');
  const [download] = await Promise.all([screen.page.waitForEvent('download'), screen.tap('Download disposals')]);
  expect((await readFile(await download.path(), 'utf8')).trim().split('\n')).toHaveLength(22);
});

test("a bin's form keeps what was typed through a refusal, an outage and a stray Escape", async ({ city, office }) => {
  const { screen } = office;
  await office.open('Bins');
  await screen.tap('Add bin');
  await office.fill({ Name: 'Đakovići', Latitude: '16,71', Longitude: '44,98' });
  await office.dialog.getByLabel('Glass').check();
  await screen.tap('Save');
  await expect(screen.field('Latitude')).toHaveAccessibleDescription(/latitude and longitude are not swapped/);

  await office.fill({ Latitude: '44,98', Longitude: '16,71' });
  await city.stop();
  await screen.tap('Save');
  await expect(office.dialog.getByRole('alert')).toContainText('The server did not answer');
  await city.startAgain();
  for (let presses = 0; presses < 2; presses += 1) {
    const question = screen.page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
    await screen.page.keyboard.press('Escape');
    await question;
  }
  await office.submit('Save');

  await screen.page.getByRole('searchbox').fill('djakovici');
  await expect(screen.page.getByRole('row')).toHaveCount(2);
  await screen.tap('Edit Đakovići');
  await office.submit('Save', { Address: 'Kozarska 2' });
  await screen.tap('Retire Đakovići');
  await office.submit('Retire');
  await expect(office.row('Kozarska 2')).toContainText('Retired');
});

test('a starter episode saved unchanged reads the same in the app', async ({ city, office }) => {
  const ana = await city.owner();
  const inBoth = () =>
    Promise.all(['en', 'sr'].map((tag) => ana.withHeaders({ 'Accept-Language': tag }).call(calls.listEpisodes)));
  const before = await inBoth();
  await office.open('Episodes');
  await office.screen.tap(`Edit ${before[0].items[0].title}`);
  await check(office, 'Starter episode');
  await office.submit('Save');
  expect(await inBoth()).toEqual(before);
});

test('an import shows its bad rows, and applies only what was previewed', async ({ office }) => {
  const { screen } = office;
  await office.open('Rewards');
  await screen.tap('Import');
  await office.chooseFile(
    'File',
    'r.csv',
    Buffer.from('partner,title,cost,stock,validDays\nKino,Film,50,5,30\nKino,Kokice,x,5,30'),
  );
  await screen.tap('Preview');
  await expect(office.dialog).toContainText('Bad rows stop this import');
  await check(office, 'Import');
  await office.dialog.getByLabel('Skip bad rows').check();
  await screen.tap('Preview', 'Apply');
  await office.submit('Close');
  await expect(office.row('Kino')).toContainText('Film');
});

test('an episode is written with a picture, and its right answer follows when answers move', async ({
  city,
  office,
}) => {
  const { screen } = office;
  const part = (name) => office.dialog.getByRole('group', { name, exact: true });
  await office.open('Episodes');
  await screen.tap('Add episode', 'Add answer');
  await office.fill({
    'Title in English': 'Jars',
    'Text in the local language': 'Tegle',
    'Question in English': 'Where?',
  });
  await office.chooseFile('Picture', 'a.png', Buffer.from('no picture'));
  await expect(office.dialog).toContainText('The file is not a PNG, JPEG or WebP picture.');
  const picture = sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } });
  await office.chooseFile('Picture', 'b.png', await picture.png().toBuffer());
  await expect(office.dialog.getByRole('img', { name: 'Picture' })).toHaveJSProperty('naturalWidth', 40);
  for (const [index, answer] of ['Paper', 'Metal', 'Glass'].entries()) {
    await part(`answer ${index + 1}`)
      .getByLabel('Answer in English')
      .fill(answer);
  }
  await part('answer 3').getByRole('radio').check();
  await screen.tap('Move up answer 3', 'Remove answer 1');
  await check(office, 'Episode');
  await office.submit('Save');
  await screen.tap('Edit Jars');
  await office.submit('Save', { Minutes: '4' });

  const ana = await city.owner();
  const episode = (await ana.call(calls.listEpisodes)).items.at(-1);
  const slides = [{ text: 'Tegle', imageUrl: expect.stringMatching(/^\/pictures\/uploaded\//) }];
  expect(episode).toMatchObject({ title: 'Jars', durationMin: 4, slides });
  const params = { id: episode.quizId };
  expect((await ana.call(calls.readQuiz, { params })).questions[0].options).toEqual(['Glass', 'Metal']);
  expect((await ana.call(calls.attemptQuiz, { params, body: { answers: [0] } })).passed).toBe(true);
});

test.describe('on a small phone in the local language', () => {
  test.use({ locale: 'bs-BA', viewport: { width: 320, height: 640 } });

  test('a cashier who is second to a voucher is told so, and one who is removed is signed out', async ({
    city,
    phone,
  }) => {
    const [admin, ana, till] = [await signInStaff(city, operator), await city.owner(), new Office(phone, city)];
    const body = { name: 'Pekara Klas', category: '', emails: ['till@example.org'] };
    const partner = await admin.call(adminCalls.addPartner, { body });
    const terms = { partnerId: partner.id, title: 'Svježa kifla', cost: 10, stock: 1, validDays: 7 };
    await ana.dispose(await city.bin());
    const { code } = await ana.call(calls.redeemReward, {
      params: await admin.call(adminCalls.addReward, { body: terms }),
    });

    await phone.page.goto('/admin/');
    await till.fill({ 'E-pošta': 'till@example.org' });
    await check(till, 'Sign in');
    await phone.tap('Pošalji kod');
    await expect(phone.field('Kod za prijavu')).toBeFocused();
    await till.fill({ 'Kod za prijavu': await city.latestPasscode('till@example.org') });
    await phone.tap('Prijava');
    await till.fill({ 'Kod vaučera': 'WRONG' });
    await phone.tap('Provjeri');
    await expect(phone.page.getByRole('alert')).toContainText('Nijedan vaš vaučer');
    await check(till, 'Wrong code');
    await till.fill({ 'Kod vaučera': code });
    await phone.tap('Provjeri');
    await expect(phone.text('Važeći')).toBeVisible();
    await check(till, 'Valid voucher');

    await admin.call(adminCalls.markVoucherUsed, { body: { code } });
    await phone.tap('Označi kao iskorišten');
    await expect(phone.text('Već iskorišten')).toBeVisible();
    await check(till, 'Used voucher');

    await admin.call(adminCalls.changePartner, { params: partner, body: { ...body, emails: [] } });
    await phone.page.reload();
    await expect(phone.field('E-pošta')).toBeVisible();
  });
});
