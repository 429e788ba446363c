import { invitationPath } from '@recycling/contract';

import { expect, test } from './phone';
import { phoneSizes, screenCheck } from './screenCheck';

async function copyInvitation(phone, owner) {
  await phone.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.openAs(owner);
  await phone.openTab('Settings');
  await phone.tap(/^Household Kovač/, 'Copy invitation');
  await expect(phone.text(/^Invitation copied/)).toBeVisible();
  return phone.page.evaluate(() => navigator.clipboard.readText());
}

test("an invitation's link fills in the code, and the family sees the name that is given", async ({
  city,
  phone,
  secondPhone,
}) => {
  const ana = await city.owner('Kovač home', 'ana@one.example');
  const [link] = /http\S+/.exec(await copyInvitation(phone, ana));

  await secondPhone.page.goto(link);
  await secondPhone.signIn('ana@two.example');
  await expect(secondPhone.field('Household code')).toHaveValue((await ana.household()).joinCode);
  await secondPhone.field('Your name (optional)').fill(' Ana mlađa ');
  await secondPhone.tap('Join household');

  await expect(secondPhone.button('New code')).toBeVisible();
  await expect(secondPhone.page.getByRole('dialog')).toHaveCount(0);
  await expect(phone.text('Ana mlađa')).toBeVisible();
  expect(secondPhone.page.url()).not.toContain('#');
});

test('an invitation that opens in a running app fills in the code, or says why it cannot', async ({ city, phone }) => {
  const [{ joinCode }, other] = await Promise.all([1, 2].map(async () => (await city.owner('Kovač home')).household()));
  const open = (code) => phone.page.goto(city.url + invitationPath(code));
  const dialog = phone.page.getByRole('dialog', { name: 'You are already in Kovač home' });
  await phone.launchSignedIn(await city.signIn());
  await expect(phone.field('Household code')).toBeEmpty();

  await open(joinCode);
  await expect(phone.field('Household code')).toHaveValue(joinCode);
  await phone.tap('Join household');
  await expect(phone.button('New code')).toBeVisible();

  await open(joinCode);
  await expect(dialog).toContainText('for your own household');
  await phone.tap('Close');
  await phone.page.goto(`${city.url}/privacy`);
  await open(other.joinCode);
  await expect(dialog).toContainText(`Then enter the code ${other.joinCode}.`);
  await phone.tap('Close');
  await phone.page.reload();
  await phone.openTab('Settings');
  await expect(dialog).toHaveCount(0);
});

test('the whole invitation can be pasted into Join', async ({ city, phone, secondPhone }) => {
  const invitation = await copyInvitation(phone, await city.owner('Kovač home'));
  await secondPhone.launch();
  await secondPhone.signIn('marko@example.org');

  await secondPhone.field('Household code').fill(invitation);
  await secondPhone.tap('Join household');

  await expect(phone.text('marko')).toBeVisible();
});

test('a long household name scrolls away at 200% text', async ({ city, phone }) => {
  const name = 'Porodica Kovačević sa Pećana i komšije!';
  const check = await screenCheck(phone, phoneSizes[1]);
  await phone.openAs(await city.owner(name));
  await phone.openTab('Settings');
  await phone.tap(/^Household Porodica/);
  await check(phone.page.getByRole('heading', { name }));

  await phone.button('Delete household').scrollIntoViewIfNeeded();

  await expect(phone.page.getByRole('heading', { name })).not.toBeInViewport();
});
