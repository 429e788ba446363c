import { TZDate } from '@date-fns/tz';
import { calls, categories, prijedor } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { format } from 'date-fns/format';

import { runCommand } from '../../server/testing/commandLine';
import type { DemoCity } from '../testing/demoCity';
import { check, expect, type Office, operator, test } from './office';

// The operator's computer is far from the city, whose clocks the pages must follow.
test.use({ timezoneId: 'America/Los_Angeles' });

const inCity = (time: number, pattern: string) => format(new TZDate(time, 'Europe/Sarajevo'), pattern);
const link = ({ screen }: Office, name: string | RegExp) => screen.page.getByRole('link', { name });
const figure = ({ screen }: Office, name: string) =>
  screen.page.getByRole('group', { name, exact: true }).locator('strong');

/** Its id has signs that a URL's path would trip over. */
async function newBin(city: DemoCity, office: Office, id = 'x.1/7') {
  const body = { id, name: 'Brezik', address: 'Brezik 4', ...prijedor, categories: [...categories], status: 'online' };
  await (await office.caller()).call(adminCalls.addBin, { body });
  return city.bin(id);
}

async function openHousehold(office: Office, text: string, name: RegExp) {
  await office.open('Households');
  await office.fill({ 'Address, name or code': text });
  await office.screen.tap('Find');
  await office.screen.page.getByRole('table', { name: 'Households' }).getByRole('link', { name }).click();
  await expect(office.screen.page.getByRole('heading', { level: 1 })).toHaveText(name);
}

async function actAndRead(office: Office, button: string, note: string, outcome: string) {
  await office.fill({ Note: note });
  await office.dialog.getByRole('button', { name: button, exact: true }).click();
  await expect(office.dialog.getByRole('status')).toHaveText(outcome);
  await office.submit('Close');
}

test("a resident's lost bag becomes their points, once, though the reply is lost", async ({
  city,
  office,
  secondPhone: phone,
}) => {
  const { screen } = office;
  const [ana, bin] = [await city.owner('Lost bag home'), await newBin(city, office)];
  const { token } = await ana.issue('glass');
  await city.advanceHours(73);
  expect((await bin.confirm(token, { weightGrams: 1200 })).body.result).toBe('expired');
  await phone.openAs(ana);
  await expect(phone.text('0 points')).toBeVisible();

  await openHousehold(office, token.slice(0, 8), /^Lost bag home/);
  await expect(office.row(token.slice(0, 8))).toContainText(/Expired.*Uncounted.*1,200 g.*Brezik/);
  await screen.tap(/^Count: Code/);
  await office.dialog.getByRole('button', { name: 'Count' }).click();
  await expect(screen.field('Note')).toHaveAccessibleDescription('Fill this in.');
  await office.fill({ Note: 'The bin was cut off' });
  await check(office, 'a note');
  await office.loseReplies(/count$/);
  await office.dialog.getByRole('button', { name: 'Count' }).click();
  await expect(office.dialog.getByRole('alert')).toContainText('did not answer');
  await office.submit('Count');

  await expect(phone.text('10 points')).toBeVisible();
  await expect(office.row(token.slice(0, 8))).toContainText('Counted by the city');
  await expect(figure(office, 'Points')).toHaveText('10');
  await check(office, 'a household');
  await screen.tap('Ledger');
  await expect(office.row('Correction by the city')).toContainText('+10');
  await screen.tap('Staff log');
  await expect(office.row('Counted a bag')).toContainText(`The bin was cut off${operator}`);
  await phone.tap(/^Household balance/, /^Points history/);
  await expect(phone.text('Corrected by the city')).toBeVisible();
});

test('a stolen key is noticed, replaced and taken back, and the report is clean', async ({ city, office }) => {
  test.slow();
  const { screen } = office;
  const [ana, bin] = [await city.owner('Honest home'), await newBin(city, office)];
  const honest = await ana.issue();
  await bin.confirm(honest.token, { weightGrams: 2500 });
  await city.advanceHours(3);
  const thieves = await Promise.all([1, 2, 3, 4].map(() => city.owner('Thief')));
  for (const thief of thieves) for (let bag = 0; bag < 2; bag += 1) await thief.dispose(bin);
  const vanished = await city.owner('Gone');
  for (let bag = 0; bag < 2; bag += 1) await vanished.dispose(bin);
  await vanished.call(calls.deleteAccount);
  const stolenAt = Date.parse(honest.createdAt) + 3 * 3_600_000;

  await screen.page.reload();
  const flag = office.row('Many new households at one bin').filter({ hasText: 'Brezik' });
  await flag.getByText('Show 4').click();
  expect(new Set(await flag.getByRole('link', { name: /^Thief/ }).allTextContents()).size).toBe(4);
  await check(office, 'the dashboard');
  await flag.getByRole('link', { name: 'Brezik' }).click();
  await screen.tap('New key', 'Make key');
  await office.submit('Close');
  expect((await bin.confirm((await thieves[0].issue()).token)).status).toBe(401);
  await expect(async () => {
    await screen.page.reload();
    await expect(screen.text(/^A replaced key of this bin is being refused/)).toBeVisible({ timeout: 5000 });
  }).toPass();
  await check(office, 'a bin');

  await screen.tap('Take bags back');
  await office.dialog.getByLabel('From').fill(inCity(Date.parse(honest.createdAt), "yyyy-MM-dd'T00:00'"));
  await office.dialog.getByLabel('Up to').fill(inCity(stolenAt + 3_600_000, "yyyy-MM-dd'T23:59'"));
  await expect(office.dialog.getByRole('checkbox', { name: /^Honest home.*Bags: 1$/ })).not.toBeChecked();
  await expect(office.dialog.getByRole('button', { name: 'Take back' })).toBeDisabled();
  const guilty = office.dialog.getByRole('checkbox', { name: /^(Thief|Deleted households).*Bags: 2$/ });
  await expect(guilty).toHaveCount(5);
  for (const box of await guilty.all()) await box.check();
  await expect(office.dialog.getByRole('status')).toHaveText('Bags to take back: 10.');
  await check(office, 'a take-back');
  await actAndRead(office, 'Take back', 'The key was stolen', 'Bags taken back: 10. Points taken back: 80.');
  await openHousehold(office, thieves[0].user.email, /Thief/);
  await screen.tap('Pause');
  await office.submit('Pause', { Note: 'Used a stolen key' });
  await thieves[0].call(calls.deleteHousehold, { params: await thieves[0].household() });
  await thieves[0].call(calls.createHousehold, { body: { name: 'Clean slate' } });
  await openHousehold(office, thieves[0].user.email, /Clean slate/);
  await expect(screen.text(/because its founder’s mailbox had owned a paused household/)).toBeVisible();

  const days = {
    from: inCity(Date.parse(honest.createdAt), 'yyyy-MM-dd'),
    to: inCity(stolenAt + 3_600_000, 'yyyy-MM-dd'),
  };
  await office.open('Report');
  await screen.page.getByLabel('First day').fill(days.from);
  await screen.page.getByLabel('Last day').fill(days.to);
  await expect(office.row('Brezik').getByRole('cell')).toHaveText([/^Brezik/, '1', '2.5']);
  await check(office, 'the report');
  const bags = Number((await figure(office, 'Bags').innerText()).replace(',', ''));
  const exported = await (await office.caller()).attempt(adminCalls.exportDisposals, { query: days });
  expect(exported.body.trim().split('\n').length - 1).toBe(bags);
  expect((await Promise.all([ana, ...thieves].map((who) => who.household()))).map(({ points }) => points)).toEqual([
    10, 0, 0, 0, 0,
  ]);
  expect((await runCommand(['audit'], city.env)).code).toBe(0);
});

test('the dashboard notices uncounted bags by itself, and they are settled singly and by bin', async ({
  city,
  office,
}) => {
  const { screen } = office;
  await screen.page.clock.install();
  await screen.page.reload();
  await expect(figure(office, 'Uncounted bags')).toHaveText('0');
  const [ana, cheat, bin] = [await city.owner('Ana'), await city.owner('Cheat'), await newBin(city, office)];
  const late = [await ana.issue(), await ana.issue()];
  for (let count = 0; count < 4; count += 1) {
    const code = await cheat.issue();
    await cheat.call(calls.cancelCode, { params: code });
    await bin.confirm(code.token);
  }
  await city.advanceHours(73);
  for (const { token } of late) await bin.confirm(token);

  await screen.page.clock.fastForward(31_000);
  await expect(figure(office, 'Uncounted bags')).toHaveText('6');
  await link(office, 'Settle them').click();
  await office.choose({ Bin: 'Brezik (x.1/7)' });
  await expect(office.row('Cheat').first()).toContainText(/Such bags so far: 4.*The code was cancelled/);
  await check(office, 'uncounted bags');
  await office
    .row('Cheat')
    .first()
    .getByRole('button', { name: /^Dismiss/ })
    .click();
  await office.submit('Dismiss', { Note: 'Cancelled on purpose' });
  await screen.tap('Count all');
  await actAndRead(office, 'Count all', 'An outage', 'Bags counted: 2. Left for you to judge one by one: 3.');

  await expect(office.row('Brezik')).toHaveCount(3);
  expect([(await ana.household()).points, (await cheat.household()).points]).toEqual([20, 0]);
});

test("an operator looks after a household's members and vouchers", async ({ city, office }) => {
  test.slow();
  const { screen } = office;
  const [ana, bin] = [await city.owner('<b>Žarković</b>', 'ana@example.org'), await city.bin()];
  const marko = await city.memberWith(ana, 'marko@example.org');
  for (let count = 0; count < 3; count += 1) await ana.dispose(bin);
  const { code } = await ana.call(calls.redeemReward, { params: { id: 'r1' } });
  await (await office.caller()).call(adminCalls.markVoucherUsed, { body: { code } });
  const note = { Note: 'Request 17' };

  await openHousehold(office, code, /Žarković/);
  await screen.page.goBack();
  await expect(screen.field('Address, name or code')).toHaveValue(code);
  await check(office, 'a search');
  await link(office, /^<b>Žarković/).click();
  await screen.page
    .getByRole('button', { name: /^Take back: Code/ })
    .first()
    .click();
  await actAndRead(office, 'Take back', note.Note, 'Bags taken back: 1. Points taken back: 10.');
  await screen.tap('Vouchers', /^Reopen/);
  await office.submit('Reopen', note);
  await expect(office.row('loaf')).toContainText('Issued');
  await screen.tap('Pause');
  await office.submit('Pause', note);
  await expect(ana.issue()).rejects.toThrow('codes_paused');
  await screen.tap('Resume');
  await office.submit('Resume', note);

  await screen.tap('Change address: marko@example.org');
  await office.fill({ 'New e-mail address': 'ana@example.org', ...note });
  await office.dialog.getByRole('button', { name: 'Change address' }).click();
  await expect(office.dialog.getByRole('alert')).toContainText('Another account has this address');
  await office.submit('Change address', { 'New e-mail address': 'marko@new.example' });
  await screen.tap('Erase: ana@example.org');
  await expect(office.dialog.getByRole('button', { name: 'Erase' })).toBeDisabled();
  await office.submit('Cancel');
  await screen.tap('Make owner: marko@new.example');
  await office.submit('Make owner', note);
  await screen.tap('End sign-ins: marko@new.example');
  await office.submit('End sign-ins', note);
  expect((await marko.attempt(calls.readAccount)).status).toBe(401);
  await screen.tap('Staff log');
  await expect(office.row(note.Note)).toHaveCount(7);

  for (const email of ['ana@example.org', 'marko@new.example']) {
    await screen.tap(`Erase: ${email}`);
    await actAndRead(office, 'Erase', note.Note, 'The account is erased.');
  }
  await expect(office.row(note.Note)).toHaveText([/Erased an account and its household/]);
  await office.fill({ 'Address, name or code': 'zarkovic' });
  await screen.tap('Find');
  await expect(screen.text(/^No household matches/)).toBeVisible();
});

test("the crew's sheet and last month's report print without the admin around them", async ({ city, office }) => {
  const { screen } = office;
  const bin = await newBin(city, office);
  await bin.call(calls.reportHeartbeat, { body: { binId: bin.id, status: 'online', fill: { glass: 95, paper: 40 } } });
  await office.open('Bins');
  await link(office, 'Crew sheet').click();
  await expect(office.row('Brezik 4')).toContainText('Empty: Glass');
  await check(office, 'the crew sheet');
  expect((await screen.page.pdf({ format: 'A4' })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);

  await office.open('Report');
  await screen.tap('Last month');
  const now = new TZDate(Date.now(), 'Europe/Sarajevo');
  const lastDay = now.setDate(0);
  await expect(screen.page.getByLabel('First day')).toHaveValue(inCity(lastDay, 'yyyy-MM-01'));
  await screen.page.emulateMedia({ media: 'print' });
  await expect(screen.page.getByRole('heading', { name: inCity(lastDay, '– d MMMM yyyy') })).toBeVisible();
  await expect(screen.page.getByRole('table', { name: 'By category' })).toBeVisible();
  await expect(screen.page.getByRole('navigation').or(screen.page.getByRole('button'))).toHaveCount(0);
});
