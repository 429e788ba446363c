import { readFile } from 'node:fs/promises';

import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { parse } from 'csv-parse/sync';

import { StandInBin } from '../../server/testing/people';
import { check, expect, operator, test } from './office';

const cinema = 'A cinema ticket';
const place = { address: '', lat: 44.98, lon: 16.71, categories: ['glass'], status: 'online' };
const alertOf = (office) => office.dialog.getByRole('alert');

async function rewardsCalled(office, wanted) {
  const { items } = await (await office.caller()).call(adminCalls.listAllRewards);
  return items.filter(({ title }) => title === wanted);
}

test('a save whose reply is lost changes one thing, however it is followed up', async ({ office }) => {
  const { screen } = office;
  await office.open('Rewards');
  async function saveUnanswered(fields) {
    await office.loseReplies(/api\/rewards/);
    await office.fill(fields);
    await screen.tap('Save');
    await expect(alertOf(office)).toContainText('The server did not answer');
  }

  await screen.tap('Add reward');
  await office.choose({ Partner: 'Pretend Bakery (made up)' });
  await saveUnanswered({ 'Title in English': 'A bun', 'Cost in points': '10', Stock: '14' });
  await screen.page.reload();
  await office.submit('Save');
  await screen.tap('Edit A bun');
  await saveUnanswered({ Stock: '50' });
  await office.submit('Save');
  expect(await rewardsCalled(office, 'A bun')).toMatchObject([{ stock: 50 }]);

  await screen.tap('Edit A bun');
  await saveUnanswered({ Stock: '60' });
  await office.fill({ Stock: '70' });
  await screen.tap('Save');
  await expect(alertOf(office)).toContainText('this record has changed');
  await screen.tap('Load the saved version');
  await expect(screen.field('Stock')).toHaveValue('60');
  await office.submit('Save', { Stock: '70' });
  expect(await rewardsCalled(office, 'A bun')).toMatchObject([{ stock: 70 }]);

  await screen.tap('Add reward');
  await office.choose({ Partner: 'Pretend Bakery (made up)' });
  await saveUnanswered({ 'Title in English': 'A roll', 'Cost in points': '10', Stock: '1' });
  await office.fill({ Stock: '2' });
  await screen.tap('Save');
  await expect(alertOf(office)).toContainText('Your earlier try did go through');
  await expect(screen.button('Save')).toBeHidden();
  expect(await rewardsCalled(office, 'A roll')).toMatchObject([{ stock: 1 }]);
});

test("a form that was opened before a colleague's change saves nothing until it has loaded that change", async ({
  office,
}) => {
  const { screen } = office;
  const colleague = await office.caller();
  const stored = async () => (await colleague.call(adminCalls.listAllEpisodes)).items[0];
  const episode = await stored();
  const texts = screen.field('Text in English');
  await office.open('Episodes');
  await screen.tap(`Edit ${episode.title.en}`);
  await texts.nth(1).fill('Mine');
  episode.slides[0].text.en = 'Theirs';
  await colleague.call(adminCalls.changeEpisode, { params: episode, body: episode });

  await screen.tap('Save');
  await expect(alertOf(office)).toContainText('Not saved: this record has changed');
  await expect(texts.nth(1)).toHaveValue('Mine');
  await expect(screen.button('Save')).toBeHidden();
  await check(office, 'Changed meanwhile');

  await screen.tap('Load the saved version');
  await expect(texts.first()).toHaveValue('Theirs');
  await expect(alertOf(office)).toBeHidden();
  await texts.nth(1).fill('Mine');
  await office.submit('Save');
  expect((await stored()).slides.slice(0, 2).map(({ text }) => text.en)).toEqual(['Theirs', 'Mine']);
});

test('a picture on its way follows its slide, and is dropped with it', async ({ office }) => {
  const { screen } = office;
  const slide = (number) => office.dialog.getByRole('group', { name: `Slide ${number}` });
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await screen.page.route(/api\/pictures/, (route) => released.then(() => route.continue()));
  await office.open('Episodes');
  await screen.tap('Add episode', 'Add slide', 'Add slide');
  const picture = { name: 'a.png', mimeType: 'image/png', buffer: await screen.page.screenshot() };
  for (const number of [1, 3]) await slide(number).getByLabel('Picture', { exact: true }).setInputFiles(picture);

  await screen.tap('Remove slide 1');
  release();

  await expect(screen.button('Save')).toBeEnabled();
  await expect(slide(2).getByRole('img')).toBeVisible();
  await expect(slide(1).getByRole('img')).toHaveCount(0);
});

test('pausing a household that a colleague has just paused says that the note is not saved', async ({
  city,
  office,
}) => {
  const params = await (await city.owner()).household();
  await office.screen.page.goto(`${city.url}/admin/households/${params.id}`);
  await office.screen.tap('Pause');
  await (await office.caller()).call(adminCalls.pauseHousehold, { params, body: { paused: true } });
  await office.fill({ Note: 'Empty bags' });
  await office.dialog.getByRole('button', { name: 'Pause' }).click();
  await expect(alertOf(office)).toContainText('your note is not saved');
});

test('an unsaved episode outlives Back, a reload and an ended sign-in, until it is discarded', async ({ office }) => {
  const { screen } = office;
  const typed = { 'Title in English': 'Jars', 'Text in the local language': 'Tegle' };
  async function expectKept() {
    for (const [label, text] of Object.entries(typed)) await expect(screen.field(label)).toHaveValue(text);
    await expect(office.dialog.getByRole('radio')).toHaveCount(3);
  }
  await office.open('Episodes');
  await screen.tap('Add episode', 'Add answer');
  await office.fill(typed);

  await screen.page.goBack();
  await expect(office.dialog).toBeHidden();
  await screen.page.goForward();
  await expectKept();
  await screen.page.reload();
  await expectKept();
  await (await office.caller()).call(adminCalls.signOutStaff);
  await office.chooseFile('Picture', 'a.png', Buffer.from('any call will do'));
  await screen.signIn(operator);
  await expectKept();

  screen.page.once('dialog', (question) => question.accept());
  await office.submit('Cancel');
  await screen.page.reload();
  await screen.tap('Add episode');
  await expect(screen.field('Title in English')).toBeEmpty();
});

test('a change that was undone does not come back after a reload', async ({ office }) => {
  const { screen } = office;
  const drafts = () => screen.page.evaluate(() => sessionStorage['recycling-admin-unfinished'] ?? '');
  await office.open('Partners');
  await screen.tap('Add partner');
  await office.fill({ Name: 'Klas' });
  await expect.poll(drafts).toContain('Klas');
  await office.fill({ Name: '' });
  await expect.poll(drafts).not.toContain('Klas');

  await screen.page.reload();
  await screen.tap('Add partner');
  await expect(screen.field('Name')).toBeEmpty();
});

test('a picture whose upload failed can be chosen again', async ({ office }) => {
  const { screen } = office;
  const picture = { name: 'a.png', mimeType: 'image/png', buffer: await screen.page.screenshot() };
  const input = office.dialog.getByLabel('Picture', { exact: true });
  await office.loseReplies(/api\/pictures/);
  await office.open('Episodes');
  await screen.tap('Add episode');
  await input.setInputFiles(picture);
  await expect(input).toHaveAccessibleDescription(/^The server did not answer/);

  // A browser fires no change event for the file that the field already holds.
  await input.dispatchEvent('click');
  await expect(input).toHaveValue('');
  await input.setInputFiles(picture);
  await expect(office.dialog.getByRole('img', { name: 'Picture' })).toBeVisible();
});

test('nothing is chosen for the clerk, and each fault is worded at its field', async ({ office }) => {
  const { screen } = office;
  const choice = (name) => office.dialog.getByRole('combobox', { name, exact: true });
  screen.page.on('dialog', (question) => question.accept());

  await office.open('Rewards');
  await screen.tap('Add reward');
  await office.fill({ 'Title in English': 'x'.repeat(201), 'Cost in points': '0', Stock: 'many' });
  await screen.tap('Save');
  await expect(choice('Partner')).toHaveAccessibleDescription('Choose one.');
  await expect(screen.field('Title in English')).toHaveAccessibleDescription(/^Too long.* 200/);
  await expect(screen.field('Cost in points')).toHaveAccessibleDescription('The least is 1.');
  await expect(screen.field('Stock')).toHaveAccessibleDescription('Type a number.');
  await office.submit('Cancel');

  await office.open('Episodes');
  await screen.tap('Add episode', 'Save');
  await expect(office.dialog.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(office.dialog).toContainText('Mark the right answer.');
  await office.submit('Cancel');

  await office.open('Sorting guide');
  await screen.tap('Add item', 'Save');
  for (const name of ['Goes in', 'Language']) await expect(choice(name)).toHaveAccessibleDescription('Choose one.');
  await office.choose({ 'Goes in': 'Not for these bins', Language: 'English' });
  await office.submit('Save', { Item: 'Anvil' });

  await office.open('Partners');
  await screen.tap('Add partner');
  await office.fill({ Name: 'pretend  bakery (made up)', 'Voucher desk addresses': 'till@example.org\nnobody' });
  await screen.tap('Save');
  await expect(screen.field('Voucher desk addresses')).toHaveAccessibleDescription(
    '“nobody”: This is not an e-mail address.',
  );
  await office.fill({ 'Voucher desk addresses': '' });
  await screen.tap('Save');
  await expect(screen.field('Name')).toHaveAccessibleDescription(/^A partner with this name exists already/);
});

test("a reward has a title in each language and a household's limit, which can be taken off again", async ({
  city,
  office,
}) => {
  const ana = (await city.owner()).withHeaders({ 'Accept-Language': 'sr' });
  const offered = async () => (await ana.call(calls.listRewards)).items.find(({ id }) => id === 'r4');
  await office.open('Rewards');
  await office.screen.tap(`Edit ${cinema}`);
  await office.submit('Save', { 'Title in the local language': 'Karta za kino', 'Most per household': '2' });
  expect(await offered()).toMatchObject({ title: 'Karta za kino', perHousehold: 2, stock: 10 });
  await office.screen.tap(`Edit ${cinema}`);
  await office.submit('Save', { 'Most per household': '' });
  expect(await offered()).toMatchObject({ title: 'Karta za kino', perHousehold: null });
});

test("bringing back a retired partner's reward, and a silent bin's status, say what will happen", async ({
  city,
  office,
}) => {
  const { screen } = office;
  await office.open('Partners');
  await screen.tap('Retire Daydream Cinema (made up)');
  await office.submit('Retire');
  await office.open('Rewards');
  await screen.tap(`Retire ${cinema}`);
  await office.submit('Retire');
  await screen.tap(`Bring back ${cinema}`);
  await expect(office.dialog).toContainText('it stays out of the app until you bring the partner back');
  await office.submit('Bring back');
  await expect(office.row(cinema)).toContainText('Partner retired');

  const bin = await city.bin();
  await bin.call(calls.reportHeartbeat, {
    body: { binId: bin.id, status: 'online', fill: { plastic: 95, glass: 40 } },
  });
  await city.advanceHours(1);
  await office.open('Bins');
  await expect(office.row('Centar (made up)')).toContainText(/Plastic 95%, full.*Glass 40%.*Silent/);
  await screen.tap('Edit Centar (made up)');
  await expect(office.dialog.getByLabel('Status')).toHaveAccessibleDescription(
    /shows it as offline until it reports again/,
  );
});

test('keyless bins get their keys in one download, even if the first reply is lost', async ({ city, office }) => {
  const { screen } = office;
  const admin = await office.caller();
  for (const name of ['=Trg', 'Pećani;=1', 'Urije'])
    await admin.call(adminCalls.addBin, { body: { ...place, id: name.slice(1), name } });
  await office.open('Bins');
  await expect(screen.text(/^3 bins have no key/)).toBeVisible();

  await screen.tap('Make their keys');
  await admin.call(adminCalls.makeBinKey, { params: { id: 'rije' } });
  await screen.tap('Make keys and download');
  await expect(alertOf(office)).toContainText('This has changed');
  await office.submit('Close');

  await office.loseReplies(/bin-keys/);
  await screen.tap('Make their keys', 'Make keys and download');
  await expect(alertOf(office)).toContainText('The server did not answer');
  await check(office, 'Keys');
  const [download] = await Promise.all([screen.page.waitForEvent('download'), screen.tap('Make keys and download')]);
  const rows = parse(await readFile(await download.path()), { columns: true, bom: true });
  expect(rows.map(({ name }) => name)).toEqual(["'=Trg", "Pećani;'=1"]);
  for (const { id, key } of rows) {
    expect(await new StandInBin(() => city.url, key, id).call(calls.readBinSettings)).toEqual({
      categories: ['glass'],
    });
  }
  await office.submit('Close');
  await expect(screen.button('Make their keys')).toBeHidden();
});

test('a sign-out with no connection ends the token on reconnecting', async ({ office }) => {
  const admin = await office.caller();
  await office.screen.page.context().setOffline(true);
  await office.screen.tap('Sign out');
  expect((await admin.attempt(adminCalls.readStaff)).status).toBe(200);
  await office.screen.regainSignal();
  await expect.poll(async () => (await admin.attempt(adminCalls.readStaff)).status).toBe(401);
});
