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

test("an invitation's link fills in the code, and a namesake is asked for a name", async ({
  city,
  phone,
  secondPhone,
}) => {
  const ana = await city.owner('Kovač home', 'ana@one.example');
  const [link] = /http\S+/.exec(await copyInvitation(phone, ana));

  await secondPhone.page.goto(link);
  await secondPhone.signIn('ana@two.example');
  await expect(secondPhone.field('Household code')).toHaveValue((await ana.household()).joinCode);
  await secondPhone.tap('Join household');

  await expect(secondPhone.text(/^Another member is called ana too/)).toBeVisible();
  await secondPhone.field('Display name').fill('АНА');
  await secondPhone.tap('Save');
  await expect(secondPhone.text('Another member has that name.')).toBeVisible();
  await secondPhone.field('Display name').fill('Ana mlađa');
  await secondPhone.tap('Save');
  await expect(phone.text('Ana mlađa')).toBeVisible();
  expect(secondPhone.page.url()).not.toContain('#');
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
