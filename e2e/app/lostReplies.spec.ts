import { calls, groupVoucherCode } from '@recycling/contract';

import { Caller } from '../../server/testing/caller';
import { rightAnswers } from '../../server/testing/offers';
import { answerQuiz, askForBun, importText, offerBun, offerEpisode, ownerWith } from './offers';
import { expect, test } from './phone';

const dialog = (phone) => phone.page.getByRole('dialog');
const inDialog = (phone, name) => dialog(phone).getByRole('button', { name, exact: true });
const choose = (phone, name) => phone.page.getByRole('radio', { name, exact: true }).click();

/** The server does the next such call, and the phone hears nothing. */
const loseReply = (phone, url) =>
  phone.page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

async function openTab(phone, resident, tab) {
  await phone.openAs(resident);
  await phone.openTab(tab);
}

async function family(city) {
  const ana = await city.owner('Kovač home', 'ana@example.org');
  const [marko, iva] = [await city.memberWith(ana, 'marko@example.org'), await city.memberWith(ana, 'iva@example.org')];
  return { ana, marko, iva, id: (await ana.household()).id };
}

test('a purchase whose reply was lost is shown as done after "Close", and the next is a new one', async ({
  city,
  phone,
}) => {
  await offerBun(city);
  const ana = await ownerWith(city, 40);
  await openTab(phone, ana, 'Rewards');
  await loseReply(phone, '**/redeem?*');
  await askForBun(phone);
  await phone.tap('Yes, redeem');
  await expect(phone.text(/^Trying again is safe/)).toBeVisible();

  await phone.tap('Close');
  await expect(phone.text('Your purchase went through: A bun is in My vouchers.')).toBeVisible();
  await askForBun(phone);
  await phone.tap('Yes, redeem');

  await expect(phone.text('Voucher code')).toBeVisible();
  const { items } = await ana.call(calls.listVouchers);
  expect(items).toHaveLength(2);
  await expect(phone.text(groupVoucherCode(items[0].code))).toBeVisible();
});

test('a purchase that never arrived is not made behind "Close"', async ({ city, phone }) => {
  await offerBun(city);
  const ana = await ownerWith(city, 20);
  await openTab(phone, ana, 'Rewards');
  await phone.page.route('**/redeem?*', (route) => route.abort(), { times: 1 });
  await askForBun(phone);
  await phone.tap('Yes, redeem');
  await expect(phone.text(/^Trying again is safe/)).toBeVisible();

  const [asked] = await Promise.all([phone.page.waitForResponse('**/redeem?*'), phone.tap('Close')]);

  expect([asked.status(), (await ana.household()).points]).toEqual([404, 20]);
});

test('a reward that changes while its dialog is open is asked about again', async ({ city, phone }) => {
  await offerBun(city);
  const ana = await ownerWith(city, 20);
  await openTab(phone, ana, 'Rewards');
  await askForBun(phone);
  await importText(city, 'rewards', 'bun.csv', 'id,partner,title,cost,stock,validDays\nbun,Test bakery,A crumb,20,7,1');

  await phone.tap('Yes, redeem');

  await expect(dialog(phone)).toContainText(/A crumb.*Valid for 1 day.*This reward has just changed/);
  expect((await ana.household()).points).toBe(20);
  await phone.tap('Yes, redeem');
  await expect(phone.text('Voucher code')).toBeVisible();
});

test('a quiz that is reordered while it is open says so, and starts again', async ({ city, phone }) => {
  await offerEpisode(city);
  const ana = await city.owner();
  await openTab(phone, ana, 'Learn');
  await phone.tap(/^Jars and lids/, 'Next', 'Take quiz');
  await answerQuiz(phone, 0);
  await offerEpisode(city, ['', ''], 'reversed');

  await phone.tap('See score');

  await expect(phone.text(/^This quiz has changed/)).toBeVisible();
  await expect(phone.text(`Where does thing ${rightAnswers.length} go?`)).toBeVisible();
  await expect(phone.text('Question 1 of 5')).toBeVisible();
  await expect(phone.button('Next')).toBeDisabled();
});

test('a pass whose reply was lost shows its points, though an answer was changed since', async ({ city, phone }) => {
  await offerEpisode(city);
  const ana = await city.owner();
  await openTab(phone, ana, 'Learn');
  await phone.tap(/^Jars and lids/, 'Next', 'Take quiz');
  await answerQuiz(phone, 0);
  await loseReply(phone, '**/attempts');
  await phone.tap('See score');
  await expect(phone.text(/^No answer from the server/)).toBeVisible();

  await choose(phone, 'Metal bin');
  await phone.tap('See score');

  await expect(phone.text('+5 points')).toBeVisible();
  expect((await ana.household()).points).toBe(5);
});

test('a new household code and a hand-over whose replies were lost are shown as done', async ({ city, phone }) => {
  const { ana } = await family(city);
  await (await phone.controlHub()).cut();
  await openTab(phone, ana, 'Settings');
  await phone.tap(/^Household Kovač/);
  for (let round = 0; round < 2; round += 1) {
    const before = (await ana.household()).joinCode;
    await loseReply(phone, '**/regenerate-code');
    await phone.tap('Regenerate code');
    await inDialog(phone, 'Regenerate code').click();
    await expect(dialog(phone)).toHaveCount(0);
    const { joinCode } = await ana.household();
    expect(joinCode).not.toBe(before);
    await expect(phone.text(`The household code is now ${joinCode}.`)).toBeVisible();
  }

  await phone.tap(/^Hand over household/);
  await choose(phone, 'iva');
  await loseReply(phone, '**/transfer');
  await phone.tap('Hand over to iva');

  await expect(phone.text('iva is now the owner.')).toBeVisible();
  await expect(dialog(phone)).toHaveCount(0);
  await expect(phone.button('Leave household')).toBeVisible();
});

test('a deletion whose reply was lost is shown as done, with the household handed over', async ({ city, phone }) => {
  const { ana, iva } = await family(city);
  await openTab(phone, ana, 'Settings');
  await phone.tap('Delete account');
  await expect(inDialog(phone, 'Delete account')).toBeDisabled();
  await choose(phone, 'Hand over to iva');
  await loseReply(phone, '**/account?*');

  await inDialog(phone, 'Delete account').click();

  await expect(phone.text('Your account has been deleted.')).toBeVisible();
  expect((await iva.household()).ownerId).toBe(iva.user.id);
});

test('nobody takes the place of a chosen heir who leaves', async ({ city, phone }) => {
  const { ana, iva, id } = await family(city);
  await openTab(phone, ana, 'Settings');
  await phone.tap(/^Household Kovač/, /^Hand over household/);
  await choose(phone, 'iva');

  await iva.call(calls.removeMember, { params: { id, userId: iva.user.id } });

  await expect(dialog(phone)).toContainText('The member you chose has left');
  await expect(dialog(phone).getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(phone.button('Choose a member')).toBeDisabled();
});

test('a removal that is under way cannot be cancelled, and the member is told', async ({
  city,
  phone,
  secondPhone,
}) => {
  const { ana, marko } = await family(city);
  await secondPhone.openAs(marko);
  await openTab(phone, ana, 'Settings');
  const held = [];
  await phone.page.route('**/members/*', (route) => held.push(route));
  await phone.tap(/^Household Kovač/, 'Remove marko', 'Remove');

  await expect(phone.button('Cancel')).toBeDisabled();
  await phone.page.keyboard.press('Escape');
  await expect(dialog(phone)).toBeVisible();
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();

  await expect(secondPhone.text(/^You were removed from your household/)).toBeVisible();
  await expect(secondPhone.text('Signed in as marko@example.org')).toBeVisible();
});

test('a sign-out with no signal ends the sign-in once the signal is back, across a restart', async ({
  city,
  phone,
}) => {
  await openTab(phone, await city.owner(), 'Settings');
  const stored = await phone.page.evaluate(() => JSON.stringify(localStorage));
  const holder = new Caller(() => city.url, /user_[\w-]+/.exec(stored)[0]);
  const statusNow = async () => (await holder.attempt(calls.readAccount)).status;
  await phone.loseSignal();
  await phone.tap('Sign out');
  await inDialog(phone, 'Sign out').click();
  await expect(phone.field('E-mail')).toBeVisible();
  await phone.launch();
  expect(await statusNow()).toBe(200);

  await phone.regainSignal();

  await expect.poll(statusNow).toBe(401);
  await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(holder.token);
});
